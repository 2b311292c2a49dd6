import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { isAnswerLost } from '../errors/failure';
import { retryDelay } from '../chat/backoff';
import { createTimer } from '../chat/timer';
import { refetch } from './refetch';
import { saveOnDevice } from './save-on-device';
import { failureOf, server, type Query } from './server';
import type { Tools } from './services';
import { selectIsConnected } from './session/slice';
import type { RootState } from './store';
import { onAction, until } from './watch';

interface Following<Answer> {
  /** The key under which the answer is saved, so that the app opens without waiting. */
  saveAs?: string;
  /** Fills in what an earlier release didn't save. */
  upgrade?: (saved: Answer) => Answer;
  /** Holds the first call back until the server would answer this member. */
  from?: (state: RootState) => boolean;
  /** The instants at which the answer stops being true by the clock alone. */
  staleAt?: (answer: Answer) => (string | null | undefined)[];
}

const WAIT_FOR_SOCKET_MS = 1000;
/** `setTimeout` overflows after 24 days. */
const LONGEST_WAIT_MS = 86_400_000;
/** So that a server whose clock is behind isn't asked in a tight loop. */
const OVERDUE_WAIT_MS = 1000;

/** Keeps a query's answer at hand and up to date for the whole session, whatever is on screen. */
export async function followQuery<Answer>(
  tools: Tools,
  query: Query<Answer>,
  { saveAs, upgrade = (saved) => saved, from = () => true, staleAt = () => [] }: Following<Answer>,
): Promise<void> {
  const { dispatch, getState } = tools;
  const selectQuery = query.select();
  const select = (state: RootState) => selectQuery(state).data;
  askAgainWhenDue(tools, query, () => {
    const answer = select(getState());
    return answer ? staleAt(answer).flatMap((at) => (at ? Date.parse(at) : [])) : [];
  });

  function restore(saved: Answer | null | undefined): void {
    if (!saved || select(getState())) return;
    const entry = { endpointName: query.name, arg: undefined, value: upgrade(saved) };
    dispatch(server.util.upsertQueryEntries([entry as never]));
  }
  if (saveAs) await saveOnDevice(tools, saveAs, { select, restore });
  const restored = select(getState()) !== undefined;

  await until(tools, from);
  const subscription = dispatch(query.initiate());
  if (!restored) return;
  // The socket's `ready` makes every answer stale, so one fetched before it would be fetched twice.
  await until(tools, selectIsConnected, WAIT_FOR_SOCKET_MS);
  void subscription.refetch();
}

/** Asks again at the first deadline, or ever more slowly while answers are being lost. */
function askAgainWhenDue<Answer>(
  tools: Tools,
  query: Query<Answer>,
  deadlines: () => number[],
): void {
  const timer = createTimer(tools.lifetime);
  const askIn = (wait: number) => timer.set(wait, () => tools.dispatch(refetch(query)));
  let lost = 0;

  onAction(tools, query.matchRejected, ({ payload }) => {
    const failure = failureOf(payload);
    if (!failure || !isAnswerLost(failure)) return;
    lost += 1;
    // While the socket is down, its next `ready` is the retry.
    if (tools.socket.status() === 'ready') askIn(retryDelay(lost - 1));
  });

  // Any answer shows that the server can be reached, and may have moved its clock.
  onAction(tools, isAnyOf(isFulfilled), (action) => {
    if (query.matchFulfilled(action)) lost = 0;
    const left = Math.ceil(Math.min(...deadlines()) - tools.clock.now());
    if (lost > 0) askIn(retryDelay(lost - 1));
    else if (left === Infinity) timer.clear();
    else askIn(left > 0 ? Math.min(left, LONGEST_WAIT_MS) : OVERDUE_WAIT_MS);
  });
}
