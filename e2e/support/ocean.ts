import type { Page } from '@playwright/test';
import { button } from './chat';
import { expect } from './fixtures';

export { button };

export const LETTER = 'I keep a list of benches with a good view. Which one should I add?';
export const LONGEST_LETTER = `${LETTER} `.repeat(8).slice(0, 498) + '!!';

export const letterField = (page: Page) => page.getByRole('textbox', { name: 'Your message' });

export const foundLetter = (page: Page) =>
  page.getByRole('article', { name: 'The bottle’s message' });

export async function write(page: Page, text: string) {
  await button(page, 'Throw a bottle').click();
  await expect(letterField(page)).toBeFocused();
  await letterField(page).fill(text);
}

export async function expectLeft(page: Page, counter: 'Bottles' | 'Pickups', left: number) {
  const name = new RegExp(`^${counter} left .*: ${left}\\. Refills in \\d+`);
  await expect(page.getByRole('group', { name })).toBeVisible();
}
