import { CONVERSATION_ID, createChatEmitter } from '../../chat/testing/chat-emitter';
import { pass, startChat } from '../../chat/testing/start-chat';
import { offline } from '../../testing/fake-server';
import { settle } from '../../testing/test-app';
import { conversationSlice } from './slice';

const READ = `POST /conversations/${CONVERSATION_ID}/read`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function withUnread(...texts: string[]) {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  texts.forEach(chat.partner.write);
  await settle();
  return { chat, app };
}

test('the badge falls with what is read, here or on another device', async () => {
  const { chat, app } = await withUnread('1', '2', '3');
  expect(app.badge()).toBe(3);
  await app.read(1);
  await app.read(1);
  expect([app.badge(), chat.reads]).toEqual([2, [1]]);

  chat.readElsewhere(3);
  await settle();
  expect(app.badge()).toBe(0);
});

test.each([
  ['a request to reveal', (chat) => chat.partner.setReveal(true)],
  ['a partner’s leaving', (chat) => chat.partner.leave()],
  ['a closing for silence', (chat) => chat.closeForSilence()],
])('the server hears once that %s was seen, even with no message', async (_, cause) => {
  const { chat, app } = await withUnread();
  await app.read(0);
  cause(chat);
  await settle();
  expect([app.badge(), chat.reads]).toEqual([1, []]);

  await app.read(0);
  await app.read(0);
  expect([app.badge(), chat.reads]).toEqual([0, [0]]);
});

test('reading again changes nothing while the messages are ahead of the summary', async () => {
  const { app } = await withUnread('1', '2');
  const summary = { ...app.summary(), messageCount: 1 };
  app.store.dispatch(conversationSlice.actions.caughtUp({ id: summary.id, summary, page: null }));
  app.owner.markRead(summary.id, 2);
  const thread = app.thread();
  app.owner.markRead(summary.id, 2);
  expect(app.thread()).toBe(thread);
});

test('a lost read is sent again', async () => {
  const { chat, app } = await withUnread('1');
  app.server.routes[READ] = offline;
  await app.read(1);
  expect([app.badge(), chat.conversation.unread]).toEqual([0, 1]);

  app.server.routes[READ] = chat.options.routes[READ];
  await pass(1_000);
  expect(chat.conversation.unread).toBe(0);
});

test('a read made offline is sent after a restart', async () => {
  const { chat, app } = await withUnread('1');
  chat.network.cut();
  await app.read(1);
  app.sessions.stop();

  chat.network.restore();
  await startChat(chat);
  expect(chat.conversation.unread).toBe(0);
});

test('a late read doesn’t pass off a closing that came since as seen', async () => {
  const { chat, app } = await withUnread('1', '2');
  chat.network.cut();
  await app.read(2);
  chat.partner.leave();
  chat.network.restore();
  await app.resume();
  expect(chat.conversation.closingUnseen).toBe(true);
  expect(app.banner()).toMatchObject({ unread: 0, news: 'closed' });

  await app.read(2);
  expect(chat.conversation).toMatchObject({ unread: 0, closingUnseen: false });
});
