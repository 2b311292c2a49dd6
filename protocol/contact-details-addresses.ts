import { LinkifyIt } from 'linkify-it';

/** Endings that start no sentence in the app's languages. */
const SURE_ENDINGS = 'com|ch|fr|org|net|biz|xyz|swiss|gg|ly|ru|uk|nl|gouv|edu|gov'.split('|');
/** Endings that are also words, so "great.it was" is only a missing space. */
const WORD_ENDINGS =
  'de|it|io|me|be|at|li|eu|co|tv|cc|ee|info|app|dev|link|bio|blog|site|shop|online|club'.split('|');

const linkify = new LinkifyIt({ fuzzyLink: true }).add('//', null);
linkify.tlds([...SURE_ENDINGS, ...WORD_ENDINGS], true);

/** Longer than any host name. The cut keeps the cost linear on any input. */
const LONGEST_ADDRESS = 300;

const PROVIDER =
  '(?:gmail|googlemail|hotmail|outlook|yahoo|icloud|protonmail|gmx|bluewin|wanadoo|laposte)';
const AT_WORD = '(?:at|arobase|arrobase|chiocciola|affenschwanz|klammeraffe)';
const DOT_WORD = '(?:dot|point|punkt|punto)';
const ENDING = `(?:${[...SURE_ENDINGS, ...WORD_ENDINGS].join('|')})\\b(?!')`;
const SURE_ENDING = "(?:com|ch|fr|org)\\b(?!'|\\.? ?\\d)";
const bracketed = (word: string): string => ` ?[([{<] ?${word} ?[)\\]}>] ?`;
const ANY_DOT = `(?: ?\\. ?| ${DOT_WORD} |${bracketed(`(?:${DOT_WORD}|\\.)`)})`;
const HOST = '[a-z][a-z0-9-]{1,40}';

const MAY_HOLD_ADDRESS = new RegExp(
  `@|[.:][^\\s.]|\\. ?${SURE_ENDING}|${DOT_WORD}|arr?obase|chiocciola|${PROVIDER}`,
);
const DISGUISED_EMAIL = new RegExp(
  [
    `\\w(?: ?@ ?|${bracketed(`(?:${AT_WORD}|a|@)`)}| (?:arr?obase|chiocciola) )${HOST}${ANY_DOT}${ENDING}`,
    `\\w ${AT_WORD} ${HOST} ${DOT_WORD} ${ENDING}`,
    `\\w(?: ?@ ?|${bracketed(AT_WORD)}| arr?obase | chiocciola )${PROVIDER}\\b`,
    `\\w (?:${AT_WORD} )?${PROVIDER}(?:${ANY_DOT}| )${SURE_ENDING}`,
    `(?:[a-z][._][a-z]{1,30}|[a-z][._]?\\d{1,4}) (?:${AT_WORD}|chez|bei) ${PROVIDER}\\b`,
  ].join('|'),
);
const DISGUISED_LINK = new RegExp(
  [
    `[a-z0-9](?: \\. ?| ${DOT_WORD} )${SURE_ENDING}`,
    `[a-z0-9]${bracketed(`(?:${DOT_WORD}|\\.)`)}${ENDING}`,
    `\\bwww${ANY_DOT}[a-z0-9]{2}`,
  ].join('|'),
);
const ANNOUNCES_LINK =
  /\b(?:site|website|webseite|seite|sito|blog|page|link|lien|visit\w{0,2}|besuch\w?|auf|unter|su)\W{1,3}$/;

/** Finds an e-mail address or a link in lower-case text without accents. */
export function findAddress(plain: string): 'email' | 'link' | null {
  if (!MAY_HOLD_ADDRESS.test(plain)) return null;
  const text = plain.replace(/\s+/g, ' ');
  if (DISGUISED_EMAIL.test(text)) return 'email';

  for (const { 0: word, index } of text.matchAll(/[^ ]+/g)) {
    if (!/\w\.\w|:\/\//.test(word)) continue;
    for (const match of linkify.match(word.slice(0, LONGEST_ADDRESS)) ?? []) {
      if (match.schema === 'mailto:') return 'email';
      const start = index + match.index;
      const end = index + match.lastIndex;
      const before = text.slice(Math.max(0, start - 12), start);
      if (match.schema || isBareDomain(match.raw, before, text.slice(end, end + 2))) return 'link';
    }
  }
  return DISGUISED_LINK.test(text) ? 'link' : null;
}

function isBareDomain(address: string, before: string, after: string): boolean {
  if (/^www\.|\.[a-z]+\/\w/.test(address)) return true;

  const labels = address.replace(/[/?#:].*/, '').split('.');
  const ending = labels.pop() ?? '';
  // "20.fr" is a price, and "ok.ch'uis là" is speech.
  if (!/[a-z]{2}/.test(labels.join('')) || /^['-]/.test(after)) return false;
  if (SURE_ENDINGS.includes(ending)) return true;
  if (!WORD_ENDINGS.includes(ending)) return false;
  return !/^[ ,]+\w|^[,?]/.test(after) || ANNOUNCES_LINK.test(before);
}
