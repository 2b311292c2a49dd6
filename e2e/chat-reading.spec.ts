import type { Page } from '@playwright/test';
import { connect } from '../backend/realtime/testing/socket';
import {
  bubbles,
  button,
  dialogButton,
  enterConversation,
  exactly,
  longConversation,
} from './support/chat';
import { expect, expectAccessible, test } from './support/fixtures';

const setVisibility = (page: Page, value: 'hidden' | 'visible') =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('a message that arrives below what is being read waits behind a pill, unread', async ({
  app,
  openApp,
}) => {
  const { finder, partner, conversationId } = await longConversation(app);
  const unread = async () => (await finder.ok('GET', `/conversations/${conversationId}`)).unread;
  const page = await enterConversation(await openApp(finder));
  await expect.poll(unread).toBe(0);

  await exactly(page, 'Line 80').scrollIntoViewIfNeeded();
  await partner.say(conversationId, 'Down here');
  await expect(button(page, '1 new message')).toBeVisible();
  await expectAccessible(page);
  expect(await unread()).toBe(1);

  await button(page, '1 new message').click();
  await expect(exactly(page, 'Down here')).toBeInViewport();
  await expect(
    page
      .getByRole('log')
      .getByText(/^\d\d:\d\d$/)
      .last(),
  ).toBeInViewport();
  await expect(button(page, '1 new message')).toHaveCount(0);
  await expect.poll(unread).toBe(0);
  await partner.close();
});

test('a hidden tab gets a message, counts it in its title, and doesn’t read it', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const unread = async () => (await author.ok('GET', `/conversations/${conversationId}`)).unread;
  const page = await enterConversation(await openApp(author));
  await setVisibility(page, 'hidden');
  const partner = await connect(finder);
  await partner.say(conversationId, 'Anybody there?');

  await expect(bubbles(page)).toHaveText(['Anybody there?']);
  await expect(page).toHaveTitle(/\(1\)/);
  expect(await unread()).toBe(1);

  await setVisibility(page, 'visible');
  await expect.poll(unread).toBe(0);
  await partner.close();
});

test('a goodbye is marked in History until it has been read', async ({ app, openApp }) => {
  const { author, finder, conversationId } = await app.pair();
  const partner = await connect(finder);
  await partner.say(conversationId, 'Take care');
  await partner.close();
  await finder.leave(conversationId);

  const page = await openApp(author);
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, /^Wave #.*1 new message/).click();
  await expect(exactly(page, 'Your bottle is drifting again.')).toBeVisible();
  await expect
    .poll(() => author.ok('GET', `/conversations/${conversationId}`))
    .toMatchObject({ unread: 0, closingUnseen: false });

  await button(page, 'Back').click();
  await expect(button(page, /^Wave #/)).not.toContainText('new message');
});

test('an author who leaves can keep their bottle out of the sea', async ({ app, openApp }) => {
  const { author } = await app.pair();
  const page = await enterConversation(await openApp(author));
  await expect(page.getByText(/^Closes .* unless they reply$/)).toBeVisible();
  await button(page, 'Menu').click();
  await dialogButton(page, 'Leave').click();
  await page.getByRole('checkbox', { name: /Keep my bottle/ }).click();
  await expectAccessible(page);
  await dialogButton(page, 'Leave').click();

  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, /^Wave #/).click();
  await expect(exactly(page, 'You kept your bottle out of the sea.')).toBeVisible();
  expect(await (await app.member()).ok('POST', '/bottles/pickup')).toEqual({ bottle: null });
});
