import type { OwnBottle } from '@bottle/protocol/ocean';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render';
import { anOwnBottle, inMinutes } from '../ocean/testing/bottles';
import { MyBottlesScreen } from './my-bottles-screen';

const show = (bottle: Partial<OwnBottle>, me = {}) =>
  renderScreen(MyBottlesScreen, {
    me,
    routes: {
      'GET /bottles/mine': { bottles: [anOwnBottle({ createdAt: inMinutes(0), ...bottle })] },
      'POST /bottles/mine/read': undefined,
    },
  });

test.each([
  [{}, /you can throw another in its place/],
  [{ timesFound: 1 }, /still counts as a bottle thrown/],
  [{ createdAt: inMinutes(-32 * 24 * 60) }, /this month’s count stays the same/],
])('taking back says what becomes of the quota (%#)', async (bottle, words) => {
  await show(bottle);
  fireEvent.press(await screen.findByRole('button', { name: 'Take it back' }));
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test.each([
  [{}, {}, /before you’ve each sent 3 messages, it drifts again/],
  [{ anchored: true }, { activeConversationId: 'talk' }, /conversation ends\. Its 30 days run/],
  [{ anchored: true }, { trustScore: 25 }, /trust score is back at 30/],
])('a bottle in play says what is at stake (%#)', async (bottle, me, words) => {
  await show(bottle, me);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('seeing an expiry tells the server, so that it is not mailed', async () => {
  const app = await show({ state: 'expired' });
  expect(await screen.findByText(/^Expired on/)).toBeOnTheScreen();
  expect(app.server.callsTo('POST /bottles/mine/read')).toHaveLength(1);
});
