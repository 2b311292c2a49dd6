import type { ThrowRequest } from '@bottle/protocol/ocean';
import {
  aHeldBottle,
  anOwnBottle,
  CALM_SEA,
  inMinutes,
  TEXT,
} from '../../screens/ocean/testing/bottles';
import { createMemberStorage } from '../../storage/storage';
import { offline, refusal, type Answer } from '../../testing/fake-server';
import { aMember, settle, startApp, TOKEN } from '../../testing/test-app';
import { selectMe } from '../session/me';
import { draftEdited, introDismissed, throwShown } from './slice';
import { oceanMutations } from './mutations';
import { selectOcean } from './queries';

const { findBottle, returnBottle, throwDraft } = oceanMutations.endpoints;

async function atSea(routes: Record<string, Answer> = {}) {
  const app = await startApp({ routes: { ...CALM_SEA, ...routes } });
  return {
    ...app,
    ocean: () => app.store.getState().ocean,
    sentIds: () =>
      app.server.callsTo('POST /bottles').map(({ body }) => (body as ThrowRequest).clientId),
    async write(text: string) {
      app.store.dispatch(draftEdited(text));
      await app.store.dispatch(throwDraft.initiate(text.trim()));
      await settle();
    },
    async reconnect() {
      app.links.latest().emit({ type: 'ready' });
      await settle();
    },
  };
}

test('an unanswered throw keeps its clientId across retries, restarts and edits', async () => {
  const before = await atSea({ 'POST /bottles': offline });
  await before.write(TEXT);
  await before.write(`${TEXT} `);
  before.sessions.stop();

  const after = await atSea({ 'POST /bottles': offline });
  await after.write(`${TEXT} Really.`);

  const [first] = before.sentIds();
  expect([...before.sentIds(), ...after.sentIds()]).toEqual([first, first, first]);
});

test('a refused throw keeps the draft and shows nothing', async () => {
  const app = await atSea({ 'POST /bottles': refusal('content_rejected', { rule: 'threat' }) });
  await app.write(TEXT);
  expect(app.ocean()).toMatchObject({ draft: { text: TEXT }, thrown: null });
});

test('a confirmed throw is shown once, and the same words make a new bottle next time', async () => {
  const app = await atSea({ 'POST /bottles': {} });
  await app.write(TEXT);
  expect(app.ocean()).toMatchObject({ draft: { text: '' }, thrown: { text: TEXT, edited: false } });

  app.store.dispatch(throwShown());
  app.server.routes['GET /bottles/mine'] = {
    bottles: [anOwnBottle({ clientId: app.sentIds()[0] })],
  };
  await app.reconnect();
  expect(app.ocean().thrown).toBeNull();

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
  await app.reconnect();
  expect(app.ocean()).toMatchObject({
    draft: { text: left, attempt: null },
    thrown: { text: TEXT, edited: left !== '' },
  });
});

test('a reworded throw claims nothing until the list says which text landed', async () => {
  const app = await atSea({ 'POST /bottles': offline, 'GET /bottles/mine': offline });
  await app.write(TEXT);
  app.server.routes['POST /bottles'] = {};
  await app.write(`${TEXT} Really.`);
  expect(app.ocean()).toMatchObject({ draft: { text: `${TEXT} Really.` }, thrown: null });
});

test('an unanswered throw that the first release saved is still recognised', async () => {
  const attempt = { text: TEXT, clientId: 'client-1' };
  await createMemberStorage(TOKEN).set('ocean.draft', { text: `${TEXT}\n`, attempt });
  const app = await atSea({ 'GET /bottles/mine': { bottles: [anOwnBottle(attempt)] } });
  expect(app.ocean()).toMatchObject({ draft: { text: '' }, thrown: { edited: false } });
});

test('an empty search empties the sea, until bottles are seen again', async () => {
  const app = await atSea({ 'POST /bottles/pickup': { bottle: null } });
  await app.store.dispatch(findBottle.initiate());
  expect([selectOcean(app.store.getState())?.bottles, app.ocean().search]).toEqual([
    'none',
    'empty',
  ]);

  await app.reconnect();
  expect([selectOcean(app.store.getState())?.bottles, app.ocean().search]).toEqual(['few', null]);
});

test('a throw back’s late answer leaves the next bottle in hand', async () => {
  const first = aHeldBottle({ heldUntil: inMinutes(9) });
  const next = aHeldBottle({ id: 'next' });
  let answer = (_: unknown) => {};
  const app = await atSea({
    'GET /me': aMember({ heldBottle: first }),
    'POST /bottles/found/return': () => new Promise((resolve) => (answer = resolve)),
  });
  const returning = app.store.dispatch(returnBottle.initiate(first));
  app.server.routes['GET /me'] = aMember({ heldBottle: next });
  await app.reconnect();

  app.server.routes['GET /me'] = offline;
  answer(undefined);
  await returning;
  expect(selectMe(app.store.getState())?.heldBottle).toEqual(next);
});

test('the introduction is for the first visit only', async () => {
  const first = await atSea();
  expect(first.ocean().introduced).toBe(false);
  first.store.dispatch(introDismissed());
  await settle();
  first.sessions.stop();

  expect((await atSea()).ocean().introduced).toBe(true);
});
