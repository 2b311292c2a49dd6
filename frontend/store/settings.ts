import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({ name: 'settings', initialState: {}, reducers: {} });
