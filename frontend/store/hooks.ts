import { createContext, use, useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Failure } from '../api/failure';
import type { ServerClock } from '../api/server-clock';
import type { AppDispatch, RootState } from './store';
import type { AppThunk } from './thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ClockContext = createContext<ServerClock | null>(null);

export function useServerClock(): ServerClock {
  const clock = use(ClockContext);
  if (!clock) throw new Error('useServerClock needs the app’s providers');
  return clock;
}

export type Outcome<Result> = { ok: true; value: Result } | { ok: false; failure: Failure };

export interface Request<Result, Argument> {
  /** Never throws. */
  run: (argument: Argument) => Promise<Outcome<Result>>;
  busy: boolean;
  failure: Failure | null;
  /** The latest successful result. */
  value: Result | undefined;
  clearFailure: () => void;
}

/** Runs a thunk whose progress only one component cares about, such as a form's save. */
export function useRequest<Result, Argument>(
  thunk: AppThunk<Result, Argument>,
): Request<Result, Argument> {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [value, setValue] = useState<Result>();

  const run = useCallback(
    async (argument: Argument): Promise<Outcome<Result>> => {
      setBusy(true);
      setFailure(null);
      try {
        const result = await dispatch(thunk(argument as Argument & undefined)).unwrap();
        setValue(result);
        return { ok: true, value: result };
      } catch (error) {
        setFailure(error as Failure);
        return { ok: false, failure: error as Failure };
      } finally {
        setBusy(false);
      }
    },
    [dispatch, thunk],
  );
  const clearFailure = useCallback(() => setFailure(null), []);

  return { run, busy, failure, value, clearFailure };
}
