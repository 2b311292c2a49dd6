import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { OceanScreen } from './ocean-screen';
import { anEndedHold, anOwnBottle, aQuota, CALM_SEA, inMinutes, TEXT } from './testing/bottles';

// Metro bundles the sheet's source. Its CommonJS build has worklets that capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const button = (name: string) => screen.getByRole('button', { name });

async function press(name: string) {
  fireEvent.press(button(name));
  await act(settle);
}

async function write(text: string, routes = {}) {
  const app = await renderScreen(OceanScreen, { routes: { ...CALM_SEA, ...routes } });
  await press('Throw a bottle');
  fireEvent.changeText(screen.getByLabelText('Your message'), text);
  return app;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['18 letters and an emoji', `${'a'.repeat(18)}😀`, '1 more character to go', true],
  ['19 letters and a flag', `${'a'.repeat(19)}🇨🇭`, '20 / 500', false],
  ['499 letters and an emoji', `${'a'.repeat(499)}😀`, '500 / 500', false],
  ['503 letters', 'a'.repeat(503), '3 characters too many', true],
  ['invisible characters', '\u200b'.repeat(30), '20 more characters to go', true],
  ['half an emoji', `${TEXT}\ud83d`, /can’t be read/, true],
])('the sheet measures %s', async (_, text, says, disabled) => {
  await write(text);
  expect(screen.getByText(says)).toBeOnTheScreen();
  expect(button('Throw').props.accessibilityState.disabled).toBe(disabled);
});

test('a throw plays only on the server’s word, and splashes with a haptic', async () => {
  let confirm = (_: unknown) => {};
  await write(TEXT, { 'POST /bottles': () => new Promise((resolve) => (confirm = resolve)) });
  await press('Throw');
  expect(screen.queryByLabelText('Skip the animation')).toBeNull();

  jest.useFakeTimers();
  confirm({});
  await act(settle);
  expect(screen.getByLabelText('Skip the animation')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Your bottle is on its way')).toBeOnTheScreen();
});

test('a throw past the quota opens Premium', async () => {
  const app = await write(TEXT, { 'POST /bottles': refusal('bottle_quota') });
  await press('Throw');
  expect(app.currentRoute()).toMatchObject({ name: 'Premium', params: { reason: 'bottle_quota' } });
});

const atSea = (me = {}, routes = {}) =>
  renderScreen(OceanScreen, { me, routes: { ...CALM_SEA, ...routes } });

async function pass(minutes: number) {
  await act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
  await act(settle);
}

test('a limit that Premium cannot lift gives one figure, which ticks, and goes at the refill', async () => {
  jest.useFakeTimers();
  const quota = aQuota({ pickupsLeft: 0, pickupsRefillAt: inMinutes(1.5) });
  const app = await atSea(
    { isPremium: true, quota },
    { 'POST /bottles/pickup': refusal('pickup_quota', {}, { 'retry-after': '90' }) },
  );
  await press('Find a bottle');
  expect(app.currentRoute()?.name).not.toBe('Premium');
  expect(screen.getAllByText(/(Refills|Try again) in 2 min/)).toHaveLength(2);

  await pass(1);
  expect(screen.getAllByText(/(Refills|Try again) in 1 min/)).toHaveLength(2);

  app.server.routes['GET /me'] = aMember();
  await pass(1);
  expect(screen.getByLabelText(/^Pickups left today: 3/)).toBeOnTheScreen();
  expect(screen.queryByText(/no pickups left/)).toBeNull();
});

test('buying Premium takes the notice of spent pickups away', async () => {
  const app = await atSea({ quota: aQuota({ pickupsLeft: 0 }) });
  expect(screen.getByText('You have no pickups left today.')).toBeOnTheScreen();

  app.server.routes['GET /me'] = aMember({ isPremium: true, quota: aQuota({ pickupsLeft: 7 }) });
  await act(async () => app.links.latest().emit({ type: 'me.changed' }));
  expect(await screen.findByLabelText(/^Pickups left today: 7/)).toBeOnTheScreen();
  expect(screen.queryByText(/no pickups left/)).toBeNull();
});

test.each([
  [2, 'You can read 2 more bottles today'],
  [0, 'That’s enough searching for today.'],
])('with %i finds left, the counter agrees with the warning', async (findsLeft, warning) => {
  await atSea({ quota: aQuota({ findsLeft }), endedHold: anEndedHold('returned') });
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(`^Pickups left today: ${findsLeft}`))).toBeOnTheScreen();
});

test('the quota sheet becomes the form when the month turns', async () => {
  jest.useFakeTimers();
  const app = await atSea({ quota: aQuota({ bottlesLeft: 0, bottlesRefillAt: inMinutes(0.1) }) });
  await press('Throw a bottle');
  expect(screen.getByText('Your next bottle arrives in 1 min.')).toBeOnTheScreen();

  app.server.routes['GET /me'] = aMember();
  await pass(0.2);
  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('where Premium is not on sale, the quota sheet only says when the next bottle comes', async () => {
  await atSea({ quota: aQuota({ bottlesLeft: 0 }) }, { 'GET /config': { mode: 'production' } });
  await press('Throw a bottle');
  expect(screen.getByText(/Your next bottle arrives/)).toBeOnTheScreen();
  expect(screen.queryByText(/Premium/)).toBeNull();
});

test('a member at trust 25 learns before throwing that nobody can find the bottle', async () => {
  await atSea({ trustScore: 25 });
  await press('Throw a bottle');
  expect(screen.getByText(/stay hidden until your trust score is back at 30/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your message'), TEXT);
  expect(screen.getByText('Nobody can find it yet')).toBeOnTheScreen();
});

test.each([
  ['lapsed', /It counted as a pickup/],
  ['expired', /time at sea ended.*pickup is back/],
  ['unavailable', /can’t be answered any more.*pickup is back/],
] as const)('a hold that ended as %s is told until it is closed', async (outcome, words) => {
  const me = { endedHold: anEndedHold(outcome) };
  const app = await atSea(me);
  expect(screen.getByText(words)).toBeOnTheScreen();
  await press('Close');
  screen.unmount();
  app.sessions.stop();

  await atSea(me);
  expect(screen.getByText('Pickups left today')).toBeOnTheScreen();
  expect(screen.queryByText(words)).toBeNull();
});

test.each([
  [[anOwnBottle({ timesFound: 2 })], 'Your bottle is drifting', 'Found twice · 23 days left'],
  [[anOwnBottle({ anchored: true })], 'Your bottle is waiting', 'Not found yet · 23 days left'],
  [[anOwnBottle(), anOwnBottle({ id: '2' })], '2 of your bottles are drifting', 'See your bottles'],
  [[anOwnBottle({ anchored: true, waitsFor: 'review' })], /A moderator will look/, /Not found yet/],
  [
    [anOwnBottle({ state: 'removed', removedFor: 'hate' })],
    /A moderator removed/,
    'See your bottles',
  ],
  [[anOwnBottle({ state: 'expired' })], 'Your bottle has expired', 'See your bottles'],
])('the card sums up the member’s bottles (%#)', async (bottles, title, line) => {
  await renderScreen(OceanScreen, { routes: { ...CALM_SEA, 'GET /bottles/mine': { bottles } } });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(line)).toBeOnTheScreen();
});

test('a tap puts a prompt on the paper, in place of an earlier one', async () => {
  await write('My grandfather’s garage.');
  const paper = () => screen.getByLabelText('Your message').props.value;
  for (let turn = 0; turn < 2; turn += 1) {
    await press('Another idea');
    const chip = screen.getByRole('button', { name: /Put it on the paper/ });
    const prompt = chip.props.accessibilityLabel.replace(' Put it on the paper', '');
    fireEvent.press(chip);
    fireEvent.press(chip);
    expect(paper()).toBe(`${prompt}\nMy grandfather’s garage.`);
  }
});

test.each([
  [{}, ['Your only bottle this month. ']],
  [{ isPremium: true }, ['Your last bottle this month. ']],
  [{ isPremium: true, quota: aQuota({ bottlesLeft: 4 }) }, []],
])('Write says who may find it, and when it is the only one (%#)', async (me, count) => {
  await atSea(me);
  await press('Throw a bottle');
  expect(
    screen.getByText(/Anonymous: the finder sees only this paper\. Any adult/),
  ).toBeOnTheScreen();
  const counts = screen.queryAllByText(/^Your \w+ bottle this month\.$/);
  expect(counts.map(({ props }) => props.children.join(''))).toEqual(count);
});

test.each([
  [{ underReview: true }, 'A moderator will look at your bottle first'],
  [{ help: true }, /143/],
])('after a throw, its author is told what the check found (%#)', async (answer, words) => {
  await write(TEXT, { 'POST /bottles': answer });
  await press('Throw');
  fireEvent.press(screen.getByLabelText('Skip the animation'));
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test.each([
  [{ refundable: true }, 0, /take this bottle back/],
  [{ timesFound: 1 }, 0, /draft for next month.*wouldn’t give you another/],
  [{ timesFound: 1 }, 9, /throw as another bottle/],
])(
  'when an earlier text had already left, the advice fits (%#)',
  async (bottle, bottlesLeft, advice) => {
    const app = await write(TEXT, { 'POST /bottles': offline });
    await press('Throw');
    fireEvent.changeText(screen.getByLabelText('Your message'), `${TEXT} And you?`);

    const { clientId } = app.store.getState().ocean.draft.attempt;
    app.server.routes['GET /bottles/mine'] = { bottles: [anOwnBottle({ ...bottle, clientId })] };
    app.server.routes['GET /me'] = aMember({ quota: aQuota({ bottlesLeft }) });
    await act(async () => app.links.latest().emit({ type: 'bottles.changed' }));
    expect(await screen.findByText(advice)).toBeOnTheScreen();
  },
);

const EMPTY_SEA = { 'GET /ocean': { bottles: 'none', hasNew: false, onlySkipped: false } };

test('How it works stays through a search and a throw, until it is dismissed', async () => {
  await atSea({}, { ...EMPTY_SEA, 'POST /bottles/pickup': { bottle: null }, 'POST /bottles': {} });
  await press('Find a bottle');
  await press('Throw a bottle');
  fireEvent.changeText(screen.getByLabelText('Your message'), TEXT);
  await press('Throw');
  fireEvent.press(screen.getByLabelText('Skip the animation'));
  await press('Got it');
  expect(screen.queryByText('How it works')).toBeNull();
});

test('the watch says how it tells, and offers e-mail when that is off', async () => {
  const preferences = CALM_SEA['GET /me/preferences'];
  const app = await atSea(
    { watching: true },
    {
      ...EMPTY_SEA,
      'GET /me/preferences': { ...preferences, mail: false },
      'PUT /me/preferences': undefined,
    },
  );
  await press('Got it');
  expect(screen.getByText('We tell you by e-mail, and yours is off.')).toBeOnTheScreen();

  app.server.routes['GET /me/preferences'] = preferences;
  await press('Turn e-mail on');
  expect(app.server.callsTo('PUT /me/preferences').at(-1)).toMatchObject({ body: { mail: true } });
  expect(await screen.findByText(/We’ll e-mail you when/)).toBeOnTheScreen();
  expect(button('Invite a friend')).toBeOnTheScreen();
});

test('a saved view of the sea is not shown as news while the answer is on its way', async () => {
  const first = await atSea({ watching: true }, EMPTY_SEA);
  expect(screen.getByText('Nothing new in the sea')).toBeOnTheScreen();
  screen.unmount();
  first.sessions.stop();

  let answer = (_: unknown) => {};
  const slow = new Promise((resolve) => (answer = resolve));
  await atSea({ watching: true }, { 'GET /ocean': () => slow });
  expect(screen.getByText('Looking at the sea…')).toBeOnTheScreen();
  answer(CALM_SEA['GET /ocean']);
  expect(await screen.findByText('A bottle is drifting by')).toBeOnTheScreen();
});
