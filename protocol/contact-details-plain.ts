import { propertiesOf, SPACE, visitSeen } from './text-characters';

const NEEDS_REWRITING = /[^ -~]| {2}/;
/** The last block that holds decorated forms of letters and digits ends here. */
const LAST_DECORATED = 0x1fbff;
/** Stands for an emoji, a letter of another script and whatever else no contact detail holds. */
const OTHER = '~';

const plainForms = new Map<number, string>(
  Object.entries({
    '-': '‐‑‒–—―−',
    '.': '·•。',
    "'": '’',
    '"': '«»“”„',
    $: '€',
    ss: 'ß',
    oe: 'œ',
  }).flatMap(([plain, typed]) =>
    Array.from(typed, (character) => [character.charCodeAt(0), plain] as const),
  ),
);

/** Normalising one character at a time keeps the cost linear, and the positions known. */
function plainFormOf(code: number): string {
  if (propertiesOf(code) & SPACE) return ' ';
  if (code < 0x80) return String.fromCharCode(code);
  if (code > LAST_DECORATED) return OTHER;
  let plain = plainForms.get(code);
  if (plain === undefined) {
    plain =
      String.fromCodePoint(code)
        .normalize('NFKD')
        .replace(/[^!-~]/g, '') || OTHER;
    plainForms.set(code, plain);
  }
  return plain;
}

/**
 * Lower-case ASCII with single spaces, with accented and decorated characters as their plain selves.
 * `positions` receives the place in `text` that each character came from.
 */
export function toPlain(text: string, positions?: number[]): string {
  if (!positions && !NEEDS_REWRITING.test(text)) return text.toLowerCase();
  let plain = '';
  let last = '';
  visitSeen(text, (code, at) => {
    const form = plainFormOf(code);
    if (form !== ' ' || last !== ' ') plain += form;
    last = form;
    while (positions && positions.length < plain.length) positions.push(at);
  });
  return plain.toLowerCase();
}
