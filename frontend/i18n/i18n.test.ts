import { getLocales } from 'expo-localization';
import { TRANSLATIONS } from './catalogues';
import { describeFailure } from './describe-failure';
import * as en from './en';
import { i18n } from './i18n';
import { chooseLanguage, restoreLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const phoneSpeaks = (...tags) =>
  getLocales.mockReturnValue(tags.map((languageTag) => ({ languageTag })));

function placeholders(node, path = '') {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([key, child]) => placeholders(child, `${path}.${key}`));
  }
  // A language may spell out "one" where another writes the count.
  const names = [...node.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return names.filter((name) => name !== 'count').map((name) => `${path}: ${name}`);
}

test.each([...TRANSLATIONS])(
  '%s has its own name and English’s placeholders',
  async (_, { name, load }) => {
    const catalogue = await load();

    expect(catalogue.common.languageName).toBe(name);
    expect(new Set(placeholders(catalogue))).toEqual(new Set(placeholders(en)));
  },
);

test('follows the phone’s first supported language, unless another was chosen', async () => {
  phoneSpeaks('rm-CH', 'fr-CH');
  await restoreLanguage();
  expect(i18n.t('cancel')).toBe('Annuler');

  await chooseLanguage('en');
  await restoreLanguage();
  expect(i18n.t('cancel')).toBe('Cancel');

  await chooseLanguage(null);
  expect(i18n.t('cancel')).toBe('Annuler');
});

test.each([
  [{ code: 'offline' }, 'No connection'],
  [{ code: 'content_rejected', rule: 'threat' }, 'Threats aren’t allowed.'],
  [{ code: 'contact_details', contact: 'link' }, 'Links stay hidden until you both reveal.'],
  [{ code: 'rate_limited', retryAfterSeconds: 1 }, 'Too many tries. Try again in 1 second.'],
  [{ code: 'rate_limited', retryAfterSeconds: 61 }, 'Too many tries. Try again in 2 minutes.'],
  [{ code: 'rate_limited', retryAfterSeconds: 7200 }, 'Too many tries. Try again in 2 hours.'],
])('words %j', (failure, message) => {
  expect(describeFailure(failure)).toBe(message);
});
