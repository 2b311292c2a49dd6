import * as fr from './fr';
import { i18n } from './i18n';

test('French has a no-break space before each high mark, and curly apostrophes', () => {
  const texts = (node) => (typeof node === 'string' ? [node] : Object.values(node).flatMap(texts));
  const plain = texts(fr).map((text) => text.replace(/{{.*?}}|https:/g, 'x'));

  expect(plain.filter((text) => /[^\u00a0][?!:;»]|'/.test(text))).toEqual([]);
});

test.each([
  ['fr', 1, 'Lancée le 1er\u00a0mars'],
  ['fr', 11, 'Lancée le 11 mars'],
  ['de', 1, 'Geworfen am 1. März'],
])('%s spells out day %i', async (language, day, spelled) => {
  await i18n.changeLanguage(language);

  expect(i18n.t('ocean:own.journey.thrown', { date: new Date(2027, 2, day) })).toBe(spelled);
});
