import anyAscii from 'any-ascii';
import { confusablesMap } from 'confusables';

/** Stands between sentences, and before and after every text. */
export const STOP = '.';

export interface Vocabulary {
  has(word: string): boolean;
  /** The words that people mask with a star, likeliest first. */
  masked: readonly string[];
}

const UNSEEN = /[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const PLAIN_WORD = /^[a-z]+$/i;
const NUMBER_OR_CODE = /^(?:[\d.,:']+|[\da-f]{4,})$/;
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\W?$/i;
const STRETCHED = /(.)\1\1/;
const LATIN = /\p{Script=Latin}/u;
const LETTER = /\p{L}/u;
const EMOJI = /\p{Emoji_Presentation}|[\u2600-\u27bf]/u;
/** An emoji's name, a number with its inner marks, a word with its disguises, or a sentence's end. */
const PIECE =
  /:[a-z_]{2,40}:|\d+(?:[.,:']\d+)+|[a-z\d@$](?:[a-z\d@$]|[*!#]{1,6}(?=[a-z]))*|%|[.!?]+/g;
const LOOK_ALIKES: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};
const LONGEST_WORD = 30;

/** Lower-case ASCII, with look-alike letters of other scripts read as Latin and emoji by name. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(UNSEEN, '')
    .replace(/[^\0-\x7f]/gu, (character) => {
      if (character === '€' || character === '£') return '$';
      if (EMOJI.test(character)) return ` ${anyAscii(character)} `;
      const foreignLetter = LETTER.test(character) && !LATIN.test(character);
      return (foreignLetter && confusablesMap.get(character)) || anyAscii(character);
    })
    .toLowerCase();
}

/** The words in a run of characters without spaces, as the rules spell them. */
export function respell(typed: string, vocabulary: Vocabulary): string[] {
  if (UUID.test(typed)) return ['0'];
  if (PLAIN_WORD.test(typed)) return [unstretch(typed.toLowerCase(), vocabulary)];

  // A lone dot between letters is spacing or an abbreviation ("s.a.l.e", "z.B."), not a full stop.
  const folded = fold(typed).replace(/(?<![a-z])([a-z])\.(?=[a-z](?![a-z]))/g, '$1 ');
  return (folded.match(PIECE) ?? []).flatMap((piece) => {
    if (/^[.!?]/.test(piece)) return [STOP];
    if (piece.startsWith(':')) return [STOP, piece];
    if (/^[a-z%]+$/.test(piece)) return [unstretch(piece, vocabulary)];
    return NUMBER_OR_CODE.test(piece) ? [piece] : undisguise(piece, vocabulary);
  });
}

function unstretch(word: string, vocabulary: Vocabulary): string {
  if (!STRETCHED.test(word)) return word;
  const doubled = word.replace(/(.)\1{2,}/g, '$1$1');
  if (vocabulary.has(doubled)) return doubled;
  const single = word.replace(/(.)\1{2,}/g, '$1');
  return vocabulary.has(single) ? single : doubled;
}

/** Reads "s4lope" and "f*ck" as words, and parts "16ans" and "oui!non" into theirs. */
function undisguise(piece: string, vocabulary: Vocabulary): string[] {
  const parts = (piece.match(/[a-z]+|\d+|[$!]/g) ?? []).map((part) => (part === '!' ? STOP : part));
  if (piece.length > LONGEST_WORD || !/[a-z]/.test(piece)) return parts;

  const decode = (text: string): string => text.replace(/[^a-z]/g, (c) => LOOK_ALIKES[c] ?? c);
  const decoded = decode(piece);
  const known = /[*#]/.test(piece)
    ? vocabulary.masked.find((word) => fitsMask(word, decoded))
    : [decoded, decode(piece.replaceAll('1', 'l'))].find((word) => vocabulary.has(word));
  if (known !== undefined && (known.length > 3 || /^[a-z]/.test(piece))) return [known];
  if (/^[a-z]+(?:[013457@][a-z]+){1,2}$/.test(piece)) return [decoded];
  return parts;
}

function fitsMask(word: string, mask: string): boolean {
  return (
    word.length === mask.length &&
    Array.from(mask).every((letter, at) => letter === word[at] || '*#'.includes(letter))
  );
}

/** Cuts letters that were typed one by one into as few known words as will do. */
export function regroup(letters: string, vocabulary: Vocabulary): string[] {
  const best = [{ cost: 0, start: 0, known: true }];
  for (let end = 1; end <= letters.length; end++) {
    let choice = { cost: (best[end - 1]?.cost ?? 0) + 1.5, start: end - 1, known: false };
    for (let start = Math.max(0, end - 14); start < end - 1; start++) {
      const cost = (best[start]?.cost ?? 0) + 1;
      if (cost < choice.cost && vocabulary.has(letters.slice(start, end))) {
        choice = { cost, start, known: true };
      }
    }
    best.push(choice);
  }

  const words: string[] = [];
  let unknown = '';
  for (let end = letters.length; end > 0;) {
    const { start = 0, known = false } = best[end] ?? {};
    if (known) {
      if (unknown) words.push(unknown);
      words.push(letters.slice(start, end));
    }
    unknown = known ? '' : letters.charAt(start) + unknown;
    end = start;
  }
  if (unknown) words.push(unknown);
  return words.reverse().flatMap((word) => respell(word, vocabulary));
}
