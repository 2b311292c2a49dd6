import { expect, onTestFinished, test } from 'vitest';
import { httpClient, introduce, newMember } from '../testing/client';
import { spawnServer } from '../testing/process';

// The test runner takes its JSX settings from tsconfig.json, which the `bottle` command doesn't read.
test('the link in a mail opens its page under the bottle command', async () => {
  const { url, stop } = await spawnServer();
  onTestFinished(() => stop());
  const { author } = await introduce(await newMember(url), await newMember(url));
  const { mail } = await httpClient(url).ok('GET', `/local/mail?to=${author.email}`);

  const page = await fetch(mail[0].text.trim().split('\n').at(-1));
  expect([page.status, await page.text()]).toEqual([200, expect.stringContaining('are off')]);
});
