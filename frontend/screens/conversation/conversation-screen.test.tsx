import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { moveAppTo } from '../../chat/testing/app-state';
import { CARD, createChatEmitter } from '../../chat/testing/chat-emitter';
import '../../chat/testing/list-layout';
import { selectWaiting } from '../../store/conversation/waiting';
import { appResumed } from '../../store/events';
import { renderScreen } from '../../testing/render';
import { TOKEN } from '../../testing/test-app';
import { ConversationScreen } from './conversation-screen';
import { button, happen, input, open, press, send, type, wait } from './testing/screen';

test('shows the alias, the bottle, the counter and both sides’ words as typed', async () => {
  const { chat } = await open();
  await send('  <img src=x onerror=alert(1)>  ');
  expect(screen.getByText('sent')).toBeOnTheScreen();
  await happen(() => chat.partner.write("'; --"));

  expect(screen.getByRole('heading', { name: 'Wave #4821' })).toBeOnTheScreen();
  expect(screen.getByText(chat.conversation.bottleText)).toBeOnTheScreen();
  expect(screen.getByText('2 messages')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: <img src=x onerror=alert(1)>')).toBeOnTheScreen();
  expect(screen.getByLabelText("Wave #4821: '; --")).toBeOnTheScreen();
  expect(input()).toHaveDisplayValue('');
});

test('a message is "sending" offline, and "sent" and counted once the link is back', async () => {
  const { chat, store } = await open();
  await happen(chat.network.cut);
  await send('hello');
  expect(screen.getByText('sending')).toBeOnTheScreen();
  expect(screen.getByText('0 messages')).toBeOnTheScreen();

  chat.network.restore();
  await happen(() => store.dispatch(appResumed()));
  expect(screen.getByText('sent')).toBeOnTheScreen();
  expect(screen.getByText('1 message')).toBeOnTheScreen();
});

test('a rejected message names the rule and its cost, isn’t counted, and can be edited', async () => {
  const { chat } = await open();
  chat.refuseNext(
    { code: 'content_rejected', rule: 'threat', trustCost: 5 },
    { code: 'content_rejected', rule: 'threat', trustCost: 0 },
  );
  await send('or else');

  expect(screen.getByText('Not delivered – breaks the rules')).toBeOnTheScreen();
  expect(screen.getByText(/^Threats aren’t allowed.*5 trust points/)).toBeOnTheScreen();
  expect(screen.getByText('0 messages')).toBeOnTheScreen();

  await type('sorry');
  await press('Edit');
  expect(input()).toHaveDisplayValue('or else\nsorry');
  expect(screen.queryByText(/Not delivered/)).toBeNull();

  await send('or else');
  expect(screen.getByText(/already cost you trust, and won’t again/)).toBeOnTheScreen();
});

test('the input takes 1 to 1000 characters as a person counts them', async () => {
  await open();
  await type(' \u200b ');
  expect(button('Send')).toBeDisabled();

  await type(`${'a'.repeat(999)}🇨🇭`);
  expect(screen.getByText('1000 / 1000')).toBeOnTheScreen();
  expect(button('Send')).toBeEnabled();

  await type('a'.repeat(1001));
  expect(screen.getByText('A message holds 1000 characters at most.')).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();
});

test('contact details are held back with a warning until the reveal', async () => {
  const { chat } = await open();
  await type('write to lea@example.ch');
  expect(screen.getByText(/E-mail addresses stay hidden/)).toBeOnTheScreen();
  expect(screen.getByText('lea@example.ch')).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();

  await happen(() => chat.partner.setReveal(true));
  await press('They asked – accept');
  await press('Accept and reveal');
  await press('Close');
  await press('Send');
  expect(chat.stored()).toEqual(['write to lea@example.ch']);
});

test('before a request, the member sees their own card and learns that it is kept', async () => {
  const { chat } = await open();
  await press('Ask to reveal');
  for (const words of ['Noah, 31', 'Bakes on Sundays.', 'social.example/noah', /They keep yours/]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await press('Not now');
  expect(chat.heard('reveal.set')).toEqual([]);
});

test('a double tap on Withdraw withdraws, and a later tap that would reveal is confirmed', async () => {
  const { chat } = await open();
  await press('Ask to reveal');
  await press('Ask');
  await wait(1_000);
  await press(/Waiting for them/);
  await press('Ask to reveal');
  expect(chat.conversation.reveal).toBe('none');
  expect(screen.queryByText('Reveal yourselves?')).toBeNull();

  await wait(1_000);
  await happen(() => chat.partner.setReveal(true));
  await press('They asked – accept');
  expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen();
  expect(chat.conversation.reveal).toBe('asked');
});

test('a card that is taken away leaves the screen, and the name with it', async () => {
  const chat = createChatEmitter();
  Object.assign(chat.conversation, { reveal: 'revealed', card: CARD });
  await open(chat);
  chat.conversation.card = null;
  await happen(chat.partner.leave);

  expect(screen.queryByText(/Léa|See card/)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Wave #4821' })).toBeOnTheScreen();
});

test('the card opens by itself, with the photo behind the token and only https links', async () => {
  const chat = createChatEmitter();
  const card = { ...CARD, socialLinks: [...CARD.socialLinks, 'javascript:alert(1)'] };
  Object.assign(chat.conversation, { reveal: 'revealed', card });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(chat);

  expect(screen.getByText('Léa, 29')).toBeOnTheScreen();
  expect(JSON.stringify(screen.getByLabelText('Photo of Léa').props.source)).toContain(TOKEN);
  await happen(() => fireEvent.press(screen.getByRole('link')));
  expect(openURL.mock.calls).toEqual([['https://social.example/lea']]);

  await press('Close');
  expect(screen.queryByText('Léa, 29')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Léa' })).toBeOnTheScreen();
});

test('Leave warns first, says so when it fails, and then goes to the Ocean', async () => {
  const { chat, currentRoute } = await open();
  await press('Menu');
  await press('Leave');
  expect(screen.getByText(/closes for both of you/)).toBeOnTheScreen();

  await happen(chat.network.cut);
  await press('Leave');
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  chat.network.restore();
  await press('Leave');
  expect(chat.conversation.state).toBe('closed');
  expect(currentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Ocean' } });
});

test('when the partner leaves, the view is read-only until it is closed', async () => {
  const { chat, store, currentRoute } = await open();
  await happen(() => chat.partner.setReveal(true));
  await happen(chat.partner.leave);

  expect(screen.getByText('Your partner left')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByText('They asked – accept')).toBeNull();

  await press('Close');
  expect(currentRoute()?.name).toBe('Tabs');
  expect(selectWaiting(store.getState())).toBeNull();
});

test('with no id it shows the latest conversation', async () => {
  const chat = createChatEmitter();
  chat.closeForSilence();
  await renderScreen(ConversationScreen, { ...chat.options, params: undefined });

  expect(screen.getByText('Closed because no reply came')).toBeOnTheScreen();
});

test('with no id and no conversation it goes to the Ocean', async () => {
  const routes = { 'GET /conversations': { conversations: [], nextCursor: null } };
  const { currentRoute } = await renderScreen(ConversationScreen, { routes });

  expect(currentRoute()?.name).toBe('Tabs');
});

test('a message is read only with the app in front and nothing over it', async () => {
  const { chat } = await open();
  await press('Menu');
  await happen(() => chat.partner.write('Hello?'));
  await wait(1_000);
  await happen(() => moveAppTo('background'));
  await press('Cancel');
  await wait(1_000);
  expect(chat.reads).toEqual([]);

  await happen(() => moveAppTo('active'));
  expect(chat.reads).toEqual([1]);
});
