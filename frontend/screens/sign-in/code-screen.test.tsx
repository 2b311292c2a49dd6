import { act, fireEvent, screen } from '@testing-library/react-native';
import { passkeysAvailable } from '../../passkeys/available';
import { offline, refusal } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { CodeScreen } from './code-screen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CH' }],
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
}));
jest.mock('../../passkeys/available');

const CONFIRM = 'POST /auth/email-code/confirm';

const open = (routes, intent = 'create') =>
  renderScreen(CodeScreen, {
    me: null,
    params: { email: 'lea@example.ch', codeToken: 'first', intent },
    routes,
  });

const input = () => screen.getByLabelText('Sign-in code');

async function type(typed) {
  fireEvent.changeText(input(), typed);
  await act(settle);
}

test('a pasted code is read without its spaces and signs in by itself', async () => {
  const { sessions, server } = await open({ [CONFIRM]: { token: 'session' } });
  await type(' 012 345');

  expect(server.callsTo(CONFIRM)).toMatchObject([{ token: 'first', body: { code: '012345' } }]);
  expect(sessions.current().store.getState().session.token).toBe('session');
});

test.each([
  ['has none', { count: 0 }, true],
  ['has one', { count: 1 }, false],
  ['can’t be asked', offline, false],
])('whether a passkey is offered to an account that %s', async (_, passkeys, offerPasskey) => {
  passkeysAvailable.mockReturnValueOnce(true);
  const { sessions } = await open({
    [CONFIRM]: { token: 'session' },
    'GET /me/passkeys': passkeys,
  });
  await type('012345');

  expect(sessions.current().store.getState().session).toMatchObject({
    token: 'session',
    offerPasskey,
  });
});

test('a wrong code is cleared, and one that never arrived is kept', async () => {
  const { server } = await open({ [CONFIRM]: refusal('wrong_code') });
  await type('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong/);
  expect(input()).toHaveDisplayValue('');

  server.routes[CONFIRM] = offline;
  await type('222222');
  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(input()).toHaveDisplayValue('222222');
});

test('a new code replaces a spent one', async () => {
  const { server } = await open({
    [CONFIRM]: refusal('unauthenticated'),
    'POST /auth/email-code': { token: 'second' },
  });
  await type('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/Ask for a new one/);

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  await act(settle);
  await type('222222');
  expect(server.callsTo(CONFIRM).map((call) => call.token)).toEqual(['first', 'second']);
});

test.each([
  ['local', 1],
  ['production', 0],
])('%s mode mentions the terminal %i times', async (mode, times) => {
  await open({ 'GET /config': { mode, contactEmail: null } });
  expect(screen.queryAllByText(/in the terminal/)).toHaveLength(times);
});

describe('signing in with an address that has no account', () => {
  async function reachTheChoice(creating) {
    const noAccount = refusal('not_found', { cause: 'no_account' });
    const app = await open(
      { [CONFIRM]: ({ body }) => (body.create ? creating() : noAccount()) },
      'return',
    );
    await type('012345');
    expect(screen.getByText(/lea@example.ch has no Bottle account/)).toBeVisible();
    return app;
  }

  async function press(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(settle);
  }

  test('makes one only when asked to', async () => {
    const { sessions } = await reachTheChoice(() => ({ token: 'session' }));
    expect(sessions.current().store.getState().session.token).toBeNull();
    await press('Create an account');
    expect(sessions.current().store.getState().session.token).toBe('session');
  });

  test('abroad, leads to the waiting list and back', async () => {
    const { currentRoute } = await reachTheChoice(refusal('country_unavailable'));
    await press('Create an account');
    expect(screen.getByText('Not on your shore yet')).toBeVisible();
    await press('Try another address');
    expect(currentRoute().name).toBe('Tabs');
  });

  test('offers a new code if this one has expired meanwhile', async () => {
    await reachTheChoice(refusal('unauthenticated'));
    await press('Create an account');
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeVisible();
  });
});
