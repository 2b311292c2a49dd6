import { createSlice } from '@reduxjs/toolkit';

export const verificationSlice = createSlice({
  name: 'verification',
  initialState: {},
  reducers: {},
});
