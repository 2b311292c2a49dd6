import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { CARD, CONVERSATION_ID, createChatEmitter } from '../../chat/testing/chat-emitter';
import { Screen } from '../../components/screen';
import { i18n } from '../../i18n/i18n';
import { renderScreen } from '../../testing/render';
import { ConversationScreen } from './conversation-screen';
import { button, happen, open, press, send, type, wait } from './testing/screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function revealed() {
  const chat = createChatEmitter();
  Object.assign(chat.conversation, { reveal: 'revealed', card: CARD });
  return open(chat);
}

test('what waited stands under a line, and a message that arrives in view gets none', async () => {
  const { chat } = await open();
  await happen(() => chat.partner.write('live'));
  expect(screen.queryByText('New messages')).toBeNull();

  await happen(chat.network.cut);
  ['one', 'two'].forEach(chat.partner.write);
  chat.network.restore();
  await wait(1_000);
  await wait(1_000);
  const shown = screen
    .getAllByText(/^(live|one|two|New messages)$/)
    .map(({ props }) => props.children);
  expect(shown).toEqual(['live', 'New messages', 'one', 'two']);
  expect(chat.conversation.unread).toBe(0);
});

test.each([
  ['writes', (chat) => chat.partner.write('Hello?'), 'Wave #4821: 1 new message'],
  ['asks', (chat) => chat.partner.setReveal(true), 'Wave #4821 asks to reveal'],
  ['leaves', (chat) => chat.partner.leave(), 'Your conversation with Wave #4821 has closed'],
])(
  'on any other screen, a sign says that the partner %s, and leads there',
  async (_, act, sign) => {
    const chat = createChatEmitter();
    const { currentRoute } = await renderScreen(() => <Screen>{null}</Screen>, chat.options);
    expect(screen.queryByRole('button')).toBeNull();
    await happen(() => act(chat));
    await press(sign);

    expect(currentRoute()).toMatchObject({
      name: 'Conversation',
      params: { conversationId: CONVERSATION_ID },
    });
  },
);

test('an old conversation shows that sign too', async () => {
  const chat = createChatEmitter();
  const routes = {
    ...chat.options.routes,
    'GET /conversations/old': {
      ...chat.conversation,
      id: 'old',
      alias: 'Wave #1',
      state: 'closed',
    },
    'GET /conversations/old/messages': { messages: [] },
  };
  await renderScreen(ConversationScreen, {
    ...chat.options,
    routes,
    params: { conversationId: 'old' },
  });
  await happen(() => chat.partner.write('Hello?'));

  expect(button('Wave #4821: 1 new message')).toBeOnTheScreen();
  expect(chat.reads).toEqual([]);
});

test('what was being typed when the partner left stays, and can be copied', async () => {
  const { chat } = await open();
  await type('I was about to say');
  await happen(chat.partner.leave);
  expect(screen.getByText('I was about to say')).toBeOnTheScreen();

  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('I was about to say');
  expect(button('Copied')).toBeOnTheScreen();
});

test('the card says what is possible now, and links and numbers can be tapped from then on', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { chat } = await revealed();
  expect(screen.getByText(/swap contact details.*public place/)).toBeOnTheScreen();
  await press('Close');
  await happen(() =>
    chat.partner.write(
      '079 123 45 67, lea@example.ch, example.ch/0791234567 or file:///etc on 01.02.2027',
    ),
  );
  for (const link of screen.getAllByRole('link')) fireEvent.press(link);

  expect(openURL.mock.calls.flat()).toEqual([
    'tel:0791234567',
    'mailto:lea@example.ch',
    'https://example.ch/0791234567',
  ]);
});

test('the card opens on the tap that accepts, and closes again if no answer comes', async () => {
  const { chat } = await open();
  await happen(() => chat.partner.setReveal(true));
  await press('They asked – accept');
  chat.network.silence();
  await press('Accept and reveal');
  expect(screen.getByText('Revealing…')).toBeOnTheScreen();

  await wait(20_000);
  expect(screen.queryByText('Revealing…')).toBeNull();
  expect(button('They asked – accept')).toBeEnabled();
});

test('before the reveal, nothing in a message can be tapped', async () => {
  const { chat } = await open();
  await happen(() => chat.partner.write('example.ch'));
  expect(screen.queryByRole('link')).toBeNull();
});

test('an open card goes when a block after the closing takes it away', async () => {
  const { chat } = await revealed();
  await press('Close');
  await happen(chat.partner.leave);
  await press(/See card/);
  expect(screen.getByText('Léa, 29')).toBeOnTheScreen();
  await happen(chat.partner.takeCard);

  expect(screen.queryByText(/Léa/, { includeHiddenElements: true })).toBeNull();
});

test('a network that closes every socket while HTTP works is named as the cause', async () => {
  const chat = createChatEmitter();
  const transport = (_, { onClose }) => {
    void Promise.resolve(1006).then(onClose);
    return { send() {}, close() {} };
  };
  await renderScreen(ConversationScreen, { ...chat.options, transport });
  await wait(10_000);
  expect(screen.getByText(/network blocks live chat/)).toBeOnTheScreen();

  chat.network.cut();
  await wait(30_000);
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test('after a night asleep and offline, yesterday reads "Yesterday"', async () => {
  const { chat } = await open();
  await send('Good night');
  await happen(chat.network.cut);
  jest.setSystemTime(Date.now() + 86_400_000);
  await wait(5_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('in German, a request to reveal says what is asked', async () => {
  await i18n.changeLanguage('de');
  const { chat } = await open();
  await happen(() => chat.partner.setReveal(true));

  expect(button('Will sich zeigen – annehmen')).toBeOnTheScreen();
});

test('the bottle is marked up with its own language', async () => {
  const chat = createChatEmitter();
  Object.assign(chat.conversation, { bottleText: 'Qui est là ?', bottleLanguage: 'fr' });
  await open(chat);

  expect(screen.getByText('Qui est là ?')).toHaveProp('accessibilityLanguage', 'fr');
});

test('a request for money gets a line of caution, and words of despair where to get help', async () => {
  const { chat } = await open();
  chat.markNext({ caution: true });
  await happen(() => chat.partner.write('Could you lend me 200?'));
  await happen(() => chat.partner.write('Please?'));
  expect(screen.getAllByText(/never send money/)).toHaveLength(1);

  chat.markNext({ help: true });
  await send('I want to end it all');
  expect(button('Switzerland: call 143')).toBeOnTheScreen();
  expect(button('France: call 3114')).toBeOnTheScreen();

  chat.refuseNext({ code: 'content_rejected', rule: 'threat', help: true });
  await send('And take you with me');
  expect(screen.getAllByText('France: call 3114')).toHaveLength(2);
});

test('the second half of a split number is held back before it is sent', async () => {
  const { chat } = await open();
  await send('079 123');
  await happen(() => [...'abcdefg'].forEach(chat.partner.write));
  await type('45 67');

  expect(screen.getByText(/Phone numbers stay hidden/)).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();
});
