import { LinkifyIt } from 'linkify-it';
import type { ContactDetail } from './content';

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
    `(?:[a-z][._][a-z]{1,30}|[a-z][._]?\\d{1,4}) (?:(?:${AT_WORD}|chez|bei) )?${PROVIDER}\\b`,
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

/** A company that goes by its domain leads to nobody, unless a path follows. */
const COMPANY =
  /^(?:booking|hotels|match|chess|lastminute|trip|amazon|leboncoin|ricardo|galaxus|digitec|zalando|anibis|tutti|comparis|homegate|jobs|local|search|sbb|cff|ffs|sncf|20min|subito|immobiliare)\.[a-z]+$/;
const NAMES_EMPLOYER =
  /\b(?:(?:boss|travaill|stag|job|boulot|entretien)\w* chez|(?:work|job|intern|interview)\w* (?:at|for)|(?:arbeit|schaff|job|praktikum)\w* (?:bei|bi|fur)|(?:lavor|colloquio)\w* (?:per|da|a|in|presso)) $/;
/** Spares linkify the words that can't be an address. */
const MAY_BE_ADDRESS = new RegExp(
  `://|www\\.|\\w\\.(?:${ENDING}|[a-z]{2,}/\\w)|@[\\w-]+\\.[a-z]{2}`,
);

/** Finds an e-mail address or a link in plain text. */
export function findAddress(plain: string): ContactDetail | null {
  if (!MAY_HOLD_ADDRESS.test(plain)) return null;
  return (
    findDisguised('email', DISGUISED_EMAIL, plain) ??
    findWritten(plain) ??
    findDisguised('link', DISGUISED_LINK, plain)
  );
}

/** The patterns match an address's middle, so the detail is widened to its first and last label. */
function findDisguised(
  kind: 'email' | 'link',
  pattern: RegExp,
  plain: string,
): ContactDetail | null {
  const match = pattern.exec(plain);
  if (!match) return null;
  let start = match.index;
  while (/[\w.+-]/.test(plain.charAt(start - 1))) start--;
  const end = match.index + match[0].length;
  return { kind, start, end: end + (/^(?:\.?\w)*/.exec(plain.slice(end))?.[0].length ?? 0) };
}

function findWritten(plain: string): ContactDetail | null {
  for (const { 0: word, index } of plain.matchAll(/[^ ]{4,}/g)) {
    if (!MAY_BE_ADDRESS.test(word)) continue;
    for (const match of linkify.match(word.slice(0, LONGEST_ADDRESS)) ?? []) {
      const start = index + match.index;
      const end = index + match.lastIndex;
      if (match.schema === 'mailto:') return { kind: 'email', start, end };
      const before = plain.slice(Math.max(0, start - 24), start);
      if (match.schema || isBareDomain(match.raw, before, plain.slice(end, end + 2))) {
        return { kind: 'link', start, end };
      }
    }
  }
  return null;
}

function isBareDomain(address: string, before: string, after: string): boolean {
  if (/^www\.|\.[a-z]+\/\w/.test(address)) return true;
  if (COMPANY.test(address) || NAMES_EMPLOYER.test(before)) return false;

  const labels = address.replace(/[/?#:].*/, '').split('.');
  const ending = labels.pop() ?? '';
  // "20.fr" is a price, and "ok.ch'uis là" is speech.
  if (!/[a-z]{2}/.test(labels.join('')) || /^['-]/.test(after)) return false;
  if (SURE_ENDINGS.includes(ending)) return true;
  if (!WORD_ENDINGS.includes(ending)) return false;
  return !/^[ ,]+\w|^[,?]/.test(after) || ANNOUNCES_LINK.test(before);
}
