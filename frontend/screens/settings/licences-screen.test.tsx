import { act, fireEvent, screen } from '@testing-library/react-native';
import { offline } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { LicencesScreen } from './licences-screen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a phone fetches the notices from its server, and opens each one’s text', async () => {
  const { server } = await renderScreen(LicencesScreen, {
    routes: { 'GET /licences.json': offline },
  });
  server.routes['GET /licences.json'] = {
    data: [{ name: 'Sentences', licence: 'CC0', text: 'https://sentences.example' }],
    libraries: [{ name: 'waves', licence: 'MIT', text: 'Copyright the authors of waves' }],
  };
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await act(settle);

  expect(await screen.findByText('Sentences')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /waves/ }));
  expect(screen.getByText('Copyright the authors of waves')).toBeVisible();
});
