// A phone number, an address or a name on a network, sent in several messages.
import { findAddress } from './contact-details-addresses';
import { findHandle } from './contact-details-handles';
import { findPhoneNumber } from './contact-details-phones';
import { toPlain } from './contact-details-plain';
import type { ContactDetail, EarlierLine } from './content';

/** A piece is short, or stands where two messages meet. */
const PIECE_LENGTH = 48;
/** Every message is read with the lines before it, so these tests spare most of them the search. */
const OPENS_NUMBER = /(?<![\w:.,/-])(?:\+ ?\d|[0oO]\d|7[5-9]\b)|\b(?:z[eé]ro|null)\b/i;
const CONTINUES_ADDRESS =
  /^\W*(?:[@.]|(?:at|arr?obase|chiocciola|chez|bei|dot|point|punkt|punto|com|ch|fr|gmail|hotmail|outlook|yahoo|icloud|gmx|bluewin|proton\w*)\b)/i;
const NAMES_NETWORK = /insta|snap|tik ?tok|telegram|discord|facebook|\big\b/i;
const LONE_NAME = /^\W*[a-z][\w.]{3,30}\W*$/;
/** Digits with a few words around them: "et ensuite 45 67", but not "à 18h30" or "45 ans". */
const DIGITS =
  /^\D{0,24}?(?<![\w:])(\+?\d[\d .-]*)(?![\w:]| ?(?:ans?|ann[io]|jahre?|years?|h|uhr|min\w*|km|%)\b)\D{0,16}$/;

/** Finds the contact detail that a message, in plain text, completes. */
export function findSplitDetail(
  plain: string,
  earlier: readonly EarlierLine[],
): ContactDetail | null {
  const own = earlier.filter(({ mine }) => mine).map(({ text }) => text.slice(-PIECE_LENGTH));
  const piece = plain.slice(0, PIECE_LENGTH);
  return (
    findSplitNumber(piece, own) ??
    findSplitAddress(piece, own) ??
    findSplitHandle(piece, earlier.at(-1))
  );
}

function findSplitNumber(piece: string, own: string[]): ContactDetail | null {
  const opening = own.findIndex((text) => OPENS_NUMBER.test(text));
  if (opening === -1 || isCounting([...own.slice(-2), piece])) return null;
  const before = own.slice(opening).map((text) => toPlain(text));
  const asTyped = completed(before.join(' '), piece, findPhoneNumber);
  const [, digits] = DIGITS.exec(piece) ?? [];
  if (asTyped || !digits) return asTyped;

  // The pieces may have words around them, and other messages between them.
  const groups = before.flatMap(
    (text) => DIGITS.exec(text.replace(/^\D+(?=\D{24})/, ''))?.[1]?.trim() ?? [],
  );
  const start = piece.indexOf(digits);
  const detail = completed(groups.join(' '), digits.trim(), findPhoneNumber);
  return detail && { ...detail, start, end: start + detail.end };
}

/** "06", "07", "08" numbers a list. */
function isCounting(texts: string[]): boolean {
  const [first = NaN, ...rest] = texts.map((text) => Number(/\d+/.exec(text)?.[0]));
  return rest.every((number, at) => number === first + at + 1);
}

function findSplitAddress(piece: string, own: string[]): ContactDetail | null {
  const last = own.at(-1);
  if (!last || !(CONTINUES_ADDRESS.test(piece) || last.endsWith('@'))) return null;
  const before = toPlain(own.join(' '));
  return completed(before, piece, findAddress);
}

/** "My insta is", or the partner's "what's your snap?", and then a name on its own. */
function findSplitHandle(piece: string, last: EarlierLine | undefined): ContactDetail | null {
  if (!last || !LONE_NAME.test(piece)) return null;
  const before = toPlain(last.text.slice(-PIECE_LENGTH));
  if (!NAMES_NETWORK.test(before)) return null;
  const announced = last.mine ? completed(before, piece, (text) => findHandle(text, text)) : null;
  const looksLikeName = /[a-z][._][a-z\d]|[a-z]{2}\d/.test(piece);
  return announced ?? (looksLikeName ? { kind: 'handle', start: 0, end: piece.length } : null);
}

/** The detail that starts before the piece and ends in it, placed within the piece. */
function completed(
  before: string,
  piece: string,
  find: (plain: string) => ContactDetail | null,
): ContactDetail | null {
  const detail = find(`${before} ${piece}`);
  const end = (detail?.end ?? 0) - before.length - 1;
  return detail && end > 0 ? { kind: detail.kind, start: 0, end } : null;
}
