import type { Quota } from '@bottle/protocol/ocean';
import { createSlice } from '@reduxjs/toolkit';
import { meReceived } from './session';
import type { RootState } from './store';

/** The server alone counts: after anything that spends or returns a unit, dispatch `refreshMe`. */
export const quotasSlice = createSlice({
  name: 'quotas',
  initialState: null as Quota | null,
  reducers: {},
  extraReducers: (builder) => builder.addCase(meReceived, (_, { payload }) => payload.me.quota),
});

export const selectQuota = (state: RootState): Quota | null => state.quotas;
