import { createAction } from '@reduxjs/toolkit';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { sessionStarted } from '../events';
import { selectIsConnected } from './slice';
import type { Listen, RootState } from '../store';

const appPaused = createAction('app/paused');

/** How long messages that were just written get to leave, once the app is in the background. */
const LAST_MESSAGES_MS = 3_000;

/** A browser's hidden tab keeps its socket, because its title shows what waits. */
const socketShouldSleep = (): boolean =>
  Platform.OS !== 'web' && AppState.currentState === 'background';

const isSending = (state: RootState): boolean =>
  selectIsConnected(state) && state.conversation.outbox.some((entry) => entry.state === 'sending');

/** Calls back when the app returns to the foreground or the network comes back. */
export function watchResume(onResume: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && onResume()),
    addNetworkStateListener(({ isConnected }) => isConnected && !socketShouldSleep() && onResume()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function backgroundListeners(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    effect(_, { dispatch, extra }) {
      const watch = AppState.addEventListener('change', () => {
        if (socketShouldSleep()) dispatch(appPaused());
      });
      extra.lifetime.addEventListener('abort', () => watch.remove());
    },
  });
  listen({
    actionCreator: appPaused,
    async effect(_, { condition, getState, extra }) {
      if (isSending(getState())) await condition((_, state) => !isSending(state), LAST_MESSAGES_MS);
      if (socketShouldSleep()) extra.socket.sleep();
    },
  });
}
