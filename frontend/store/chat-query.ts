import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '../api/failure';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

export interface StepTools extends Services {
  dispatch: AppDispatch;
  state: RootState;
}

/** The `queryFn` of an endpoint that takes several steps, and stores what it learns by itself. */
export function inSteps<Argument>(run: (argument: Argument, tools: StepTools) => Promise<void>) {
  return async (
    argument: Argument,
    { dispatch, getState, extra }: BaseQueryApi,
  ): Promise<{ data: null } | { error: Failure }> => {
    try {
      await run(argument, { ...(extra as Services), dispatch, state: getState() as RootState });
      return { data: null };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
