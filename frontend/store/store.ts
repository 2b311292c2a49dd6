import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { conversationSlice } from './conversation';
import { conversationListeners } from './conversation-listeners';
import { historySlice } from './history';
import { meListeners } from './me-listeners';
import { moderationSlice } from './moderation';
import { moderationListeners } from './moderation-listeners';
import { oceanSlice } from './ocean';
import { oceanListeners } from './ocean-listeners';
import { premiumSlice } from './premium';
import { premiumListeners } from './premium-listeners';
import { profileSlice } from './profile';
import { profileListeners } from './profile-listeners';
import { server } from './server';
import { serverListeners } from './server-listeners';
import type { Services } from './services';
import { sessionSlice } from './session';
import { sessionListeners } from './session-listeners';
import { settingsSlice } from './settings';
import { settingsListeners } from './settings-listeners';
import { toastSlice } from './toast';
import { verificationSlice } from './verification';
import { verificationListeners } from './verification-listeners';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  server: server.reducer,
  toast: toastSlice.reducer,
  ocean: oceanSlice.reducer,
  conversation: conversationSlice.reducer,
  history: historySlice.reducer,
  verification: verificationSlice.reducer,
  profile: profileSlice.reducer,
  moderation: moderationSlice.reducer,
  premium: premiumSlice.reducer,
  settings: settingsSlice.reducer,
});

const TOPIC_LISTENERS = [
  sessionListeners,
  serverListeners,
  meListeners,
  oceanListeners,
  conversationListeners,
  verificationListeners,
  profileListeners,
  moderationListeners,
  premiumListeners,
  settingsListeners,
];

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** A store serves one session, so nothing of one member's can reach the next. */
export function createStore(services: Services, preloadedState: Partial<RootState>): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  TOPIC_LISTENERS.forEach((register) => register(listeners.startListening));
  services.lifetime.addEventListener('abort', listeners.clearListeners);

  return configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } })
        .prepend(listeners.middleware)
        .concat(server.middleware),
  });
}
