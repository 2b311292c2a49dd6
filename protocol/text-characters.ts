// Unicode's properties, looked up once for each character. A regular expression that tests them
// takes ten times as long, and a text can hold 16,000 characters.

export const SPACE = 1;
/** White space, or nothing at all to the eye. */
export const BLANK = 2;
export const MARK = 4;
export const EMOJI = 8;
export const UNSTORABLE = 16;
export const DIRECTION = 32;
const LOOKED_UP = 64;

/** These reorder what follows them, so a text typed backwards would pass the checks and read normally. */
export const DIRECTION_CONTROL = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/;

const PROPERTIES: [number, RegExp][] = [
  [SPACE, /\p{White_Space}/u],
  // U+2800 is the blank Braille cell, which Unicode calls a symbol.
  [BLANK, /[\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800]/u],
  // U+FF9E and U+FF9F sit on a letter too, and become marks in NFKD.
  [MARK, /[\p{M}\p{Emoji_Modifier}\uff9e\uff9f]/u],
  [EMOJI, /\p{Extended_Pictographic}/u],
  [DIRECTION, DIRECTION_CONTROL],
  [UNSTORABLE, /[\0\p{Surrogate}]/u],
];
const JOINER = 0x200d;

const known = new Uint8Array(0x110000);

/** A code point's properties, as bits. */
export function propertiesOf(code: number): number {
  return known[code] || lookUp(code);
}

function lookUp(code: number): number {
  const character = String.fromCodePoint(code);
  return (known[code] = PROPERTIES.reduce(
    (bits, [bit, pattern]) => (pattern.test(character) ? bits | bit : bits),
    LOOKED_UP,
  ));
}

export function unitsOf(code: number): number {
  return code > 0xffff ? 2 : 1;
}

/**
 * Visits what a reader takes in: white space and characters, but no accent, nothing invisible and
 * only the first part of a joined emoji.
 */
export function visitSeen(text: string, visit: (code: number, at: number) => void): void {
  // Looked up once, since V8 is slow to do so in a loop that has met several kinds of string.
  const { length } = text;
  const { codePointAt } = String.prototype;
  for (let at = 0, code = 0; at < length; at += unitsOf(code)) {
    const joined = code === JOINER;
    code = codePointAt.call(text, at) ?? 0;
    const properties = propertiesOf(code);
    if (properties & SPACE || !(properties & (BLANK | MARK | (joined ? EMOJI : 0))))
      visit(code, at);
  }
}
