const NEEDS_REWRITING = /[^ -~]| {2}/;
// Accents, the frame of a keycap emoji and characters that take no space.
const UNSEEN = '\\p{M}\\p{Cf}\\p{Default_Ignorable_Code_Point}\\uff9e\\uff9f';
/** The blocks that hold accented, full-width and decorated forms of ASCII. */
const DECORATED =
  '\\xa1-\\u02e4\\u1d00-\\u1eff\\u2010-\\u2212\\u2460-\\u24ff\\u3002\\ufb00-\\ufb06\\ufe50-\\ufe6b\\uff01-\\uff5e' +
  '\\u{1d400}-\\u{1d7ff}\\u{1f100}-\\u{1f14f}\\u{1fbf0}-\\u{1fbf9}';
const REWRITTEN = new RegExp(`((?! [!-~])[\\s${UNSEEN}]+)|[${DECORATED}]`, 'gu');
const SPACE = /\p{White_Space}/u;
const MARKS_AND_SPACES = /[\p{M} ]/gu;

const plainForms = new Map([
  ...Array.from('‐‑‒–—―−', (dash) => [dash, '-'] as const),
  ...Array.from('·•。', (dot) => [dot, '.'] as const),
  ...Object.entries({ '’': "'", ß: 'ss' }),
]);

/** Normalising one character at a time keeps the cost linear, and the positions known. */
function rewrite(piece: string, blank?: string): string {
  if (blank) return SPACE.test(blank) ? ' ' : '';
  let plain = plainForms.get(piece);
  if (plain === undefined) {
    plain = piece.normalize('NFKD').replace(MARKS_AND_SPACES, '');
    plainForms.set(piece, plain);
  }
  return plain;
}

/** Lower case with single spaces and no accents, and decorated characters as their plain selves. */
export function toPlain(text: string): string {
  return (NEEDS_REWRITING.test(text) ? text.replace(REWRITTEN, rewrite) : text).toLowerCase();
}

/** For each character of `toPlain(text)`, the position in `text` that it came from. */
export function typedPositions(text: string): number[] {
  const positions: number[] = [];
  let at = 0;
  for (const { 0: piece, 1: blank, index } of text.matchAll(REWRITTEN)) {
    while (at < index) positions.push(at++);
    positions.push(...Array<number>(rewrite(piece, blank).length).fill(index));
    at += piece.length;
  }
  while (at < text.length) positions.push(at++);
  return positions;
}
