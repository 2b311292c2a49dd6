import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as { message: string } | null,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<string>) => ({ message: payload }),
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
