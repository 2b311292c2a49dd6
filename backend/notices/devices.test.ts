import { expect, test } from 'vitest';
import { databaseScope } from '../context/transaction';
import { startSession } from '../members/sessions';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const PHONE = { pushToken: 'token-of-a-phone', platform: 'ios' };

onBothDatabases('devices', (app) => {
  const pushes = () => app.server.push.sent;
  async function answerBottleOf(author) {
    const { finder, conversationId } = await introduce(author, await app.member());
    await (await connect(finder)).say(conversationId, 'Hello');
    await app.wait(11_000);
  }

  test('a token moves to whoever registers it last', async () => {
    const [first, second] = [await app.member(), await app.member()];
    await first.ok('PUT', '/me/device', PHONE);
    await second.ok('PUT', '/me/device', PHONE);
    await answerBottleOf(first);

    expect(pushes()).toEqual([]);
    expect((await first.ok('GET', '/me/preferences')).push).toBe(false);
    expect((await second.ok('GET', '/me/preferences')).push).toBe(true);
  });

  test.each([
    ['DELETE', '/me/device'],
    ['POST', '/auth/sign-out'],
  ])('%s %s stops the pushes of that session alone', async (method, path) => {
    const author = await app.member();
    const tablet = app.client(await startSession(databaseScope(app.server.context), author.id));
    await author.ok('PUT', '/me/device', { ...PHONE, pushToken: 'an-older-token' });
    await author.ok('PUT', '/me/device', PHONE);
    await tablet.ok('PUT', '/me/device', { pushToken: 'token-of-a-tablet', platform: 'android' });
    await tablet.ok(method, path);

    await answerBottleOf(author);
    expect(pushes()).toMatchObject([{ token: PHONE.pushToken }]);
  });
});
