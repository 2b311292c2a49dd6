import { type UnknownAction } from '@reduxjs/toolkit';
import { isAnswerLost, type Failure } from '../../api/failure';
import { retryDelay } from '../../chat/backoff';
import type { AppDispatch, Listen } from '../store';

type Settled = UnknownAction & { meta: { arg: { queryCacheKey: string } } };

interface Outcomes {
  matchFulfilled: (action: unknown) => action is Settled;
  matchRejected: (action: unknown) => action is Settled & { payload?: Failure };
}

/** Runs `retry` after each lost answer to a query, ever more slowly until one arrives. */
export function retryWhenLost(
  listen: Listen,
  { matchFulfilled, matchRejected }: Outcomes,
  retry: (dispatch: AppDispatch) => unknown,
): void {
  const failures = new Map<string, number>();

  listen({
    predicate: (action): action is Settled => matchFulfilled(action) || matchRejected(action),
    async effect(action, { cancelActiveListeners, dispatch, signal, extra }) {
      const key = action.meta.arg.queryCacheKey;
      if (!matchRejected(action)) {
        failures.delete(key);
        if (failures.size === 0) cancelActiveListeners();
        return;
      }
      // While the socket is down, its next `ready` is the retry.
      const failure = action.payload;
      if (!failure || !isAnswerLost(failure) || extra.socket.status() !== 'ready') return;
      cancelActiveListeners();
      const earlier = failures.get(key) ?? 0;
      failures.set(key, earlier + 1);
      if (await elapses(retryDelay(earlier), signal)) retry(dispatch);
    },
  });
}

/** False if it is cancelled first. A listener's own `delay` would leave its timer running. */
function elapses(milliseconds: number, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(true), milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve(false);
    });
  });
}
