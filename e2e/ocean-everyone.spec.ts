import type { Page } from '@playwright/test';
import { expect, expectAccessible, reload, test } from './support/fixtures';
import {
  button,
  expectLeft,
  foundText,
  TEXT,
  textField,
  LONGEST_TEXT,
  write,
} from './support/ocean';

const moving = (page: Page) =>
  page.evaluate(() => document.getAnimations().filter((a) => a.playState === 'running').length);

test('the first visit explains the idea, once', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await expect(page.getByText('A stranger finds it, and you talk.')).toBeVisible();
  await button(page, 'Got it').click();

  await reload(page);
  await expectLeft(page, 'Bottles', 1);
  await expect(page.getByText('How it works')).toBeHidden();
});

test('the sea moves in view, rests out of it, and is still under reduced motion', async ({
  app,
  openApp,
}) => {
  const member = await app.member();
  const page = await openApp(member, { reducedMotion: 'no-preference' });
  await expect.poll(() => moving(page)).toBeGreaterThan(4);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect.poll(() => moving(page)).toBe(0);

  const still = await openApp(member);
  await expectLeft(still, 'Bottles', 1);
  expect(await moving(still)).toBe(0);
});

test('a tap skips each of the three scenes', async ({ app, openApp }) => {
  await (await app.member()).throw(TEXT);
  const page = await openApp(await app.member(), {
    reducedMotion: 'no-preference',
    // With a scene's own timer held back, only the tap can end it.
    prepare: (page) =>
      page.addInitScript(() => {
        const wait = window.setTimeout;
        window.setTimeout = (run, ms, ...rest) =>
          wait(run, ms > 1000 && ms < 2000 ? 1e6 : ms, ...rest);
      }),
  });

  await write(page, TEXT);
  for (const action of ['Throw', 'Find a bottle', 'Throw back']) {
    await button(page, action).click();
    await button(page, 'Skip the animation').click();
    await expect(button(page, 'Skip the animation')).toBeHidden();
  }
  await expectLeft(page, 'Bottles', 0);
  await expectLeft(page, 'Pickups', 3);
});

test('a bottle is written, thrown and found by keyboard alone', async ({ app, openApp }) => {
  await (await app.member()).throw(TEXT);
  const page = await openApp(await app.member(), { viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;

  async function tabTo(name: string) {
    await expect(async () => {
      await keyboard.press('Tab');
      await expect(button(page, name)).toBeFocused({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await keyboard.press('Enter');
  }

  await tabTo('Throw a bottle');
  await expect(textField(page)).toBeFocused();
  await keyboard.type(TEXT);
  await keyboard.press('Escape');
  await expect(button(page, 'Throw a bottle')).toBeFocused();

  await keyboard.press('Enter');
  await expect(textField(page)).toBeFocused();
  await tabTo('Throw');
  await expectLeft(page, 'Bottles', 0);

  await tabTo('Find a bottle');
  await tabTo('Open and reply');
  await expect(page.getByRole('heading', { name: /#\d{4}/ })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen fits 320 by 568 and passes axe, in ${colorScheme}`, async ({
    app,
    openApp,
  }) => {
    const author = await app.member();
    await author.throw(LONGEST_TEXT);
    const viewport = { width: 320, height: 568 };
    const page = await openApp(await app.member(), { colorScheme, viewport });

    async function check(...actions: (string | RegExp)[]) {
      for (const name of actions) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      await expectAccessible(page);
    }

    await check('Got it', 'Find a bottle', 'Throw a bottle');
    await write(page, `${TEXT} lea@example.ch`);
    await expect(page.getByRole('alert')).toBeVisible();
    await check('Throw', /Another idea/);
    await textField(page).fill(TEXT);
    await button(page, 'Throw').click();

    await button(page, 'Throw a bottle').click();
    await check('See Premium', 'Write a draft for later');
    await button(page, 'Close').click();

    await button(page, 'Your bottles').click();
    await check('Take it back');
    await button(page, 'Back').click();

    await button(page, 'Find a bottle').click();
    await expect(foundText(page)).toBeInViewport({ ratio: 1 });
    await check('Open and reply', 'Throw back', 'Report this bottle');
    await button(page, 'Open and reply').click();

    await expect(page.getByRole('heading', { name: /#\d{4}/ })).toBeVisible();
    await button(page, 'Back').click();
    await check(/You’re talking with/, 'Write a bottle for later');
  });
}
