import { expect, test } from 'vitest';
import { likelySpellings } from './spellings';

test.each([
  'leamuster@gmail.com',
  'lea.muster@gmail.com',
  'lea.muster@googlemail.com',
  'l.e.amuster@gmail.com',
  'l.e.amuster+2@gmail.com',
])('a Gmail address may have been hashed as %s', (spelling) => {
  expect(likelySpellings('l.e.amuster+2@googlemail.com', 'leamuster@gmail.com')).toContain(
    spelling,
  );
});

test('at any other domain, only the tag can differ', () => {
  expect(likelySpellings('lea.muster+2@example.ch', 'lea.muster@example.ch')).toEqual([
    'lea.muster@example.ch',
    'lea.muster+2@example.ch',
  ]);
});
