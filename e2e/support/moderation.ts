import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './fixtures';

const MODERATOR = 'moderator@bottle.example';

/** Signs this browser in to the back office, and leaves it on the queue. */
export async function enterBackOffice(app, page: Page) {
  const codes = async () =>
    (await app.mail(MODERATOR)).flatMap(({ subject }) => subject.match(/\d{6}/) ?? []);
  const earlier = (await codes()).length;
  await page.goto('/moderation');
  await expectAccessible(page);
  await page.getByLabel('E-mail address').fill(MODERATOR.toUpperCase());
  await page.getByRole('button', { name: 'Send a code' }).click();

  await expect.poll(codes).toHaveLength(earlier + 1);
  await page.getByLabel('Code').fill((await codes()).at(-1));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
}
