import { act, render, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { Providers } from '../components/providers';
import { navigationRef } from '../routes/navigation-ref';
import { settle, startApp } from '../testing/test-app';
import { readLaunchAddress } from './address';
import { Navigator } from './navigator';

jest.mock('./screens', () => new Proxy({}, { get: () => () => null }));

const SERVER = 'http://localhost:8080';
const shown = () => navigationRef.getCurrentRoute().name;
const entrances = () =>
  screen
    .getAllByRole('button', { name: /Sign in|Create/ })
    .map(({ props }) => props.accessibilityLabel);

function Session({ sessions }) {
  const runtime = useSyncExternalStore(sessions.subscribe, sessions.current);
  return (
    <Providers key={runtime.id} runtime={runtime}>
      <Navigator />
    </Providers>
  );
}

async function launch(url, me) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  await readLaunchAddress();
  const app = await startApp({
    me,
    routes: { 'GET /config': { mode: 'production', operator: {} } },
  });
  render(<Session sessions={app.sessions} />);
  await act(settle);

  const run = (work) =>
    act(async () => void (await work(app.sessions.current().services.account), await settle()));
  return { ...app, run, follow: (url) => run(() => listen.mock.lastCall[1]({ url })) };
}

test.each([
  ['/conversation', 'Conversation'],
  ['/my-bottles?from=mail', 'MyBottles'],
  ['/history', 'History'],
  ['/rules', 'Page'],
  ['/moderation', 'Ocean'],
])('a link to %s opens %s, at launch and while running', async (path, name) => {
  const { follow } = await launch(SERVER + path, {});
  expect(shown()).toBe(name);

  await follow(`${SERVER}/`);
  expect(shown()).toBe('Ocean');
  await follow(SERVER + path);
  expect(shown()).toBe(name);
});

test('another site’s link changes nothing', async () => {
  const { follow } = await launch('https://other.example/history', {});
  await follow('https://other.example/settings');
  expect(shown()).toBe('Ocean');
});

test('signed out, a link leads with Sign in, and then to its screen, once', async () => {
  const { follow, run, links } = await launch(null, null);
  expect(entrances()).toEqual(['Create account', 'Sign in']);
  await follow(`${SERVER}/conversation`);
  expect(screen.getByText(/waiting for you/)).toBeVisible();
  expect(entrances()).toEqual(['Sign in', 'Create account']);

  await run((account) => account.begin('a-token'));
  await act(settle);
  expect(shown()).toBe('Conversation');

  await run(() => links.latest().emit({ type: 'ready' }));
  await run((account) => account.end());
  expect(entrances()).toEqual(['Create account', 'Sign in']);
});

test('a link outlasts a saved session that turns out to be over', async () => {
  const { run } = await launch(`${SERVER}/my-bottles`, {});
  await run((account) => account.end());
  expect(screen.getByText(/waiting for you/)).toBeVisible();
});
