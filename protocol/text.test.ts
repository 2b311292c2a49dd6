import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { pickLanguage } from './languages';
import { BOTTLE_LENGTH } from './limits';
import { checkText, measureText } from './text';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['🇨🇭', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['e\u0301', 1],
  ['  a b  ', 3],
  ['a\r\nb', 3],
  ['a\u200b\u200b\u2060b', 2],
  ['\u200b\u3164\u2800\u00a0\ufeff', 0],
])('%j counts as %i, with no Intl.Segmenter', (text, length) => {
  vi.stubGlobal('Intl', {});
  expect(measureText(text).length).toBe(length);
});

test('trimming leaves the invisible parts of an emoji alone', () => {
  const scotland = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  expect(measureText('\u200b love ❤️ ').text).toBe('love ❤️');
  expect(measureText(`${scotland}\n`).text).toBe(scotland);
});

test.each([
  ['a'.repeat(499) + '😀', null],
  ['a'.repeat(500) + '😀', 'too_long'],
  ['a'.repeat(19) + '😀', null],
  ['a'.repeat(18) + '😀', 'too_short'],
  ['a'.repeat(20) + '\0', 'unreadable'],
  ['a'.repeat(20) + '\udc00', 'unreadable'],
  ['a'.repeat(20) + '\u0301'.repeat(17_000), 'too_long'],
  ['a'.repeat(20) + '\u0301'.repeat(30), null],
  ['a'.repeat(20) + '\u0301'.repeat(31), 'unreadable'],
  ['a'.repeat(20) + '\u0301\uff9e'.repeat(16), 'unreadable'],
  ['a'.repeat(20) + '\u0301\u200d'.repeat(40), 'unreadable'],
  ['a'.repeat(20) + '\u0301\u200b\u200b\u200b'.repeat(40), 'unreadable'],
  ['a'.repeat(20) + '❤\u200d'.repeat(3000), 'unreadable'],
  ['👩🏽‍❤️‍💋‍👨🏿'.repeat(20), null],
  [`a${'\n'.repeat(300)}b`, 'too_short'],
  [`a${' '.repeat(300)}b`, 'too_short'],
  [`😀${' \u00a0\u200b\t'.repeat(30)}b`, 'too_short'],
  [`😀${' '.repeat(3000)}b`, 'too_long'],
])('bottle text %#', (text, problem) => {
  expect(checkText(text, BOTTLE_LENGTH).problem).toBe(problem);
});

test('stacked marks are refused before they are normalised', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const { problem } = checkText(`a${'\u0301\u0316'.repeat(5000)}`, BOTTLE_LENGTH);
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([problem, calls]).toEqual(['unreadable', 0]);
});

test.each([
  ['a\n\n\n\nb', 'a\n\nb'],
  ['a\r\n \r\n\u200b\r\n\u2800\r\n  b', 'a\n\n  b'],
  ['a\u2028\u2029\u2028b', 'a\n\nb'],
  ['a\nb  c', 'a\nb  c'],
  [`a${'\u200b'.repeat(10_000)}b`, 'ab'],
  [`❤️${'\u2060'.repeat(50)} b`, '❤️ b'],
  ['می\u200cروم', 'می\u200cروم'],
])('stored text %#', (typed, text) => {
  expect(measureText(typed).text).toBe(text);
});

test('a run of white space counts once toward the minimum, and in full toward the maximum', () => {
  expect(checkText('sea     air', BOTTLE_LENGTH)).toMatchObject({ length: 11, missing: 13 });
});

test('padding and decomposed accents change nothing, and cleaning twice is cleaning once', () => {
  const piece = fc.constantFrom('a', 'é', 'Ü', ' ', '\n', '\r\n', '😀', '🇫🇷', '❤️', '\u200b', '한');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      const clean = measureText(text);
      expect(measureText(` \t${text.normalize('NFD')}\n`)).toEqual(clean);
      expect(measureText(clean.text)).toEqual(clean);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [['FR_ch'], 'fr'],
  [['gsw-CH', 'fr'], 'de'],
  [['rm-CH', 'it-CH'], 'it'],
  [['*'], 'en'],
])('%j reads %s', (tags, language) => {
  expect(pickLanguage(tags)).toBe(language);
});

test.each([...'\u061c\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069'])(
  'the direction control %j is dropped, so that a text typed backwards stays backwards',
  (control) => {
    expect(measureText(`tel ${control}76 54 321 970${control} ok`).text).toBe(
      'tel 76 54 321 970 ok',
    );
  },
);
