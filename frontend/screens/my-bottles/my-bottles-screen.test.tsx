import type { OwnBottle } from '@bottle/protocol/ocean';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { anOwnBottle, inMinutes } from '../ocean/testing/bottles';
import { MyBottlesScreen } from './my-bottles-screen';

const show = (bottle: Partial<OwnBottle>) =>
  renderScreen(MyBottlesScreen, {
    routes: {
      'GET /bottles/mine': { bottles: [anOwnBottle({ createdAt: inMinutes(0), ...bottle })] },
      'GET /config': { mode: 'local', contactEmail: 'appeals@bottle.example' },
      'POST /bottles/mine/read': undefined,
    },
  });

const day = (number: number) => inMinutes((number - 31) * 24 * 60);
const talk = (changes = {}) => ({
  openedAt: day(29),
  revealedAt: null,
  closedAt: null,
  closedForSilence: false,
  driftedAgain: false,
  ...changes,
});

test.each([
  [{ refundable: true }, /you can throw another in its place/],
  [{ timesFound: 1 }, /still counts as a bottle thrown/],
  [{ refundable: false }, /you won’t get another/],
])('taking back says what becomes of the quota (%#)', async (bottle, words) => {
  await show(bottle);
  fireEvent.press(await screen.findByRole('button', { name: 'Take it back' }));
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test.each<[Partial<OwnBottle>, RegExp]>([
  [{}, /ends without a reveal, it drifts again/],
  [{ anchored: true, waitsFor: 'conversation' }, /conversation ends\. Its 30 days run/],
  [{ anchored: true, waitsFor: 'trust' }, /trust score is back at 30/],
  [{ anchored: true, waitsFor: 'review' }, /until a moderator has looked at it/],
  [{ state: 'opened', spent: true, openings: [talk()] }, /won’t drift again/],
  [
    { state: 'removed', removedFor: 'scam' },
    /Asking for money.*appeal, write to appeals@bottle\.example/,
  ],
  [{ state: 'removed', removedFor: 'other' }, /breaks the rules.*appeal/],
  [{ help: true }, /143/],
])('a bottle says what is at stake, or why it waits or has gone (%#)', async (bottle, words) => {
  await show(bottle);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

const journey = () =>
  screen.getAllByText(/ on (\d|[A-Z])/).map(({ props }) => props.children.split(' on ')[0]);

test('opened on day 29 and seen on day 31, its 30 days are over', async () => {
  await show({ state: 'opened', createdAt: day(0), expiresAt: day(30), openings: [talk()] });
  expect(await screen.findByText(/30 days are over/)).toBeOnTheScreen();
  expect(screen.queryByText('Keep it out of the sea')).toBeNull();
  expect(journey()).toEqual(['Thrown', 'Opened', 'Expired']);
});

test('the journey is in order, and shows each return to the sea', async () => {
  const openings = [
    talk({ openedAt: day(2), closedAt: day(3), closedForSilence: true, driftedAgain: true }),
    talk({ closedAt: day(31) }),
  ];
  await show({ state: 'expired', createdAt: day(0), expiresAt: day(30), openings });
  await screen.findByText('Expired');
  expect(journey()).toEqual([
    'Thrown',
    'Opened',
    'Closed after a silence',
    'Back in the sea',
    'Opened',
    'Expired',
    'Conversation ended',
  ]);
});

test('seeing an expiry tells the server, so that it is not mailed', async () => {
  const app = await show({ state: 'expired' });
  expect(await screen.findByText(/^Expired on/)).toBeOnTheScreen();
  expect(app.server.callsTo('POST /bottles/mine/read')).toHaveLength(1);
});
