import { isServerEvent, sessionStarted } from './events';
import { server, type Query } from './server';
import type { Listen, RootState } from './store';

const WAIT_FOR_SOCKET_MS = 1000;

interface Saving<Answer> {
  key: string;
  /** Fills in what an earlier release didn't save. */
  upgrade?: (saved: Answer) => Answer;
  /** Whether the server would answer this member yet. */
  allowed?: (state: RootState) => boolean;
}

/** Follows a query for the whole session, and saves its answer so that the app opens without waiting. */
export function keepOnDevice<Answer>(
  listen: Listen,
  query: Query<Answer>,
  { key, upgrade = (saved) => saved, allowed = () => true }: Saving<Answer>,
): void {
  listen({
    actionCreator: sessionStarted,
    async effect(_, { condition, dispatch, getState, extra }) {
      const saved = await extra.storage.get<Answer>(key).catch(() => null);
      const restored = saved !== null && query.select()(getState()).data === undefined;
      if (restored) {
        const entry = { endpointName: query.name, arg: undefined, value: upgrade(saved) };
        dispatch(server.util.upsertQueryEntries([entry as never]));
      }

      if (!allowed(getState())) await condition((_, state) => allowed(state));
      const subscription = dispatch(query.initiate());
      if (!restored) return;

      // `ready` makes every answer stale, so one that was fetched before it would be fetched twice.
      const refetchedOnReady =
        extra.socket.status() !== 'ready' &&
        (await condition(isServerEvent('ready'), WAIT_FOR_SOCKET_MS));
      if (!refetchedOnReady) void subscription.refetch();
    },
  });

  listen({
    matcher: query.matchFulfilled,
    effect: ({ payload }, { extra }) => extra.storage.set(key, payload),
  });
}
