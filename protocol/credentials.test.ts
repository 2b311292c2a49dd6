import { expect, test } from 'vitest';
import { readCode, readEmail } from './credentials';

test.each([
  [' Lea@Example.ch ', 'lea@example.ch'],
  ['\u200Blea@example.ch\u00A0', 'lea@example.ch'],
  ["l.o'neil+sea@mail.zürich.example", "l.o'neil+sea@mail.zürich.example"],
  ['O’Neil@example.ch', "o'neil@example.ch"],
  ['lea@example', null],
  ['lea..b@example.ch', null],
  ['lea@example.ch, noah@example.ch', null],
  ['lea@example.ch\r\nBcc: noah@example.ch', null],
  [`${'a'.repeat(250)}@example.ch`, null],
])('the address %j reads as %j', (typed, email) => {
  expect(readEmail(typed)).toBe(email);
});

test.each([' 012 345', '012-345', 'Code: 012345.', '０１２３４５'])(
  '%j reads as 012345',
  (typed) => {
    expect(readCode(typed)).toBe('012345');
  },
);
