import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CARD, createChatEmitter } from '../../chat/testing/chat-emitter';
import '../../chat/testing/list-layout';
import { selectCurrentConversation } from '../../store/conversation-selectors';
import { appResumed } from '../../store/events';
import { renderScreen } from '../../testing/render';
import { settle, TOKEN } from '../../testing/test-app';
import { ConversationScreen } from './conversation-screen';

// The same detector, without the `import()` that jest can't run.
jest.mock('../../components/use-contact-details', () => ({
  useContactDetails: jest.requireActual('@bottle/protocol/contact-details').findContactDetails,
}));

async function happen(action: () => unknown) {
  await act(async () => void (await action()));
  await act(settle);
}

const input = () => screen.getByLabelText('Message');
const button = (name: string | RegExp) => screen.getByRole('button', { name });
const press = (name: string | RegExp) => happen(() => fireEvent.press(button(name)));
const type = (text: string) => happen(() => fireEvent.changeText(input(), text));

async function send(text: string) {
  await type(text);
  await press('Send');
}

async function open(chat = createChatEmitter()) {
  return { chat, ...(await renderScreen(ConversationScreen, chat.options)) };
}

test('shows the alias, the bottle, the counter and both sides’ words as typed', async () => {
  const { chat, store } = await open();
  await send('  <img src=x onerror=alert(1)>  ');
  expect(screen.getByText('sent')).toBeOnTheScreen();
  await happen(() => chat.partner.write("'; --"));

  expect(screen.getByRole('heading', { name: 'Wave #4821' })).toBeOnTheScreen();
  expect(screen.getByText(chat.conversation.bottleText)).toBeOnTheScreen();
  expect(screen.getByText('2 messages')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: <img src=x onerror=alert(1)>')).toBeOnTheScreen();
  expect(screen.getByLabelText("Wave #4821: '; --")).toBeOnTheScreen();
  expect(input()).toHaveDisplayValue('');
  expect(selectCurrentConversation(store.getState())?.unread).toBe(0);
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

test('a rejected message names the rule, isn’t counted, and can be edited', async () => {
  const { chat } = await open();
  chat.refuseNext({ code: 'content_rejected', rule: 'threat' });
  await send('or else');

  expect(screen.getByText('Not delivered – breaks the rules')).toBeOnTheScreen();
  expect(screen.getByText('Threats aren’t allowed.')).toBeOnTheScreen();
  expect(screen.getByText('0 messages')).toBeOnTheScreen();

  await type('sorry');
  await press('Edit');
  expect(input()).toHaveDisplayValue('or else\nsorry');
  expect(screen.queryByText(/Not delivered/)).toBeNull();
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
  expect(button('Send')).toBeDisabled();

  await happen(() => chat.partner.setReveal(true));
  await press('They asked – accept');
  await press('Accept and reveal');
  await press('Close');
  await press('Send');
  expect(chat.stored()).toEqual(['write to lea@example.ch']);
});

test('a reveal is explained once, and can be withdrawn', async () => {
  const { chat } = await open();
  await press('Ask to reveal');
  expect(screen.getByText(/photo, first name, age, links and bio/)).toBeOnTheScreen();
  await press('Not now');
  expect(chat.heard('reveal.set')).toEqual([]);

  await press('Ask to reveal');
  await press('Ask');
  await press(/Waiting for them/);
  expect(chat.conversation.reveal).toBe('none');

  await press('Ask to reveal');
  expect(button(/Waiting for them/)).toBeOnTheScreen();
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
  expect(selectCurrentConversation(store.getState())).toBeNull();
});
