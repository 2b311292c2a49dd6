import { beforeEach, expect, test } from 'vitest';
import { reading } from '../context/transaction';
import { startSession } from '../members/sessions';
import { connect } from '../realtime/testing/socket';
import { BOTTLE_TEXT, introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const PHONE = { pushToken: 'token-of-a-phone', platform: 'ios' };

onBothDatabases('reaching a member who is away', (app) => {
  const mailTo = async ({ email }) =>
    (await app.client().ok('GET', `/local/mail?to=${email}`)).mail;
  const linkIn = ({ text }) => new URL(text.trim().split('\n').at(-1)).pathname;
  const wantsMail = async (member) => (await member.ok('GET', '/me/preferences')).mail;
  const pushes = () => app.server.push.sent;

  beforeEach(() => void pushes().splice(0));

  test('an author gets one mail at once, which quotes and names nobody', async () => {
    const { author, finder, bottleId, conversationId } = await app.pair({}, { firstName: 'Zoé' });
    expect(await mailTo(author)).toMatchObject([{ subject: 'Your bottle was answered' }]);

    await finder.open(bottleId);
    await (await connect(finder)).say(conversationId, 'Hello over there');
    await app.setClock('2027-03-12T09:00:00Z');
    const mail = await mailTo(author);
    expect(mail).toHaveLength(1);
    for (const secret of [BOTTLE_TEXT, 'Hello', 'Zoé', finder.id, finder.email]) {
      expect(mail[0].text).not.toContain(secret);
    }
    expect(await mailTo(finder)).toEqual([]);
  });

  test('an author who is connected gets neither mail nor push', async () => {
    const author = await app.member();
    await author.ok('PUT', '/me/device', PHONE);
    const socket = await connect(author);
    await introduce(author, await app.member());

    await socket.next('conversation.opened');
    await app.server.idle();
    expect([await mailTo(author), pushes()]).toEqual([[], []]);
  });

  test('mail and pushes are in the language that the app last sent', async () => {
    const author = await app.member();
    await author.ok('PUT', '/me/preferences', { language: 'fr' });
    await author.ok('PUT', '/me/device', PHONE);
    await introduce(author, await app.member());

    expect((await mailTo(author))[0].subject).toBe('Quelqu’un a répondu à ta bouteille');
    expect(pushes()).toMatchObject([{ body: 'Quelqu’un a répondu à ta bouteille.' }]);
    expect(await author.put('/me/preferences', { language: 'xx' })).toMatchObject({ status: 400 });
  });

  test('opening the link turns such mail off, and its page turns it back on', async () => {
    const { author, finder, conversationId } = await app.pair({ premium: true });
    const page = await app.client().get(linkIn((await mailTo(author))[0]));
    expect(page.status).toBe(200);
    expect(String(page.bytes)).toContain('These e-mails are off');

    await finder.leave(conversationId);
    await introduce(author, await app.member());
    expect(await mailTo(author)).toHaveLength(1);

    const [, undo] = /action="([^"]+)"/.exec(String(page.bytes));
    expect(String((await app.client().post(undo)).bytes)).toContain('on again');
    expect(await wantsMail(author)).toBe(true);
  });

  test.each([
    ['URL-encoded', new URLSearchParams()],
    ['multipart', new FormData()],
  ])('a mail reader unsubscribes in one click, with a %s form', async (_kind, body) => {
    const { author } = await app.pair();
    const [{ headers }] = app.server.mailbox.read(author.email);
    body.set(...headers['List-Unsubscribe-Post'].split('='));

    const answer = await fetch(headers['List-Unsubscribe'].slice(1, -1), { method: 'POST', body });
    expect([answer.status, await wantsMail(author)]).toEqual([200, false]);
  });

  test('a damaged link, or a HEAD, changes nothing', async () => {
    const { author, finder } = await app.pair();
    const link = linkIn((await mailTo(author))[0]);

    await fetch(app.url + link, { method: 'HEAD' });
    for (const damaged of [link.slice(0, -3), link.replace(author.id, finder.id), `${link}.x`]) {
      const page = await app.client().get(damaged);
      expect([page.status, String(page.bytes)]).toEqual([404, expect.stringContaining('link')]);
    }
    expect([await wantsMail(author), await wantsMail(finder)]).toEqual([true, true]);
  });

  test('an answer, a message and a first request to reveal each push, without a word', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    await author.ok('PUT', '/me/device', PHONE);
    const { conversationId } = await introduce(author, finder);

    const socket = await connect(finder);
    await socket.say(conversationId, 'A secret of mine');
    for (const requested of [true, false, true]) {
      socket.send({ type: 'reveal.set', conversationId, requested });
      await socket.next('reveal.state');
    }

    await app.server.idle();
    expect(pushes()).toEqual(
      [
        'Your bottle was answered.',
        'You have a new message.',
        'Something is waiting for you in your conversation.',
      ].map((body) => ({ token: PHONE.pushToken, platform: 'ios', conversationId, body })),
    );
  });

  test('a token moves to whoever registers it last', async () => {
    const [first, second] = [await app.member(), await app.member()];
    await first.ok('PUT', '/me/device', PHONE);
    await second.ok('PUT', '/me/device', PHONE);
    await introduce(first, await app.member());

    expect(pushes()).toEqual([]);
    expect((await first.ok('GET', '/me/preferences')).push).toBe(false);
    expect((await second.ok('GET', '/me/preferences')).push).toBe(true);
  });

  test.each([
    ['DELETE', '/me/device'],
    ['POST', '/auth/sign-out'],
  ])('%s %s stops the pushes of that session alone', async (method, path) => {
    const author = await app.member();
    const tablet = app.client(await startSession(reading(app.server.context), author.id));
    await author.ok('PUT', '/me/device', { ...PHONE, pushToken: 'an-older-token' });
    await author.ok('PUT', '/me/device', PHONE);
    await tablet.ok('PUT', '/me/device', { pushToken: 'token-of-a-tablet', platform: 'android' });
    await tablet.ok(method, path);

    await introduce(author, await app.member());
    expect(pushes()).toMatchObject([{ token: PHONE.pushToken }]);
  });
});
