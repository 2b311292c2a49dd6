import { expect, test } from './support/fixtures';

test('Welcome offers the sample members in local mode', async ({ app, openApp }) => {
  await app.stockSamples();
  const page = await openApp();

  await page.getByRole('button', { name: 'Try as a sample member' }).click();
  await page.getByRole('button', { name: /Starfish/ }).click();
  await expect(page.getByRole('tab', { name: 'Ocean' })).toBeVisible();
});
