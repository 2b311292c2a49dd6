import { PAUSE, regroup, respell, STOP, type Vocabulary } from './spelling';

const SLOT_BITS = 16;
/** A key is a length, then the characters as typed. */
const KEY_LENGTH = 32;
/** Three letters in a row are ordinary: "I'm a", "il n'y a". */
const SPACED_OUT = 4;
/** V8 copies shorter substrings by itself. */
const SHORTEST_SLICE = 13;
const SPACE = 32;
const LINE_BREAK = 10;
const MOST_WORDS_KEPT = 1 << SLOT_BITS;

export interface Spelled {
  text: string;
  /** One letter long, and so perhaps part of a word that was spaced out. */
  isLetter: boolean;
}

/**
 * Makes a function that turns a text into its described words, between two stops.
 *
 * Respelling and describing a word is most of the check's work, and people keep using the same
 * words, so a table of fixed size remembers the outcome for whatever stood between two spaces.
 */
export function createReader<Word extends Spelled>(
  vocabulary: Vocabulary,
  describe: (word: Spelled) => Word,
): (text: string) => Word[] {
  const keys = new Uint16Array(KEY_LENGTH << SLOT_BITS);
  const remembered = new Array<Word[] | null>(1 << SLOT_BITS).fill(null);
  const stop = describe({ text: STOP, isLetter: false });
  const pause = describe({ text: PAUSE, isLetter: false });
  const described = new Map<string, Word>();

  function toWord(text: string): Word {
    if (text === STOP) return stop;
    if (text === PAUSE) return pause;
    let word = described.get(text);
    if (!word) {
      // A copy, since a slice would keep the whole message that it came from in memory.
      const own =
        text.length < SHORTEST_SLICE ? text : Buffer.from(text.slice(0, 2 * KEY_LENGTH)).toString();
      word = describe({ text: own, isLetter: /^[a-z]$/.test(own) });
      if (described.size === MOST_WORDS_KEPT) described.clear();
      described.set(own, word);
    }
    return word;
  }

  function recall(text: string, start: number, end: number, slot: number): Word[] {
    const length = end - start;
    const key = slot * KEY_LENGTH;
    let same = keys[key] === length;
    for (let at = 0; same && at < length; at++) {
      same = keys[key + 1 + at] === text.charCodeAt(start + at);
    }
    const known = same && remembered[slot];
    if (known) return known;

    const words = respell(text.slice(start, end), vocabulary).map(toWord);
    if (length < KEY_LENGTH) {
      keys[key] = length;
      for (let at = 0; at < length; at++) keys[key + 1 + at] = text.charCodeAt(start + at);
      remembered[slot] = words;
    }
    return words;
  }

  function joinSpacedLetters(words: Word[]): Word[] {
    const joined: Word[] = [];
    let run: Word[] = [];
    for (const word of words) {
      if (word.isLetter) {
        run.push(word);
        continue;
      }
      const letters = run.map(({ text }) => text).join('');
      const spaced = run.length >= SPACED_OUT;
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

    // Looked up once, since V8 is slow to do so in a loop that has met several kinds of string.
    const { length } = text;
    const { charCodeAt } = String.prototype;
    for (let at = 0; at <= length; at++) {
      const code = at < length ? charCodeAt.call(text, at) : SPACE;
      if (code > SPACE) {
        hash = Math.imul(hash ^ code, 0x9e3779b1);
        continue;
      }
      if (at > start) {
        for (const word of recall(text, start, at, hash >>> (32 - SLOT_BITS))) {
          const repeats =
            word === stop ? last === stop : word === pause && (last === stop || last === pause);
          if (!repeats) words.push((last = word));
          singles = word.isLetter ? singles + 1 : 0;
          spacedOut ||= singles === SPACED_OUT;
        }
      }
      if (code === LINE_BREAK && last !== stop && last !== pause && !last.isLetter)
        words.push((last = pause));
      start = at + 1;
      hash = 0;
    }
    if (last !== stop) words.push(stop);
    return spacedOut ? joinSpacedLetters(words) : words;
  };
}
