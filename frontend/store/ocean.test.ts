import type { ThrowRequest } from '@bottle/protocol/ocean';
import { anOwnBottle, CALM_SEA, TEXT } from '../screens/ocean/testing/bottles';
import { offline, refusal, type Answer } from '../testing/fake-server';
import { aMember, settle, startApp } from '../testing/test-app';
import { selectQuota } from './me';
import { draftEdited, introDismissed, launchShown } from './ocean';
import { findBottle, loadOwnBottles, lookAtOcean, throwDraft } from './ocean-requests';

async function atSea(routes: Record<string, Answer> = {}) {
  const app = await startApp({ routes: { ...CALM_SEA, ...routes } });
  return {
    ...app,
    ocean: () => app.store.getState().ocean,
    sentIds: () =>
      app.server.callsTo('POST /bottles').map(({ body }) => (body as ThrowRequest).clientId),
    async write(text: string) {
      app.store.dispatch(draftEdited(text));
      await app.store.dispatch(throwDraft());
      await settle();
    },
  };
}

test('a throw keeps its clientId across retries and restarts, until the text changes', async () => {
  const before = await atSea({ 'POST /bottles': offline });
  await before.write(TEXT);
  await before.write(`${TEXT} `);
  before.sessions.stop();

  const after = await atSea({ 'POST /bottles': offline });
  await after.store.dispatch(throwDraft());
  await after.write(`${TEXT} Really.`);

  const [first] = before.sentIds();
  expect([...before.sentIds(), after.sentIds()[0]]).toEqual([first, first, first]);
  expect(after.sentIds()[1]).not.toBe(first);
});

test('a refused throw keeps the draft and launches nothing', async () => {
  const app = await atSea({ 'POST /bottles': refusal('content_rejected', { rule: 'threat' }) });
  await app.write(TEXT);
  expect(app.ocean()).toMatchObject({ draft: { text: TEXT }, launched: null });
});

test('a confirmed throw launches once, and the same words make a new bottle next time', async () => {
  const app = await atSea({ 'POST /bottles': {} });
  await app.write(TEXT);
  expect(app.ocean()).toMatchObject({ draft: { text: '' }, launched: TEXT });

  app.store.dispatch(launchShown());
  app.server.routes['GET /bottles/mine'] = {
    bottles: [anOwnBottle({ clientId: app.sentIds()[0] })],
  };
  await app.store.dispatch(loadOwnBottles());
  expect(app.ocean().launched).toBeNull();

  await app.write(TEXT);
  expect(new Set(app.sentIds()).size).toBe(2);
});

test.each([
  ['clears the draft', TEXT, ''],
  ['spares what was written since', 'Something else entirely', 'Something else entirely'],
])('a throw whose answer was lost is confirmed by the list, which %s', async (_, typed, left) => {
  const app = await atSea({ 'POST /bottles': offline });
  await app.write(TEXT);
  app.store.dispatch(draftEdited(typed));

  app.server.routes['GET /bottles/mine'] = {
    bottles: [anOwnBottle({ clientId: app.sentIds()[0] })],
  };
  app.links.latest().emit({ type: 'ready' });
  await settle();
  expect(app.ocean()).toMatchObject({ draft: { text: left, attempt: null }, launched: TEXT });
});

test('a slow list does not undo a newer one', async () => {
  const app = await atSea();
  let answerSlowly = (_: unknown) => {};
  app.server.routes['GET /bottles/mine'] = () => new Promise((resolve) => (answerSlowly = resolve));
  const slow = app.store.dispatch(loadOwnBottles());
  await settle();

  app.server.routes['GET /bottles/mine'] = { bottles: [anOwnBottle({ timesFound: 2 })] };
  await app.store.dispatch(loadOwnBottles());
  answerSlowly({ bottles: [anOwnBottle({ timesFound: 1 })] });
  await slow;
  expect(app.ocean().own).toMatchObject([{ timesFound: 2 }]);
});

test('an empty search empties the sea, until bottles are seen again', async () => {
  const app = await atSea({ 'POST /bottles/pickup': { bottle: null } });
  await app.store.dispatch(findBottle());
  expect(app.ocean()).toMatchObject({ view: 'none', notice: { code: 'empty' } });

  await app.store.dispatch(lookAtOcean());
  expect(app.ocean()).toMatchObject({ view: 'few', notice: null });
});

test('a look at the ocean after midnight refills the counters', async () => {
  const spent = { ...aMember().quota, pickupsLeft: 0, pickupsRefillAt: '2020-01-01T23:00:00Z' };
  const app = await atSea({ 'GET /me': aMember({ quota: spent }) });

  app.server.routes['GET /me'] = aMember();
  await app.store.dispatch(lookAtOcean());
  await settle();
  expect(selectQuota(app.store.getState())?.pickupsLeft).toBe(3);
});

test('the introduction is for the first visit only', async () => {
  const first = await atSea();
  expect(first.ocean().firstVisit).toBe(true);
  first.store.dispatch(introDismissed());
  await settle();
  first.sessions.stop();

  expect((await atSea()).ocean().firstVisit).toBe(false);
});
