import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { chooseLanguage } from '../../i18n/language';
import { offline } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { SettingsScreen } from './settings-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function open(routes = {}, me = {}) {
  const preferences = { language: 'en', mail: true, push: false };
  return renderScreen(SettingsScreen, {
    me,
    routes: {
      'GET /me/preferences': preferences,
      'PUT /me/preferences': undefined,
      'PUT /me/device': () => void (preferences.push = true),
      ...routes,
    },
  });
}

/** The store tells the screen of a request's progress only at the next frame. */
const nextFrame = () => act(() => settle().then(() => new Promise(requestAnimationFrame)));

async function press(role: 'button' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await nextFrame();
}

test('the export goes to the share sheet, and its copy goes with the session', async () => {
  const { services } = await open({ 'GET /me/export': { account: { email: 'lea@example.ch' } } });
  await press('button', 'Export my data');

  const file = new File(Paths.cache, 'bottle-data.json');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.anything());
  expect(JSON.parse(await file.text())).toEqual({ account: { email: 'lea@example.ch' } });

  await act(() => services.account.end());
  expect(file.exists).toBe(false);
});

test('an export that arrives after a sign-out is handed to nobody', async () => {
  let answer = (_: object) => {};
  const { services } = await open({
    'GET /me/export': () => new Promise((resolve) => (answer = resolve)),
  });
  await press('button', 'Export my data');
  await act(() => services.account.end());
  answer({ account: {} });
  await nextFrame();

  expect(new File(Paths.cache, 'bottle-data.json').exists).toBe(false);
});

test('a deletion that fails says so, and keeps the session', async () => {
  const { sessions, id } = await open({ 'DELETE /me': offline });
  await press('button', 'Delete account');
  await press('button', 'Delete for good');

  expect(screen.getByText('No connection')).toBeTruthy();
  expect(sessions.current().id).toBe(id);
});

test.each([true, false])('deleting warns that Premium is lost: %s', async (isPremium) => {
  await open({}, { isPremium });
  await press('button', 'Delete account');
  expect(screen.queryByText(/Premium time you have left is lost/) !== null).toBe(isPremium);
});

test('a switch whose answer is lost shows what the server has', async () => {
  const { server } = await open({ 'PUT /me/preferences': offline });
  server.routes['GET /me/preferences'] = { language: 'en', mail: false, push: false };
  await press('switch', /^E-mail/);

  expect(screen.getByRole('switch', { name: /^E-mail/, checked: false })).toBeTruthy();
  expect(screen.queryByText('No connection')).toBeNull();
});

test('a switch whose save fails stays as it was', async () => {
  await open({ 'PUT /me/preferences': offline });
  await press('switch', /^E-mail/);

  expect(screen.getByRole('switch', { name: /^E-mail/, checked: true })).toBeTruthy();
  expect(screen.getByText('No connection')).toBeTruthy();
});

test('pushes register this device, and a test message shows', async () => {
  const { server, store } = await open();
  await press('switch', /^Push/);
  await press('button', 'Send a test notification');

  expect(server.callsTo('PUT /me/device')).toMatchObject([
    { body: { pushToken: expect.stringMatching(/^local-/) } },
  ]);
  expect(store.getState().toast).toMatchObject({ message: 'This is a test notification.' });
});

test('production offers no pushes that it could not send', async () => {
  await open({ 'GET /config': { mode: 'production', contactEmail: null } });
  expect(screen.getByRole('switch', { name: /Not available yet/, disabled: true })).toBeTruthy();
});

test('a language chosen without a connection reaches the server once, later', async () => {
  const { server, links } = await open();
  server.routes['PUT /me/preferences'] = offline;
  await act(() => chooseLanguage('fr').then(settle));

  const received = jest.fn();
  server.routes['PUT /me/preferences'] = received;
  for (let reconnections = 0; reconnections < 2; reconnections += 1) {
    await act(async () => {
      links.latest().emit({ type: 'ready' });
      await settle();
    });
  }
  expect(received.mock.calls).toMatchObject([[{ body: { language: 'fr' } }]]);
});

test('after a restart offline, the switches show what they last were', async () => {
  const { sessions } = await open();
  await press('switch', /^Push/);
  screen.unmount();
  sessions.stop();

  await open({ 'GET /me': offline, 'GET /config': offline, 'GET /me/preferences': offline });
  expect(screen.getByRole('switch', { name: /^E-mail/, checked: true })).toBeTruthy();
  expect(screen.getByRole('switch', { name: /^Push/, checked: true })).toBeTruthy();
});

test('an invitation shares the plain address, or copies it where nothing can share', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValueOnce({ name: 'AbortError' });
  const { store } = await open();
  await press('button', 'Invite a friend');
  expect(Object.values(share.mock.lastCall[0]).join(' ')).toMatch(
    /^Meet .* http:\/\/localhost:8080\/$/,
  );
  expect(store.getState().toast).toBeNull();

  share.mockRejectedValueOnce(new Error('No share sheet'));
  await press('button', 'Invite a friend');
  expect(setStringAsync).toHaveBeenCalledWith('http://localhost:8080/');
  expect(store.getState().toast.message).toMatch(/^Link copied/);
});
