import { createSlice } from '@reduxjs/toolkit';

export const oceanSlice = createSlice({ name: 'ocean', initialState: {}, reducers: {} });
