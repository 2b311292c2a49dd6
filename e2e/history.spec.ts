import type { Page } from '@playwright/test';
import { connect } from '../backend/realtime/testing/socket';
import { bubbles, button, dialogButton, input } from './support/chat';
import { expect, expectAccessible, test } from './support/fixtures';

const ROW = /^Wave #/;

/** Drags the row through these offsets from where it was grabbed. */
async function swipe(page: Page, offsets: number[]) {
  await button(page, ROW).hover({ position: { x: 300, y: 40 } });
  const { x, y } = await button(page, ROW).evaluate((row) => row.getBoundingClientRect().toJSON());
  await page.mouse.down();
  for (const offset of offsets) await page.mouse.move(x + 300 + offset, y + 40, { steps: 10 });
  await page.mouse.up();
}

test('History keeps a closed conversation, read-only and with its card', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair({ firstName: 'Léa' });
  const sockets = await Promise.all([connect(author), connect(finder)]);
  await sockets[0].say(conversationId, 'It was nice talking');
  sockets.forEach((socket) => socket.reveal(conversationId));
  await sockets[1].next((frame) => frame.reveal === 'revealed');
  await Promise.all(sockets.map((socket) => socket.close()));

  const page = await openApp(finder, { colorScheme: 'dark' });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await author.leave(conversationId);
  await expect(button(page, /^Léa.*1 message/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Léa/).click();
  await expect(bubbles(page)).toHaveText(['It was nice talking']);
  await expect(input(page)).toHaveCount(0);
  await button(page, /Revealed/).click();
  await expect(page.getByRole('img', { name: 'Photo of Léa' })).toBeVisible();
});

test('a swipe deletes from one’s own History, and so does the keyboard', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  await finder.leave(conversationId);

  const swiper = await openApp(finder);
  await swiper.getByRole('tab', { name: 'History' }).click();
  // A swipe that is given up must not open the conversation.
  await swipe(swiper, [-60, 0]);
  await swipe(swiper, [-200]);
  await dialogButton(swiper, 'Delete').click();
  await expect(swiper.getByText('Nothing here yet')).toBeVisible();
  expect((await finder.get(`/conversations/${conversationId}`)).status).toBe(404);

  const typist = await openApp(author);
  await typist.getByRole('tab', { name: 'History' }).click();
  await button(typist, ROW).focus();
  await typist.keyboard.press('Tab');
  await expect(button(typist, /^Options for Wave #/)).toBeFocused();
  await typist.keyboard.press('Enter');
  await expect(dialogButton(typist, 'Report')).toBeVisible();
  await dialogButton(typist, 'Delete').press('Enter');
  await expect(typist.getByText(/They keep their own copy/)).toBeVisible();
  await expectAccessible(typist);
  await dialogButton(typist, 'Delete').press('Enter');
  await expect(typist.getByText('Nothing here yet')).toBeVisible();
});

test('a block from History takes an open card from the partner within seconds', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair({ firstName: 'Léa' });
  const sockets = await Promise.all([connect(author), connect(finder)]);
  sockets.forEach((socket) => socket.reveal(conversationId));
  await sockets[1].next((frame) => frame.reveal === 'revealed');
  await Promise.all(sockets.map((socket) => socket.close()));
  await finder.leave(conversationId);

  const blocked = await openApp(finder, { path: '/conversation' });
  await button(blocked, /Revealed/).click();
  await expect(blocked.getByRole('img', { name: 'Photo of Léa' })).toBeVisible();

  const blocker = await openApp(author, { path: '/history' });
  await button(blocker, /^Options for/).click();
  await dialogButton(blocker, 'Block').click();
  await expect(blocker.getByText(/They lose your card/)).toBeVisible();
  await dialogButton(blocker, 'Block').click();
  await expect(blocked.getByText(/Léa/)).toHaveCount(0, { timeout: 5000 });
});

test('no window takes the tap that opened it', async ({ app, openApp }) => {
  const member = await app.member();
  const page = await openApp(member, { path: '/settings', viewport: { width: 375, height: 667 } });
  const row = button(page, 'Delete account');
  await row.click();
  const confirm = page.getByRole('dialog').getByRole('button', { name: /^Delete/ });
  const { x, y, width, height } = await confirm.boundingBox();
  await dialogButton(page, 'Cancel').click();

  // The second tap lands on the button, and a third beside the window, wherever the row stood.
  await row.click();
  await confirm.waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.mouse.click(4, 4);
  await dialogButton(page, 'Cancel').click();
  expect((await member.get('/me')).status).toBe(200);
});
