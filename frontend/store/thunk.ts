import {
  createAsyncThunk,
  type AsyncThunk,
  type AsyncThunkOptions,
  type AsyncThunkPayloadCreator,
} from '@reduxjs/toolkit';
import { toFailure, type Failure } from '../api/failure';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

interface ThunkConfig {
  state: RootState;
  dispatch: AppDispatch;
  extra: Services;
  serializedErrorType: Failure;
}

export type AppThunk<Result = void, Argument = void> = AsyncThunk<Result, Argument, ThunkConfig>;

/** `createAsyncThunk` over the app's services. When it is rejected, `action.error` is a `Failure`. */
export function createThunk<Result = void, Argument = void>(
  type: string,
  run: AsyncThunkPayloadCreator<Result, Argument, ThunkConfig>,
  options?: AsyncThunkOptions<Argument, ThunkConfig>,
): AppThunk<Result, Argument> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(type, run, {
    ...options,
    serializeError: toFailure,
  });
}
