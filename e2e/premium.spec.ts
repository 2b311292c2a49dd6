import { expect, expectAccessible, test } from './support/fixtures';

const isSubscriptionCall = (call) => call.url().endsWith('/me/subscription');

async function openPremium(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Premium/ }).click();
  await expect(page.getByText('bottles a month')).toBeVisible();
}

test('acceptance 12: after a reinstall, Restore brings back Premium and its 10 bottles', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const phone = await openApp(member);
  await openPremium(phone);
  await expectAccessible(phone);

  const purchase = phone.waitForRequest((call) => isSubscriptionCall(call) && !!call.postData());
  await phone.getByRole('button', { name: /^Buy Premium/ }).click();
  await expect(phone.getByRole('heading', { name: 'You’re Premium' })).toBeVisible();
  const { receipt } = (await purchase).postDataJSON();
  const bought = await member.ok('GET', '/me/subscription');
  await phone.close();

  // A browser of its own has none of the first one's storage, as after a reinstall.
  const reinstalled = await openApp(member);
  await openPremium(reinstalled);
  const calls = [];
  reinstalled.on('request', (call) => {
    if (isSubscriptionCall(call)) calls.push([call.method(), call.postDataJSON()]);
  });
  await reinstalled.getByRole('button', { name: 'Restore' }).click();
  await expect(reinstalled.getByText('Your purchase is restored.')).toBeVisible();

  // The GET is `restore()` asking the store's stand-in, and the POST resubmits what it gave.
  expect(calls.slice(0, 2)).toEqual([
    ['GET', null],
    ['POST', { receipt }],
  ]);
  expect(await member.ok('GET', '/me/subscription')).toEqual(bought);
  await expect(reinstalled.getByRole('heading', { name: 'You’re Premium' })).toBeVisible();

  await reinstalled.getByRole('button', { name: 'Continue' }).click();
  await reinstalled.getByRole('tab', { name: 'Ocean' }).click();
  await expect(
    reinstalled.getByRole('group', { name: /^Bottles left this month: 10\./ }),
  ).toBeVisible();
});

test('a failed purchase leaves the free plan, with nothing to restore', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const page = await openApp(member, { colorScheme: 'dark' });
  await openPremium(page);

  await page.route('**/me/subscription', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.getByRole('button', { name: /^Buy Premium/ }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('There’s no running purchase to restore.')).toBeVisible();
  expect((await member.me()).isPremium).toBe(false);
});
