import {
  aHeldBottle,
  anEndedHold,
  anOwnBottle,
  CALM_SEA,
  inMinutes,
} from '../screens/ocean/testing/bottles';
import { createMemberStorage } from '../storage/storage';
import { offline } from '../testing/fake-server';
import { aMember, settle, startApp, TOKEN } from '../testing/test-app';
import { refreshMe, selectMe } from './session/me';
import { selectOwnBottles } from './ocean/queries';

const KEPT = ['GET /me', 'GET /ocean', 'GET /bottles/mine'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function pass(milliseconds: number) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await settle();
}

async function restart() {
  (await startApp({ routes: CALM_SEA })).sessions.stop();
  const app = await startApp({ routes: CALM_SEA });
  return { ...app, fetches: () => KEPT.map((route) => app.server.callsTo(route).length) };
}

test('a returning member is shown at once, and fetched once, with what changed before `ready`', async () => {
  const { store, server, links, fetches } = await restart();
  expect(selectMe(store.getState())?.trustScore).toBe(70);

  server.routes['GET /me'] = aMember({ trustScore: 72 });
  links.latest().emit({ type: 'ready' });
  await pass(5000);
  expect(selectMe(store.getState())?.trustScore).toBe(72);
  expect(fetches()).toEqual([1, 1, 1]);
});

test('a socket that never opens holds the first fetch back for only a second', async () => {
  const { fetches } = await restart();
  await pass(1000);
  expect(fetches()).toEqual([1, 1, 1]);
});

test('a member whom the first release saved opens offline, whole', async () => {
  const { endedHold, watching, quota, ...rest } = aMember();
  const { findsLeft, ...oldQuota } = quota;
  await createMemberStorage(TOKEN).set('me', { ...rest, quota: oldQuota });

  const { store } = await startApp({ routes: { 'GET /me': offline } });
  expect(selectMe(store.getState())).toEqual(aMember());
});

test('an event in the middle of a request brings another', async () => {
  const { store, server, links } = await startApp({ routes: CALM_SEA });
  let answerSlowly = (_: unknown) => {};
  server.routes['GET /bottles/mine'] = () => new Promise((resolve) => (answerSlowly = resolve));
  links.latest().emit({ type: 'bottles.changed' });
  await settle();

  server.routes['GET /bottles/mine'] = { bottles: [anOwnBottle({ timesFound: 2 })] };
  links.latest().emit({ type: 'bottles.changed' });
  answerSlowly({ bottles: [anOwnBottle({ timesFound: 1 })] });
  await settle();
  expect(selectOwnBottles(store.getState())).toMatchObject([{ timesFound: 2 }]);
});

test('two who ask afresh both get the newest answer', async () => {
  const { store, server } = await startApp();
  server.routes['GET /me'] = () => new Promise(() => {});
  const first = store.dispatch(refreshMe());
  await settle();

  server.routes['GET /me'] = aMember({ trustScore: 65 });
  const answers = await Promise.all([first, store.dispatch(refreshMe())]);
  expect(answers).toMatchObject([{ trustScore: 65 }, { trustScore: 65 }]);
});

test('the end of a hold and the expiry of a bottle are fetched with no event', async () => {
  const expiring = anOwnBottle({ expiresAt: inMinutes(2) });
  const { store, server } = await startApp({
    me: { heldBottle: aHeldBottle({ heldUntil: inMinutes(0.05) }) },
    routes: { ...CALM_SEA, 'GET /bottles/mine': { bottles: [expiring] } },
  });
  server.routes['GET /me'] = aMember({ endedHold: anEndedHold('lapsed') });
  server.routes['GET /bottles/mine'] = { bottles: [{ ...expiring, state: 'expired' }] };

  await pass(2900);
  expect(selectMe(store.getState())?.endedHold).toBeNull();
  await pass(200);
  expect(selectMe(store.getState())?.endedHold?.outcome).toBe('lapsed');
  await pass(120_000);
  expect(selectOwnBottles(store.getState())).toMatchObject([{ state: 'expired' }]);
});

test('a refetch that is lost is tried again', async () => {
  const { store, server, links } = await startApp({ routes: CALM_SEA });
  server.routes['GET /me'] = offline;
  links.latest().emit({ type: 'ready' });
  await settle();

  server.routes['GET /me'] = aMember({ trustScore: 65 });
  await pass(1000);
  expect(selectMe(store.getState())?.trustScore).toBe(65);
});
