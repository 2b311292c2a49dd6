import { server, type Query } from './server';
import type { AppDispatch } from './store';

export type Refetch<Answer> = (dispatch: AppDispatch) => Promise<Answer | null>;

/** Fetches a query afresh and gives its answer, or null if that fails. It joins no earlier request. */
export function refetch<Answer>(query: Query<Answer>): Refetch<Answer> {
  return async (dispatch) => {
    // An answer that is already under way may be stale.
    const running = dispatch(
      server.util.getRunningQueryThunk(query.name as never, undefined as never),
    ) as ReturnType<ReturnType<Query<Answer>['initiate']>> | undefined;
    running?.abort();
    await running;

    for (;;) {
      const { data, error, isLoading } = await dispatch(
        query.initiate(undefined, { forceRefetch: true, subscribe: false }),
      );
      const overtaken = isLoading || (error && 'name' in error && error.name === 'AbortError');
      if (!overtaken) return error ? null : (data ?? null);
    }
  };
}
