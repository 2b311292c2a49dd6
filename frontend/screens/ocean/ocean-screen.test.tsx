import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { OceanScreen } from './ocean-screen';
import { anOwnBottle, CALM_SEA, TEXT } from './testing/bottles';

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

test('a limit that Premium cannot lift says when to try again', async () => {
  const limit = refusal('find_limit', {}, { 'retry-after': '10800' });
  const app = await renderScreen(OceanScreen, {
    me: { isPremium: true },
    routes: { ...CALM_SEA, 'POST /bottles/pickup': limit },
  });
  await press('Find a bottle');

  expect(screen.getByText(/enough searching for today\. Try again in 3 hours/)).toBeOnTheScreen();
  expect(app.currentRoute()?.name).not.toBe('Premium');
});

test.each([
  [[anOwnBottle({ timesFound: 2 })], 'Your bottle is drifting', 'Found twice · 23 days left'],
  [[anOwnBottle({ anchored: true })], 'Your bottle is waiting', 'Not found yet · 23 days left'],
  [[anOwnBottle(), anOwnBottle({ id: '2' })], '2 of your bottles are drifting', 'See your bottles'],
  [[anOwnBottle({ state: 'expired' })], 'Your bottle has expired', 'See your bottles'],
])('the card sums up the member’s bottles (%#)', async (bottles, title, line) => {
  await renderScreen(OceanScreen, { routes: { ...CALM_SEA, 'GET /bottles/mine': { bottles } } });
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(line)).toBeOnTheScreen();
});
