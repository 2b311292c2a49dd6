import type { Locator, Page, Route } from '@playwright/test';
import { connect } from '../backend/realtime/testing/socket';
import { introduce } from '../backend/testing/client';
import { bubbles, button, enterConversation, exactly, longConversation, say } from './support/chat';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

async function scrollDownTo(page: Page, row: Locator) {
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
}

test('History draws only the rows in view, pages on, and keeps its place', async ({
  app,
  openApp,
}) => {
  const member = await app.member({ premium: true });
  for (let talk = 0; talk < 55; talk++) {
    if (talk % 10 === 0) await app.setClock(new Date(Date.now() + (talk / 10) * DAY_MS));
    await member.leave((await introduce(await app.member(), member)).conversationId);
  }
  const { nextCursor } = await member.ok('GET', '/conversations');
  const oldest = (await member.ok('GET', `/conversations?cursor=${nextCursor}`)).conversations.at(
    -1,
  );

  const page = await openApp(member, { viewport: { width: 320, height: 568 } });
  await page.getByRole('tab', { name: 'History' }).click();
  const rows = button(page, /^Wave #/);
  const last = button(page, new RegExp(`^${oldest.alias}`)).last();
  await scrollDownTo(page, last);
  await last.click();
  await expect(page.getByText('This conversation is closed')).toBeVisible();
  await button(page, 'Back').click();

  await expect(last).toBeInViewport();
  expect(await rows.count()).toBeLessThan(30);
});

test('a conversation opens on its last page, however many have been read', async ({
  app,
  openApp,
}) => {
  const { finder, partner, lines } = await longConversation(app);
  await partner.close();

  const page = await openApp(finder);
  for (let visit = 0; visit < 2; visit++) {
    await enterConversation(page);
    await expect(bubbles(page)).toHaveText(lines.slice(-100));
    await exactly(page, 'Line 31').scrollIntoViewIfNeeded();
    await expect(bubbles(page)).toHaveText(lines);
    await button(page, 'Back').click();
  }
});

test('a row of History never shows another partner’s photo, and a photo that fails is retried', async ({
  app,
  openApp,
}) => {
  const member = await app.member({ premium: true });
  const socket = await connect(member);
  for (let talk = 0; talk < 40; talk++) {
    if (talk % 10 === 0) await app.setClock(new Date(Date.now() + (talk / 10) * DAY_MS));
    const { author, conversationId } = await introduce(
      await app.member({ firstName: talk === 0 ? 'Oldest' : 'Léa' }),
      member,
    );
    const partner = await connect(author);
    [partner, socket].forEach((side) => side.reveal(conversationId));
    await partner.next((frame) => frame.reveal === 'revealed');
    await partner.close();
    await member.leave(conversationId);
  }
  await socket.close();

  const page = await openApp(member, { viewport: { width: 320, height: 568 } });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(button(page, /^Léa/).first().locator('img')).toBeVisible();

  const held: Route[] = [];
  let slow = true;
  await page.route('**/photo*', (route) => (slow ? held.push(route) : route.continue()));
  const oldest = button(page, /Oldest.*messages/);
  await scrollDownTo(page, oldest);
  await expect(oldest.locator('img')).toHaveCount(0);

  await expect(async () => {
    await Promise.all(held.splice(0).map((route) => route.abort()));
    await expect(oldest).toContainText('Photo didn’t load', { timeout: 300 });
  }).toPass({ timeout: 30_000 });
  slow = false;
  await Promise.all(held.map((route) => route.continue()));
  await expect(oldest.locator('img')).toBeVisible();
  await expect(oldest).not.toContainText('Photo didn’t load');
});

test('scrolling far back leaves undrawn what is far out of view, until the member returns to it', async ({
  app,
  openApp,
}) => {
  const { finder, partner } = await longConversation(app, { length: 290 });
  await partner.close();
  const page = await enterConversation(await openApp(finder));
  const toTop = () => page.getByRole('log').evaluate((log) => (log.scrollTop = -log.scrollHeight));
  await expect(exactly(page, 'Line 191')).toBeAttached();
  for (const line of [191, 91]) {
    await toTop();
    await expect(exactly(page, `Line ${line - 1}`)).toBeAttached();
    await expect(exactly(page, `Line ${line}`)).toBeInViewport();
  }

  await say(page, 'Back at the end');
  await expect(exactly(page, 'Back at the end')).toBeInViewport();
  await expect(exactly(page, 'Line 60')).toHaveCount(0);
  await toTop();
  await expect(exactly(page, 'Line 1')).toBeInViewport();
});
