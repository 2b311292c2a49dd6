import type { Me } from '@bottle/protocol/me';
import { setMaxListeners } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { Transport } from '../chat/transport';
import { saveToken } from '../storage/token';
import { startSessions, type SessionManager } from '../store/session/manager';
import { createFakeLinks } from './fake-links';
import { createFakeServer, type Answer } from './fake-server';

export const TOKEN = 'token-of-the-first-member';

export const aMember = (changes: Partial<Me> = {}): Me => ({
  onboarding: 'complete',
  verification: 'passed',
  retake: null,
  trustScore: 70,
  isPremium: false,
  isSample: false,
  quota: {
    bottlesLeft: 1,
    pickupsLeft: 3,
    findsLeft: 30,
    bottlesRefillAt: '2099-01-31T23:00:00.000Z',
    pickupsRefillAt: '2099-01-06T23:00:00.000Z',
  },
  activeConversationId: null,
  heldBottle: null,
  endedHold: null,
  watching: false,
  hasWarnings: false,
  ...changes,
});

export interface TestAppOptions {
  /** Null starts signed out. */
  me?: Partial<Me> | null;
  routes?: Record<string, Answer>;
  transport?: Transport;
}

// Node alone takes more than ten listeners to a session's end for a leak.
setMaxListeners(50);

const managers: SessionManager[] = [];
afterEach(() => managers.splice(0).forEach((sessions) => sessions.stop()));

/** Lets answers and storage reads land. It works under fake timers too. */
export async function settle() {
  for (let turn = 0; turn < 10; turn++) await setImmediate();
}

/** The real store, client, socket layer and storage, over a fake network. */
export async function startApp({ me = {}, routes, transport }: TestAppOptions = {}) {
  const links = createFakeLinks();
  const server = createFakeServer({
    'GET /config': { mode: 'local', contactEmail: null },
    'GET /me': aMember(me ?? {}),
    ...routes,
  });
  if (me) await saveToken(TOKEN, { thisWindowOnly: false });

  const sessions = await startSessions({
    fetch: server.fetch,
    transport: transport ?? links.transport,
  });
  managers.push(sessions);
  await settle();
  return { sessions, server, links, ...sessions.current() };
}
