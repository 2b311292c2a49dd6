import { fireEvent, screen } from '@testing-library/react-native';
import { createChatEmitter } from '../../chat/testing/chat-emitter';
import { offline } from '../../testing/fake-server';
import { happen, open, press, send, wait } from './testing/screen';

const KEEP_OUT = 'DELETE /bottles/own';
const at = (day: number, hour: number) => new Date(2027, 2, day, hour, 5).toISOString();
const tick = (role: string, name: RegExp) =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

function asAuthor(changes = {}, bottle = {}) {
  jest.setSystemTime(Date.parse(at(1, 23)));
  const chat = createChatEmitter();
  Object.assign(chat.conversation, {
    bottleIsMine: true,
    bottle: { id: 'own', state: 'opened', keptOut: false, expiresAt: at(20, 9), ...bottle },
    ...changes,
  });
  return open(chat);
}

test('says when silence would close it, as the turn passes, until it has taken', async () => {
  const { chat } = await asAuthor({ closesAt: at(2, 14) });
  expect(screen.getByText(/each sent 3 messages, your bottle drifts again/)).toBeOnTheScreen();
  expect(screen.getByText('Closes tomorrow at 14:05 unless you reply')).toBeOnTheScreen();
  await wait(3_600_000);
  expect(screen.getByText('Closes today at 14:05 unless you reply')).toBeOnTheScreen();

  chat.conversation.closesAt = at(5, 0);
  await send('Here I am');
  expect(screen.getByText('Closes Friday at 00:05 unless they reply')).toBeOnTheScreen();

  Object.assign(chat.conversation, { closesAt: null, taken: true });
  await happen(() => chat.partner.write('At last'));
  expect(screen.queryByText(/Closes|drifts again/)).toBeNull();
});

test.each([
  [{ state: 'drifting' }, 'Your bottle is drifting again.'],
  [{ state: 'expired' }, 'Your bottle’s time at sea is over.'],
  [{ keptOut: true }, 'You kept your bottle out of the sea.'],
])('says why it closed, and where a bottle is that is %j', async (bottle, words) => {
  const { chat } = await asAuthor();
  Object.assign(chat.conversation.bottle, bottle);
  await happen(chat.closeForSilence);

  expect(screen.getByText('Closed because no reply came')).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('Leave closes nothing until the bottle has been kept out, if that was asked', async () => {
  const { chat, server } = await asAuthor();
  await press('Menu');
  await press('Leave');
  expect(screen.getByText(/will drift again/)).toBeOnTheScreen();
  await tick('checkbox', /Keep my bottle/);

  server.routes[KEEP_OUT] = offline;
  await press('Leave');
  expect(chat.conversation.state).toBe('active');

  server.routes[KEEP_OUT] = undefined;
  await press('Leave');
  expect(chat.conversation.state).toBe('closed');
});

test('Report keeps the bottle out first, too', async () => {
  const { server } = await asAuthor();
  const calls = [];
  server.routes[KEEP_OUT] = server.routes['POST /reports'] = ({ route }) => void calls.push(route);
  await press('Menu');
  await press('Report');
  await tick('radio', /Scam/);
  await tick('checkbox', /Keep my bottle/);
  await press('Send report');

  expect(calls).toEqual([KEEP_OUT, 'POST /reports']);
});

test.each([
  ['has taken', { taken: true }, {}],
  ['has outlived its bottle', {}, { expiresAt: at(1, 9) }],
])('Leave promises no second chance when the conversation %s', async (_, changes, bottle) => {
  await asAuthor(changes, bottle);
  await press('Menu');
  await press('Leave');

  expect(screen.getByText('Leave this conversation?')).toBeOnTheScreen();
  expect(screen.queryByText(/drift/)).toBeNull();
});
