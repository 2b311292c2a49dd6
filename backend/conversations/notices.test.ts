import { expect, test, vi } from 'vitest';
import { sendMails } from '../notices/send-mails';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';
import { checkDueConversations } from './check-due';
import * as closings from './closing';

const ANSWERED = 'Your bottle was answered';
const MESSAGE = 'You have a new message';
const YOUR_TURN = 'It’s your turn to write';
const CLOSED = 'Your conversation has closed';
const ASKED = 'They asked to reveal';

onBothDatabases('notices of a conversation', (app) => {
  const pushes = () => app.server.push.sent;
  const withPhone = (member) =>
    member.ok('PUT', '/me/device', { pushToken: 'phone', platform: 'ios' });

  test('the first message, not the opening, is pushed after 10 s and mailed after 2 min, socket or not', async () => {
    const { author, finder, id, b } = await chatting(app);
    await withPhone(author);
    await app.wait(HOUR_MS);
    await b.say(id, 'Hello');
    await app.wait(5000);
    expect([pushes(), app.subjectsTo(author)]).toEqual([[], []]);

    await app.wait(6000);
    expect(pushes()).toEqual([
      {
        token: 'phone',
        platform: 'ios',
        body: ANSWERED,
        path: '/conversation',
        conversationId: id,
      },
    ]);
    await app.wait(90_000);
    expect(app.subjectsTo(author)).toEqual([]);
    await app.wait(20_000);
    expect([app.subjectsTo(author), app.subjectsTo(finder)]).toEqual([[ANSWERED], []]);
    expect(app.server.mailbox.read(author.email)[0].text).toContain(`${app.url}/conversation\n`);
  });

  test.each([
    ['reading', 0, ({ author, id }) => author.read(id, 1)],
    ['reading', MINUTE_MS, ({ author, id }) => author.read(id, 1)],
    ['answering', 0, ({ a, id }) => a.say(id, 'Hi')],
    ['answering', MINUTE_MS, ({ a, id }) => a.say(id, 'Hi')],
    ['leaving', 0, ({ author, id }) => author.leave(id)],
    ['leaving', MINUTE_MS, ({ author, id }) => author.leave(id)],
  ])('%s after %i ms drops the notice', async (_how, ms, see) => {
    const chat = await chatting(app);
    await chat.b.say(chat.id, 'Hello');
    await app.wait(ms);
    await see(chat);
    await app.wait(HOUR_MS);
    expect(app.subjectsTo(chat.author)).toEqual([]);
  });

  test('an unread stretch gives one mail, and the next stretch another', async () => {
    const { author, id, b } = await chatting(app);
    await withPhone(author);
    for (const text of ['One', 'Two', 'Three']) {
      await b.say(id, text);
      await app.wait(2 * HOUR_MS);
    }
    await author.read(id, 2);
    await app.wait(2 * HOUR_MS);
    expect(app.subjectsTo(author)).toEqual([ANSWERED]);
    expect(pushes().map(({ body }) => body)).toEqual([ANSWERED, MESSAGE, MESSAGE]);

    await author.read(id, 3);
    await b.say(id, 'Four');
    await app.wait(3 * MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([ANSWERED, MESSAGE]);
  });

  test('reading only the first of two messages leaves the mail for the second', async () => {
    const { author, id, b } = await chatting(app);
    await b.say(id, 'One');
    await app.wait(90_000);
    await b.say(id, 'Two');
    await author.read(id, 1);
    await app.wait(MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([]);
    await app.wait(MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([MESSAGE]);
  });

  test('a member gets one mail an hour, which holds all that waited', async () => {
    const { author, id, b, settle } = await chatting(app);
    await b.say(id, 'One');
    await app.wait(3 * MINUTE_MS);
    await author.read(id, 1);
    await b.say(id, 'Two');
    b.reveal(id);
    await settle();
    await app.wait(58 * MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([ANSWERED]);

    await app.wait(2 * MINUTE_MS);
    await app.wait(2 * HOUR_MS);
    expect(app.subjectsTo(author)).toEqual([ANSWERED, ASKED]);
    expect(app.server.mailbox.read(author.email)[1].text).toContain('wrote to you');
  });

  test('asking again and again notifies once, and never while withdrawn', async () => {
    const { author, id, b } = await chatting(app);
    await withPhone(author);
    async function set(requested, ms) {
      b.reveal(id, requested);
      await b.settle();
      await app.wait(ms);
    }
    await set(true, 30_000);
    await set(false, 2 * HOUR_MS);
    expect(app.subjectsTo(author)).toEqual([]);
    for (const requested of [true, false, true]) await set(requested, 2 * HOUR_MS);
    expect([app.subjectsTo(author), pushes().length]).toEqual([[ASKED], 1]);
  });

  test('a request that was withdrawn unseen is told when it is made again', async () => {
    const { author, id, b, exchange } = await chatting(app);
    b.reveal(id, true);
    b.reveal(id, false);
    await exchange(1);
    await author.read(id, 2);
    b.reveal(id, true);
    await b.settle();
    await app.wait(3 * MINUTE_MS);
    expect(app.subjectsTo(author)).toEqual([ASKED]);
  });

  test('whoever asked first hears of the reveal', async () => {
    const { author, finder, id, a, b } = await chatting(app);
    for (const socket of [a, b]) {
      socket.reveal(id);
      await socket.settle();
    }
    await app.wait(3 * MINUTE_MS);
    expect([app.subjectsTo(author), app.subjectsTo(finder)]).toEqual([
      ['You can see each other now'],
      [],
    ]);
  });

  test('a goodbye and the closing reach the one who stayed, and are marked until read', async () => {
    const { author, finder, id, path, b } = await chatting(app);
    await b.say(id, 'Goodbye');
    await finder.leave(id);
    await app.wait(3 * MINUTE_MS);
    await app.wait(2 * DAY_MS);
    expect([app.subjectsTo(author), app.subjectsTo(finder)]).toEqual([[CLOSED], []]);
    expect(app.server.mailbox.read(author.email)[0].text).toContain('wrote to you');

    expect(await author.ok('GET', path)).toMatchObject({ unread: 1, closingUnseen: true });
    await author.read(id, 1);
    expect(await author.ok('GET', path)).toMatchObject({ unread: 0, closingUnseen: false });
  });

  test('a finder who has written nothing is reminded once, after 12 hours', async () => {
    const { author, finder } = await chatting(app);
    await app.wait(12 * HOUR_MS - MINUTE_MS);
    expect(app.subjectsTo(finder)).toEqual([]);
    await app.wait(MINUTE_MS);
    await app.wait(11 * HOUR_MS);
    expect([app.subjectsTo(author), app.subjectsTo(finder)]).toEqual([[], [YOUR_TURN]]);
  });

  test.each([
    { underWay: false, read: true, subjects: [YOUR_TURN] },
    { underWay: false, read: false, subjects: [MESSAGE, YOUR_TURN] },
    { underWay: true, read: false, subjects: [MESSAGE, 'A message is still waiting'] },
    { underWay: true, read: true, subjects: [] },
  ])(
    'the reminder after 24 hours, with underWay: $underWay and read: $read',
    async ({ underWay, read, subjects }) => {
      const { finder, id, exchange } = await chatting(app);
      await exchange(underWay ? 3 : 1);
      if (read) await finder.read(id, 6);
      await app.wait(22 * HOUR_MS);
      expect(app.subjectsTo(finder)).toEqual(read ? [] : [MESSAGE]);
      await app.wait(2 * HOUR_MS);
      await app.wait(40 * HOUR_MS);
      expect(app.subjectsTo(finder)).toEqual(subjects);
    },
  );

  test('a message after days of quiet is reminded of 24 hours later, not at once', async () => {
    const { finder, id, a, exchange } = await chatting(app);
    await exchange(3);
    await finder.read(id, 6);
    await app.wait(2 * DAY_MS);
    await a.say(id, 'Still there?');
    await app.wait(5000);
    expect(app.subjectsTo(finder)).toEqual([]);
    await app.wait(22 * HOUR_MS);
    expect(app.subjectsTo(finder)).toEqual([MESSAGE]);
    await app.wait(2 * HOUR_MS);
    expect(app.subjectsTo(finder)).toEqual([MESSAGE, 'A message is still waiting']);
  });

  test('after a reveal without a word, nobody is reminded', async () => {
    const { finder, id, revealBoth } = await chatting(app);
    await revealBoth();
    await finder.read(id, 0);
    await app.wait(2 * DAY_MS);
    expect(app.subjectsTo(finder)).toEqual([]);
  });

  test('nothing is mailed ahead of a closing that is already due', async () => {
    const { context } = app.server;
    const { author, id, b } = await chatting(app);
    await b.say(id, 'Hello');
    app.skip(4 * DAY_MS);
    // Stops the job where another node's mail could overtake it.
    const closing = vi.spyOn(closings, 'closeForSilence').mockResolvedValue();
    await checkDueConversations(context);
    closing.mockRestore();
    await sendMails(context);

    await app.wait(0);
    expect(app.subjectsTo(author)).toEqual([CLOSED]);
    expect(app.server.mailbox.read(author.email)[0].text).toContain('wrote to you');
  });

  test('mail and pushes are in the language that the app last sent', async () => {
    const { author, id, b } = await chatting(app);
    await author.ok('PUT', '/me/preferences', { language: 'fr' });
    await withPhone(author);
    await b.say(id, 'Salut');
    await app.wait(3 * MINUTE_MS);

    expect(app.subjectsTo(author)).toEqual(['Quelqu’un a répondu à ta bouteille']);
    expect(pushes()).toMatchObject([{ body: 'Quelqu’un a répondu à ta bouteille' }]);
    expect(await author.put('/me/preferences', { language: 'xx' })).toMatchObject({ status: 400 });
  });
});
