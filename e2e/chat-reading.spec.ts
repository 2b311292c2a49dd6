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

async function expectOpenAtLine(page: Page, first: string, unread: () => Promise<number>) {
  await expect(exactly(page, 'New messages')).toBeInViewport();
  await expect(exactly(page, first)).toBeInViewport();
  const below = await bubbles(page).evaluateAll((all) => {
    const { bottom } = document.querySelector('[role=log]').getBoundingClientRect();
    return all.filter((bubble) => bubble.getBoundingClientRect().top > bottom).length;
  });
  expect(below).toBeGreaterThan(10);
  await expect.poll(unread).toBeLessThanOrEqual(below + 1);
  expect(await unread()).toBeGreaterThanOrEqual(below);
}

for (const waiting of [30, 120]) {
  test(`${waiting} unread messages open at a line, and only those seen are read`, async ({
    app,
    openApp,
  }) => {
    const { finder, partner, conversationId } = await longConversation(app, { unread: waiting });
    const unread = async () => (await finder.ok('GET', `/conversations/${conversationId}`)).unread;
    const page = await enterConversation(await openApp(finder));
    await expectOpenAtLine(page, `Line ${131 - waiting}`, unread);
    await expectAccessible(page);

    await button(page, /^\d+ new messages/).click();
    await expect(exactly(page, 'Line 130')).toBeInViewport();
    await expect.poll(unread).toBe(0);
    await partner.close();
  });
}

test('so do those that came while the app was shut, or its tab hidden', async ({
  app,
  openApp,
}) => {
  const { finder, partner, conversationId } = await longConversation(app);
  const unread = async () => (await finder.ok('GET', `/conversations/${conversationId}`)).unread;
  async function write(word: string) {
    for (let line = 1; line <= 30; line++) await partner.say(conversationId, `${word} ${line}`);
  }
  const page = await openApp(finder, { path: '/conversation' });
  await expect(exactly(page, 'Line 130')).toBeInViewport();

  await page.goto('about:blank');
  await write('Shut');
  await page.goto('/conversation');
  await expectOpenAtLine(page, 'Shut 1', unread);
  await button(page, /^\d+ new messages/).click();
  await expect.poll(unread).toBe(0);

  await setVisibility(page, 'hidden');
  await write('Hidden');
  await expect(exactly(page, 'Hidden 30')).toBeAttached();
  await setVisibility(page, 'visible');
  await expectOpenAtLine(page, 'Hidden 1', unread);

  await button(page, 'Back').click();
  await expect(button(page, /You’re talking with/)).toBeVisible();
  await partner.close();
});

test('History’s tab is marked for a goodbye once someone else has opened the bottle', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const partner = await connect(finder);
  await partner.say(conversationId, 'Take care');
  await partner.close();
  await finder.leave(conversationId);
  const next = await app.member();
  const { bottle } = await next.ok('POST', '/bottles/pickup');
  await next.ok('POST', `/bottles/${bottle.id}/open`);

  const page = await openApp(author);
  const tab = page.getByRole('tab', { name: 'History' });
  await expect(tab.getByRole('img', { name: '1 new' })).toBeVisible();
  await tab.click();
  await button(page, /^Wave #.*1 new message/).click();
  await expect(exactly(page, 'Take care')).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab).toBeVisible();
  await expect(tab.getByRole('img', { name: '1 new' })).toHaveCount(0);
});

test('a message that comes during Edit profile shows a sign, and the form survives the visit', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const page = await openApp(author, { path: '/settings' });
  await button(page, /^Edit profile/).click();
  await page.getByRole('textbox', { name: 'First name' }).fill('Half-typed');
  const partner = await connect(finder);
  await partner.say(conversationId, 'Hello?');
  await expectAccessible(page);

  await button(page, /1 new message/).click();
  await expect(bubbles(page)).toHaveText(['Hello?']);
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue('Half-typed');
  await expect(button(page, /1 new message/)).toHaveCount(0);
  await partner.close();
});
