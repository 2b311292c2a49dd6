import type { Page } from '@playwright/test';
import { button } from './chat';
import { expect } from './fixtures';

export { button };

export const TEXT = 'I keep a list of benches with a good view. Which one should I add?';
export const LONGEST_TEXT = `${TEXT} `.repeat(8).slice(0, 498) + '!!';

export const textField = (page: Page) => page.getByRole('textbox', { name: 'Your message' });

export const foundText = (page: Page) =>
  page.getByRole('article', { name: 'The bottle’s message' });

export async function write(page: Page, text: string) {
  await button(page, 'Throw a bottle').click();
  await expect(textField(page)).toBeFocused();
  await textField(page).fill(text);
}

export async function expectLeft(page: Page, counter: 'Bottles' | 'Pickups', left: number) {
  const name = new RegExp(`^${counter} left .*: ${left}\\. Refills in \\d+`);
  await expect(page.getByRole('group', { name })).toBeVisible();
}

/** The next answer carries the server's time, which is how the app learns that a test has set it. */
export async function lookAgain(page: Page) {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Ocean' }).click();
}
