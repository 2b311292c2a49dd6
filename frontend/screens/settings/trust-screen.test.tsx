import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { settle } from '../../testing/test-app';
import { TrustScreen } from './trust-screen';

const charge = {
  reason: 'confirmed_flag',
  text: { source: 'bio', excerpt: '<b>{{date}}</b> $t(export)' },
  delta: -5,
  scoreAfter: 65,
  createdAt: '2027-03-09T12:00:00.000Z',
};

test('a charge says which text, as it was typed, and a reversal shows as it happens', async () => {
  const { server, links } = await renderScreen(TrustScreen, {
    routes: { 'GET /me/trust': { score: 65, changes: [charge] } },
  });
  expect(screen.getByText('Bio: “<b>{{date}}</b> $t(export)” March 9, 2027')).toBeVisible();
  // Each label is also listed once under "What moves it".
  expect(screen.getAllByText('A text that broke the rules')).toHaveLength(2);
  expect(screen.getAllByText('A rejected text')).toHaveLength(1);

  const reversal = { ...charge, reason: 'decision_reversed', delta: 5, scoreAfter: 70 };
  server.routes['GET /me/trust'] = { score: 70, changes: [reversal, charge] };
  act(() => links.latest().emit({ type: 'me.changed' }));
  await act(settle);
  expect(screen.getByText('70 / 100')).toBeVisible();
  expect(screen.getByText('A decision reversed')).toBeVisible();
});
