import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from './App';
import { createFakeServer } from './testing/fake-server';

let mockBroken = true;
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('./components/wordmark', () => ({
  Wordmark() {
    if (mockBroken) throw new Error('A fault in a screen');
    return null;
  },
}));

test('a crash shows a page with a way back', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
  globalThis.fetch = createFakeServer({}).fetch;
  render(<App />);
  expect(await screen.findByRole('heading', { name: 'Something broke' })).toBeVisible();

  mockBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeVisible();
});
