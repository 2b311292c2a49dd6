import { expect, test } from 'vitest';
import { messagesQuery } from './conversations';

test.each([
  ['0', 0],
  ['42', 42],
  ['', undefined],
  ['-1', undefined],
  ['1.5', undefined],
])('the page before %j starts at %j', (before, seq) => {
  expect(messagesQuery.safeParse({ before }).data?.before).toBe(seq);
});
