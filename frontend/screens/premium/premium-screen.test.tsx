import { act, fireEvent, screen } from '@testing-library/react-native';
import * as billing from '../../billing/billing';
import { localBilling } from '../../billing/local-billing';
import { offline } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aMember, settle } from '../../testing/test-app';
import { PremiumScreen } from './premium-screen';

const BUY = /^Buy Premium/;
const bought = (state = 'active') => ({
  subscription: {
    productId: 'premium.monthly',
    state,
    expiresAt: '2027-04-09T12:00:00.000Z',
    receipt: 'the-receipt',
  },
});

const open = ({ routes = {}, ...options }: Parameters<typeof renderScreen>[1] = {}) =>
  renderScreen(PremiumScreen, {
    ...options,
    routes: {
      'GET /me/subscription': { subscription: null },
      'POST /me/subscription': bought(),
      ...routes,
    },
  });

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

function storeThat(changes: Partial<billing.Billing>) {
  jest
    .spyOn(billing, 'createBilling')
    .mockImplementation((_mode, { http }) => ({ ...localBilling(http), ...changes }));
}

afterEach(() => jest.restoreAllMocks());

test('says why it opened, and when the quota refills', async () => {
  const bottlesRefillAt = new Date(Date.now() + 12 * 86_400_000).toISOString();
  await open({
    params: { reason: 'bottle_quota' },
    me: { quota: { ...aMember().quota, bottlesLeft: 0, bottlesRefillAt } },
  });

  expect(screen.getByText('No bottles left this month')).toBeTruthy();
  expect(screen.getByText(/next free bottle comes in 12 days/)).toBeTruthy();
});

test.each(['bottle_quota', 'pickup_quota', 'find_limit'])(
  'says nothing of %s once it has refilled',
  async (reason) => {
    await open({ params: { reason } });
    expect(screen.getByText('Give chance more chances')).toBeTruthy();
    expect(screen.queryByText(/comes in|search again/)).toBeNull();
  },
);

test('a cancelled purchase sends nothing and shows no error', async () => {
  storeThat({ purchase: async () => null });
  const { server } = await open();
  await press(BUY);

  expect(server.callsTo('POST /me/subscription')).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: BUY })).toBeTruthy();
});

test('a purchase whose answer is lost shows as made', async () => {
  const { server } = await open();
  server.routes['POST /me/subscription'] = ({ body }) => {
    server.routes['GET /me/subscription'] = {
      subscription: { ...bought().subscription, ...(body as object) },
    };
    offline();
  };
  await press(BUY);

  expect(screen.getByText('You’re Premium')).toBeTruthy();
  expect(screen.queryByText('No connection')).toBeNull();
});

test('trying again after an outage does not buy a second month', async () => {
  const { server } = await open({ routes: { 'POST /me/subscription': offline } });
  await press(BUY);
  expect(screen.getByText('No connection')).toBeTruthy();

  server.routes['GET /me/subscription'] = server.routes['POST /me/subscription'] = bought();
  await press(BUY);
  expect(server.callsTo('POST /me/subscription')[1]?.body).toEqual({ receipt: 'the-receipt' });
  expect(screen.getByText('Your plan runs until April 9, 2027.')).toBeTruthy();
});

test('Restore submits what the store remembers, which the server had not seen', async () => {
  storeThat({ restore: async () => ({ productId: 'premium.monthly', receipt: 'remembered' }) });
  const { server } = await open();
  server.routes['POST /me/subscription'] = () => (server.routes['GET /me/subscription'] = bought());
  await press('Restore');

  expect(server.callsTo('POST /me/subscription')).toMatchObject([
    { body: { receipt: 'remembered' } },
  ]);
  expect(screen.getByText('You’re Premium')).toBeTruthy();
});

test('in the grace period it says by when to renew, and lets the member', async () => {
  await open({ routes: { 'GET /me/subscription': bought('grace') } });

  expect(screen.getByText(/Renew by April 12, 2027/)).toBeTruthy();
  expect(screen.getByRole('button', { name: BUY })).toBeTruthy();
});

const PRODUCTION = { 'GET /config': { mode: 'production', contactEmail: null } };

test.each([undefined, 'bottle_quota', 'pickup_quota', 'find_limit'])(
  'with nothing on sale it promises nothing, when opened for %s',
  async (reason) => {
    await open({ params: { reason }, routes: PRODUCTION });

    expect(screen.getByText('Buying Premium isn’t available.')).toBeTruthy();
    expect(screen.queryByText(/With Premium|more chances|more tries|instead of/)).toBeNull();
    expect(screen.queryByRole('button', { name: BUY })).toBeNull();
  },
);

test.each([
  ['active', 'It’s on us, until April 9, 2027.', 0],
  ['expired', 'Your Premium ended on April 9, 2027.', 1],
])('a moderator’s gift that is %s names its last day', async (state, text, notices) => {
  const expiresAt = new Date(2027, 3, 10).toISOString();
  const subscription = { productId: 'premium.given', state, expiresAt, receipt: null };
  await open({ routes: { ...PRODUCTION, 'GET /me/subscription': { subscription } } });

  expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryAllByText(/isn’t available/)).toHaveLength(notices);
});

test('while everyone has Premium, it says until when and sells nothing', async () => {
  await open({ me: { isPremium: true, premiumForAllUntil: '2027-03-31' } });
  expect(screen.getByText('You’re Premium')).toBeTruthy();
  expect(screen.getByText(/Everyone has Premium until (31 March|March 31)/)).toBeTruthy();
  expect(screen.queryByText(BUY)).toBeNull();
});
