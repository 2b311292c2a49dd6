import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'react-native-passkeys';
import { offline } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { PasskeyOfferScreen } from './passkey-offer-screen';

jest.mock('react-native-passkeys', () => ({ create: jest.fn() }));

async function accept(routes = {}) {
  await renderScreen(PasskeyOfferScreen, {
    routes: {
      'POST /me/passkeys/options': { challenge: 'abc', excludeCredentials: [] },
      ...routes,
    },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Create a passkey' }));
  await act(settle);
}

// As the library's Swift, Kotlin and web modules reject.
test.each([
  [{ code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled' }, /aren’t working/],
  [{ code: 'ERR_USER_CANCELLED', message: 'The operation couldn’t be completed.' }, /No new/],
  [
    {
      code: 'ERR_UNKNOWN',
      message: '(com.apple.AuthenticationServices.AuthorizationError erreur 1006.)',
    },
    /already has/,
  ],
  [{ code: 'Passkey Create', message: 'NotConfigured' }, /aren’t working/],
  [{ code: 'Passkey Create', message: 'UserCancelled' }, /No new/],
  [{ code: 'Passkey Create', message: 'DomError: InvalidStateError - excluded' }, /already has/],
  [{ name: 'NotAllowedError' }, /No new/],
  [{ name: 'InvalidStateError' }, /already has/],
])('a prompt that fails with %j says %s', async (error, words) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  create.mockRejectedValue(Object.assign(new Error(), error));
  await accept();

  expect(await screen.findByText(words)).toBeOnTheScreen();
  warn.mockRestore();
});

test.each([
  [1, 'Passkey saved.'],
  [0, 'No connection'],
])('with the answer lost and %i passkeys on the server, it says “%s”', async (count, words) => {
  create.mockResolvedValue({ id: 'key' });
  await accept({ 'POST /me/passkeys': offline, 'GET /me/passkeys': { count } });

  expect(await screen.findByText(words)).toBeOnTheScreen();
});
