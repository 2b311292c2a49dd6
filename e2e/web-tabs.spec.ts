import type { Page } from '@playwright/test';
import { dialogButton } from './support/chat';
import { expect, test } from './support/fixtures';
import { button, TEXT, textField, write } from './support/ocean';

async function openWriteSheetBeside(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto('/');
  await button(tab, 'Throw a bottle').click();
  await expect(textField(tab)).toBeVisible();
  return tab;
}

test('two tabs share one draft, which leaves both once it is thrown', async ({ app, openApp }) => {
  const first = await openApp(await app.member({ premium: true }));
  const second = await openWriteSheetBeside(first);

  await write(first, '');
  await textField(first).pressSequentially(TEXT);
  await expect(textField(second)).toHaveValue(TEXT);
  await expect(textField(first)).toHaveValue(TEXT);

  await button(first, 'Throw').click();
  await expect(first.getByText('Your bottle is on its way')).toBeVisible();
  await expect(textField(second)).toBeHidden();
  await button(second, 'Throw a bottle').click();
  await expect(textField(second)).toHaveValue('');
});

test('signing out offline signs the other tab out too', async ({ app, openApp }) => {
  const member = await app.member();
  const first = await openApp(member, { path: '/settings' });
  const second = await openWriteSheetBeside(first);
  await textField(second).fill(TEXT);

  await button(first, 'Sign out').click();
  await first.context().setOffline(true);
  await dialogButton(first, 'Sign out').click();
  await expect(button(second, 'Create account')).toBeVisible();
  expect(await second.evaluate(() => JSON.stringify(localStorage))).not.toContain(TEXT);

  await first.context().setOffline(false);
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
});
