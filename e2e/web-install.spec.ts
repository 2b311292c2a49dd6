import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { weighFirstScreen } from '../bench/first-screen';
import { button, exactly, faultyLink, input, say } from './support/chat';
import { expect, expectAccessible, test } from './support/fixtures';
import { write } from './support/ocean';

const MEMBER_SCRIPT = '**/member-screens-*.js';

const installed = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('the manifest is valid, and its icons are the size that it says', async ({ app, openApp }) => {
  const page = await openApp();
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Bottle', display: 'standalone', start_url: '/' });
  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...manifest.icons, { src: apple, sizes: '180x180' }]) {
    const { width, height } = await sharp((await app.client().get(src)).bytes).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('the app starts offline, with the conversation and its outbox', async ({ app, openApp }) => {
  const { author, finder, conversationId } = await app.pair();
  const link = faultyLink();
  const page = await openApp(finder, {
    path: '/conversation',
    serviceWorkers: 'allow',
    prepare: link.prepare,
  });
  await say(page, 'Before the tunnel');
  await expect(exactly(page, '1 message')).toBeVisible();
  await installed(page);

  await link.airplaneMode(true);
  await say(page, 'In the tunnel');
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect(exactly(page, 'Before the tunnel')).toBeVisible();
  await expect(exactly(page, 'In the tunnel')).toBeVisible();
  const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(new Set(fonts)).toEqual(new Set(['loaded']));

  await link.airplaneMode(false);
  await expect(exactly(page, '2 messages')).toBeVisible();
  expect(await author.ok('GET', `/conversations/${conversationId}`)).toMatchObject({
    messageCount: 2,
  });
});

test('the service worker keeps and answers only the app’s own files', async ({ app, openApp }) => {
  const page = await openApp((await app.pair()).finder, { serviceWorkers: 'allow' });
  await installed(page);
  await page.goto('/conversation');
  await expect(input(page)).toBeVisible();

  for (const path of ['/me', '/conversations', '/health', '/moderation', '/mail/unsubscribe/x']) {
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
  }
  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path)).sort()).toEqual([
    '/favicon.ico',
    '/index.html',
    '/manifest.webmanifest',
  ]);
});

test('a tab whose script went with an upgrade opens its screen, with the draft', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member(), { serviceWorkers: 'allow' });
  await write(page, 'Written before the upgrade');
  await installed(page);

  // The script is gone from the worker and the server, until the server is asked for the page itself.
  let upToDate = false;
  await page.evaluate(async () => {
    const store = await caches.open((await caches.keys())[0]);
    await store.delete((await store.keys()).find(({ url }) => url.includes('member-screens')));
  });
  await page
    .context()
    .route(MEMBER_SCRIPT, (route) =>
      upToDate ? route.continue() : route.fulfill({ status: 404 }),
    );
  await page.context().route('**/settings', (route) => {
    upToDate = true;
    return route.continue();
  });
  expect((await page.goto('/settings', { waitUntil: 'commit' })).fromServiceWorker()).toBe(true);
  await expect.poll(() => upToDate).toBe(true);

  await expect(button(page, /^Edit profile/)).toBeVisible();
  await page.getByRole('tab', { name: 'Ocean' }).click();
  await button(page, 'Throw a bottle').click();
  await expect(page.getByRole('textbox')).toHaveValue('Written before the upgrade');
});

test('a script that stays missing costs one reload, then offers to try again', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member());
  await expect(button(page, 'Find a bottle')).toBeVisible();
  let loads = 0;
  page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
  await page.route(MEMBER_SCRIPT, (route) => route.abort());
  await page.reload({ waitUntil: 'commit' });

  await expect(button(page, 'Try again')).toBeVisible();
  await page.unroute(MEMBER_SCRIPT);
  await button(page, 'Try again').click();
  await expect(button(page, 'Find a bottle')).toBeVisible();
  expect(loads).toBe(2);
});

test('a screen that crashes gives way to a page that leads back to the Ocean', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member(), {
    path: '/settings',
    prepare: (opened) => opened.route('**/me/trust', (route) => route.fulfill({ json: {} })),
  });
  await button(page, /^Trust score/).click();

  await expect(page.getByRole('heading', { name: 'Something broke' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to the start').click();
  await expect(button(page, 'Find a bottle')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the first screen’s JavaScript is under 400 KB in every language', async ({
  app,
  browser,
}) => {
  for (const locale of ['en-GB', 'fr-CH', 'de-CH', 'it-CH']) {
    const script = await weighFirstScreen(browser, app.url, locale);
    expect(script, locale).toBeGreaterThan(100);
    expect(script, locale).toBeLessThan(400);
  }
});
