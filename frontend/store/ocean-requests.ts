import type { HeldBottle } from '@bottle/protocol/ocean';
import { randomUUID } from 'expo-crypto';
import { isUnreachable, toFailure, type Failure } from '../api/failure';
import {
  deleteBottle,
  getOcean,
  getOwnBottles,
  postBottle,
  postOpen,
  postPickup,
  postReturn,
} from '../api/ocean';
import type { PremiumReason } from '../routes/routes';
import { mePatched, refreshMe, selectQuota } from './me';
import {
  noticeChanged,
  ownBottlesReceived,
  searchEnded,
  throwAttempted,
  throwConfirmed,
  viewReceived,
} from './ocean';
import { createThunk, type AppThunk } from './thunk';
import { toastHidden } from './toast';

/** The limit that Premium would lift for this member, if that is what stopped them. */
export function premiumReasonFor({ code }: Failure, isPremium: boolean): PremiumReason | null {
  const isLimit = code === 'bottle_quota' || code === 'pickup_quota' || code === 'find_limit';
  return isLimit && !isPremium ? code : null;
}

let turns = 0;

export const loadOwnBottles: AppThunk = createThunk(
  'ocean/loadOwnBottles',
  async (_, { dispatch, extra }) => {
    const turn = ++turns;
    const { bottles } = await getOwnBottles(extra.http);
    dispatch(ownBottlesReceived({ bottles, turn }));
  },
);

/** Catches up with what changes without an event: other people's bottles, refills and expiry. */
export const lookAtOcean: AppThunk = createThunk(
  'ocean/look',
  async (_, { dispatch, getState, extra }) => {
    try {
      dispatch(viewReceived((await getOcean(extra.http)).bottles));
    } catch (error) {
      const failure = toFailure(error);
      if (isUnreachable(failure)) dispatch(noticeChanged(failure));
      return;
    }

    const { ocean } = getState();
    const quotas = selectQuota(getState());
    const isPast = (instant: string) => Date.parse(instant) <= extra.clock.now();
    if (quotas && isPast(quotas.pickupsRefillAt)) void dispatch(refreshMe());
    if (!ocean.own?.every(({ state, expiresAt }) => state !== 'drifting' || !isPast(expiresAt))) {
      void dispatch(loadOwnBottles());
    }
  },
);

export const throwDraft: AppThunk = createThunk(
  'ocean/throw',
  async (_, { dispatch, getState, extra }) => {
    const { draft } = getState().ocean;
    const text = draft.text.trim();
    const attempt = draft.attempt?.text === text ? draft.attempt : { text, clientId: randomUUID() };

    dispatch(throwAttempted(attempt));
    await postBottle(extra.http, attempt);
    dispatch(throwConfirmed(attempt.clientId));
  },
);

export const findBottle: AppThunk<HeldBottle | null> = createThunk(
  'ocean/find',
  async (_, { dispatch, extra }) => {
    dispatch(noticeChanged(null));
    // "Thrown back" would otherwise hang over the next bottle.
    dispatch(toastHidden());
    const { bottle } = await postPickup(extra.http);
    dispatch(searchEnded(bottle?.id ?? null));
    dispatch(mePatched({ heldBottle: bottle }));
    return bottle;
  },
);

/** Gives the id of the conversation that the bottle starts. */
export const openBottle: AppThunk<string, string> = createThunk(
  'ocean/open',
  async (id, { dispatch, extra }) => {
    const { conversationId } = await postOpen(extra.http, id);
    dispatch(mePatched({ heldBottle: null, activeConversationId: conversationId }));
    return conversationId;
  },
);

export const returnBottle: AppThunk<void, string> = createThunk(
  'ocean/return',
  async (id, { dispatch, extra }) => {
    await postReturn(extra.http, id);
    dispatch(mePatched({ heldBottle: null }));
  },
);

export const takeBottleBack: AppThunk<void, string> = createThunk(
  'ocean/takeBack',
  async (id, { dispatch, extra }) => {
    await deleteBottle(extra.http, id);
    await dispatch(loadOwnBottles());
  },
);
