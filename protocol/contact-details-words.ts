import { WORD_FILTER } from './contact-details-word-filter';

/** Endings that make a word of anything, so the filter needn't hold such words. */
export const WORD_ENDING =
  /..(?:ing|[^e]ed|less|ness|ous|ful|ment|mente|tions?|[ai]bles?|iques?|euse|[st]i(?:f|ve)|phage|eux|[gtv]end|lich|isch|iert|ung|keit|ig|zione|issim[oa]|os[oa]|ato)$/;
const PREFIX = /^(?:in|un|non|ur|over|super|hyper|mega)(?=...)/;
/** What people type and subtitles lack. */
const SLANG =
  /^(?:(?:[ah]|he|hi)+|lol|lmao|mdr+|ptdr|stp|svp|pls|plz|tbh|btw|tho|asap|atm|meh|cringey?|laggy|glitchy|buggy|boomers?|relou|chelou|osef|bof|perso|reels?|memes?|stories|nod|nid|nume|gsperrt|gloscht|tmrw?|cmq)$/;

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BITS_A_WORD = 6;

/** The bits that stand for a word in a Bloom filter of this size. */
export function bitsOf(word: string, size: number): number[] {
  let hash = 0x811c9dc5;
  for (let at = 0; at < word.length; at++) hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
  const bits: number[] = [];
  while (bits.length < BITS_A_WORD) {
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    bits.push((hash >>> 0) % size);
  }
  return bits;
}

function isListed(word: string): boolean {
  return bitsOf(word, WORD_FILTER.length * 6).every(
    (bit) => BASE64.indexOf(WORD_FILTER.charAt(Math.floor(bit / 6))) & (32 >> (bit % 6)),
  );
}

/** Whether plain letters are an everyday word in one of the four languages, and not a name. */
export function isWord(letters: string): boolean {
  const word = letters.replace(/(.)\1{2,}/g, '$1');
  return (
    WORD_ENDING.test(word) ||
    SLANG.test(word) ||
    isListed(word) ||
    isListed(word.replace(PREFIX, ''))
  );
}
