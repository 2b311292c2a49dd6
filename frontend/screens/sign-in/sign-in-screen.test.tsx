import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { get } from 'react-native-passkeys';
import { passkeysAvailable } from '../../passkeys/available';
import { navigationRef } from '../../routes/navigation-ref';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { SignInScreen } from './sign-in-screen';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));
jest.mock('../../passkeys/available');

const PRODUCTION = { 'GET /config': { mode: 'production', contactEmail: 'hello@example.ch' } };

function phoneIn(regionCode, timeZone) {
  getLocales.mockReturnValue([{ regionCode }]);
  getCalendars.mockReturnValue([{ timeZone }]);
}

const open = (routes, intent = 'create') =>
  renderScreen(SignInScreen, { me: null, params: { intent }, routes });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

async function askForCode(typed) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), typed);
  await press('Send me a code');
}

beforeEach(() => {
  phoneIn('US', 'America/Los_Angeles');
  passkeysAvailable.mockReturnValue(false);
});

test('local mode asks for a code from any country, under the address’s one spelling', async () => {
  const { server, currentRoute } = await open({ 'POST /auth/email-code': { token: 'for-a-code' } });
  await askForCode(' Lea@Example.ch ');

  expect(server.callsTo('POST /auth/email-code')[0].body).toEqual({
    email: 'lea@example.ch',
    locale: 'en-US',
    storeRegion: 'CH',
    timeZone: 'America/Los_Angeles',
  });
  expect(currentRoute()).toMatchObject({
    name: 'SignInCode',
    params: { email: 'lea@example.ch', codeToken: 'for-a-code' },
  });
});

test.each([
  ['lea@example', 'That doesn’t look like an e-mail address.'],
  ['lea@example.ch', 'No connection'],
])('keeps %s and says what went wrong', async (typed, message) => {
  await open({ 'POST /auth/email-code': offline });
  await askForCode(typed);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByDisplayValue(typed)).toBeOnTheScreen();
});

test.each(['create', 'return'])(
  'the terms are shown to someone who comes to %s',
  async (intent) => {
    const { currentRoute } = await open({}, intent);
    expect(screen.getByText(/you agree to the terms/)).toBeOnTheScreen();

    await press('Terms');
    expect(currentRoute()).toMatchObject({ name: 'Page', params: { page: 'terms' } });
  },
);

test('an address that the mail server refuses is named as the cause', async () => {
  await open({ 'POST /auth/email-code': refusal('invalid', { field: 'email' }) });
  await askForCode('lea@exmaple.ch');

  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t take mail/);
});

test('a slow mail server leads to the code screen, with a word about the wait', async () => {
  const { store, currentRoute } = await open({
    'POST /auth/email-code': { token: 'for-a-code', delayed: true },
  });
  await askForCode('Léa Muster <lea@example.ch>');

  expect(currentRoute()).toMatchObject({ name: 'SignInCode', params: { email: 'lea@example.ch' } });
  expect(store.getState().toast.message).toMatch(/Mail is slow/);
});

test('abroad, the waiting list takes the form’s place before anything is sent', async () => {
  await open(PRODUCTION);

  expect(screen.getByText(/waiting list, write to hello@example.ch/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail address')).toBeNull();
});

test('the server has the last word on the country', async () => {
  phoneIn('US', 'Europe/Paris');
  await open({ ...PRODUCTION, 'POST /auth/email-code': refusal('country_unavailable') });
  await askForCode('lea@example.ch');

  expect(screen.getByText('Not on your shore yet')).toBeOnTheScreen();
});

test('offers no passkey where the phone can’t use one', async () => {
  await open({}, 'return');
  expect(screen.queryByText('Sign in with a passkey')).toBeNull();
});

test('a dismissed passkey prompt points to the code, and can be tried again', async () => {
  passkeysAvailable.mockReturnValue(true);
  get.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValueOnce({ id: 'key' });
  const { sessions } = await open(
    {
      'POST /auth/passkey/options': { challenge: 'abc' },
      'POST /auth/passkey/verify': { token: 'session' },
    },
    'return',
  );

  await press('Sign in with a passkey');
  expect(screen.getByRole('alert')).toHaveTextContent(/get a code by e-mail/);

  await press('Sign in with a passkey');
  expect(sessions.current().store.getState().session).toMatchObject({
    token: 'session',
    offerPasskey: false,
  });
});

test('abroad, a member still gets a code, also by way of the waiting list', async () => {
  const { server, currentRoute } = await open({
    ...PRODUCTION,
    'POST /auth/email-code': { token: 'for-a-code' },
  });
  await press('Already a member? Sign in');
  await askForCode('lea@example.ch');

  expect(server.callsTo('POST /auth/email-code')).toMatchObject([{ body: { returning: true } }]);
  expect(currentRoute()).toMatchObject({ name: 'SignInCode', params: { intent: 'return' } });
});

test.each([
  'Indian/Reunion',
  'America/Martinique',
  'America/Guadeloupe',
  'America/Cayenne',
  'Indian/Mayotte',
])('a phone with no region in %s may join', async (timeZone) => {
  phoneIn(null, timeZone);
  await open(PRODUCTION);
  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

test('with no more codes to be had, only an address that has a live one reaches the code screen', async () => {
  const { server, currentRoute } = await open({ 'POST /auth/email-code': { token: 'for-lea' } });
  await askForCode('lea@example.ch');
  act(() => navigationRef.goBack());

  server.routes['POST /auth/email-code'] = refusal('rate_limited');
  await askForCode('max@example.ch');
  expect(screen.getByRole('alert')).toHaveTextContent('Too many tries.');

  await askForCode('Lea@example.ch');
  expect(currentRoute()).toMatchObject({ name: 'SignInCode', params: { codeToken: 'for-lea' } });
});
