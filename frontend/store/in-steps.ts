import { toFailure, type Failure } from '../api/failure';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

export interface StepTools extends Services {
  dispatch: AppDispatch;
  getState(): RootState;
}

/** The `queryFn` of an endpoint that takes several steps, and stores what it learns by itself. */
export function inSteps<Argument, Result>(
  run: (argument: Argument, tools: StepTools) => Promise<Result>,
) {
  return async (
    argument: Argument,
    api: unknown,
  ): Promise<{ data: Exclude<Result, void> | null } | { error: Failure }> => {
    const { dispatch, getState, extra } = api as Omit<StepTools, keyof Services> & {
      extra: Services;
    };
    try {
      const result = await run(argument, { ...extra, dispatch, getState });
      return { data: (result as Exclude<Result, void> | undefined) ?? null };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
