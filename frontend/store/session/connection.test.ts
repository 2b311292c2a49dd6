import { addNetworkStateListener } from 'expo-network';
import { moveAppTo } from '../../chat/testing/app-state';
import { CONVERSATION_ID, createChatEmitter } from '../../chat/testing/chat-emitter';
import { pass, startChat } from '../../chat/testing/start-chat';
import { watchResume } from './connection';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the socket is closed in the background, whatever the network does, and catches up after', async () => {
  const chat = createChatEmitter();
  const app = await startChat(chat);
  const stop = watchResume(app.resume);
  moveAppTo('background');
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  chat.partner.write('meanwhile');
  await pass(60_000);
  expect([app.services.socket.status(), app.shown()]).toEqual(['idle', []]);

  moveAppTo('active');
  await pass(0);
  expect([app.services.socket.status(), app.shown()]).toEqual(['ready', ['meanwhile']]);
  stop();
});

test('messages written just before the phone is put away still leave', async () => {
  const chat = createChatEmitter();
  const { owner, services } = await startChat(chat);
  for (const text of ['1', '2']) owner.write(CONVERSATION_ID, text);
  moveAppTo('background');
  await pass(0);

  expect([services.socket.status(), chat.stored()]).toEqual(['idle', ['1', '2']]);
});
