import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './support/chat';
import { expect, expectAccessible, test } from './support/fixtures';

const SERVED = '.welcome';

/** Opens an address with the app's scripts held back, as on a slow link. `start` lets them through. */
async function openSlowly(openApp, { path = '/', member = null, ...options } = {}) {
  const page: Page = await openApp(member, { ...options, path: '/health' });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/*.js', async (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  await page.locator('#root').waitFor({ state: 'attached' });

  async function start() {
    release();
    await expect(page.locator(SERVED)).toHaveCount(0);
  }
  return { page, start };
}

/** Each visible text, with the place of its letters. */
const layoutOf = (page: Page) =>
  page.evaluate(async () => {
    await Promise.all([...document.fonts].map((font) => font.load().catch(() => null)));
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const texts = {};
    while (walker.nextNode()) {
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const { x, y, width, height } = range.getBoundingClientRect();
      if (width > 0) texts[walker.currentNode.textContent] = [x, y, width, height];
    }
    return texts;
  });

const metaOf = (html: string, name: string) =>
  RegExp(`<meta (?:name|property)="${name}" content="([^"]*)"`).exec(html)?.[1];

test('a shared link has a preview in the visitor’s language, with absolute addresses', async ({
  app,
}) => {
  const visit = (path, language) =>
    fetch(app.url + path, { headers: { 'accept-language': language } });
  for (const [accepted, language, headline] of [
    ['fr-CH,fr;q=0.9,en;q=0.8', 'fr', 'Une rencontre, par hasard'],
    ['gsw', 'de', 'Triff jemanden durch Zufall'],
    ['rm,it;q=0.5', 'it', 'Un incontro, per caso'],
    ['*', 'en', 'Meet someone by chance'],
  ]) {
    const answer = await visit('/', accepted);
    const html = await answer.text();

    expect(answer.headers.get('vary')).toContain('Accept-Language');
    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(`<title>Bottle – ${headline}</title>`);
    expect(metaOf(html, 'og:title')).toBe(`Bottle – ${headline}`);
    expect(metaOf(html, 'description')).toMatch(/anonym|anonim/);
    expect(html.includes('as="script"'), 'the translation is preloaded').toBe(language !== 'en');
    expect(metaOf(html, 'og:url')).toBe(`${app.url}/`);
  }

  const privacy = await (await visit('/privacy', 'en')).text();
  expect(privacy).not.toContain('Create account');
  const picture = await fetch(metaOf(privacy, 'og:image'));
  expect(picture.headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  expect(await sharp(await picture.arrayBuffer()).metadata()).toMatchObject({
    width: Number(metaOf(privacy, 'og:image:width')),
    height: Number(metaOf(privacy, 'og:image:height')),
  });
});

test('the page may run its own inline script, and no other', async ({ app }) => {
  const policy = (await fetch(app.url)).headers.get('content-security-policy');
  expect(policy).toMatch(/script-src 'sha256-[\w+/=]+' 'self';/);
});

test('precompressed files say that they vary by encoding', async ({ app }) => {
  const [script] = /\/_expo[^"]+\.js/.exec(await (await fetch(app.url)).text());
  for (const encoding of ['br', 'gzip', 'identity']) {
    const { headers } = await fetch(app.url + script, { headers: { 'accept-encoding': encoding } });
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(headers.get('vary')).toBe('Accept-Encoding');
  }
});

for (const [locale, width, height, path] of [
  ['en-GB', 390, 844, '/'],
  ['fr-CH', 320, 568, '/'],
  ['de-CH', 1280, 800, '/conversation'],
  ['it-CH', 375, 667, '/my-bottles'],
] as const) {
  test(`Welcome is read before the script has come, and stays in place: ${locale}, ${width} px, ${path}`, async ({
    openApp,
  }) => {
    const { page, start } = await openSlowly(openApp, {
      locale,
      path,
      viewport: { width, height },
    });
    await expect(page.getByRole('heading')).toBeVisible();
    const served = await layoutOf(page);

    await start();
    await expect(page.getByRole('button')).toHaveCount(3);
    const drawn = await layoutOf(page);

    // The app adds only the link to the sample members.
    expect(Object.keys(served)).toHaveLength(Object.keys(drawn).length - 1);
    for (const [text, box] of Object.entries<number[]>(served)) {
      const moved = box.map((value, index) => Math.abs(value - drawn[text][index]));
      expect(Math.max(...moved), text).toBeLessThanOrEqual(1);
    }
    await expectAccessible(page);
  });
}

test('a button pressed before the script has come is followed', async ({ openApp }) => {
  const { page, start } = await openSlowly(openApp);
  await button(page, 'Sign in').click();
  await button(page, 'Create account').click();
  await start();

  await expect(page.getByRole('heading', { name: 'What’s your e-mail?' })).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toBeFocused();
  await page.goBack();
  await expect(button(page, 'Create account')).toBeVisible();
});

test('a member never sees Welcome, nor does someone who chose another language', async ({
  app,
  openApp,
}) => {
  const signedIn = await openSlowly(openApp, { member: await app.member() });
  await expect(signedIn.page.locator(SERVED)).toBeHidden();
  await signedIn.start();
  await expect(button(signedIn.page, 'Find a bottle')).toBeVisible();

  const { page, start } = await openSlowly(openApp, {
    prepare: (opened) => opened.addInitScript(`localStorage['bottle.device.language'] = '"de"'`),
  });
  await expect(page.locator(SERVED)).toBeHidden();
  await start();
  await expect(button(page, 'Konto erstellen')).toBeVisible();
});

test('a mail’s link leads with Sign in, which a plain sign-out doesn’t', async ({
  app,
  openApp,
}) => {
  const { page, start } = await openSlowly(openApp, { path: '/conversation' });
  for (const step of [() => null, start]) {
    await step();
    await expect(page.getByRole('heading')).toHaveText('Something is waiting for you');
    await expect(page.getByRole('button', { name: /Sign in|Create/ }).first()).toHaveText(
      'Sign in',
    );
  }

  const member = await openApp(await app.member(), { path: '/settings' });
  await button(member, 'Sign out').click();
  await member.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(member.getByRole('heading')).toHaveText('Meet someone by chance');
});
