import { draftChanged, selectDraft } from '../store/conversation/slice';
import { settle } from '../testing/test-app';
import { CONVERSATION_ID, createChatEmitter } from './testing/chat-emitter';
import { pass, startChat } from './testing/start-chat';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a message whose acknowledgement is lost is resent, and counts once', async () => {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  chat.network.loseNextAcknowledgement();

  await app.send('hello');
  expect(app.shown()).toEqual(['hello (sending)']);
  await pass(6_000);

  const [first, second] = chat.heard('message.send');
  expect(second).toEqual(first);
  expect(chat.stored()).toEqual(['hello']);
  expect(app.shown()).toEqual(['hello (sent)']);
  expect(app.summary()?.messageCount).toBe(1);
});

test('messages queued offline survive a restart, and go before one sent as the link returns', async () => {
  const chat = createChatEmitter();
  const before = await startChat(chat);
  chat.network.cut();
  await before.send('1', '2', '3');
  before.sessions.stop();

  const after = await startChat(chat);
  expect(after.shown()).toEqual(['1 (sending)', '2 (sending)', '3 (sending)']);
  chat.network.restore();
  await Promise.all([after.resume(), after.send('4')]);

  expect(chat.stored()).toEqual(['1', '2', '3', '4']);
  expect(after.shown()).toEqual(['1', '2', '3', '4 (sent)']);
});

test('when frames vanish on an open socket, the outbox drains within 20 s', async () => {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  chat.network.silence();

  await app.send('1', '2');
  expect(chat.stored()).toEqual([]);
  await pass(20_000);

  expect(app.shown()).toEqual(['1', '2 (sent)']);
});

test('a busy server is asked again after longer and longer pauses, and nothing overtakes', async () => {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  chat.refuseNext({ code: 'rate_limited' }, { code: 'unavailable' }, { code: 'rate_limited' });

  await app.send('1', '2');
  for (const shortest of [250, 500, 1_000]) {
    expect(app.shown()).toEqual(['1 (sending)', '2 (sending)']);
    const tries = chat.heard('message.send').length;
    let pause = 0;
    for (; chat.heard('message.send').length === tries; pause += 50) await pass(50);
    expect(pause).toBeGreaterThanOrEqual(shortest - 50);
    expect(pause).toBeLessThanOrEqual(shortest * 2 + 50);
  }
  expect(chat.stored()).toEqual(['1', '2']);
});

test('a rejected message keeps its place and its text, holds nothing up and is never resent', async () => {
  const chat = createChatEmitter();
  const before = await startChat(chat);
  await before.send('1');
  chat.refuseNext({ code: 'content_rejected', rule: 'threat' });
  await before.send('2', '3');
  before.sessions.stop();

  const after = await startChat(chat);
  await pass(60_000);
  expect(after.shown()).toEqual(['1', '2 (refused)', '3 (sent)']);
  expect(after.summary()?.messageCount).toBe(2);
  expect(chat.heard('message.send')).toHaveLength(3);

  after.owner.discard(after.store.getState().conversation.outbox[0]!.clientId);
  expect(after.shown()).toEqual(['1', '3 (sent)']);
});

test('a message that finds the conversation closed stays readable', async () => {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  chat.network.cut();
  await app.send('are you there?');
  chat.partner.leave();
  chat.network.restore();
  await app.resume();

  expect(app.shown()).toEqual(['are you there? (refused)']);
});

test('two windows of one session don’t overwrite each other’s queue', async () => {
  const chat = createChatEmitter();
  const windows = [await startChat(chat), await startChat(chat)];
  chat.network.cut();
  await windows[0]!.send('1');
  await windows[1]!.send('2');
  windows.forEach(({ sessions }) => sessions.stop());

  chat.network.restore();
  await startChat(chat);
  expect(chat.stored()).toEqual(['1', '2']);
});

test('the next member to sign in gets none of the last one’s outbox or draft', async () => {
  const chat = createChatEmitter();
  const first = await startChat(chat);
  chat.network.cut();
  await first.send('private');
  first.store.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: 'half a thought' }));
  await settle();
  await first.services.account.end();

  chat.network.restore();
  const second = await startChat(chat);
  await pass(60_000);
  expect(chat.heard('message.send')).toEqual([]);
  expect(selectDraft(second.store.getState(), CONVERSATION_ID)).toBe('');
});
