import { BOTTLE_TEXT } from '../backend/testing/client';
import {
  askToReveal,
  bubbles,
  button,
  dialogButton,
  enterConversation,
  exactly,
  faultyLink,
  input,
  longConversation,
  say,
} from './support/chat';
import { expect, expectAccessible, reload, test } from './support/fixtures';

test('acceptance 6: a reveal request reaches the other screen without reloading', async ({
  app,
  openApp,
}) => {
  const { author, finder } = await app.pair();
  const a = await enterConversation(await openApp(author));
  const b = await enterConversation(await openApp(finder, { colorScheme: 'dark' }));
  await say(b, 'Hello, stranger');
  await expect(bubbles(a)).toHaveText(['Hello, stranger']);

  await askToReveal(a);
  await expect(button(b, 'They asked – accept')).toBeVisible({ timeout: 2_000 });
  await expectAccessible(a);
  await expectAccessible(b);

  await button(a, /Waiting for them/).click();
  await expect(button(b, 'Ask to reveal')).toBeVisible();
});

test('acceptance 7: when both accept, each sees the other’s photo, name, age and links', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair(
    { firstName: 'Léa' },
    { firstName: 'Noah' },
  );
  const a = await enterConversation(await openApp(author));
  const b = await enterConversation(await openApp(finder));
  await askToReveal(a);
  await button(b, 'They asked – accept').click();
  await expect(b.getByText('Léa')).toHaveCount(0);
  await dialogButton(b, 'Accept and reveal').click();

  for (const [page, member, name] of [
    [a, author, 'Noah'],
    [b, finder, 'Léa'],
  ] as const) {
    const photo = page.getByRole('img', { name: `Photo of ${name}` });
    await expect(photo).toHaveJSProperty('complete', true);
    expect(await photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeTruthy();

    const { card } = await member.ok('GET', `/conversations/${conversationId}`);
    await expect(page.getByRole('heading', { name: `${name}, ${card.age}` })).toBeVisible();
    await expect(page.getByRole('link', { name: card.socialLinks[0].slice(8) })).toBeVisible();
    await expectAccessible(page);

    await dialogButton(page, 'Close').click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(button(page, /Revealed/)).toBeVisible();
  }
});

test('acceptance 8: leaving over a pending request closes it for both and reveals nothing', async ({
  app,
  openApp,
}) => {
  const { author, finder } = await app.pair({ firstName: 'Léa' }, { firstName: 'Noah' });
  const a = await enterConversation(await openApp(author));
  const b = await enterConversation(await openApp(finder));
  await askToReveal(a);

  await button(b, 'Menu').click();
  await dialogButton(b, 'Leave').click();
  await expect(b.getByText(/closes for both of you/)).toBeVisible();
  await dialogButton(b, 'Leave').click();
  await expect(button(b, 'Find a bottle')).toBeEnabled();
  await expect(b.getByText('Léa')).toHaveCount(0);

  await expect(a.getByRole('alert').getByText('Your partner left')).toBeVisible();
  await expect(input(a)).toHaveCount(0);
  await expect(a.getByText(/Noah|Waiting for them/)).toHaveCount(0);
  await expectAccessible(a);

  await a.goto('/');
  await button(a, /Your partner left/).click();
  await button(a, 'Close').click();
  await expect(a.getByText('Your partner left')).toHaveCount(0);

  await (await app.member()).throw('Another bottle, from somebody else entirely.');
  await button(a, 'Find a bottle').click();
  await expect(a.getByText('Another bottle, from somebody else entirely.')).toBeVisible();
});

test('acceptance 9: a rejected message is marked not delivered, and isn’t counted', async ({
  app,
  openApp,
}) => {
  const { author, finder } = await app.pair();
  const a = await enterConversation(await openApp(author));
  const b = await enterConversation(await openApp(finder));

  await say(b, 'I will kill you');
  await expect(exactly(b, 'Not delivered – breaks the rules')).toBeVisible();
  await expect(exactly(b, '0 messages')).toBeVisible();
  await expectAccessible(b);

  await say(b, '<img src=x onerror=alert(1)>');
  await expect(bubbles(a)).toHaveText(['<img src=x onerror=alert(1)>']);
  await expect(bubbles(b)).toHaveText(['I will kill you', '<img src=x onerror=alert(1)>']);
  for (const page of [a, b]) await expect(exactly(page, '1 message')).toBeVisible();
});

test('acceptance 10: a message written in airplane mode is sent on reconnecting', async ({
  app,
  openApp,
}) => {
  const { author, finder } = await app.pair();
  const link = faultyLink();
  const a = await enterConversation(await openApp(author));
  const b = await enterConversation(await openApp(finder, { prepare: link.prepare }));

  await link.airplaneMode(true);
  await say(b, 'Written in the air');
  await expect(exactly(b, 'sending')).toBeVisible();
  await expect(exactly(b, '0 messages')).toBeVisible();
  await expect(b.getByText(/^No connection/)).toBeVisible();

  await link.airplaneMode(false);
  await expect(exactly(b, 'sent')).toBeVisible();
  await expect(bubbles(a)).toHaveText(['Written in the air']);
  for (const page of [a, b]) await expect(exactly(page, '1 message')).toBeVisible();
});

test('Enter sends, unless it comes with Shift, an input method or contact details', async ({
  app,
  openApp,
}) => {
  const { finder } = await app.pair();
  const page = await enterConversation(await openApp(finder));
  const devTools = await page.context().newCDPSession(page);

  await input(page).focus();
  await devTools.send('Input.imeSetComposition', {
    text: 'ni',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devTools.send('Input.insertText', { text: '你' });
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('hi');
  await page.keyboard.press('Enter');
  await expect(bubbles(page)).toHaveText([/^你\nhi$/]);
  await expect(input(page)).toBeFocused();

  await input(page).fill('Call me on 079 123 45 67');
  await expect(page.getByText('Phone numbers stay hidden until you both reveal.')).toBeVisible();
  await page.keyboard.press('Enter');
  await reload(page);
  await expect(input(page)).toHaveValue('Call me on 079 123 45 67');
  await expect(bubbles(page)).toHaveCount(1);
});

test('older pages load on scrolling, without moving what is being read', async ({
  app,
  openApp,
}) => {
  const { finder, partner, conversationId, lines } = await longConversation(app, { unread: 3 });

  const page = await openApp(finder, { viewport: { width: 320, height: 568 } });
  await expect(page.getByText('3 new messages')).toBeVisible();
  await enterConversation(page);
  await expect(bubbles(page)).toHaveCount(100);
  await expect(exactly(page, 'Line 130')).toBeInViewport();

  await exactly(page, 'Line 31').scrollIntoViewIfNeeded();
  await expect(bubbles(page)).toHaveText(lines);
  await expect(exactly(page, 'Line 31')).toBeInViewport();
  await expect(page.getByRole('log').getByText(BOTTLE_TEXT)).toBeAttached();

  const place = await exactly(page, 'Line 31').boundingBox();
  await partner.say(conversationId, 'One more');
  await expect(bubbles(page)).toHaveCount(131);
  expect(await exactly(page, 'Line 31').boundingBox()).toEqual(place);

  // About what a keyboard leaves of this screen.
  await page.setViewportSize({ width: 320, height: 310 });
  await say(page, 'Caught up');
  await expect(exactly(page, 'Caught up')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });

  await input(page).fill('word '.repeat(201));
  await expect(page.getByText('1004 / 1000')).toBeInViewport({ ratio: 1 });
  await expect(input(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Menu')).toBeInViewport({ ratio: 1 });
  await partner.close();
});
