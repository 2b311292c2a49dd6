import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import type { HeldBottle } from '@bottle/protocol/ocean';
import { randomUUID } from 'expo-crypto';
import { isAnswerLost, RequestError, toFailure, type Failure } from '../api/failure';
import * as calls from '../api/ocean';
import { meApi, mePatched, selectMe, selectMeFailure } from './me';
import { bottleFound, endingShown, searchChanged, throwAttempted, throwConfirmed } from './ocean';
import { oceanApi } from './ocean-queries';
import { refetch } from './refetch';
import type { Query } from './server';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

/** How long a failure waits to be explained. A later answer still corrects the screen. */
const EXPLANATION_MS = 3000;

const ME = meApi.endpoints.me;
const OWN_BOTTLES = oceanApi.endpoints.ownBottles;

interface Store {
  dispatch: AppDispatch;
  getState(): RootState;
  extra: Services;
}

/** Asks the server what happened, before a failure is put into words. */
function ask<Answer>({ dispatch }: Store, query: Query<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), EXPLANATION_MS);
    void dispatch(refetch(query))
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

async function throwDraft(text: string, store: Store): Promise<null> {
  const draft = () => store.getState().ocean.draft;
  const { text: typed, attempt: earlier } = draft();
  const request = { text, clientId: earlier?.clientId ?? randomUUID() };
  const reworded = earlier !== null && (earlier.reworded || earlier.text !== text);
  store.dispatch(throwAttempted({ ...request, typed, reworded }));

  const failure = await calls.postBottle(store.extra.http, request).then(() => null, toFailure);
  if (failure && !isAnswerLost(failure)) throw new RequestError(failure);

  // Only the list tells whether a lost throw landed, and which of two texts did.
  if (failure || reworded) await ask(store, OWN_BOTTLES);
  else store.dispatch(throwConfirmed(request));
  if (draft().attempt) throw new RequestError(failure ?? { code: 'offline' });
  return null;
}

async function findBottle(_: void, store: Store): Promise<HeldBottle | null> {
  const { dispatch, getState, extra } = store;
  const endedHold = selectMe(getState())?.endedHold;
  if (endedHold) dispatch(endingShown(endedHold.foundAt));
  dispatch(searchChanged(null));

  const { bottle } = await calls.postPickup(extra.http).catch(async (error: unknown) => {
    const held = (await ask(store, ME))?.heldBottle;
    if (held) return { bottle: held };
    dispatch(searchChanged(toFailure(error)));
    throw error;
  });

  if (bottle) {
    dispatch(bottleFound(bottle.id));
    dispatch(mePatched({ heldBottle: bottle, endedHold: null }));
  } else {
    const empty = { bottles: 'none', hasNew: false } as const;
    dispatch(oceanApi.util.updateQueryData('ocean', undefined, () => empty));
    dispatch(searchChanged('empty'));
  }
  return bottle;
}

/** Fails only if the bottle may still be held. Otherwise `me.endedHold` says how the hold ended. */
async function endHold(
  { id, heldUntil }: HeldBottle,
  outcome: 'opened' | 'returned',
  store: Store,
  call: () => Promise<Partial<Me>>,
): Promise<null> {
  try {
    const changes = await call();
    // A late answer must not undo what the server has said since.
    if (selectMe(store.getState())?.heldBottle?.heldUntil !== heldUntil) return null;
    const foundAt = new Date(Date.parse(heldUntil) - HOLD_MINUTES * 60_000).toISOString();
    const endedHold = { bottleId: id, outcome, pickupBack: outcome === 'returned', foundAt };
    store.dispatch(mePatched({ ...changes, heldBottle: null, endedHold }));
  } catch (error) {
    const me = await ask(store, ME);
    if (me && me.heldBottle?.id !== id) return null;
    if (me || isAnswerLost(toFailure(error))) throw error;
    // A refusal alone would mislead: a repeated throw back is refused as a lapse.
    throw new RequestError(selectMeFailure(store.getState()) ?? { code: 'timeout' });
  }
  return null;
}

const openBottle = (bottle: HeldBottle, store: Store): Promise<null> =>
  endHold(bottle, 'opened', store, async () => {
    const { conversationId } = await calls.postOpen(store.extra.http, bottle.id);
    return { activeConversationId: conversationId, watching: false };
  });

const returnBottle = (bottle: HeldBottle, store: Store): Promise<null> =>
  endHold(bottle, 'returned', store, async () => {
    await calls.postReturn(store.extra.http, bottle.id);
    const quota = selectMe(store.getState())?.quota;
    return quota ? { quota: { ...quota, pickupsLeft: Math.max(1, quota.pickupsLeft) } } : {};
  });

async function takeBottleBack(id: string, store: Store): Promise<null> {
  const failure = await calls.deleteBottle(store.extra.http, id).then(() => null, toFailure);
  const bottle = (await ask(store, OWN_BOTTLES))?.bottles.find((own) => own.id === id);
  if (failure && bottle?.state !== 'removed' && !bottle?.keptOut) throw new RequestError(failure);
  return null;
}

async function setWatching(watching: boolean, store: Store): Promise<null> {
  try {
    await (watching ? calls.putWatch : calls.deleteWatch)(store.extra.http);
    store.dispatch(mePatched({ watching }));
  } catch (error) {
    if ((await ask(store, ME))?.watching !== watching) throw error;
  }
  return null;
}

function running<Result, Argument>(run: (argument: Argument, store: Store) => Promise<Result>) {
  return (argument: Argument, store: unknown): Promise<{ data: Result } | { error: Failure }> =>
    run(argument, store as Store).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: toFailure(error) }),
    );
}

export const oceanMutations = oceanApi.injectEndpoints({
  endpoints: (build) => ({
    throwDraft: build.mutation<null, string>({
      queryFn: running(throwDraft),
      invalidatesTags: ['Me', 'OwnBottles'],
    }),
    findBottle: build.mutation<HeldBottle | null, void>({ queryFn: running(findBottle) }),
    openBottle: build.mutation<null, HeldBottle>({ queryFn: running(openBottle) }),
    returnBottle: build.mutation<null, HeldBottle>({
      queryFn: running(returnBottle),
      invalidatesTags: ['Ocean'],
    }),
    takeBottleBack: build.mutation<null, string>({
      queryFn: running(takeBottleBack),
      invalidatesTags: ['Me', 'Conversation'],
    }),
    setWatching: build.mutation<null, boolean>({ queryFn: running(setWatching) }),
    readOwnBottles: build.mutation<null, void>({ query: () => calls.postOwnBottlesRead }),
  }),
});

export const {
  useThrowDraftMutation,
  useFindBottleMutation,
  useOpenBottleMutation,
  useReturnBottleMutation,
  useTakeBottleBackMutation,
  useSetWatchingMutation,
  useReadOwnBottlesMutation,
} = oceanMutations;
