import { expect, reload, test } from './support/fixtures';
import {
  button,
  expectLeft,
  TEXT,
  textField,
  LONGEST_TEXT,
  lookAgain,
  write,
} from './support/ocean';

test('acceptance 2: a throw leaves 0 bottles, and a second try opens the Premium offer', async ({
  app,
  openApp,
}) => {
  const author = await app.member();
  const page = await openApp(author);
  await expectLeft(page, 'Bottles', 1);

  await write(page, TEXT);
  await button(page, 'Throw').click();
  await expectLeft(page, 'Bottles', 0);
  await expect(button(page, /Your bottle is drifting/)).toContainText('30 days left');
  expect(await author.bottles()).toMatchObject([{ text: TEXT }]);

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
    await textField(page).fill(text);
    await expect(page.getByText(counter)).toBeVisible();
    await expect(button(page, 'Throw')).toBeEnabled({ enabled });
  }
  await button(page, 'Throw').click();
  await expectLeft(page, 'Bottles', 0);
});

test('a draft survives dismissal, no connection and a restart', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, '');
  await page.keyboard.type(TEXT);
  // A script that is cut off on its way would make the app reload itself.
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await button(page, 'Throw').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
  await page.context().setOffline(false);

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await reload(page);
  await button(page, 'Throw a bottle').click();
  await expect(textField(page)).toHaveValue(TEXT);
});

test('a retry after a lost answer makes one bottle and costs one', async ({ app, openApp }) => {
  const author = await app.member({ premium: true });
  const page = await openApp(author);
  await write(page, TEXT);

  await page.route('**/bottles/mine', (route) => route.abort());
  await page.route('**/bottles', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Throw').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
  await button(page, 'Throw').click();

  await expectLeft(page, 'Bottles', 9);
  expect(await author.bottles()).toHaveLength(1);
});

for (const premium of [false, true]) {
  test(`a typo fixed after a lost answer makes one bottle, and says which (Premium: ${premium})`, async ({
    app,
    openApp,
  }) => {
    const author = await app.member({ premium });
    const typo = TEXT.replace('benches', 'benchse');
    const page = await openApp(author);
    await write(page, typo);

    let throws = 0;
    await page.route('**/bottles/mine', (route) => (throws < 2 ? route.abort() : route.fallback()));
    await page.route('**/bottles', (route) =>
      ++throws < 2 ? route.fetch().then(() => route.abort()) : route.fallback(),
    );
    await button(page, 'Throw').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('No connection');
    await textField(page).fill(TEXT);
    await button(page, 'Throw').click();

    await expect(
      page.getByRole('dialog', { name: 'Your earlier text had already left' }),
    ).toContainText(typo);
    expect(await author.bottles()).toMatchObject([{ text: typo }]);

    await button(page, 'See your bottles').click();
    await button(page, 'Take it back').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Take it back' }).click();
    await button(page, 'Back').click();
    await expectLeft(page, 'Bottles', premium ? 10 : 1);
    await button(page, 'Throw a bottle').click();
    await expect(textField(page)).toHaveValue(TEXT);
  });
}

test('a throw whose answer is lost finishes by itself', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, TEXT);

  await page.route('**/bottles', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Throw').click();
  await expect(button(page, /Your bottle is drifting/)).toBeVisible();
  await expectLeft(page, 'Bottles', 0);
});

test('contact details are pointed out before sending', async ({ app, openApp }) => {
  const page = await openApp(await app.member());
  await write(page, `${TEXT} 079 123 45 67`);
  await expect(page.getByRole('alert')).toContainText('Phone numbers stay hidden');
  await expect(page.getByText('079 123 45 67', { exact: true })).toBeVisible();
  await expect(button(page, 'Throw')).toBeDisabled();

  await textField(page).fill(`${TEXT} I am there on 12.03.2027 at 17:30.`);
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
  await expect(page.getByRole('alert')).toContainText('5 trust points');
  await expect(textField(page)).toHaveValue(threat);

  await textField(page).fill(TEXT);
  await button(page, 'Throw').click();
  await expect(button(page, /Your bottle is drifting/)).toBeVisible();
});

test('500 characters on a small phone keep the caret and Throw above the keyboard', async ({
  app,
  openApp,
}) => {
  const page = await openApp(await app.member(), { viewport: { width: 320, height: 568 } });
  await write(page, LONGEST_TEXT.slice(0, -1));

  // A phone's browser takes the keyboard's height off the window.
  await page.setViewportSize({ width: 320, height: 308 });
  const title = page.getByRole('heading', { name: 'Write your bottle' });
  for (const part of [title, textField(page), page.getByText('499 / 500'), button(page, 'Throw')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await page.keyboard.type('!');
  const hiddenBelowCaret = () =>
    textField(page).evaluate((field) => field.scrollHeight - field.scrollTop - field.clientHeight);
  await expect.poll(hiddenBelowCaret).toBeLessThan(16);
});

test('a bottle’s fate is live, and it can be taken back', async ({ app, openApp }) => {
  const [author, finder] = [await app.member(), await app.member()];
  await author.throw(TEXT);
  const page = await openApp(author);
  await button(page, /Your bottle is drifting/).click();
  const bottle = page.getByRole('article').filter({ hasText: TEXT });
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
  await lookAgain(page);
  await expect(button(page, /Your bottle has expired/)).toBeVisible();
  await expectLeft(page, 'Bottles', 1);
});
