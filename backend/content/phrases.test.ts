import { expect, test } from 'vitest';
import { createPhraseFinder } from './phrases';

function matches(pattern, text) {
  const finder = createPhraseFinder([{ pattern, meaning: 'found' }]);
  const words = text.split(' ');
  return finder
    .find(words.map((word) => ({ id: finder.ids.get(word) ?? 0 })))
    .map(({ start, end }) => words.slice(start, end).join(' '));
}

test.each([
  ['(red|dark blue) [old] boat/s', 'two dark blue boats', ['dark blue boats']],
  ['(red|dark blue) [old] boat/s', 'a red old boat', ['red old boat']],
  ['red .. boat', 'red a b c boat', ['red a b c boat']],
  ['red .. boat', 'red a b c d boat', []],
  ['red .. boat', 'red . boat', []],
  ['red !(wine|tape)', 'red wine red sky', ['red sky']],
  ['^ ahoy $', '. ahoy . ahoy there .', ['. ahoy .']],
  ["i'm müde", 'im muede i m mude', ['im muede', 'i m mude']],
])('%j in %j', (pattern, text, expected) => {
  expect(matches(pattern, text)).toEqual(expected);
});

test('names a pattern whose brackets do not match', () => {
  expect(() => matches('(red|blue boat', '')).toThrow('(red|blue boat');
});
