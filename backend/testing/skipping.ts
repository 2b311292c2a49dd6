import { appendFileSync } from 'node:fs';

/**
 * The condition for a `skipIf`. Where it holds, the last line of `npm test` gives `whatAndWhy`,
 * such as "the tests on PostgreSQL, which isn't installed".
 */
export function skipping(condition: boolean, whatAndWhy: string): boolean {
  const list = process.env.SKIPPED_TESTS_FILE;
  if (condition && list) appendFileSync(list, `${whatAndWhy}\n`);
  return condition;
}
