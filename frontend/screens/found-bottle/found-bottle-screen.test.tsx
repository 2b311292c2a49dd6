import { act, fireEvent, screen } from '@testing-library/react-native';
import { offline, refusal, type Answer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { inMinutes, TEXT } from '../ocean/testing/bottles';
import { FoundBottleScreen } from './found-bottle-screen';

async function tryToOpen(answer: Answer) {
  const app = await renderScreen(FoundBottleScreen, {
    me: { heldBottle: { id: 'found', text: TEXT, heldUntil: inMinutes(10) } },
    routes: { 'POST /bottles/found/open': answer },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Open and reply' }));
  await act(settle);
  return app;
}

test.each([
  ['hold_lapsed', 'The tide took it back'],
  ['bottle_unavailable', 'This bottle slipped away'],
] as const)('%s is explained kindly', async (code, explanation) => {
  await tryToOpen(refusal(code));
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByText(TEXT)).toBeNull();
});

test('an opening whose answer was lost still leads to the conversation', async () => {
  const app = await tryToOpen(offline);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();

  app.server.routes['GET /me'] = aMember({ activeConversationId: 'talk' });
  app.links.latest().emit({ type: 'ready' });
  await act(settle);
  expect(app.currentRoute()).toMatchObject({
    name: 'Conversation',
    params: { conversationId: 'talk' },
  });
});
