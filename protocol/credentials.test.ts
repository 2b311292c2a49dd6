import { expect, test } from 'vitest';
import { readCode, readEmail } from './credentials';

test.each([
  [' Lea@Example.ch ', 'lea@example.ch'],
  ['\u200Blea@example.ch\u00A0', 'lea@example.ch'],
  ["l.o'neil+sea@mail.zürich.example", "l.o'neil+sea@mail.zürich.example"],
  ['O’Neil@example.ch', "o'neil@example.ch"],
  ['mailto:lea%2Bsea%40example.ch', 'lea+sea@example.ch'],
  ['lea%2b@example.ch', 'lea%2b@example.ch'],
  ['mailto:lea%@example.ch', null],
  ['mailto:lea@example.ch,noah@example.ch', null],
  ['mailto:lea@example.ch%0D%0ABcc:noah@example.ch', null],
  ['Léa <lea@example.ch>, Noah <noah@example.ch>', null],
  ['lea@example.ch, Noah <noah@example.ch>', null],
  ['lea muster@example.ch', null],
  ['lea@example', null],
  ['lea..b@example.ch', null],
  ['lea@example.ch, noah@example.ch', null],
  ['lea@example.ch\r\nBcc: noah@example.ch', null],
  [`${'a'.repeat(250)}@example.ch`, null],
])('the address %j reads as %j', (typed, email) => {
  expect(readEmail(typed)).toBe(email);
});

test.each([
  'mailto:lea@example.ch',
  'MAILTO:Lea@example.ch?subject=Hello%20there',
  'Léa Muster <lea@example.ch>',
  '"Muster, Léa (privé)" < lea@example.ch >;',
  '<lea@example.ch>',
  "'lea@example.ch' <lea@example.ch>",
  'lea@example.ch<mailto:lea@example.ch>',
  'Léa Muster [mailto:lea@example.ch]',
  '« lea@example.ch »',
  'lea@example.ch. ',
])('%j is lea@example.ch', (pasted) => {
  expect(readEmail(pasted)).toBe('lea@example.ch');
});

test.each([' 012 345', '012-345', 'Code: 012345.', '０１２３４５'])(
  '%j reads as 012345',
  (typed) => {
    expect(readCode(typed)).toBe('012345');
  },
);
