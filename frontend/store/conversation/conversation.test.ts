import { CARD, CONVERSATION_ID, createChatEmitter } from '../../chat/testing/chat-emitter';
import { pass, startChat } from '../../chat/testing/start-chat';
import { offline, refusal } from '../../testing/fake-server';
import { settle } from '../../testing/test-app';
import { conversationEnded, draftChanged, selectDraft } from './slice';
import { actionsApi } from './actions';
import { selectLatestConversationId } from './waiting';

const SUMMARY = `GET /conversations/${CONVERSATION_ID}`;
const ask = () =>
  actionsApi.endpoints.setReveal.initiate({ conversationId: CONVERSATION_ID, requested: true });
const numbers = (count: number) => Array.from({ length: count }, (_, index) => `${index + 1}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('catching up', () => {
  test('what the partner wrote and asked while I was offline appears on reconnecting', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.cut();
    chat.partner.write('still there?');
    chat.partner.setReveal(true);
    chat.network.restore();
    await pass(1_000);

    expect(app.shown()).toEqual(['still there?']);
    expect(app.summary()).toMatchObject({ messageCount: 1, reveal: 'asked' });
  });

  test('a summary whose answer is lost is asked for until it comes, and then no more', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    const answer = app.server.routes[SUMMARY];
    chat.network.cut();
    chat.partner.write('still there?');
    app.server.routes[SUMMARY] = offline;
    chat.network.restore();
    await pass(3_000);
    expect(app.shown()).toEqual([]);

    Object.assign(app.server.routes, { [SUMMARY]: answer });
    await pass(15_000);
    expect(app.shown()).toEqual(['still there?']);

    const calls = app.server.callsTo(SUMMARY).length;
    await pass(60_000);
    expect(app.server.callsTo(SUMMARY)).toHaveLength(calls);
  });

  test.each([99, 100, 101, 350])('a gap of %i messages is filled', async (gap) => {
    const chat = createChatEmitter();
    chat.partner.write('first');
    const app = await startChat(chat);
    chat.network.cut();
    numbers(gap).forEach(chat.partner.write);
    chat.network.restore();
    app.services.socket.wake();
    chat.partner.write('live');
    await pass(0);
    await settle();

    expect(app.shown()).toEqual(['first', ...numbers(gap), 'live']);
    expect(app.banner()?.unread).toBe(gap + 2);
  });

  test('a missed first message appears though my queued one is acknowledged before it', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.cut();
    chat.partner.write('theirs');
    await app.send('mine');
    chat.network.restore();
    await pass(1_000);

    expect(app.shown()).toEqual(['theirs', 'mine (sent)']);
  });

  test('coming to the foreground catches up even though the socket seems fine', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.silence();
    chat.partner.write('missed');
    await app.resume();

    expect(app.shown()).toEqual(['missed']);
  });

  test('a catch-up that fails is tried again', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.cut();
    chat.partner.write('missed');
    chat.network.restore();
    app.server.routes[SUMMARY] = refusal('unavailable');
    await app.resume();
    expect(app.shown()).toEqual([]);

    app.server.routes[SUMMARY] = chat.conversation;
    await pass(2_000);
    expect(app.shown()).toEqual(['missed']);
  });

  test('a slow answer doesn’t undo a newer event', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    const stale = { ...chat.conversation };
    app.server.routes[SUMMARY] = () => new Promise((resolve) => setTimeout(resolve, 3_000, stale));
    await app.resume();

    app.server.routes[SUMMARY] = chat.conversation;
    chat.partner.setReveal(true);
    await pass(4_000);
    expect(app.summary()?.reveal).toBe('asked');
  });

  test.each([
    ['fewer', ['new 2'], []],
    ['as many', ['new 2', 'new 3'], []],
    ['more', ['new 2', 'new 3'], ['new 4']],
    ['no new', [], []],
  ])(
    'after a backup is restored, with %s messages since, it shows the server’s',
    async (_, missed, live) => {
      const chat = createChatEmitter();
      numbers(3).forEach(chat.partner.write);
      const app = await startChat(chat);
      await app.read(3);
      // As the conversation's screen does.
      app.owner.show(CONVERSATION_ID);
      await settle();

      chat.network.cut();
      chat.forgetAfter(1);
      missed.forEach(chat.partner.write);
      chat.network.restore();
      app.services.socket.wake();
      live.forEach(chat.partner.write);
      await pass(1_000);

      expect(app.shown()).toEqual(['1', ...missed, ...live]);
      expect(app.badge()).toBe(missed.length + live.length);
    },
  );

  test('so it does when a live message takes the place of the last one that it knew', async () => {
    const chat = createChatEmitter();
    numbers(3).forEach(chat.partner.write);
    const app = await startChat(chat);
    chat.network.cut();
    chat.forgetAfter(1);
    chat.partner.write('missed');
    chat.network.restore();
    app.services.socket.wake();
    chat.partner.write('live');
    await pass(1_000);

    expect(app.shown()).toEqual(['1', 'missed', 'live']);
  });

  test('reconnecting with nothing missed takes one call', async () => {
    const chat = createChatEmitter();
    chat.partner.write('hello');
    const { server } = await startChat(chat);
    await pass(5_000);
    const calls = () =>
      [SUMMARY, `${SUMMARY}/messages`, 'GET /conversations'].flatMap(server.callsTo).length;
    const before = calls();
    chat.network.cut();
    chat.network.restore();
    await pass(9_000);

    expect(calls() - before).toBe(1);
  });

  test('a new device loads back to the first unread message', async () => {
    const chat = createChatEmitter();
    numbers(350).forEach(chat.partner.write);
    chat.readElsewhere(120);
    const app = await startChat(chat);

    expect(app.shown()).toEqual(numbers(350).slice(50));
  });

  test('a flood of messages costs few calls, and a request that hangs holds nothing up', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    const before = app.server.callsTo(SUMMARY).length;
    numbers(50).forEach(chat.partner.write);
    await pass(0);
    expect(app.server.callsTo(SUMMARY).length - before).toBeLessThanOrEqual(2);

    app.server.routes[SUMMARY] = () => new Promise(() => {});
    await app.resume();
    chat.network.cut();
    chat.partner.write('missed');
    app.server.routes[SUMMARY] = chat.conversation;
    chat.network.restore();
    await pass(1_000);
    expect(app.shown().at(-1)).toBe('missed');
  });

  test('older pages load back to the first message', async () => {
    const chat = createChatEmitter();
    numbers(200).forEach(chat.partner.write);
    chat.readElsewhere(200);
    const app = await startChat(chat);
    expect(app.shown()).toEqual(numbers(200).slice(100));
    expect(app.thread().hasOlder).toBe(true);

    await app.owner.loadOlder(CONVERSATION_ID);
    expect(app.shown()).toEqual(numbers(200));
    expect(app.thread().hasOlder).toBe(false);
  });
});

describe('a reveal request', () => {
  test('fails offline, and doesn’t go out when the link returns', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.cut();
    await expect(app.store.dispatch(ask()).unwrap()).rejects.toEqual({ code: 'offline' });

    chat.network.restore();
    await pass(60_000);
    expect(chat.heard('reveal.set')).toEqual([]);
  });

  test('fails when no answer comes, and isn’t repeated', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.network.silence();
    const request = app.store.dispatch(ask());
    await pass(60_000);

    expect(await request).toMatchObject({ error: { code: 'timeout' } });
    expect(chat.heard('reveal.set')).toEqual([]);
  });
});

describe('the Ocean’s banner', () => {
  test('counts the partner’s unread messages, also after a restart offline', async () => {
    const chat = createChatEmitter();
    const before = await startChat(chat);
    chat.partner.write('read');
    await settle();
    await before.send('mine');
    chat.partner.write('unread');
    chat.partner.write('unread too');
    before.store.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: 'I was about' }));
    await settle();
    before.sessions.stop();

    chat.network.cut();
    const after = await startChat(chat);
    expect(after.banner()).toMatchObject({
      name: 'Wave #4821',
      unread: 2,
      myTurn: true,
      closed: null,
    });
    expect(after.shown()).toEqual(['read', 'mine', 'unread', 'unread too']);
    expect(selectDraft(after.store.getState(), CONVERSATION_ID)).toBe('I was about');
  });

  test('counts a request made again after a withdrawal, and an acceptance', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    const after = async (requested) => {
      chat.partner.setReveal(requested);
      await settle();
      return [app.badge(), app.banner()?.news];
    };
    await after(true);
    await app.read(0);
    expect(await after(false)).toEqual([0, null]);
    expect(await after(true)).toEqual([1, 'asked']);

    await after(false);
    await app.store.dispatch(ask());
    expect(await after(true)).toEqual([1, 'revealed']);
  });

  test('has the first name after a reveal', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.partner.setReveal(true);
    await app.store.dispatch(ask());

    expect(app.banner()?.name).toBe(CARD.firstName);
  });

  test('says that the partner left while the app was shut, until the member closes the view', async () => {
    const chat = createChatEmitter();
    (await startChat(chat)).sessions.stop();
    chat.partner.leave();

    const told = await startChat(chat);
    expect(told.banner()).toMatchObject({
      conversationId: CONVERSATION_ID,
      closed: 'partner_left',
    });
    await told.read(0);
    told.store.dispatch(conversationEnded(CONVERSATION_ID));
    await settle();
    expect(told.banner()).toBeNull();

    told.sessions.stop();
    expect((await startChat(chat)).banner()).toBeNull();
  });

  test('a new device learns of an unread goodbye', async () => {
    const chat = createChatEmitter();
    chat.partner.write('Take care');
    chat.partner.leave();
    const app = await startChat(chat);

    expect(app.banner()).toMatchObject({ closed: 'partner_left', unread: 1, news: 'closed' });
    expect(selectLatestConversationId(app.store.getState())).toBe(CONVERSATION_ID);
  });

  test('comes back with a conversation that is reopened', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    chat.partner.leave();
    await settle();
    app.store.dispatch(conversationEnded(CONVERSATION_ID));
    chat.reopen();
    await app.send('Back again');

    expect(app.banner()).toMatchObject({ conversationId: CONVERSATION_ID, closed: null });
    expect(app.shown()).toEqual(['Back again (sent)']);
  });

  test('goes when the member leaves from another device', async () => {
    const chat = createChatEmitter();
    const app = await startChat(chat);
    await app.services.http.post(`/conversations/${CONVERSATION_ID}/leave`);
    await settle();

    expect(app.banner()).toBeNull();
  });
});
