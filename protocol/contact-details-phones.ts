import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { spellInDigits } from './contact-details-numbers';

const MOST_DIGITS = 17;
const MAY_BE_SPOKEN =
  /\b(?:zero|null|oh (?:six|seven)|plus (?:\d|quarante|trente|vier|four))|\b0\d{0,2}[ ,-]+[a-z]/;
const ENOUGH_DIGITS = /\d(?:\D{0,5}\d){7}/;
const UUID = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/g;
const LETTER_FOR_ZERO = /(?:\b|(?<=\d))o(?=\d)|(?<=\d)o\b/g;
/** Groups of digits with at most a few marks between them. */
const DIGIT_RUN = /(?:\+ {0,2})?\d(?:[^a-z\d:'%€$+]{0,5}\d)*/g;
const GROUP = /\d+/g;

const DATE =
  /^(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:(?:19|20)\d\d|\d\d(?! \d\d \d\d))(?!\d|\1\d)/;
const TIME_OR_DECIMAL = /^\d\d?[.,]\d\d\.?(?: ?[-/,] ?| )\d\d?[.,]\d\d|^0[.,]\d{3}/;
const BANK_ACCOUNT = /^(?:\d{4} ){3}/;

/** Numbers that people give without any prefix, known by their grouping. */
const BARE_MOBILES = [
  /^7[5-9][ .-]\d{3}[ .-]\d\d[ .-]\d\d$/, // Swiss
  /^[67](?:[ .-]\d\d){4}$/, // French
  /^3[2-9]\d[ .-]\d{3}[ .-]?\d{4}$/, // Italian
];
/** Swiss and French numbers have ten digits; German and British mobiles have one or two more. */
const NATIONAL = /^0(?:[1-9]\d{8}|1[5-7]\d{8,9}|7\d{9})$/;
const MOBILE_WITHOUT_PLUS = /^(?:417[5-9]\d{7}|33[67]\d{8})$/;

/** Whether lower-case text without accents holds a phone number, in digits or in words. */
export function hasPhoneNumber(plain: string): boolean {
  return hasDigits(plain) || (MAY_BE_SPOKEN.test(plain) && hasDigits(spellInDigits(plain)));
}

function hasDigits(plain: string): boolean {
  if (!ENOUGH_DIGITS.test(plain)) return false;
  const runs = plain.replace(UUID, 'id').replace(LETTER_FOR_ZERO, '0').match(DIGIT_RUN) ?? [];
  return runs.some((run) => BARE_MOBILES.some((shape) => shape.test(run)) || holdsNumber(run));
}

/** A number may sit among other figures, so each group after a space is tried as its start. */
function holdsNumber(run: string): boolean {
  if (BANK_ACCOUNT.test(run) && !run.startsWith('00')) return false;
  const groups = Array.from(run.matchAll(GROUP));
  return groups.some(({ index }, first) => {
    if (first > 0 && !/[\s(]/.test(run.charAt(index - 1))) return false;
    const opening = run.slice(index, index + 20);
    if (DATE.test(opening) || TIME_OR_DECIMAL.test(opening)) return false;

    let number = first === 0 && run.startsWith('+') ? '+' : '';
    for (const [digits] of groups.slice(first, first + MOST_DIGITS)) {
      number += digits;
      if (number.length > MOST_DIGITS) return false;
      if (isPhoneNumber(number)) return true;
    }
    return false;
  });
}

function isPhoneNumber(number: string): boolean {
  if (number.length < 10) return false;
  const international = /^(?:\+|00)([1-9]\d+)$/.exec(number);
  if (international) return isPossiblePhoneNumber(`+${international[1]}`);
  return NATIONAL.test(number) || MOBILE_WITHOUT_PLUS.test(number);
}
