import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import type { HeldBottle } from '@bottle/protocol/ocean';
import { randomUUID } from 'expo-crypto';
import { isAnswerLost, RequestError, toFailure } from '../../api/failure';
import * as calls from '../../api/ocean';
import { inSteps, type StepTools } from '../in-steps';
import { meApi, mePatched, selectMe, selectMeFailure } from '../session/me';
import { bottleFound, endingShown, searchChanged, throwAttempted, throwConfirmed } from './slice';
import { oceanApi } from './queries';
import { refetch } from '../refetch';
import type { Query } from '../server';

/** How long a failure waits to be explained. A later answer still corrects the screen. */
const EXPLANATION_MS = 3000;

const ME = meApi.endpoints.me;
const OWN_BOTTLES = oceanApi.endpoints.ownBottles;

/** Asks the server what happened, before a failure is put into words. */
function ask<Answer>({ dispatch }: StepTools, query: Query<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), EXPLANATION_MS);
    void dispatch(refetch(query))
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

async function throwDraft(text: string, tools: StepTools): Promise<null> {
  const draft = () => tools.getState().ocean.draft;
  const { text: typed, attempt: earlier } = draft();
  const request = { text, clientId: earlier?.clientId ?? randomUUID() };
  const reworded = earlier !== null && (earlier.reworded || earlier.text !== text);
  tools.dispatch(throwAttempted({ ...request, typed, reworded }));

  const failure = await calls.postBottle(tools.http, request).then(() => null, toFailure);
  if (failure && !isAnswerLost(failure)) throw new RequestError(failure);

  // Only the list tells whether a lost throw landed, and which of two texts did.
  if (failure || reworded) await ask(tools, OWN_BOTTLES);
  else tools.dispatch(throwConfirmed(request));
  if (draft().attempt) throw new RequestError(failure ?? { code: 'offline' });
  return null;
}

async function findBottle(_: void, tools: StepTools): Promise<HeldBottle | null> {
  const { dispatch, getState, http } = tools;
  const endedHold = selectMe(getState())?.endedHold;
  if (endedHold) dispatch(endingShown(endedHold.foundAt));
  dispatch(searchChanged(null));

  const { bottle } = await calls.postPickup(http).catch(async (error: unknown) => {
    const held = (await ask(tools, ME))?.heldBottle;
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
  tools: StepTools,
  call: () => Promise<Partial<Me>>,
): Promise<null> {
  try {
    const changes = await call();
    // A late answer must not undo what the server has said since.
    if (selectMe(tools.getState())?.heldBottle?.heldUntil !== heldUntil) return null;
    const foundAt = new Date(Date.parse(heldUntil) - HOLD_MINUTES * 60_000).toISOString();
    const endedHold = { bottleId: id, outcome, pickupBack: outcome === 'returned', foundAt };
    tools.dispatch(mePatched({ ...changes, heldBottle: null, endedHold }));
  } catch (error) {
    const me = await ask(tools, ME);
    if (me && me.heldBottle?.id !== id) return null;
    if (me || isAnswerLost(toFailure(error))) throw error;
    // A refusal alone would mislead: a repeated throw back is refused as a lapse.
    throw new RequestError(selectMeFailure(tools.getState()) ?? { code: 'timeout' });
  }
  return null;
}

const openBottle = (bottle: HeldBottle, tools: StepTools): Promise<null> =>
  endHold(bottle, 'opened', tools, async () => {
    const { conversationId } = await calls.postOpen(tools.http, bottle.id);
    return { activeConversationId: conversationId, watching: false };
  });

const returnBottle = (bottle: HeldBottle, tools: StepTools): Promise<null> =>
  endHold(bottle, 'returned', tools, async () => {
    await calls.postReturn(tools.http, bottle.id);
    const quota = selectMe(tools.getState())?.quota;
    return quota ? { quota: { ...quota, pickupsLeft: Math.max(1, quota.pickupsLeft) } } : {};
  });

async function takeBottleBack(id: string, tools: StepTools): Promise<null> {
  const failure = await calls.deleteBottle(tools.http, id).then(() => null, toFailure);
  const bottle = (await ask(tools, OWN_BOTTLES))?.bottles.find((own) => own.id === id);
  if (failure && bottle?.state !== 'removed' && !bottle?.keptOut) throw new RequestError(failure);
  return null;
}

async function setWatching(watching: boolean, tools: StepTools): Promise<null> {
  try {
    await (watching ? calls.putWatch : calls.deleteWatch)(tools.http);
    tools.dispatch(mePatched({ watching }));
  } catch (error) {
    if ((await ask(tools, ME))?.watching !== watching) throw error;
  }
  return null;
}

export const oceanMutations = oceanApi.injectEndpoints({
  endpoints: (build) => ({
    throwDraft: build.mutation<null, string>({
      queryFn: inSteps(throwDraft),
      invalidatesTags: ['Me', 'OwnBottles'],
    }),
    findBottle: build.mutation<HeldBottle | null, void>({ queryFn: inSteps(findBottle) }),
    openBottle: build.mutation<null, HeldBottle>({ queryFn: inSteps(openBottle) }),
    returnBottle: build.mutation<null, HeldBottle>({
      queryFn: inSteps(returnBottle),
      invalidatesTags: ['Ocean'],
    }),
    takeBottleBack: build.mutation<null, string>({
      queryFn: inSteps(takeBottleBack),
      invalidatesTags: ['Me', 'Conversation'],
    }),
    setWatching: build.mutation<null, boolean>({ queryFn: inSteps(setWatching) }),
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
