import { createSlice } from '@reduxjs/toolkit';

export const moderationSlice = createSlice({ name: 'moderation', initialState: {}, reducers: {} });
