import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_TEXT_BYTES, MESSAGE_LENGTH, type LengthLimit } from './limits';

/** The marks that one letter may carry, or the parts that one emoji may be joined to. */
export const MAX_MARKS = 30;
/** Far past every limit, an estimate serves the counter as well and costs nothing. */
const COUNTED_EXACTLY = 2 * MESSAGE_LENGTH.max;

/** Latin text, which is in NFC already and in which each UTF-16 unit is one character. */
const PLAIN = /^[\n -~\xa1-\xac\xae-\u024f\u2010-\u2027€]*$/;
const LINE_BREAK = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const BLANK_LINES = /\n\s*\n/g;
const SPACES = /\s{2,}/g;
// U+2800 is the blank Braille cell: a symbol to Unicode, nothing to the eye.
const BLANK = /^[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800]+$/u;
/** No script needs three invisible characters in a row. A heart's selector and a flag's tags stay. */
const PADDING =
  /((?<=\p{Emoji})\ufe0f|(?<=🏴)[\u{e0020}-\u{e007f}]{1,8})|[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800]{3,}/gu;
const NOT_SPACE = /\P{White_Space}+/gu;
const SPACE = /\p{White_Space}/u;
const UNSTORABLE = /[\0\p{Surrogate}]/u;
// U+FF9E and U+FF9F extend a letter without being marks, and become marks in NFKD.
const MARK = '\\p{M}\\uff9e\\uff9f';
const STACKED_MARKS = new RegExp(`(?:^|[^${MARK}])[${MARK}]{${MAX_MARKS + 1}}`, 'u');
const TOO_MANY_PARTS = new RegExp(`^.{${MAX_MARKS + 2}}`, 'u');

export type TextProblem = 'unreadable' | 'too_short' | 'too_long';

export interface Measured {
  /** Trimmed and in NFC, without padding or runs of blank lines: what gets stored. */
  text: string;
  length: number;
}

interface Counted extends Measured {
  repeatedSpaces: number;
}

export interface CheckedText extends Measured {
  /** The characters still needed. A run of white space counts once toward the minimum. */
  missing: number;
  problem: TextProblem | null;
}

/** The one rule for members' text, applied by the app's forms and by the server. */
export function checkText(typed: string, limit: LengthLimit): CheckedText {
  const measured = isOversized(typed) ? 'too_long' : (read(typed) ?? 'unreadable');
  if (typeof measured === 'string') {
    return { text: typed, length: typed.length, missing: 0, problem: measured };
  }

  const { text, length, repeatedSpaces } = measured;
  const missing = Math.max(0, limit.min - (length - repeatedSpaces));
  const problem = length > limit.max ? 'too_long' : missing > 0 ? 'too_short' : null;
  return { text, length, missing, problem };
}

/** Cleans typed text and counts it in graphemes, leaving out those that nobody can see. */
export function measureText(typed: string): Measured {
  const { text, length } = checkText(typed, MESSAGE_LENGTH);
  return { text, length };
}

/** Null for a text that can't be stored or drawn. */
function read(typed: string): Counted | null {
  if (PLAIN.test(typed)) {
    const text = typed.trim().replace(BLANK_LINES, '\n\n');
    const repeatedSpaces = text.length - text.replace(SPACES, ' ').length;
    return { text, length: text.length, repeatedSpaces };
  }

  if (UNSTORABLE.test(typed)) return null;
  const tidy = typed
    .replace(LINE_BREAK, '\n')
    .replace(PADDING, (run, ofEmoji?: string) => ofEmoji ?? run.replace(NOT_SPACE, ''))
    .trim()
    .replace(BLANK_LINES, '\n\n');
  // Normalising sorts a letter's marks in quadratic time, so they are counted first.
  return STACKED_MARKS.test(tidy) ? null : count(tidy.normalize('NFC'));
}

function count(text: string): Counted | null {
  let start = 0;
  let end = 0;
  let position = 0;
  let length = 0;
  let spaces = 0;
  let repeatedSpaces = 0;

  for (const grapheme of splitGraphemes(text)) {
    if (isOverloaded(grapheme)) return null;
    if (length + spaces > COUNTED_EXACTLY) {
      return { text, length: length + spaces + text.length - position, repeatedSpaces };
    }
    if (!BLANK.test(grapheme)) {
      if (length === 0) start = position;
      length += spaces + 1;
      repeatedSpaces += Math.max(0, spaces - 1);
      spaces = 0;
      end = position + grapheme.length;
    } else if (length > 0 && SPACE.test(grapheme)) {
      spaces += 1;
    }
    position += grapheme.length;
  }
  return { text: text.slice(start, end), length, repeatedSpaces };
}

function isOverloaded(grapheme: string): boolean {
  return grapheme.length > MAX_MARKS + 1 && TOO_MANY_PARTS.test(grapheme);
}

/** A UTF-16 unit takes one to three bytes, so ordinary text is never encoded to be weighed. */
function isOversized(text: string): boolean {
  if (text.length * 3 <= MAX_TEXT_BYTES) return false;
  return text.length > MAX_TEXT_BYTES || new TextEncoder().encode(text).length > MAX_TEXT_BYTES;
}
