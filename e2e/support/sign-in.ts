import { expect, type Page } from '@playwright/test';
import { button } from './chat';

type Entrance = 'Create account' | 'Sign in';

/** From Welcome to the screen that waits for the code. */
export async function askForCode(page: Page, email: string, entrance: Entrance = 'Sign in') {
  await button(page, entrance).click();
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
}

export async function latestCode(app, email: string): Promise<string> {
  await expect.poll(() => app.mail(email)).not.toEqual([]);
  return (await app.mail(email)).at(-1).text.match(/\b\d{6}\b/)[0];
}

export async function signIn(app, page: Page, email: string, entrance?: Entrance) {
  await askForCode(page, email, entrance);
  await page.getByLabel('Sign-in code').fill(await latestCode(app, email));
}

export async function giveBirthDate(page: Page, birthDate: string) {
  const [year, month, day] = birthDate.split('-');
  await page.getByLabel('Day').fill(day);
  await page.getByLabel('Month').fill(month);
  await page.getByLabel('Year').fill(year);
  await button(page, 'Continue').click();
  await button(page, 'Yes, that’s right').click();
}
