import { act, fireEvent, screen } from '@testing-library/react-native';
import { createChatEmitter } from '../../../chat/testing/chat-emitter';
import '../../../chat/testing/list-layout';
import { renderScreen } from '../../../testing/render';
import { settle } from '../../../testing/test-app';
import { ConversationScreen } from '../conversation-screen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export const wait = (milliseconds: number) =>
  act(async () => {
    await settle();
    await jest.advanceTimersByTimeAsync(milliseconds);
    await settle();
  });

/** Lets the answers land, and the frames pass in which the store tells the screen. */
export async function happen(action: () => unknown) {
  await act(async () => void (await action()));
  await wait(20);
  await wait(20);
}

export const input = () => screen.getByLabelText('Message');
export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const press = (name: string | RegExp) => happen(() => fireEvent.press(button(name)));
export const type = (text: string) => happen(() => fireEvent.changeText(input(), text));

export async function send(text: string) {
  await type(text);
  await press('Send');
}

export async function open(chat = createChatEmitter()) {
  const app = await renderScreen(ConversationScreen, chat.options);
  await wait(20);
  return { chat, ...app };
}
