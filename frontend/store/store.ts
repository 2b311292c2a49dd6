import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { chatParts } from './chat-parts';
import { meListeners } from './me-listeners';
import { oceanSlice } from './ocean';
import { oceanListeners } from './ocean-listeners';
import { server } from './server';
import { serverListeners } from './server-listeners';
import type { Services } from './services';
import { sessionParts } from './session-parts';
import { settingsParts } from './settings-parts';
import { toastSlice } from './toast';

const reducer = combineReducers({
  ...sessionParts.reducers,
  server: server.reducer,
  toast: toastSlice.reducer,
  ocean: oceanSlice.reducer,
  ...chatParts.reducers,
  ...settingsParts.reducers,
});

const TOPIC_LISTENERS = [
  ...sessionParts.listeners,
  serverListeners,
  meListeners,
  oceanListeners,
  ...chatParts.listeners,
  ...settingsParts.listeners,
];

// An alias would be circular: the parts that make up the state also list listeners, which read it.
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RootState extends ReturnType<typeof reducer> {}
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** The checks of a development build, without their warning that the machine is slow. */
const CHECKS = { warnAfter: Infinity };

/** A store serves one session, so nothing of one member's can reach the next. */
export function createStore(services: Services, preloadedState: Partial<RootState>): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  TOPIC_LISTENERS.forEach((register) => register(listeners.startListening));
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
