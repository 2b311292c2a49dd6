import type { Page } from '@playwright/test';
import { connect } from '../backend/realtime/testing/socket';
import { button, enterConversation, input } from './support/chat';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import { write } from './support/ocean';
import { askForCode, latestCode } from './support/sign-in';

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).first();
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** How many times Back can be pressed before it leaves the app. */
const expectSteps = (page: Page, steps: number) =>
  expect.poll(() => page.evaluate('navigation.currentEntry.index')).toBe(steps);

test('each address opens its screen, and Back leads from there to the Ocean', async ({
  app,
  openApp,
}) => {
  const { finder } = await app.pair();
  const screens = {
    '/history': (page) => heading(page, 'History'),
    '/settings': (page) => heading(page, 'Settings'),
    '/my-bottles': (page) => heading(page, 'Your bottles'),
    '/conversation': input,
  };
  for (const [path, sign] of Object.entries(screens)) {
    const page = await openApp(finder, { path: `${path}?from=mail` });
    await expect(sign(page)).toBeVisible();
    await expect(page).toHaveURL(path);
    await reload(page);
    await expect(sign(page)).toBeVisible();
    await expectSteps(page, 1);

    await page.goBack();
    await expect(button(page, 'Find a bottle')).toBeVisible();
    await expect(page).toHaveURL('/');
    await page.goForward();
    await expect(sign(page)).toBeVisible();
    await page.close();
  }
});

test('the legal pages need no account, and the API keeps its own addresses', async ({
  app,
  openApp,
}) => {
  const page = await openApp();
  const titles = {
    '/privacy': 'Privacy',
    '/terms': 'Terms of use',
    '/rules': 'The rules',
    '/safety': 'Child safety',
  };
  for (const [path, title] of Object.entries(titles)) {
    expect((await page.goto(path)).headers()['cache-control']).toBe('no-cache');
    await expect(heading(page, title)).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(page).toHaveURL('/');

  await expect(
    heading(await openApp(await app.member(), { path: '/rules' }), 'The rules'),
  ).toBeVisible();
  expect((await app.client().get('/conversations')).code).toBe('unauthenticated');
  expect((await app.client().get('/nowhere')).code).toBe('not_found');

  const landing = async (path) =>
    (await fetch(app.url + path, { headers: { accept: 'text/html' } })).url;
  expect(await landing('/History/')).toBe(`${app.url}/history`);
  expect(await landing('/nowhere')).toBe(`${app.url}/`);
});

for (const session of ['none', 'one that has ended']) {
  test(`a mail’s link leads through sign-in and a reload, with a session of ${session}`, async ({
    app,
    openApp,
  }) => {
    const { author } = await app.pair();
    const page = await openApp(session === 'none' ? null : author);
    await expect(button(page, /Create account|Find a bottle/)).toBeVisible();
    await page.goto('about:blank');
    await author.ok('POST', '/auth/sign-out');

    await page.goto('/conversation');
    await askForCode(page, author.email);
    await expectSteps(page, 2);
    await reload(page);
    await page.getByLabel('Sign-in code').fill(await latestCode(app, author.email));
    await button(page, 'Not now').click();

    await expect(input(page)).toBeVisible();
    await expect(page).toHaveURL('/conversation');
    await expectSteps(page, 1);
  });
}

test('Back closes the window, then the screen, then leaves', async ({ app, openApp }) => {
  const page = await enterConversation(await openApp((await app.pair()).finder));
  await button(page, 'Menu').click();
  await button(page, 'Leave').click();
  await expectSteps(page, 2);

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(input(page)).toBeVisible();

  // What the app's own buttons close leaves no step behind.
  await button(page, 'Menu').click();
  await button(page, 'Cancel').click();
  await expectSteps(page, 1);
  await page.goBack();
  await expect(button(page, 'Find a bottle')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back closes the Write sheet, and asks before dropping a profile edit', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member());
  await write(page, 'Half a thought');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectSteps(page, 0);

  await tab(page, 'Settings').click();
  await button(page, /^Edit profile/).click();
  await page.getByLabel('First name').fill('Zoé');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectSteps(page, 3);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('First name')).toHaveValue('Zoé');
});

test('the tab and the title count what waits, until it is read', async ({ app, openApp }) => {
  const { author, finder, conversationId } = await app.pair();
  const page = await openApp(author, { path: '/settings' });
  const partner = await connect(finder);
  await partner.say(conversationId, 'Which lake was it?');
  await partner.say(conversationId, 'I missed mine too.');

  await expect(tab(page, 'Ocean')).toHaveAccessibleName('Ocean 2 new');
  await expect(page).toHaveTitle('(2) Bottle');
  await expectAccessible(page);
  await reload(page);
  await expect(page).toHaveTitle('(2) Bottle');

  await tab(page, 'Ocean').click();
  await enterConversation(page);
  await expect(page).toHaveTitle('Bottle');
  await page.goBack();
  await expect(tab(page, 'Ocean')).toHaveAccessibleName('Ocean');

  partner.reveal(conversationId);
  await expect(page).toHaveTitle('(1) Bottle');
  await partner.close();
});

test('a screen that opened as a reload began doesn’t lead out of the app', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member());
  await expect(button(page, 'Find a bottle')).toBeVisible();
  await page.evaluate(() => history.replaceState({ depth: 1 }, ''));
  await reload(page);

  await button(page, 'Your bottles').click();
  await expect(page).toHaveURL('/my-bottles');
  await page.goBack();
  await expect(button(page, 'Find a bottle')).toBeVisible();
});
