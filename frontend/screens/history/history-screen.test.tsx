import type { Conversation } from '@bottle/protocol/conversations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aConversation, CARD } from '../../chat/testing/chat-emitter';
import { offline, type Call } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle, startApp } from '../../testing/test-app';
import { HistoryScreen } from './history-screen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const closed = (id: string, changes: Partial<Conversation> = {}) =>
  aConversation({ id, alias: `Wave #${id}`, state: 'closed', ...changes });

const listing = (...conversations: Conversation[]) => ({
  'GET /conversations': { conversations, nextCursor: null },
});

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    await settle();
  });
  await act(() => jest.advanceTimersByTimeAsync(20));
}

test('lists closed conversations only, by name once revealed, and opens one', async () => {
  const revealed = closed('2', { reveal: 'revealed', card: CARD });
  const { currentRoute } = await renderScreen(HistoryScreen, {
    routes: listing(aConversation(), closed('1'), revealed),
  });

  expect(screen.queryByText('Wave #4821')).toBeNull();
  expect(screen.getByText('Wave #1')).toBeOnTheScreen();
  await press(/^Léa/);
  expect(currentRoute()).toMatchObject({ name: 'Conversation', params: { conversationId: '2' } });
});

test('loads the next page when the end is in view', async () => {
  const pages = ({ query }: Call) =>
    query.cursor === '1'
      ? { conversations: [closed('2')], nextCursor: null }
      : { conversations: [closed('1')], nextCursor: '1' };
  await renderScreen(HistoryScreen, { routes: { 'GET /conversations': pages } });
  fireEvent(screen.getByText('Wave #1'), 'endReached');

  expect(await screen.findByText('Wave #2')).toBeOnTheScreen();
  expect(screen.getByText('Wave #1')).toBeOnTheScreen();
});

test('a deletion that fails keeps the row and says why', async () => {
  const { server } = await renderScreen(HistoryScreen, {
    routes: { ...listing(closed('1', { reportable: false })), 'DELETE /conversations/1': offline },
  });
  await press('Options for Wave #1');
  expect(screen.queryByText('Report')).toBeNull();
  await press('Delete');
  await press('Delete');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Wave #1', { includeHiddenElements: true })).toBeOnTheScreen();

  Object.assign(server.routes, listing(), { 'DELETE /conversations/1': undefined });
  await press('Delete');
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('offers another try when it can’t load', async () => {
  const { server } = await renderScreen(HistoryScreen, {
    routes: { 'GET /conversations': offline },
  });
  Object.assign(server.routes, listing(closed('1')));
  await press('Try again');

  expect(screen.getByText('Wave #1')).toBeOnTheScreen();
});

test('an unread goodbye is marked', async () => {
  await renderScreen(HistoryScreen, { routes: listing(closed('1'), closed('2', { unread: 2 })) });

  expect(screen.getByRole('button', { name: /^Wave #2/ })).toHaveTextContent(/2 new messages/);
  expect(screen.getAllByText(/new message/)).toHaveLength(1);
});

test('a conversation can be reported again, for another reason', async () => {
  const { server } = await renderScreen(HistoryScreen, {
    routes: { ...listing(closed('1')), 'POST /reports': { id: 'report' } },
  });
  for (const name of ['Harassment', 'Seems under 18']) {
    await press('Options for Wave #1');
    await press('Report');
    expect(screen.queryByText(/closes for both/)).toBeNull();
    fireEvent.press(screen.getByRole('radio', { name }));
    await press('Send report');
  }

  expect(server.callsTo('POST /reports').map(({ body }) => body.reason)).toEqual([
    'harassment',
    'minor',
  ]);
});

test('after a restart offline, it shows the last known list', async () => {
  (await startApp({ routes: listing(closed('1'), closed('2')) })).sessions.stop();
  await renderScreen(HistoryScreen, {
    routes: { 'GET /conversations': offline, 'GET /me': offline },
  });
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getAllByText(/^Wave #/)).toHaveLength(2);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('deleting warns that the card goes too, where there is one', async () => {
  await renderScreen(HistoryScreen, {
    routes: listing(closed('1'), closed('2', { reveal: 'revealed', card: CARD })),
  });
  for (const [name, warned] of [
    ['Wave #1', false],
    ['Léa', true],
  ]) {
    await press(`Options for ${name}`);
    await press('Delete');
    expect(screen.queryByText(/card goes too/) !== null).toBe(warned);
    expect(screen.getByText(/won’t be able to block them/)).toBeOnTheScreen();
    await press('Cancel');
  }
});

test('a partner can be blocked, once, after reporting has ended', async () => {
  const old = closed('1', { reveal: 'revealed', card: CARD, reportable: false });
  const { server } = await renderScreen(HistoryScreen, {
    routes: {
      ...listing(old),
      'POST /conversations/1/block': () => void (old.blocked = true),
      'GET /conversations/1': old,
      'GET /conversations/1/messages': { messages: [] },
    },
  });
  await press('Options for Léa');
  await press('Block');
  expect(screen.getByText(/^They lose your card/)).toBeOnTheScreen();
  await press('Block');
  await press('Options for Léa');

  expect(server.callsTo('POST /conversations/1/block')).toHaveLength(1);
  expect(screen.queryByText('Block')).toBeNull();
});
