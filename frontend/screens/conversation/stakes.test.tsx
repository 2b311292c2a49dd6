import { fireEvent, screen } from '@testing-library/react-native';
import { createChatEmitter } from '../../chat/testing/chat-emitter';
import { offline } from '../../testing/fake-server';
import { anOwnBottle } from '../ocean/testing/bottles';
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
    bottle: {
      id: 'own',
      state: 'opened',
      fate: 'drifts',
      keptOut: false,
      expiresAt: at(20, 9),
      ...bottle,
    },
    ...changes,
  });
  return open(chat);
}

test('says when silence would close it, as the turn passes, until it is under way', async () => {
  const { chat } = await asAuthor({ closesAt: at(2, 14) });
  expect(screen.getByText(/without a reveal, your bottle drifts again/)).toBeOnTheScreen();
  expect(screen.getByText('Closes tomorrow at 14:05 unless you reply')).toBeOnTheScreen();
  await wait(3_600_000);
  expect(screen.getByText('Closes today at 14:05 unless you reply')).toBeOnTheScreen();

  chat.conversation.closesAt = at(5, 0);
  await send('Here I am');
  expect(screen.getByText('Closes Friday at 00:05 unless they reply')).toBeOnTheScreen();

  Object.assign(chat.conversation, { closesAt: null, underWay: true });
  await happen(() => chat.partner.write('At last'));
  expect(screen.queryByText(/Closes/)).toBeNull();
  expect(screen.getByText(/your bottle drifts again/)).toBeOnTheScreen();
});

test.each([
  [{ state: 'drifting' }, 'Your bottle is drifting again.'],
  [{ state: 'expired', fate: 'expired' }, 'Your bottle’s time at sea is over.'],
  [{ fate: 'opened_again' }, 'Someone else has opened your bottle since.'],
  [{ keptOut: true, fate: 'kept_out' }, 'You kept your bottle out of the sea.'],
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
  ['was revealed', { reveal: 'revealed' }, { fate: 'spent' }],
  ['has outlived its bottle', {}, { expiresAt: at(1, 9) }],
])('Leave promises no second chance when the conversation %s', async (_, changes, bottle) => {
  await asAuthor(changes, bottle);
  await press('Menu');
  await press('Leave');

  expect(screen.getByText('Leave this conversation?')).toBeOnTheScreen();
  expect(screen.queryByText(/drift/)).toBeNull();
});

test('Leave offers to keep the bottle out however much was said without a reveal', async () => {
  await asAuthor({ underWay: true });
  await press('Menu');
  await press('Leave');

  expect(screen.getByRole('checkbox', { name: /Keep my bottle/ })).toHaveTextContent(
    /will drift again/,
  );
  expect(screen.queryByText(/won’t meet here again/)).toBeNull();
});

test('Leave after a reveal warns that they won’t meet here again', async () => {
  await asAuthor({ reveal: 'revealed' }, { fate: 'spent' });
  await press('Menu');
  await press('Leave');

  expect(screen.getByText(/won’t meet here again/)).toBeOnTheScreen();
});

test('when the partner leaves, the author can still keep the bottle out', async () => {
  const { chat, server } = await asAuthor();
  server.routes['GET /bottles/mine'] = { bottles: [anOwnBottle({ id: 'own' })] };
  server.routes[KEEP_OUT] = undefined;
  await happen(chat.partner.leave);
  await press('Keep my bottle out of the sea');
  await press('Take it back');

  expect(server.callsTo(KEEP_OUT)).toHaveLength(1);
});

test('after five days without an answer, whoever waits is offered Leave', async () => {
  const { chat } = await asAuthor({ underWay: true, myTurn: false, offerLeaveAt: at(2, 0) });
  expect(screen.queryByText(/No answer/)).toBeNull();
  await wait(3_660_000);
  expect(screen.getByText(/No answer for days/)).toBeOnTheScreen();
  await press('Leave');
  expect(screen.getByText('Leave this conversation?')).toBeOnTheScreen();

  await press('Cancel');
  await happen(() => chat.partner.write('Sorry, I was away'));
  expect(screen.queryByText(/No answer/)).toBeNull();
});

test('Block closes the conversation, with no report, and can keep the bottle out', async () => {
  const { chat, server, currentRoute } = await asAuthor();
  server.routes[KEEP_OUT] = undefined;
  await press('Menu');
  await press('Block');
  expect(screen.getByText(/closes for both of you.*never meet here again/)).toBeOnTheScreen();
  await tick('checkbox', /Keep my bottle/);
  await press('Block');

  expect(chat.conversation).toMatchObject({ state: 'closed', blocked: true });
  expect([KEEP_OUT, 'POST /reports'].map((route) => server.callsTo(route).length)).toEqual([1, 0]);
  expect(currentRoute()?.name).toBe('Tabs');
});
