import type { BottleLanguage } from '@bottle/protocol/languages';
import type { Me } from '@bottle/protocol/me';
import type { HeldBottle, PickupAnswer } from '@bottle/protocol/ocean';
import { randomUUID } from 'expo-crypto';
import { isAnswerLost, RequestError, toFailure } from '../../errors/failure';
import { checkIfLost } from '../../api/lost-answer';
import * as calls from '../../api/ocean';
import { getPreferences, putPreferences } from '../../api/settings';
import type { Tools } from '../services';
import { mePatched, refreshMe, selectMe, selectMeFailure } from '../session/me';
import { bottleFound, endingShown, searchChanged, throwAttempted, throwConfirmed } from './slice';
import { oceanApi } from './queries';
import { refetch } from '../refetch';

const refreshOwnBottles = () => refetch(oceanApi.endpoints.ownBottles);

async function throwDraft(text: string, tools: Tools): Promise<void> {
  const draft = () => tools.getState().ocean.draft;
  const { text: typed, attempt: earlier } = draft();
  const request = { text, clientId: earlier?.clientId ?? randomUUID() };
  const reworded = earlier !== null && (earlier.reworded || earlier.text !== text);
  tools.dispatch(throwAttempted({ ...request, typed, reworded }));

  // The list of bottles confirms a throw too, and only it tells which of two texts landed.
  async function isListed(): Promise<boolean> {
    await tools.dispatch(refreshOwnBottles());
    return draft().attempt === null;
  }
  const answer = await checkIfLost(calls.postBottle(tools.http, request), isListed);
  if (answer === true) return;
  if (!reworded) tools.dispatch(throwConfirmed({ ...answer, ...request }));
  else if (draft().attempt && !(await isListed())) throw new RequestError({ code: 'offline' });
}

async function findBottle(tools: Tools): Promise<HeldBottle | null> {
  const { dispatch, getState, http } = tools;
  const endedHold = selectMe(getState())?.endedHold;
  if (endedHold) dispatch(endingShown(endedHold.foundAt));
  dispatch(searchChanged(null));

  const { bottle, onlySkipped = false } = await checkIfLost<PickupAnswer, PickupAnswer>(
    calls.postPickup(http),
    async () => {
      const held = (await dispatch(refreshMe()))?.heldBottle;
      return held ? { bottle: held } : false;
    },
  ).catch(async (error: unknown) => {
    const failure = toFailure(error);
    // The notice about a limit is drawn from the counters, so they must be fresh first.
    if (!isAnswerLost(failure)) await dispatch(refreshMe());
    dispatch(searchChanged(failure));
    throw error;
  });

  if (bottle) {
    dispatch(bottleFound(bottle.id));
    dispatch(mePatched({ heldBottle: bottle, endedHold: null }));
  } else {
    const empty = { bottles: 'none', hasNew: false, onlySkipped } as const;
    dispatch(oceanApi.util.updateQueryData('ocean', undefined, () => empty));
    dispatch(searchChanged('empty'));
  }
  return bottle;
}

/** Fails only if the bottle may still be held. Otherwise `me.endedHold` says how the hold ended. */
async function endHold(
  { id, foundAt, heldUntil }: HeldBottle,
  outcome: 'opened' | 'returned',
  tools: Tools,
  call: () => Promise<Partial<Me>>,
): Promise<void> {
  async function isOver(): Promise<boolean> {
    const me = await tools.dispatch(refreshMe());
    return me !== null && me.heldBottle?.id !== id;
  }
  try {
    const changes = await checkIfLost(call(), isOver);
    // A late answer must not undo what the server has said since.
    if (changes === true || selectMe(tools.getState())?.heldBottle?.heldUntil !== heldUntil) return;
    const pickupBack = outcome === 'returned';
    const endedHold = { bottleId: id, outcome, pickupBack, skippedLanguage: null, foundAt };
    tools.dispatch(mePatched({ ...changes, heldBottle: null, endedHold }));
  } catch (error) {
    if (isAnswerLost(toFailure(error))) throw error;
    // A refusal alone would mislead: a repeated throw back is refused as a lapse.
    if (await isOver()) return;
    throw new RequestError(selectMeFailure(tools.getState()) ?? toFailure(error));
  }
}

const openBottle = (bottle: HeldBottle, tools: Tools): Promise<void> =>
  endHold(bottle, 'opened', tools, async () => {
    const { conversationId } = await calls.postOpen(tools.http, bottle.id);
    return { activeConversationId: conversationId };
  });

const returnBottle = (bottle: HeldBottle, tools: Tools, unreadable = false): Promise<void> =>
  endHold(bottle, 'returned', tools, async () => {
    await calls.postReturn(tools.http, bottle.id, unreadable);
    return {};
  });

/** Starts from the server's list, which another device may have changed. */
async function stopSkipping(language: BottleLanguage, { http }: Tools): Promise<void> {
  const { skippedLanguages: before } = await getPreferences(http);
  const save = () =>
    putPreferences(http, { skippedLanguages: before.filter((other) => other !== language) });
  await checkIfLost(save(), save);
}

async function takeBottleBack(id: string, { http, dispatch }: Tools): Promise<void> {
  await checkIfLost(calls.deleteBottle(http, id), async () => {
    const bottle = (await dispatch(refreshOwnBottles()))?.bottles.find((own) => own.id === id);
    return bottle?.state === 'removed' || bottle?.keptOut === true;
  });
}

async function setWatching(watching: boolean, { http, dispatch }: Tools): Promise<void> {
  await checkIfLost(
    (watching ? calls.putWatch : calls.deleteWatch)(http),
    async () => (await dispatch(refreshMe()))?.watching === watching,
  );
  dispatch(mePatched({ watching }));
}

export const oceanMutations = oceanApi.injectEndpoints({
  endpoints: (build) => ({
    throwDraft: build.mutation<null, string>({
      query: (text) => (_, tools) => throwDraft(text, tools),
      invalidatesTags: ['Me', 'OwnBottles'],
    }),
    findBottle: build.mutation<HeldBottle | null, void>({
      query: () => (_, tools) => findBottle(tools),
    }),
    openBottle: build.mutation<null, HeldBottle>({
      query: (bottle) => (_, tools) => openBottle(bottle, tools),
    }),
    returnBottle: build.mutation<null, HeldBottle>({
      query: (bottle) => (_, tools) => returnBottle(bottle, tools),
      invalidatesTags: ['Ocean'],
    }),
    returnUnreadable: build.mutation<null, HeldBottle>({
      query: (bottle) => (_, tools) => returnBottle(bottle, tools, true),
      invalidatesTags: ['Ocean', 'Preferences'],
    }),
    stopSkipping: build.mutation<null, BottleLanguage>({
      query: (language) => (_, tools) => stopSkipping(language, tools),
      invalidatesTags: ['Me', 'Ocean', 'Preferences'],
    }),
    takeBottleBack: build.mutation<null, string>({
      query: (id) => (_, tools) => takeBottleBack(id, tools),
      invalidatesTags: ['Me', 'OwnBottles'],
    }),
    setWatching: build.mutation<null, boolean>({
      query: (watching) => (_, tools) => setWatching(watching, tools),
    }),
    readOwnBottles: build.mutation<null, void>({ query: () => calls.postOwnBottlesRead }),
  }),
});

export const {
  useThrowDraftMutation,
  useFindBottleMutation,
  useOpenBottleMutation,
  useReturnBottleMutation,
  useReturnUnreadableMutation,
  useStopSkippingMutation,
  useTakeBottleBackMutation,
  useSetWatchingMutation,
  useReadOwnBottlesMutation,
} = oceanMutations;
