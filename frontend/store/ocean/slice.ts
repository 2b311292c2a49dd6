import type { ThrowRequest } from '@bottle/protocol/ocean';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../errors/failure';
import { meApi } from '../session/me';
import { oceanApi } from './queries';

/** A throw that isn't confirmed. Every later try repeats its `clientId`, so only one can land. */
interface ThrowAttempt extends ThrowRequest {
  /** The draft that `text` was tidied from. */
  typed?: string;
  /** Another text was tried before, and may be the one that landed. */
  reworded?: boolean;
}

export interface Draft {
  text: string;
  attempt: ThrowAttempt | null;
}

/** What stays on the device. */
interface SavedOcean {
  draft: Draft;
  introduced: boolean;
  /** The `foundAt` of the latest hold whose ending the member has been told. */
  endingSeen: string | null;
}

/** A throw, as its own answer or the list of bottles confirms it. */
type Confirmation = ThrowRequest & { id: string; underReview?: boolean; help?: boolean };

/** Only what the server doesn't know. */
interface OceanState extends SavedOcean {
  /** A confirmed throw that is yet to be shown. `edited`: the draft has changed since it left. */
  thrown: (Confirmation & { edited: boolean }) | null;
  /** The bottle that has just been found, until it has been seen to arrive. */
  arriving: string | null;
  /** Why the last search gave no bottle, until a newer answer outdates it. */
  search: 'empty' | Failure | null;
  /** False until `GET /me` has answered. Before that, the app shows the copy saved on the device. */
  answered: boolean;
  /** The same for `GET /ocean`. */
  looked: boolean;
}

const initialState: OceanState = {
  draft: { text: '', attempt: null },
  introduced: true,
  endingSeen: null,
  thrown: null,
  arriving: null,
  search: null,
  answered: false,
  looked: false,
};

/** A throw is confirmed by its own answer or by the list of bottles, whichever comes first. */
function confirmThrow(state: OceanState, confirmation: Confirmation): void {
  const { clientId, text } = confirmation;
  const { text: typed, attempt } = state.draft;
  if (attempt?.clientId !== clientId) return;
  const edited = text !== typed.trim() && !(text === attempt.text && typed === attempt.typed);
  state.draft = { text: edited ? typed : '', attempt: null };
  state.thrown = { ...confirmation, edited };
  state.search = null;
}

export const oceanSlice = createSlice({
  name: 'ocean',
  initialState,
  reducers: {
    draftRestored(state, { payload }: PayloadAction<Draft>) {
      if (state.draft.text === '') state.draft = payload;
    },
    introRestored(state, { payload }: PayloadAction<boolean>) {
      state.introduced = payload;
    },
    draftChangedElsewhere(state, { payload }: PayloadAction<Draft>) {
      // Each window hears of a throw's end from the server, and needs the attempt to show it.
      const endsThrow = !payload.attempt && ['', state.draft.text].includes(payload.text);
      if (!state.draft.attempt || !endsThrow) state.draft = payload;
    },
    draftEdited(state, { payload }: PayloadAction<string>) {
      state.draft.text = payload;
    },
    throwAttempted(state, { payload }: PayloadAction<ThrowAttempt>) {
      state.draft.attempt = payload;
    },
    throwConfirmed(state, { payload }: PayloadAction<Confirmation>) {
      confirmThrow(state, payload);
    },
    throwShown(state) {
      state.thrown = null;
    },
    searchChanged(state, { payload }: PayloadAction<OceanState['search']>) {
      state.search = payload;
    },
    bottleFound(state, { payload: id }: PayloadAction<string>) {
      state.arriving = id;
    },
    arrivalShown(state) {
      state.arriving = null;
    },
    endingShown(state, { payload: foundAt }: PayloadAction<string>) {
      state.endingSeen = foundAt;
    },
    introDismissed(state) {
      state.introduced = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(meApi.endpoints.me.matchFulfilled, (state) => {
        state.answered = true;
      })
      .addMatcher(oceanApi.endpoints.ocean.matchFulfilled, (state, { payload }) => {
        state.looked = true;
        if (state.search !== 'empty' || payload.bottles !== 'none') state.search = null;
      })
      .addMatcher(oceanApi.endpoints.ownBottles.matchFulfilled, (state, { payload }) => {
        for (const { id, clientId, text, help, waitsFor } of payload.bottles) {
          confirmThrow(state, { id, clientId, text, help, underReview: waitsFor === 'review' });
        }
      }),
});

export const {
  draftRestored,
  introRestored,
  draftChangedElsewhere,
  draftEdited,
  throwAttempted,
  throwConfirmed,
  throwShown,
  searchChanged,
  bottleFound,
  arrivalShown,
  endingShown,
  introDismissed,
} = oceanSlice.actions;
