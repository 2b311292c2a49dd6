import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemberStorage } from '../../storage/storage';
import { saveAwaitedCode } from '../../store/account/sign-in-code';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { WelcomeScreen } from './welcome-screen';

test('local mode lets a visitor become a sample member', async () => {
  const { sessions } = await renderScreen(WelcomeScreen, {
    me: null,
    routes: {
      'GET /local/samples': { samples: [{ id: 'lea', firstName: 'Léa', photoUrl: '/lea' }] },
      'POST /local/samples/lea/session': { token: 'token-of-lea' },
    },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Try as a sample member' }));
  fireEvent.press(await screen.findByRole('button', { name: /Léa/ }));
  await act(settle);

  expect(sessions.current().store.getState().session.token).toBe('token-of-lea');
});

test('production offers no sample members', async () => {
  const { currentRoute } = await renderScreen(WelcomeScreen, {
    me: null,
    routes: { 'GET /config': { mode: 'production', contactEmail: null } },
  });

  expect(screen.queryByText('Try as a sample member')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(currentRoute()).toMatchObject({ name: 'SignIn', params: { intent: 'create' } });
});

test('it says how Bottle works, with a sample bottle, and what joining takes', async () => {
  await renderScreen(WelcomeScreen, { me: null });

  for (const words of [/You talk anonymously/, /A sample bottle/, /a face check and a photo/]) {
    expect(screen.getByText(words)).toBeVisible();
  }
  expect(screen.queryByText(/No photos/)).toBeNull();
});

describe('after a restart', () => {
  const awaited = { email: 'lea@example.ch', codeToken: 'for-a-code' };

  async function restartAfter(minutes) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() - minutes * 60_000);
    await saveAwaitedCode(createMemberStorage(null), awaited);
    clock.mockRestore();
    return renderScreen(WelcomeScreen, { me: null });
  }

  test('a code that is still good is asked for', async () => {
    const { currentRoute } = await restartAfter(8);
    expect(currentRoute()).toMatchObject({ name: 'SignInCode', params: awaited });
  });

  test('one that has expired is forgotten, with its address', async () => {
    const { currentRoute } = await restartAfter(10);
    expect(currentRoute().name).toBe('Subject');
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('lea@');
  });
});
