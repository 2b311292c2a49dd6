import type { Me } from '@bottle/protocol/me';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offline, refusal, type Answer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { aHeldBottle, anEndedHold, aQuota, TEXT } from '../ocean/testing/bottles';
import { FoundBottleScreen } from './found-bottle-screen';

const badGateway = () => new Response('Bad Gateway', { status: 502 });
const OPENED = { endedHold: anEndedHold('opened'), activeConversationId: 'talk' };
const IN_CONVERSATION = { name: 'Conversation', params: { conversationId: 'talk' } };

/** `afterwards` is what `GET /me` says from the tap on. Null loses that answer too. */
async function choose(name: string, answer: Answer, afterwards: Partial<Me> | null) {
  const app = await renderScreen(FoundBottleScreen, {
    me: { heldBottle: aHeldBottle() },
    routes: { 'POST /bottles/found/open': answer, 'POST /bottles/found/return': answer },
  });
  app.server.routes['GET /me'] = afterwards ? aMember(afterwards) : offline;
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
  return app;
}

test.each([
  ['lapsed', 'hold_lapsed', 'The tide took it back', /counted as a pickup/],
  ['expired', 'hold_lapsed', 'This bottle expired', /pickup is back/],
  ['unavailable', 'bottle_unavailable', 'This bottle slipped away', /pickup is back/],
] as const)(
  'a hold that ended as %s is explained, and can be reported',
  async (outcome, code, title, pickup) => {
    await choose('Open and reply', refusal(code), { endedHold: anEndedHold(outcome) });
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(pickup)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Report this bottle' })).toBeOnTheScreen();
    expect(screen.queryByText(TEXT)).toBeNull();
  },
);

test('an opening that a proxy answers with 502 leads to the conversation', async () => {
  const app = await choose('Open and reply', badGateway, OPENED);
  await waitFor(() => expect(app.currentRoute()).toMatchObject(IN_CONVERSATION));
});

test('an opening lost with the connection leads to the conversation when it returns', async () => {
  const app = await choose('Open and reply', offline, null);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();

  app.server.routes['GET /me'] = aMember(OPENED);
  await act(async () => app.links.latest().emit({ type: 'ready' }));
  await waitFor(() => expect(app.currentRoute()).toMatchObject(IN_CONVERSATION));
});

test('a repeated throw back plays as a throw back', async () => {
  await choose('Throw back', refusal('hold_lapsed'), { endedHold: anEndedHold('returned') });
  expect(screen.queryByText(/ran out/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Throw back' })).not.toBeVisible();
});

test('a refusal is not called a lapse before the server has said so', async () => {
  await choose('Throw back', refusal('hold_lapsed'), null);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a bottle seen before is marked, and so is the last of the day', async () => {
  await renderScreen(FoundBottleScreen, {
    me: { heldBottle: aHeldBottle({ seenBefore: true }), quota: aQuota({ findsLeft: 0 }) },
  });
  expect(screen.getByText('Seen before')).toBeOnTheScreen();
  expect(screen.getByText('This is your last bottle today')).toBeOnTheScreen();
});

test('the costs are named, and a bottle in the app’s language has no label', async () => {
  await renderScreen(FoundBottleScreen, { me: { heldBottle: aHeldBottle() } });
  expect(screen.getByText('Opening pauses finding. Throwing back is free.')).toBeOnTheScreen();
  expect(screen.queryByText(/In English|can’t read|never send money/i)).toBeNull();
});

test('another language is named and marked up, and a request for money gets a caution', async () => {
  const heldBottle = aHeldBottle({ language: 'de', caution: true });
  await renderScreen(FoundBottleScreen, { me: { heldBottle } });
  expect(screen.getByText('In German')).toBeOnTheScreen();
  expect(screen.getByText(TEXT).props.accessibilityLanguage).toBe('de');
  expect(screen.getByText(/never send money/i)).toBeOnTheScreen();
});
