import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './fixtures';

const MODERATOR = 'moderator@bottle.example';

/** Signs this browser in to the back office, and leaves it on the queue. */
export async function enterBackOffice(app, page: Page) {
  const earlier = (await app.mail(MODERATOR)).length;
  await page.goto('/moderation');
  await expectAccessible(page);
  await page.getByLabel('E-mail address').fill(MODERATOR.toUpperCase());
  await page.getByRole('button', { name: 'Send a code' }).click();

  await expect.poll(() => app.mail(MODERATOR)).toHaveLength(earlier + 1);
  const [code] = (await app.mail(MODERATOR)).at(-1).subject.split(' ');
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}
