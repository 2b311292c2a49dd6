import { expect, test } from './support/fixtures';
import { button, expectLeft, LETTER, letterField, LONGEST_LETTER, write } from './support/ocean';

test('acceptance 2: a throw leaves 0 bottles, and a second try opens the Premium offer', async ({
  app,
  openApp,
}) => {
  const author = await app.member();
  const page = await openApp(author);
  await expectLeft(page, 'Bottles', 1);

  await write(page, LETTER);
  await button(page, 'Throw').click();
  await expectLeft(page, 'Bottles', 0);
  await expect(button(page, /Your bottle is drifting/)).toContainText('30 days left');
  expect(await author.bottles()).toMatchObject([{ text: LETTER }]);

  await button(page, 'Throw a bottle').click();
  await expect(page.getByRole('dialog')).toContainText('With Premium you can throw 10 a month');
  await button(page, 'See Premium').click();
  await expect(page.getByRole('heading', { name: /Premium/ }).first()).toBeVisible();
});

test('acceptance 3: 19 characters disable Throw', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, '');

  for (const [text, counter, enabled] of [
    ['a'.repeat(19), '1 more character to go', false],
    ['a'.repeat(18) + '😀', '19 / 500', false],
    ['a'.repeat(19) + '🇨🇭', '20 / 500', true],
    ['a'.repeat(501), '1 character too many', false],
    ['a'.repeat(499) + '😀', '500 / 500', true],
  ] as const) {
    await letterField(page).fill(text);
    await expect(page.getByText(counter)).toBeVisible();
    await expect(button(page, 'Throw')).toBeEnabled({ enabled });
  }
  await button(page, 'Throw').click();
  await expectLeft(page, 'Bottles', 0);
});

test('a draft survives dismissal, no connection and a restart', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, '');
  await page.keyboard.type(LETTER);

  await page.context().setOffline(true);
  await button(page, 'Throw').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
  await page.context().setOffline(false);

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await button(page, 'Throw a bottle').click();
  await expect(letterField(page)).toHaveValue(LETTER);
});

test('a retry after a lost answer makes one bottle and costs one', async ({ app, openApp }) => {
  const author = await app.member({ premium: true });
  const page = await openApp(author);
  await write(page, LETTER);

  await page.route('**/bottles/mine', (route) => route.abort());
  await page.route('**/bottles', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Throw').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
  await button(page, 'Throw').click();

  await expectLeft(page, 'Bottles', 9);
  expect(await author.bottles()).toHaveLength(1);
});

test('a throw whose answer is lost finishes by itself', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, LETTER);

  await page.route('**/bottles', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Throw').click();
  await expect(button(page, /Your bottle is drifting/)).toBeVisible();
  await expectLeft(page, 'Bottles', 0);
});

test('contact details are pointed out before sending', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, `${LETTER} 079 123 45 67`);
  await expect(page.getByRole('alert')).toContainText('Phone numbers stay hidden');
  await expect(button(page, 'Throw')).toBeDisabled();

  await letterField(page).fill(`${LETTER} I am there on 12.03.2027 at 17:30.`);
  await expect(button(page, 'Throw')).toBeEnabled();
});

test('a rejected bottle names the rule, keeps the draft and costs no quota', async ({
  app,
  openApp,
}) => {
  const threat = 'I know where you live and I will kill you.';
  const page = await openApp(await app.member());
  await write(page, threat);
  await button(page, 'Throw').click();

  await expect(page.getByRole('alert')).toContainText('Threats aren’t allowed.');
  await expect(letterField(page)).toHaveValue(threat);

  await letterField(page).fill(LETTER);
  await button(page, 'Throw').click();
  await expect(button(page, /Your bottle is drifting/)).toBeVisible();
});

test('500 characters on a small phone keep the caret and Throw above the keyboard', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member(), { viewport: { width: 320, height: 568 } });
  await write(page, LONGEST_LETTER.slice(0, -1));

  // A phone's browser takes the keyboard's height off the window.
  await page.setViewportSize({ width: 320, height: 308 });
  const title = page.getByRole('heading', { name: 'Write your bottle' });
  for (const part of [
    title,
    letterField(page),
    page.getByText('499 / 500'),
    button(page, 'Throw'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.keyboard.type('!');
  const hiddenBelowCaret = () =>
    letterField(page).evaluate(
      (field) => field.scrollHeight - field.scrollTop - field.clientHeight,
    );
  await expect.poll(hiddenBelowCaret).toBeLessThan(16);
});

test('a bottle’s fate is live, and it can be taken back', async ({ app, openApp }) => {
  const [author, finder] = [await app.member(), await app.member()];
  await author.throw(LETTER);
  const page = await openApp(author);
  await button(page, /Your bottle is drifting/).click();
  const bottle = page.getByRole('article').filter({ hasText: LETTER });
  await expect(bottle).toContainText('Not found yet · 30 days left');

  await finder.throwBack((await finder.find()).id);
  await expect(bottle).toContainText('Found once');

  await button(page, 'Take it back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take it back' }).click();
  await expect(bottle).toContainText('Out of the sea');
  expect(await finder.find()).toBeNull();
});

test('an unanswered bottle expires, and the month refills', async ({ app, openApp }) => {
  const author = await app.member();
  await author.throw();
  const page = await openApp(author);
  await expectLeft(page, 'Bottles', 0);

  await app.setClock(new Date(Date.now() + 32 * 86_400_000));
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Ocean' }).click();
  await expect(button(page, /Your bottle has expired/)).toBeVisible();
  await expectLeft(page, 'Bottles', 1);
});
