import { act, fireEvent, screen } from '@testing-library/react-native';
import { get } from 'react-native-passkeys';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle, TOKEN } from '../../testing/test-app';
import { AccountScreen } from './account-screen';
import { ChangeAddressScreen } from './change-address-screen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));
jest.mock('../../passkeys/available', () => ({ passkeysAvailable: () => true }));

const PHONE = { id: 'phone', createdAt: '2027-01-04T12:00:00.000Z', lastUsedAt: null };
const LAPTOP = { ...PHONE, id: 'laptop', lastUsedAt: '2027-02-09T12:00:00.000Z' };
const listing = (...passkeys) => ({ count: passkeys.length, passkeys });

const wait = (ms) => act(() => settle().then(() => jest.advanceTimersByTimeAsync(ms)));

async function open(Screen, routes = {}) {
  const app = await renderScreen(Screen, {
    params: { current: 'lea@example.ch' },
    routes: {
      'GET /me/email': { email: 'lea@example.ch' },
      'GET /me/passkeys': listing(PHONE, LAPTOP),
      'POST /me/email': undefined,
      'POST /me/email/confirm': undefined,
      ...routes,
    },
  });
  await wait(50);
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(0);
  await wait(1000);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(50);
}

async function askForCode(typed = ' Lea@New.example ') {
  await type('New e-mail address', typed);
  await press('Send me a code');
}

test('offline, the screen offers to try again', async () => {
  const { server } = await open(AccountScreen, { 'GET /me/email': offline });
  server.routes['GET /me/email'] = { email: 'lea@example.ch' };
  await press('Try again');
  expect(screen.getByText('lea@example.ch')).toBeVisible();
});

test('a passkey is told apart by its dates, and removed even if the answer is lost', async () => {
  const { server } = await open(AccountScreen, { 'DELETE /me/passkeys/phone': offline });
  expect(screen.getByText(/Added: Jan 4, 2027.*Last used: Feb 9, 2027/s)).toBeVisible();

  await press('Remove passkey 1');
  await press('Remove');
  expect(screen.getByText('No connection')).toBeVisible();

  server.routes['GET /me/passkeys'] = listing(LAPTOP);
  await press('Remove');
  expect(screen.queryByText('Remove this passkey?')).toBeNull();
  expect(screen.queryByText(/Not used yet/)).toBeNull();
});

test('signing out elsewhere says that it worked only when it has', async () => {
  const { server, store } = await open(AccountScreen, { 'POST /auth/sign-out-others': offline });
  await press('Sign out everywhere else');
  await press('Sign them out');
  expect(screen.getByText('No connection')).toBeVisible();
  expect(store.getState().toast).toBeNull();

  server.routes['POST /auth/sign-out-others'] = undefined;
  await press('Sign them out');
  expect(store.getState().toast.message).toBe('Every other device is signed out.');
});

test.each([
  ['lea@new', undefined, /doesn’t look like/],
  ['lea@example.ch', refusal('invalid', { cause: 'same_address' }), /your address already/],
  ['lea@nwe.example', refusal('invalid', { field: 'email' }), /doesn’t take mail/],
  ['lea@new.example', refusal('rate_limited'), /Too many tries/],
])('%s is kept in the field, with the cause of its refusal', async (typed, answer, cause) => {
  await open(ChangeAddressScreen, { 'POST /me/email': answer });
  await askForCode(typed);
  expect(screen.getByRole('alert')).toHaveTextContent(cause);
  expect(screen.getByDisplayValue(typed)).toBeVisible();
});

test('a wrong or expired code keeps the session, and a lost answer is checked', async () => {
  const { server, store, currentRoute } = await open(ChangeAddressScreen);
  await askForCode();
  for (const [answer, words] of [
    [refusal('wrong_code'), /wrong/],
    [refusal('wrong_code', { cause: 'code_expired' }), /Ask for a new one/],
    [offline, /No connection/],
  ]) {
    server.routes['POST /me/email/confirm'] = answer;
    await type('Confirmation code', '111111');
    expect(screen.getByRole('alert')).toHaveTextContent(words);
  }

  server.routes['GET /me/email'] = { email: 'lea@new.example' };
  await press('Continue');
  expect(store.getState().toast.message).toBe('Your address has changed.');
  expect(currentRoute().name).toBe('Tabs');
});

test('a live code can still be typed when no more may be sent', async () => {
  const { server } = await open(ChangeAddressScreen);
  await askForCode();
  await press('Back');
  server.routes['POST /me/email'] = refusal('rate_limited');
  await press('Send me a code');
  expect(screen.getByLabelText('Confirmation code')).toBeOnTheScreen();
});

describe('when the last sign-in is too long ago', () => {
  async function beAskedToSignIn() {
    const app = await open(ChangeAddressScreen, {
      'POST /me/email': refusal('sign_in_again'),
      'POST /auth/email-code': { token: 'for-a-code' },
      'POST /auth/email-code/confirm': { token: 'fresh' },
      'POST /auth/passkey/options': { challenge: 'abc' },
      'POST /auth/renew': () => void (app.server.routes['POST /me/email'] = undefined),
    });
    await askForCode();
    return app;
  }

  function expectRenewedInPlace({ server, sessions, id }) {
    expect(server.callsTo('POST /auth/renew')).toMatchObject([
      { token: TOKEN, body: { token: 'fresh' } },
    ]);
    expect(sessions.current().id).toBe(id);
    expect(screen.getByText(/We wrote to lea@new.example/)).toBeVisible();
    expect(screen.getByLabelText('Confirmation code')).toHaveDisplayValue('');
  }

  test('adding a passkey asks for a sign-in first, and comes back to the list', async () => {
    await open(AccountScreen, {
      'POST /me/passkeys/options': refusal('sign_in_again'),
      'POST /auth/email-code': { token: 'for-a-code' },
      'POST /auth/email-code/confirm': { token: 'fresh' },
      'POST /auth/renew': undefined,
    });
    await press(/^Add a passkey/);
    await press('Send me a code');
    await type('Sign-in code', '012345');
    expect(screen.getByRole('button', { name: /^Add a passkey/ })).toBeVisible();
  });

  test('a code to the old address renews the session, from any country', async () => {
    const app = await beAskedToSignIn();
    await press('Send me a code');
    await type('Sign-in code', '012345');

    expect(app.server.callsTo('POST /auth/email-code')).toMatchObject([
      { body: { email: 'lea@example.ch', returning: true } },
    ]);
    expectRenewedInPlace(app);
  });

  test('so does a passkey, and one that was removed signs nobody out', async () => {
    const app = await beAskedToSignIn();
    get.mockResolvedValue({ id: 'key' });
    app.server.routes['POST /auth/passkey/verify'] = refusal('unauthenticated');
    await press('Sign in with a passkey');
    expect(screen.getByRole('alert')).toHaveTextContent(/don’t know that passkey/);

    app.server.routes['POST /auth/passkey/verify'] = { token: 'fresh' };
    await press('Sign in with a passkey');
    expectRenewedInPlace(app);
  });
});
