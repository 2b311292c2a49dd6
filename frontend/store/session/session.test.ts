import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemberStorage, deviceStorage } from '../../storage/storage';
import { readToken } from '../../storage/token';
import { offline, refusal } from '../../testing/fake-server';
import { keychain } from '../../testing/keychain';
import { aMember, settle, startApp, TOKEN } from '../../testing/test-app';
import { appResumed } from '../events';
import { mePatched, refreshMe, selectMe, selectQuota } from './me';
import { signOut } from './slice';
import { selectStage } from './stage';

const SANCTION = { reason: 'rules', note: null, automatic: false, appealTo: 'help@example.ch' };

const stateOf = (sessions) => sessions.current().store.getState();

test('resumes the saved session, and keeps its token out of ordinary storage', async () => {
  const { store, links } = await startApp();

  expect(selectStage(store.getState())).toBe('complete');
  expect(selectQuota(store.getState())).toMatchObject({ bottlesLeft: 1, pickupsLeft: 3 });
  expect(links.all.map((link) => link.token)).toEqual([TOKEN]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(TOKEN);
});

test('opens without a connection, as the member last seen', async () => {
  (await startApp({ me: { trustScore: 55 } })).sessions.stop();
  const { store } = await startApp({ routes: { 'GET /me': offline, 'GET /config': offline } });

  expect(selectMe(store.getState())).toMatchObject({ onboarding: 'complete', trustScore: 55 });
});

test('onboarding resumes at the server’s step, and follows it live', async () => {
  const { store, server, links } = await startApp({ me: { onboarding: 'verification' } });
  expect(selectStage(store.getState())).toBe('verification');

  server.routes['GET /me'] = aMember({ onboarding: 'profile' });
  links.latest().emit({ type: 'me.changed' });
  await settle();
  expect(selectStage(store.getState())).toBe('profile');
});

test.each(['ready', 'me.changed', 'conversation.opened', 'conversation.closed', 'hold.lost'])(
  'asks again who the member is on %s',
  async (type) => {
    const { store, server, links } = await startApp();
    server.routes['GET /me'] = aMember({ trustScore: 12 });
    links.latest().emit({ type, conversationId: 'c1', bottleId: 'b1' });
    await settle();

    expect(selectMe(store.getState()).trustScore).toBe(12);
  },
);

test('coming back to the foreground refetches the member and reconnects at once', async () => {
  const { store, server, links } = await startApp();
  links.latest().emit({ type: 'ready' });
  links.latest().drop();
  server.routes['GET /me'] = aMember({ isPremium: true });

  store.dispatch(appResumed());
  expect(links.all).toHaveLength(2);
  await settle();
  expect(selectMe(store.getState()).isPremium).toBe(true);
});

test('a slow answer doesn’t undo what is known since', async () => {
  const { store, server } = await startApp();
  let answerLate;
  server.routes['GET /me'] = () => new Promise((resolve) => (answerLate = resolve));
  const slow = store.dispatch(refreshMe());
  await settle();

  server.routes['GET /me'] = offline;
  store.dispatch(mePatched({ activeConversationId: 'c1' }));
  answerLate(aMember());
  await slow;

  expect(selectMe(store.getState()).activeConversationId).toBe('c1');
});

test('signing out leaves nothing of the member, even offline or with a write under way', async () => {
  const { sessions, store, services, server, links } = await startApp({
    routes: { 'POST /auth/sign-out': offline },
  });
  await deviceStorage.set('language', 'fr');
  await services.storage.set('draft', 'A secret');

  await store.dispatch(signOut());
  await services.storage.set('outbox', ['Written too late']);

  expect(server.callsTo('POST /auth/sign-out')).toMatchObject([{ token: TOKEN }]);
  expect(stateOf(sessions)).toMatchObject({ session: { token: null } });
  expect(selectMe(stateOf(sessions))).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['bottle.device.language']);
  expect(await readToken()).toBeNull();
  expect(links.latest().closed).toBe(true);
});

describe('a sign-out that didn’t reach the server', () => {
  const SIGN_OUT = 'POST /auth/sign-out';

  async function signOutDuring(fault) {
    const app = await startApp({ routes: { [SIGN_OUT]: fault } });
    await app.store.dispatch(signOut());
    await settle();
    app.server.routes[SIGN_OUT] = undefined;
    return app;
  }

  afterEach(() => jest.useRealTimers());

  test('is sent when the link returns, and then its token is gone', async () => {
    const { sessions, server } = await signOutDuring(offline);
    sessions.current().store.dispatch(appResumed());
    await settle();

    expect(server.callsTo(SIGN_OUT)).toMatchObject([{ token: TOKEN }, { token: TOKEN }]);
    expect(keychain.size).toBe(0);
  });

  test('is sent by itself once the server is back', async () => {
    jest.useFakeTimers();
    const { server } = await signOutDuring(() => new Response('Bad gateway', { status: 502 }));
    await jest.advanceTimersByTimeAsync(30_000);
    await settle();

    expect(server.callsTo(SIGN_OUT)).toHaveLength(2);
    expect(keychain.size).toBe(0);
  });

  test('is sent after a restart, and its refusal leaves the next member signed in', async () => {
    const { sessions } = await signOutDuring(offline);
    await sessions.current().services.account.begin('token-of-the-second-member');
    sessions.stop();
    const next = await startApp({ me: null, routes: { [SIGN_OUT]: refusal('unauthenticated') } });

    expect(next.server.callsTo(SIGN_OUT)).toMatchObject([{ token: TOKEN }]);
    expect(stateOf(next.sessions).session.token).toBe('token-of-the-second-member');
    expect([...keychain.values()]).toEqual(['token-of-the-second-member']);
  });
});

test('a reinstall starts signed out, and ends the session that the keychain kept', async () => {
  (await startApp()).sessions.stop();
  await AsyncStorage.clear();
  const { store, server } = await startApp({
    me: null,
    routes: { 'POST /auth/sign-out': undefined },
  });

  expect(selectStage(store.getState())).toBe('signed_out');
  expect(server.callsTo('GET /me')).toEqual([]);
  expect(server.callsTo('POST /auth/sign-out')).toMatchObject([{ token: TOKEN }]);
  expect(keychain.size).toBe(0);
});

test('an update from version 0.1 stays signed in, even offline', async () => {
  keychain.set('bottle.token', TOKEN);
  await createMemberStorage(TOKEN).set('me', aMember());
  const { store } = await startApp({ me: null, routes: { 'GET /me': offline } });

  expect(selectStage(store.getState())).toBe('complete');
});

test('a restart before the server’s first answer stays signed in', async () => {
  (await startApp({ routes: { 'GET /me': offline } })).sessions.stop();
  const { store } = await startApp({ me: null });

  expect(store.getState().session.token).toBe(TOKEN);
});

test('coming to the front follows a sanction as it changes, and lets a reinstated member in', async () => {
  const { sessions, server, links } = await startApp({
    routes: { 'GET /me': refusal('suspended', { sanction: SANCTION }) },
  });
  const { store } = sessions.current();
  async function resumeTo(answer) {
    server.routes['GET /me'] = answer;
    store.dispatch(appResumed());
    await settle();
  }

  await resumeTo(offline);
  expect(stateOf(sessions).session.sanction.status).toBe('suspended');

  await resumeTo(refusal('banned', { sanction: { ...SANCTION, note: 'Threats' } }));
  expect(stateOf(sessions).session.sanction).toMatchObject({ status: 'banned', note: 'Threats' });
  expect(sessions.current().store).toBe(store);

  await resumeTo(aMember());
  expect(selectStage(stateOf(sessions))).toBe('complete');
  expect(await readToken()).toBe(TOKEN);
  expect(links.latest()).toMatchObject({ token: TOKEN, closed: false });
});

test('a late refusal of the previous member doesn’t sign out the next', async () => {
  const { sessions, services, server } = await startApp();
  await services.account.begin('token-of-the-second-member');
  await settle();

  server.routes['GET /bottles/mine'] = refusal('unauthenticated');
  await expect(services.http.get('/bottles/mine')).rejects.toThrow();
  await settle();

  expect(stateOf(sessions).session.token).toBe('token-of-the-second-member');
  expect([...keychain.values()]).toEqual(['token-of-the-second-member']);
});

test('a session that the server ended signs out and says so', async () => {
  const { sessions } = await startApp({ routes: { 'GET /me': refusal('unauthenticated') } });

  expect(selectStage(stateOf(sessions))).toBe('signed_out');
  expect(stateOf(sessions).toast.message).toBe('Your session has ended. Please sign in again.');
});

test.each([4401, 1006])(
  'a suspension behind close code %i signs out with the explanation, and export still works',
  async (code) => {
    const { sessions, server, links } = await startApp({ routes: { 'GET /me/export': {} } });
    server.routes['GET /me'] = refusal('suspended', { sanction: SANCTION });
    links.latest().drop(code);
    await new Promise<void>((resolve) => sessions.subscribe(resolve));

    expect(stateOf(sessions).session).toMatchObject({
      token: null,
      sanction: { ...SANCTION, status: 'suspended' },
    });
    await sessions.current().services.http.get('/me/export');
    expect(server.callsTo('GET /me/export')).toMatchObject([{ token: TOKEN }]);
  },
);

test('reopening the app while suspended shows the reason again, until the member signs out', async () => {
  const routes = {
    'GET /me': refusal('suspended', { sanction: SANCTION }),
    'POST /auth/sign-out': undefined,
  };
  (await startApp({ routes })).sessions.stop();
  const { sessions, store } = await startApp({ me: null, routes });
  expect(selectStage(store.getState())).toBe('sanction');
  expect(store.getState().session.sanction).toEqual({ ...SANCTION, status: 'suspended' });

  await store.dispatch(signOut());
  await settle();
  expect(selectStage(stateOf(sessions))).toBe('signed_out');
  expect([keychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});
