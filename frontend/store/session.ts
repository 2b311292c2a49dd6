import type { Me, ServerConfig } from '@bottle/protocol/me';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';
import { getConfig, getMe, postSignOut } from '../api/session';
import type { SocketStatus } from '../chat/socket';
import { socketChanged } from './events';
import type { Suspension } from './services';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

export interface SessionState {
  token: string | null;
  me: Me | null;
  /** The turn of the latest word on `me`, so that a slow answer can't undo a newer one. */
  meTurn: number;
  meFailure: Failure | null;
  config: ServerConfig | null;
  socket: SocketStatus;
  sanction: Suspension | null;
  underage: boolean;
  offerPasskey: boolean;
}

export const signedOutSession: SessionState = {
  token: null,
  me: null,
  meTurn: 0,
  meFailure: null,
  config: null,
  socket: 'idle',
  sanction: null,
  underage: false,
  offerPasskey: false,
};

let turns = 0;

export const refreshMe: AppThunk = createThunk(
  'session/refreshMe',
  async (_, { dispatch, getState, extra }) => {
    const turn = ++turns;
    const me = await getMe(extra.http);
    if (turn > getState().session.meTurn) dispatch(meReceived({ me, turn }));
  },
);

export const loadConfig: AppThunk<ServerConfig> = createThunk(
  'session/loadConfig',
  (_, { extra }) => getConfig(extra.http),
);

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
    meReceived(state, { payload }: PayloadAction<{ me: Me; turn: number }>) {
      state.me = payload.me;
      state.meTurn = payload.turn;
      state.meFailure = null;
    },
    /** Applies what an answer has just made certain, ahead of the refetch that follows. */
    mePatched: {
      prepare: (patch: Partial<Omit<Me, 'quota'>>) => ({ payload: patch, meta: ++turns }),
      reducer(state, { payload, meta }: PayloadAction<Partial<Me>, string, number>) {
        if (state.me) Object.assign(state.me, payload);
        state.meTurn = meta;
      },
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(refreshMe.rejected, (state, { error }) => {
        state.meFailure = error;
      })
      .addCase(loadConfig.fulfilled, (state, { payload }) => {
        state.config = payload;
      })
      .addCase(socketChanged, (state, { payload }) => {
        state.socket = payload;
      }),
});

export const { meReceived, mePatched, passkeyOfferClosed, underageAcknowledged } =
  sessionSlice.actions;

export const selectMe = (state: RootState): Me | null => state.session.me;

export const selectIsLocal = (state: RootState): boolean => state.session.config?.mode === 'local';

export const selectIsConnected = (state: RootState): boolean => state.session.socket === 'ready';
