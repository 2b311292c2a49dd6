import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SocketStatus } from '../../chat/socket';
import { socketChanged } from '../events';
import type { Suspension } from '../services';
import type { AppThunk, RootState } from '../store';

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

export const signOut =
  (): AppThunk =>
  (_dispatch, _getState, { account }) =>
    account.signOut();

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOutSession,
  reducers: {
    underageAcknowledged(state) {
      state.underage = false;
    },
    sanctionChanged(state, { payload }: PayloadAction<Suspension>) {
      state.sanction = payload;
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

export const { passkeyOfferClosed, sanctionChanged, underageAcknowledged } = sessionSlice.actions;

export const selectIsConnected = (state: RootState): boolean => state.session.socket === 'ready';
