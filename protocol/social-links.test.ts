import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkSocialLink } from './social-links';

test.each([
  ['instagram.com/lea', 'https://instagram.com/lea'],
  [' Instagram.COM/Lea \n', 'https://instagram.com/Lea'],
  ['HTTPS://www.tiktok.com/@lea?lang=fr', 'https://www.tiktok.com/@lea?lang=fr'],
  ['lea-martin.ch', 'https://lea-martin.ch'],
  ['www.lea.photography', 'https://www.lea.photography'],
  ['linktr.ee/lea.martin', 'https://linktr.ee/lea.martin'],
  // Stored links all have their scheme, so none can block a member's next save.
  ['https://lea.martin', 'https://lea.martin'],
  ['http://lea.ch', 'https://lea.ch'],
  ['\u200elinkedin.com/in/léa-müller', 'https://linkedin.com/in/léa-müller'],
])('%j becomes %s', (typed, link) => {
  expect(checkSocialLink(typed)).toEqual({ link, problem: null });
});

test.each([
  ['javascript:alert(1)', 'not_https'],
  [' JavaScript://instagram.com/%0Aalert(1)', 'not_https'],
  ['data:text/html,hello', 'not_https'],
  ['mailto:lea@example.ch', 'not_https'],
  ['lea.martin', 'not_an_address'],
  [' Lea.Martin/ ', 'not_an_address'],
  ['lea.de.chastonay', 'not_an_address'],
  ['lea.li', 'not_an_address'],
  ['lea.photography', 'not_an_address'],
  ['@lea.martin', 'not_an_address'],
  ['@lea', 'not_an_address'],
  ['lea@example.ch', 'not_an_address'],
  ['https://instagram.com@example.org', 'not_an_address'],
  ['https://192.168.1.1/', 'not_an_address'],
  ['inst\u0430gram.com/lea', 'not_an_address'],
  ['instagram.com/lea martin', 'not_an_address'],
  ['instagram.com/\0', 'not_an_address'],
  ['', 'not_an_address'],
  [`instagram.com/${'a'.repeat(200)}`, 'too_long'],
])('%j is refused as %s', (typed, problem) => {
  expect(checkSocialLink(typed)).toEqual({ link: null, problem });
});

test('whatever is accepted is an https address that checks to itself', () => {
  const typed = fc.oneof(
    fc.webUrl({ withQueryParameters: true, authoritySettings: { withUserInfo: true } }),
    fc.string({ unit: 'binary' }).map((path) => `example.ch/${path}`),
  );
  fc.assert(
    fc.property(typed, (text) => {
      const { link } = checkSocialLink(text);
      fc.pre(link !== null);
      expect(new URL(link)).toMatchObject({ protocol: 'https:', username: '', port: '' });
      expect(checkSocialLink(link).link).toBe(link);
    }),
    { seed: 1 },
  );
});
