import { createSlice } from '@reduxjs/toolkit';
import { postSignOut } from '../api/session';
import type { SocketStatus } from '../chat/socket';
import { socketChanged } from './events';
import type { Suspension } from './services';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

export interface SessionState {
  token: string | null;
  socket: SocketStatus;
  sanction: Suspension | null;
  underage: boolean;
  offerPasskey: boolean;
}

export const signedOutSession: SessionState = {
  token: null,
  socket: 'idle',
  sanction: null,
  underage: false,
  offerPasskey: false,
};

/** The device is cleared at once and whatever the server answers: signing out works offline. */
export const signOut: AppThunk = createThunk('session/signOut', async (_, { extra }) => {
  await Promise.allSettled([postSignOut(extra.http), extra.account.end()]);
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOutSession,
  reducers: {
    underageAcknowledged(state) {
      state.underage = false;
    },
    passkeyOfferClosed(state) {
      state.offerPasskey = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(socketChanged, (state, { payload }) => {
      state.socket = payload;
    }),
});

export const { passkeyOfferClosed, underageAcknowledged } = sessionSlice.actions;

export const selectIsConnected = (state: RootState): boolean => state.session.socket === 'ready';
