import { getCountries, getCountryCallingCode, Metadata } from 'libphonenumber-js/min';
import { FILLER, spellInDigits } from './contact-details-numbers';
import type { ContactDetail } from './content';

const FEWEST_DIGITS = 9;
const MOST_DIGITS = 17;
const MAY_BE_SPOKEN =
  /\b(?:zero|null|oh (?:six|seven)|plus (?:\d|quarante|trente|vier|four))|\b0\d{0,2}[ ,-]+[a-z]/;
const ENOUGH_DIGITS = /\d(?:\D{0,14}\d){5}/;
const UUID = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/g;
/** A group of digits in which "O" may stand for 0, and "l" or "I" for 1. */
const DISGUISED_DIGITS = /\b(?=\d{0,11}[oli])(?=[oli]{0,3}\d)[\doli]{2,12}\b/g;
const CALLED_NUMBER =
  /\b(?:number|numero|num|nummer|nummere|tel|telephone|telefon|telefono|phone|portable|natel|handy|cell\w*|mobile|whats?app|call|text|appelle|ruf|chiama\w*)\b/;
/** A mobile number without its first zero, which only the words around it give away. */
const SHORT_MOBILE = /(?<![\d.,'])(?:[67](?:[ .-]?\d){8}|3[2-9](?:[ .-]?\d){8})(?![ .-]?\d)/;
const THEN = '(?:(?:et|and|und|e) )?(?:puis|ensuite|apres|then|dann|denn|danach|poi|tiret|dash)';
/** "06 et 07.08.2027" is two days, so a bare "and" joins only what is already several groups. */
const AND = '(?<=\\d[ .]\\d{2,3} )(?:et|and|und|e)';
const GAP = `(?:[^a-z\\d:'%$+${FILLER}]{0,5}|[ ,.]{1,4}(?:${THEN}|${AND}) )`;
/** Groups of digits with at most a few marks, or a "then", between them. */
const DIGIT_RUN = new RegExp(`(?:\\+${FILLER}* ?)?\\d${FILLER}*(?:${GAP}\\d${FILLER}*)*`, 'g');
const GROUP = new RegExp(`(\\d+)${FILLER}*`, 'g');

const DATE =
  /^(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:(?:19|20)\d\d|\d\d(?! \d\d \d\d))(?!\d|\1\d)/;
const TIME_OR_DECIMAL = /^\d\d?[.,]\d\d\.?(?: ?[-/,] ?|,? (?:[a-z ]+ )?)\d\d?[.,]\d\d|^0[.,]\d{3}/;
const BANK_ACCOUNT = /^(?!00)(?:\d{4} ){3}/;

/** Numbers that people give without any prefix, known by their grouping. */
const BARE_MOBILES = [
  /^7[5-9][ .-]\d{3}[ .-]\d\d[ .-]\d\d$/, // Swiss
  /^[67](?:[ .-]\d\d){4}$/, // French
  /^3[2-9]\d[ .-]\d{3}[ .-]?\d{4}$/, // Italian
];
/** How a number without "+" or "00" may open, and the digits that it then has. */
const NATIONAL: [RegExp, number[]][] = [
  [/^01[5-7]/, [10, 11, 12]], // Paris, or a German mobile
  [/^07/, [10, 11]], // A Swiss, French or British mobile
  [/^0[1-9]/, [10]],
  [/^(?:417[5-9]|33[67])/, [11]],
];

const lengthsByCallingCode = new Map<string, number[]>();
for (const country of getCountries()) {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(country);
  const code = getCountryCallingCode(country);
  const lengths = [
    lengthsByCallingCode.get(code) ?? [],
    metadata.numberingPlan?.possibleLengths() ?? [],
  ];
  lengthsByCallingCode.set(code, [...new Set(lengths.flat())]);
}

/** Finds a phone number, in digits or in words, in plain text. */
export function findPhoneNumber(plain: string): ContactDetail | null {
  const inDigits = ENOUGH_DIGITS.test(plain) ? findDigits(plain) : null;
  if (inDigits || !MAY_BE_SPOKEN.test(plain)) return inDigits;
  const spelled = spellInDigits(plain);
  return spelled === plain ? null : findDigits(spelled);
}

function findDigits(plain: string): ContactDetail | null {
  const text = plain
    .replace(UUID, (id) => 'x'.repeat(id.length))
    .replace(DISGUISED_DIGITS, (group) => group.replace(/o/g, '0').replace(/[li]/g, '1'));
  for (const { 0: run, index } of text.matchAll(DIGIT_RUN)) {
    const span = run.length >= FEWEST_DIGITS && findInRun(run);
    if (span) return { kind: 'phone', start: index + span[0], end: index + span[1] };
  }
  const short = CALLED_NUMBER.test(text) && SHORT_MOBILE.exec(text);
  return short ? { kind: 'phone', start: short.index, end: short.index + short[0].length } : null;
}

/** A number may sit among other figures, so each group after a space is tried as its start. */
function findInRun(run: string): [start: number, end: number] | null {
  if (BARE_MOBILES.some((shape) => shape.test(run))) return [0, run.length];
  if (BANK_ACCOUNT.test(run)) return null;

  let digits = '';
  const openings: { start: number; digitsBefore: number }[] = [];
  const endByDigits = new Map<number, number>();
  for (const { 0: group, 1: own = '', index } of run.matchAll(GROUP)) {
    if (digits === '') openings.push({ start: 0, digitsBefore: 0 });
    else if (' ('.includes(run.charAt(index - 1)) && '034'.includes(own.charAt(0))) {
      openings.push({ start: index, digitsBefore: digits.length });
    }
    digits += own;
    endByDigits.set(digits.length, index + group.length);
  }

  for (const { start, digitsBefore } of openings) {
    const opening = (run[start] === '+' ? '+' : '') + digits.slice(digitsBefore, digitsBefore + 6);
    for (const length of possibleLengths(opening)) {
      const end = endByDigits.get(digitsBefore + length);
      if (end === undefined || length < FEWEST_DIGITS || length > MOST_DIGITS) continue;
      const written = run.slice(start, start + 24);
      if (!DATE.test(written) && !TIME_OR_DECIMAL.test(written)) return [start, end];
    }
  }
  return null;
}

/** How many digits a phone number that opens this way can have. */
function possibleLengths(opening: string): number[] {
  const zeros = opening.startsWith('00') ? 2 : 0;
  if (zeros === 0 && !opening.startsWith('+')) {
    return NATIONAL.find(([shape]) => shape.test(opening))?.[1] ?? [];
  }

  const number = opening.slice(zeros || 1);
  for (let size = 1; size <= 3; size++) {
    const lengths = lengthsByCallingCode
      .get(number.slice(0, size))
      ?.map((rest) => zeros + size + rest);
    // As in "+41 (0)79", the national zero may be kept.
    if (lengths)
      return number[size] === '0' ? [...lengths.map((each) => each + 1), ...lengths] : lengths;
  }
  return [];
}
