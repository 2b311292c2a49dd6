import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { conversationSlice } from './conversation/slice';
import { oceanSlice } from './ocean/slice';
import { server } from './server';
import type { Services } from './services';
import { sessionSlice } from './session/slice';
import { toastSlice } from './toast';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  server: server.reducer,
  toast: toastSlice.reducer,
  ocean: oceanSlice.reducer,
  conversation: conversationSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The checks of a development build, without their warning that the machine is slow. */
const CHECKS = { warnAfter: Infinity };

/** A store serves one session, so nothing of one member's can reach the next. */
export function createStore(services: Services, preloadedState: Partial<RootState>): AppStore {
  const listeners = createListenerMiddleware();
  services.lifetime.addEventListener('abort', listeners.clearListeners);

  return configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: CHECKS,
        serializableCheck: CHECKS,
      })
        .prepend(listeners.middleware)
        .concat(server.middleware),
  });
}
