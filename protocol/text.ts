import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_TEXT_BYTES, MESSAGE_LENGTH, type LengthLimit } from './limits';
import {
  BLANK,
  DIRECTION,
  DIRECTION_CONTROL,
  MARK,
  propertiesOf,
  SPACE,
  unitsOf,
  UNSTORABLE,
} from './text-characters';

/** The marks that one letter may carry, or the parts that one emoji may be joined to. */
export const MAX_MARKS = 30;
/** Far past every limit, an estimate serves the counter as well and costs nothing. */
const COUNTED_EXACTLY = 2 * MESSAGE_LENGTH.max;

/** Latin text, which is in NFC already and in which each UTF-16 unit is one character. */
const PLAIN = /^[\n -~\xa1-\xac\xae-\u024f\u2010-\u2027€]*$/;
const LINE_BREAK = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const BLANK_LINES = /\n\s*\n/g;
const SPACES = /\s{2,}/g;
/** No script needs three invisible characters in a row. */
const SHORTEST_PADDING = 3;
/** A heart's selector and a flag's tags are invisible too, but belong to the emoji before them. */
const PADDING = /^(\ufe0f|[\u{e0020}-\u{e007f}]{1,8})|[\S\ufeff]+/gu;
const TOO_MANY_PARTS = new RegExp(`^.{${MAX_MARKS + 2}}`, 'u');

export type TextProblem = 'unreadable' | 'too_short' | 'too_long';

export interface Measured {
  /** Trimmed and in NFC, without direction controls, padding or runs of blank lines: what gets stored. */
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

  const tidy = withoutPadding(typed.replace(LINE_BREAK, '\n'));
  return tidy === null ? null : count(tidy.trim().replace(BLANK_LINES, '\n\n').normalize('NFC'));
}

/** Null for what can't be stored, and for stacked marks, which normalising sorts in quadratic time. */
function withoutPadding(text: string): string | null {
  let tidy = '';
  let copied = 0;
  let blanksFrom = 0;
  let marks = 0;
  let seen = 0;
  // A letter is imagined after the end, to close the last run of blanks.
  for (let at = 0, code = 0; at <= text.length; at += unitsOf(code)) {
    code = at < text.length ? (text.codePointAt(at) ?? 0) : 0x61;
    const properties = propertiesOf(code);
    seen |= properties;
    if (properties & UNSTORABLE) return null;
    if (properties & BLANK) continue;

    marks = properties & MARK ? marks + 1 : 0;
    if (marks > MAX_MARKS) return null;
    if (at - blanksFrom >= SHORTEST_PADDING) {
      tidy += text.slice(copied, blanksFrom) + text.slice(blanksFrom, at).replace(PADDING, '$1');
      copied = at;
    }
    blanksFrom = at + unitsOf(code);
  }
  tidy += text.slice(copied);
  return seen & DIRECTION ? tidy.split(DIRECTION_CONTROL).join('') : tidy;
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
    if (isVisible(grapheme)) {
      if (length === 0) start = position;
      length += spaces + 1;
      repeatedSpaces += Math.max(0, spaces - 1);
      spaces = 0;
      end = position + grapheme.length;
    } else if (length > 0 && propertiesOf(grapheme.charCodeAt(0)) & SPACE) {
      spaces += 1;
    }
    position += grapheme.length;
  }
  return { text: text.slice(start, end), length, repeatedSpaces };
}

function isVisible(grapheme: string): boolean {
  for (let at = 0, code = 0; at < grapheme.length; at += unitsOf(code)) {
    code = grapheme.codePointAt(at) ?? 0;
    if (!(propertiesOf(code) & BLANK)) return true;
  }
  return false;
}

function isOverloaded(grapheme: string): boolean {
  return grapheme.length > MAX_MARKS + 1 && TOO_MANY_PARTS.test(grapheme);
}

/** A UTF-16 unit takes one to three bytes, so ordinary text is never encoded to be weighed. */
function isOversized(text: string): boolean {
  if (text.length * 3 <= MAX_TEXT_BYTES) return false;
  return text.length > MAX_TEXT_BYTES || new TextEncoder().encode(text).length > MAX_TEXT_BYTES;
}
