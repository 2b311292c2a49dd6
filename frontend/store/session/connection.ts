import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { getMe } from '../../api/session';
import { createTimer } from '../../chat/timer';
import { appResumed } from '../events';
import { server, STALE_AFTER, TAGS } from '../server';
import type { Tools } from '../services';
import type { RootState } from '../store';
import { onAction, onChange, until } from '../watch';
import { refreshMe } from './me';
import { selectIsConnected, socketChanged, socketRefused } from './slice';

/** A call that ends the session, such as deleting the account, gets this long to say so itself. */
const OWN_ANSWER_MS = 500;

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

/** Keeps the socket open while the app is in use, and the cache as fresh as its events allow. */
export function stayConnected(tools: Tools): void {
  const { socket, dispatch, getState, lifetime } = tools;

  socket.onStatus((status) => dispatch(socketChanged(status)));
  socket.onEvent(({ type }) => {
    const tags = STALE_AFTER[type];
    if (tags) dispatch(server.util.invalidateTags(tags));
  });

  onAction(tools, appResumed.match, async () => {
    socket.wake();
    dispatch(server.util.invalidateTags([...TAGS]));
    void tools.signOuts.send();
    // A refusal brings a sanction up to date, and an answer means that it has been lifted.
    const me = getState().session.sanction && (await getMe(tools.http).catch(() => null));
    if (me) await tools.account.resume({ sample: me.isSample });
  });

  // Neither a close code nor a refused handshake says why. `GET /me` does, and signs out if it must.
  const timer = createTimer(lifetime);
  async function askWhy(): Promise<void> {
    const httpWorks = (await dispatch(refreshMe())) !== null;
    if (socket.status() === 'ended') socket.wake();
    else if (socket.status() !== 'ready') dispatch(socketRefused({ httpWorks }));
  }
  onChange(
    tools,
    (state) => state.session.socket,
    (status, before) => {
      const refused = status === 'waiting' && before === 'connecting';
      if (refused || status === 'ended') timer.set(OWN_ANSWER_MS, askWhy);
    },
  );

  const background = AppState.addEventListener('change', async () => {
    if (socketShouldSleep()) await until(tools, (state) => !isSending(state), LAST_MESSAGES_MS);
    if (socketShouldSleep()) socket.sleep();
  });
  lifetime.addEventListener('abort', () => background.remove());
}
