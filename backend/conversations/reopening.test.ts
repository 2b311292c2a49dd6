import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { DAY_MS, HOUR_MS } from '../platform/calendar';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('restoring after a wrongful "minor" report', (app) => {
  const restore = async () => (await moderator(app)).decideFirst('dismiss');

  /** A blocked former partner reports the old chat, while its author talks with someone else. */
  async function interrupted() {
    const { author, finder: former, conversationId, bottleId } = await app.pair();
    await author.ok('POST', '/reports', { conversationId, reason: 'harassment', block: true });
    const partner = await app.member();
    const id = await partner.open((await partner.find()).id);
    const socket = await connect(partner);
    await socket.say(id, 'Hello there');
    await former.ok('POST', '/reports', { conversationId, reason: 'minor' });
    await socket.next('partner.left');
    return { author, partner, socket, id, bottleId, path: `/conversations/${id}` };
  }

  test('reopens the conversation with a third person, as it was', async () => {
    const { author, partner, socket, id, path } = await interrupted();
    await partner.ok('PUT', '/me/watch');
    await app.wait(5 * DAY_MS);
    await restore();

    await socket.next('conversation.opened');
    await app.wait(2 * HOUR_MS);
    expect(app.subjectsTo(partner).at(-1)).toBe('Your conversation is open again');
    expect(await partner.me()).toMatchObject({ activeConversationId: id, watching: true });
    expect(await partner.ok('GET', path)).toMatchObject({
      partnerLeft: false,
      closingUnseen: false,
    });
    const view = await author.ok('GET', path);
    expect(view).toMatchObject({ state: 'active', unread: 1, bottle: { state: 'opened' } });
    expect((new Date(view.closesAt) - app.server.clock.now()) / HOUR_MS).toBeCloseTo(70, 0);
    expect(await socket.say(id, 'You are back')).toMatchObject({ messageCount: 2 });

    await partner.leave(id);
    expect(await author.bottles()).toMatchObject([{ state: 'drifting' }]);
  });

  test('mails no closing that has been undone', async () => {
    const { partner } = await interrupted();
    await restore();
    await app.wait(HOUR_MS);
    expect(app.server.mailbox.read(partner.email)).toMatchObject([
      { text: expect.not.stringContaining('partner left') },
    ]);
  });

  test.each([
    [
      'has moved on',
      async ({ partner }) => {
        await (await app.member()).throw();
        await partner.open((await partner.find()).id);
      },
    ],
    [
      'has reported it',
      ({ partner, id }) => partner.ok('POST', '/reports', { conversationId: id, reason: 'other' }),
    ],
    ['has gone', ({ partner }) => partner.ok('DELETE', '/me')],
  ])('leaves it closed if the partner %s', async (_what, act) => {
    const chat = await interrupted();
    await act(chat);
    await restore();
    expect((await chat.author.me()).activeConversationId).toBeNull();
    expect((await (await app.member()).find()).id).toBe(chat.bottleId);
  });

  test('never reopens the reporter’s own', async () => {
    const { author, finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
    await restore();
    expect((await author.me()).activeConversationId).toBeNull();
  });
});
