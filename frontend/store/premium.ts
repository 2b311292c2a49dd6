import { createSlice } from '@reduxjs/toolkit';

export const premiumSlice = createSlice({ name: 'premium', initialState: {}, reducers: {} });
