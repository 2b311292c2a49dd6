import { regroup, respell, STOP, type Vocabulary } from './spelling';

const SLOTS = 1 << 16;
const LONGEST_REMEMBERED = 32;
const SPACED_OUT = 3;
const SPACE = 32;
const NEWLINE = 10;

interface Spelled {
  text: string;
}

/**
 * Makes a function that turns a text into its described words, between two stops.
 *
 * Respelling and describing a word is most of the check's work, and people keep using the same
 * words, so a table of fixed size remembers the outcome for whatever stood between two spaces.
 */
export function createReader<Word extends Spelled>(
  vocabulary: Vocabulary,
  describe: (word: string) => Word,
): (text: string) => Word[] {
  const remembered = new Array<{ typed: string; words: Word[] } | null>(SLOTS).fill(null);
  const stop = describe(STOP);
  const toWord = (word: string): Word => (word === STOP ? stop : describe(word));

  function recall(text: string, start: number, end: number, hash: number): Word[] {
    const slot = (hash ^ (hash >>> 16)) & (SLOTS - 1);
    const entry = remembered[slot];
    if (entry && standsAt(entry.typed, text, start, end)) return entry.words;

    const typed = text.slice(start, end);
    const words = respell(typed, vocabulary).map(toWord);
    if (typed.length <= LONGEST_REMEMBERED) remembered[slot] = { typed, words };
    return words;
  }

  function joinSpacedLetters(words: Word[]): Word[] {
    const joined: Word[] = [];
    let run: Word[] = [];
    for (const word of words) {
      if (word !== stop && word.text.length === 1) {
        run.push(word);
        continue;
      }
      const letters = run.map(({ text }) => text).join('');
      const spaced = run.length >= SPACED_OUT && /[a-z]/.test(letters);
      for (const each of spaced ? regroup(letters, vocabulary).map(toWord) : run) joined.push(each);
      joined.push(word);
      run = [];
    }
    return joined;
  }

  return (text) => {
    const words = [stop];
    let last = stop;
    let singles = 0;
    let spacedOut = false;
    let start = 0;
    let hash = 0;

    for (let at = 0; at <= text.length; at++) {
      const code = at < text.length ? text.charCodeAt(at) : NEWLINE;
      if (code > SPACE) {
        hash = Math.imul(hash ^ code, 0x01000193);
        continue;
      }
      if (at > start) {
        for (const word of recall(text, start, at, hash)) {
          if (word !== stop || last !== stop) words.push((last = word));
          singles = word !== stop && word.text.length === 1 ? singles + 1 : 0;
          spacedOut ||= singles === SPACED_OUT;
        }
      }
      start = at + 1;
      hash = 0;
    }
    if (last !== stop) words.push(stop);
    return spacedOut ? joinSpacedLetters(words) : words;
  };
}

function standsAt(typed: string, text: string, start: number, end: number): boolean {
  if (typed.length !== end - start) return false;
  for (let at = 0; at < typed.length; at++) {
    if (typed.charCodeAt(at) !== text.charCodeAt(start + at)) return false;
  }
  return true;
}
