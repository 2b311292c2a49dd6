import type { OceanView, OwnBottle, ThrowRequest } from '@bottle/protocol/ocean';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isUnreachable, type Failure } from '../api/failure';

export interface Draft {
  text: string;
  /** The last throw that was tried. Trying the same text again repeats its `clientId`. */
  attempt: ThrowRequest | null;
}

/** What the Ocean has to say about the last search, or about the connection. */
export type OceanNotice = { code: 'empty' } | Failure;

export interface OceanState {
  /** Null until the server has said. */
  view: OceanView['bottles'] | null;
  own: OwnBottle[] | null;
  /** The turn of the request that gave `own`, so that a slow answer can't undo a newer one. */
  ownTurn: number;
  draft: Draft;
  /** The text of a throw that the server has confirmed and the Ocean has yet to show. */
  launched: string | null;
  /** The bottle that has just been found, until it has been seen to arrive. */
  arriving: string | null;
  notice: OceanNotice | null;
  firstVisit: boolean;
}

const NO_DRAFT: Draft = { text: '', attempt: null };

const initialState: OceanState = {
  view: null,
  own: null,
  ownTurn: 0,
  draft: NO_DRAFT,
  launched: null,
  arriving: null,
  notice: null,
  firstVisit: false,
};

/** Whichever word of a throw comes first counts: its own answer, or the list of bottles. */
function confirmThrow(state: OceanState, clientId: string): void {
  const { text, attempt } = state.draft;
  if (!attempt || attempt.clientId !== clientId) return;
  // Words written since the attempt are a new draft.
  const rewritten = attempt.text !== text.trim();
  state.draft = rewritten ? { text, attempt: null } : NO_DRAFT;
  state.launched = attempt.text;
  state.notice = null;
  state.firstVisit = false;
}

export const oceanSlice = createSlice({
  name: 'ocean',
  initialState,
  reducers: {
    oceanRestored(state, { payload }: PayloadAction<{ draft: Draft | null; firstVisit: boolean }>) {
      if (payload.draft && state.draft.text === '') state.draft = payload.draft;
      state.firstVisit = payload.firstVisit;
    },
    viewReceived(state, { payload }: PayloadAction<OceanView['bottles']>) {
      state.view = payload;
      const { notice } = state;
      const outdated =
        notice?.code === 'empty' ? payload !== 'none' : notice && isUnreachable(notice);
      if (outdated) state.notice = null;
    },
    ownBottlesReceived(state, { payload }: PayloadAction<{ bottles: OwnBottle[]; turn: number }>) {
      if (payload.turn < state.ownTurn) return;
      state.own = payload.bottles;
      state.ownTurn = payload.turn;
      payload.bottles.forEach(({ clientId }) => confirmThrow(state, clientId));
    },
    draftEdited(state, { payload }: PayloadAction<string>) {
      state.draft.text = payload;
    },
    throwAttempted(state, { payload }: PayloadAction<ThrowRequest>) {
      state.draft.attempt = payload;
    },
    throwConfirmed(state, { payload }: PayloadAction<string>) {
      confirmThrow(state, payload);
    },
    launchShown(state) {
      state.launched = null;
    },
    searchEnded(state, { payload: foundId }: PayloadAction<string | null>) {
      state.arriving = foundId;
      state.firstVisit = false;
      if (foundId) return;
      state.view = 'none';
      state.notice = { code: 'empty' };
    },
    arrivalShown(state) {
      state.arriving = null;
    },
    noticeChanged(state, { payload }: PayloadAction<OceanNotice | null>) {
      state.notice = payload;
    },
    introDismissed(state) {
      state.firstVisit = false;
    },
  },
});

export const {
  oceanRestored,
  viewReceived,
  ownBottlesReceived,
  draftEdited,
  throwAttempted,
  throwConfirmed,
  launchShown,
  searchEnded,
  arrivalShown,
  noticeChanged,
  introDismissed,
} = oceanSlice.actions;
