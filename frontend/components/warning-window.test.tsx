import { act, fireEvent, screen } from '@testing-library/react-native';
import { offline } from '../testing/fake-server';
import { renderScreen } from '../testing/render';
import { settle } from '../testing/test-app';
import { WarningWindow } from './warning-window';

test('warnings show one at a time, and can be closed without a connection', async () => {
  const warnings = [
    { id: 'first', rule: 'threat', note: 'Never again.' },
    { id: 'second', rule: null, note: 'Be kind.' },
  ];
  const { links, server } = await renderScreen(WarningWindow, {
    me: { hasWarnings: true },
    routes: {
      'GET /me/warnings': { warnings },
      'POST /me/warnings/first/read': undefined,
      'POST /me/warnings/second/read': offline,
    },
  });
  const acknowledge = async () => {
    fireEvent.press(screen.getByRole('button', { name: 'I understand' }));
    await act(settle);
  };

  act(() => links.latest().emit({ type: 'ready' }));
  expect(await screen.findByText('Never again.')).toBeTruthy();
  expect(screen.getByText('Threats aren’t allowed.')).toBeTruthy();
  await acknowledge();
  expect(server.callsTo('POST /me/warnings/first/read')).toHaveLength(1);

  expect(screen.getByText('Be kind.')).toBeTruthy();
  await acknowledge();
  expect(screen.queryByText('A warning from a moderator')).toBeNull();
});

test('a moderator’s reason for a decision is shown without a threat', async () => {
  const warnings = [{ id: 'first', kind: 'note', rule: 'scam', note: 'No crypto, please.' }];
  await renderScreen(WarningWindow, {
    me: { hasWarnings: true },
    routes: { 'GET /me/warnings': { warnings } },
  });

  expect(await screen.findByText('A word from a moderator')).toBeTruthy();
  expect(screen.getByText('No crypto, please.')).toBeTruthy();
  expect(screen.queryByText(/suspended/)).toBeNull();
});
