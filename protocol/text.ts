import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_TEXT_BYTES, type LengthLimit } from './limits';

// U+2800 is the blank Braille cell: a symbol to Unicode, nothing to the eye.
const BLANK = /^[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800]+$/u;
const SPACE = /\p{White_Space}/u;
/** Latin text, in which each UTF-16 unit is a space or one visible character. */
const PLAIN = /^[ -~\xa1-\xac\xae-\u024f\u2010-\u2027€]*$/;
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export interface Measured {
  /** Trimmed and in NFC: what gets stored. */
  text: string;
  length: number;
}

/** Cleans typed text and counts it in graphemes, leaving out those that nobody can see. */
export function measureText(typed: string): Measured {
  const normalised = typed.normalize('NFC').replace(/\r\n?/g, '\n');
  if (PLAIN.test(normalised)) {
    const text = normalised.trim();
    return { text, length: text.length };
  }

  let start = 0;
  let end = 0;
  let position = 0;
  let length = 0;
  let spaces = 0;

  for (const grapheme of splitGraphemes(normalised)) {
    if (!BLANK.test(grapheme)) {
      if (length === 0) start = position;
      length += spaces + 1;
      spaces = 0;
      end = position + grapheme.length;
    } else if (length > 0 && SPACE.test(grapheme)) {
      spaces += 1;
    }
    position += grapheme.length;
  }
  return { text: normalised.slice(start, end), length };
}

export type TextProblem = 'unreadable' | 'too_short' | 'too_long';

export interface CheckedText extends Measured {
  problem: TextProblem | null;
}

/** The one rule for members' text, applied by the app's forms and by the server. */
export function checkText(typed: string, limit: LengthLimit): CheckedText {
  if (isOversized(typed)) return { text: typed, length: typed.length, problem: 'too_long' };

  const measured = measureText(typed);
  if (UNSTORABLE.test(typed)) return { ...measured, problem: 'unreadable' };
  if (measured.length < limit.min) return { ...measured, problem: 'too_short' };
  return { ...measured, problem: measured.length > limit.max ? 'too_long' : null };
}

/** A UTF-16 unit takes at most three bytes, so ordinary text is never encoded to be weighed. */
function isOversized(text: string): boolean {
  return text.length * 3 > MAX_TEXT_BYTES && new TextEncoder().encode(text).length > MAX_TEXT_BYTES;
}
