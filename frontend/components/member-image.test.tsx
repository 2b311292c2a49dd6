import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../testing/render';
import { MemberImage } from './member-image';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a photo that fails says so, and is fetched afresh until it loads', async () => {
  await renderScreen(() => <MemberImage path="/photo" label="Léa" style={{ width: 200 }} />);
  const first = screen.getByLabelText('Léa');
  fireEvent(first, 'error', { nativeEvent: { error: 'timed out' } });
  expect(screen.getByText(/Photo didn’t load/)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1_000));
  const second = screen.getByLabelText('Léa');
  expect(second === first).toBe(false);
  fireEvent(second, 'load', { nativeEvent: {} });
  expect(screen.queryByText(/Photo didn’t load/)).toBeNull();
});

test('one that was asked for too early says nothing, and is fetched again as soon as it is due', async () => {
  let arrive;
  await renderScreen(function Early() {
    const [early, setEarly] = useState(true);
    arrive = () => setEarly(false);
    return <MemberImage path="/photo" label="Léa" early={early} style={{ width: 200 }} />;
  });
  const first = screen.getByLabelText('Léa');
  fireEvent(first, 'error', { nativeEvent: { error: 'not found' } });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect([screen.getByLabelText('Léa') === first, screen.queryByText(/didn’t load/)]).toEqual([
    true,
    null,
  ]);

  act(arrive);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByLabelText('Léa') === first).toBe(false);
});
