import { expect, expectAccessible, test } from './support/fixtures';

test('acceptance 11: a "minor" report suspends its target and closes the conversation', async ({
  app,
  openApp,
}) => {
  const { author, finder, conversationId } = await app.pair();
  const [target, page] = [await openApp(author), await openApp(finder)];
  await expect(target.getByText(/talking with/)).toBeVisible();

  await page.getByText(/talking with/).click();
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Seems under 18' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('button', { name: 'Find a bottle' })).toBeEnabled();
  await expect(target.getByRole('heading', { name: /suspended/i })).toBeVisible();
  expect((await author.get('/me')).code).toBe('suspended');
  expect((await finder.ok('GET', `/conversations/${conversationId}`)).state).toBe('closed');
});

test('a found bottle can be reported, and its pickup stays counted', async ({ app, openApp }) => {
  await (await app.member()).throw();
  const finder = await app.member();
  const page = await openApp(finder);

  await page.getByRole('button', { name: 'Find a bottle' }).click();
  await page.getByRole('button', { name: /Report/ }).click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByRole('checkbox', { name: 'Also block this person' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thank you. A moderator will look at it.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find a bottle' })).toBeVisible();
  expect(await finder.me()).toMatchObject({ heldBottle: null, quota: { pickupsLeft: 2 } });
});
