import { visitSeen } from '@bottle/protocol/text-characters';
import anyAscii from 'any-ascii';
import { confusablesMap } from 'confusables';
import { LARGE_NUMBER } from './languages/common';

/** Stands between sentences, and before and after every text. */
export const STOP = '.';
/** A comma, a colon, a bracket, a dash or a line break. A phrase passes over it, unless it asks for one. */
export const PAUSE = ',';
/** Stands for every typed laugh. */
export const LAUGH = 'haha';

export interface Vocabulary {
  has(word: string): boolean;
  /** Every way in which a known word ends, up to the whole word. */
  endings: ReadonlySet<string>;
  /** The words that people mask with a star, likeliest first. */
  masked: readonly string[];
}

export const YEAR_FORM = /^(?:19|20)\d\d$/;

const DATE = /^\d\d?\.\d\d?\.(\d{4})$/;
/** "F16" and "m15" give a sex and an age, and disguise no word. */
const LETTER_AND_AGE = /^[a-z]\d\d$/;
const ASCII = /^[ -~]*$/;
const TWENTY_OR_MORE = /^(?:[2-9]\d|[1-9]\d{2,}|\d{1,3}(?:[.,']\d{3})+)$/;
const PLAIN_WORD = /^[a-z]+$/i;
const NUMBER_OR_CODE = /^(?:[\d.,:']+|[\da-f]{4,})$/;
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\W?$/i;
const STRETCHED = /(.)\1\1/;
const LAUGHING =
  /^(?:[abm]?u?a?(?:h+[aei]+){2,}h*|(?:ah){2,}a?|l+o+l+z?|lmf?ao+|rofl|mdr+|x?ptdr+|xd+)$/;
const GRIN = /^(?:[:;=]-?[DPp)]+|\^\^)[.,!]*$/;
const LATIN_OR_SHARED = /[\p{Script=Latin}\p{Script=Common}]/u;
const EMOJI = /\p{Emoji_Presentation}|[\u2600-\u27bf\u{1f300}-\u{1f6ff}]/u;
/** An emoji's name, a number with its inner marks, a word with its disguises, or punctuation. */
const PIECE =
  /:[a-z_]{2,40}:|\d+(?:[.,:']\d+)+|[a-z\d@$](?:[a-z\d@$]|[*!#]{1,6}(?=[a-z]))*|[%,;:|()]|^[-/*]+$|[.!?]+/g;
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
const LONGEST_LIGATURE = 3;
const MOST_CHARACTERS_KEPT = 50_000;

const foldedCharacters = new Map<number, string>();

/** Lower-case ASCII, with look-alike letters of other scripts read as Latin and emoji by name. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  let output = '';
  visitSeen(text, (code) => {
    let folded = foldedCharacters.get(code);
    if (folded === undefined) {
      if (foldedCharacters.size === MOST_CHARACTERS_KEPT) foldedCharacters.clear();
      foldedCharacters.set(code, (folded = foldCharacter(String.fromCodePoint(code))));
    }
    output += folded;
  });
  return output.toLowerCase();
}

/** One at a time, since normalising a run of marks takes quadratic time. */
function foldCharacter(character: string): string {
  if (character === '€' || character === '£') return '$';
  if (EMOJI.test(character)) return ` ${anyAscii(character)} `;
  if (LATIN_OR_SHARED.test(character)) return anyAscii(character).slice(0, LONGEST_LIGATURE);
  // Spelling out other scripts would only make up words, some of them rude.
  return (
    confusablesMap.get(character) ?? confusablesMap.get(character.normalize('NFKD').charAt(0)) ?? ''
  );
}

/** The words in a run of characters without spaces, as the rules spell them. */
export function respell(typed: string, vocabulary: Vocabulary): string[] {
  if (PLAIN_WORD.test(typed)) return [unstretch(typed.toLowerCase(), vocabulary)];
  // Only its accent tells "exhausted" from "die!".
  if (/^crevé(?![a-z])/i.test(typed)) return respell(typed.replace(/é/i, 'ee'), vocabulary);
  if (UUID.test(typed)) return ['0'];
  if (GRIN.test(typed)) return [LAUGH];

  // A lone mark between letters is spacing or an abbreviation ("s.a.l.e", "z.B."), not punctuation.
  const folded = fold(typed).replace(/(?<![a-z])([a-z])[.,](?=[a-z](?![a-z]))/g, '$1 ');
  const words: string[] = [];
  for (const piece of folded.match(PIECE) ?? []) {
    if ('.!?'.includes(piece.charAt(0))) words.push(STOP);
    else if (/^(?:[,;:|()]|[-/*]+)$/.test(piece)) words.push(PAUSE);
    else if (piece.startsWith(':')) words.push(STOP, piece, STOP);
    else if (/^[a-z%]+$/.test(piece)) words.push(unstretch(piece, vocabulary));
    else if (NUMBER_OR_CODE.test(piece)) words.push(roundOff(piece));
    else for (const word of undisguise(piece, vocabulary)) words.push(word);
  }
  return words;
}

/** Only years and numbers under 20 keep their value. Times, decimals and codes all read as 0. */
function roundOff(number: string): string {
  const year = DATE.exec(number)?.[1] ?? number;
  if (YEAR_FORM.test(year)) return year;
  return TWENTY_OR_MORE.test(number) ? LARGE_NUMBER : number.length <= 2 ? number : '0';
}

function unstretch(word: string, vocabulary: Vocabulary): string {
  if (LAUGHING.test(word)) return LAUGH;
  if (!STRETCHED.test(word)) return word;
  const doubled = word.replace(/(.)\1{2,}/g, '$1$1');
  if (vocabulary.has(doubled)) return doubled;
  const single = word.replace(/(.)\1{2,}/g, '$1');
  return vocabulary.has(single) ? single : doubled;
}

/** Reads "s4lope" and "f*ck" as words, and parts "16ans" and "oui!non" into theirs. */
function undisguise(piece: string, vocabulary: Vocabulary): string[] {
  const parts = (piece.match(/[a-z]+|\d+|[$!]/g) ?? []).map((part) =>
    part === '!' ? STOP : /\d/.test(part) ? roundOff(part) : part,
  );
  if (/^2k\d\d$/.test(piece)) return [piece.replace('k', '0')];
  if (piece.length > LONGEST_WORD || !/[a-z]/.test(piece) || LETTER_AND_AGE.test(piece))
    return parts;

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
    for (let start = end - 2; start >= Math.max(0, end - 14); start--) {
      const word = letters.slice(start, end);
      if (!vocabulary.endings.has(word)) break;
      const cost = (best[start]?.cost ?? 0) + 1;
      const better = choice.known ? cost <= choice.cost : cost < choice.cost;
      if (better && vocabulary.has(word)) choice = { cost, start, known: true };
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
