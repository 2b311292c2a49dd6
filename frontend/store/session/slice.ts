import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SocketStatus } from '../../chat/socket';
import type { Suspension } from '../services';
import type { AppThunk, RootState } from '../store';

export interface SessionState {
  token: string | null;
  socket: SocketStatus;
  /** How many sockets in a row have failed to open while HTTP worked. */
  refusedSockets: number;
  sanction: Suspension | null;
  underage: boolean;
  offerPasskey: boolean;
}

export const signedOutSession: SessionState = {
  token: null,
  socket: 'idle',
  refusedSockets: 0,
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
    socketChanged(state, { payload }: PayloadAction<SocketStatus>) {
      state.socket = payload;
      if (payload === 'ready') state.refusedSockets = 0;
    },
    socketRefused(state, { payload }: PayloadAction<{ httpWorks: boolean }>) {
      state.refusedSockets = payload.httpWorks ? state.refusedSockets + 1 : 0;
    },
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
});

export const {
  passkeyOfferClosed,
  sanctionChanged,
  socketChanged,
  socketRefused,
  underageAcknowledged,
} = sessionSlice.actions;

export const selectIsConnected = (state: RootState): boolean => state.session.socket === 'ready';

/** A single failure may only have met a server that was restarting. */
export const selectSocketIsBlocked = (state: RootState): boolean =>
  state.session.refusedSockets > 1;
