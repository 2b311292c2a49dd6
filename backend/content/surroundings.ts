import { CUES, type Cue } from './languages/language';
import type { ListedWord, Meaning } from './lexicon';
import type { Found } from './phrases';
import { LAUGH, PAUSE, STOP } from './spelling';

/** Where the cues stand, seen from one phrase. */
export interface Surroundings {
  /** The phrase's own words, without commas. */
  words(): string[];
  overlaps(cue: Cue): boolean;
  /** Overlaps the phrase, or ends right before it. */
  leadsIn(cue: Cue): boolean;
  follows(cue: Cue): boolean;
  earlierInSentence(cue: Cue): boolean;
  inSentence(cue: Cue): boolean;
  near(cue: Cue): boolean;
  inText(cue: Cue): boolean;
  /** Laughs and emoji aside, how many words the rest of the text has. */
  otherWords(): number;
}

/** Words, on either side. A game in one paragraph doesn't excuse a threat in the next. */
const NEAR = 14;

const BITS = Object.fromEntries(CUES.map((cue, at) => [cue, 1 << at])) as Record<Cue, number>;

const isSaid = ({ text }: ListedWord): boolean => text !== LAUGH && /^\w/.test(text);

/** Makes a function that gives the surroundings of the words from `start` up to `end`. */
export function surroundingsIn(
  words: readonly ListedWord[],
  found: readonly Found<Meaning>[],
): (start: number, end: number) => Surroundings {
  const cuesAt = words.map(() => 0);
  let cuesInText = 0;
  for (const { meaning, start, end } of found) {
    if (typeof meaning !== 'string') continue;
    cuesInText |= BITS[meaning];
    for (let at = start; at < end; at++) cuesAt[at] = (cuesAt[at] ?? 0) | BITS[meaning];
  }

  function between(cue: Cue, start: number, end: number): boolean {
    const bit = cuesInText & BITS[cue];
    for (let at = Math.max(0, start); bit && at < Math.min(end, words.length); at++) {
      if ((cuesAt[at] ?? 0) & bit) return true;
    }
    return false;
  }

  function stopFrom(from: number, step: 1 | -1): number {
    let at = from;
    while (Math.abs(at - from) < NEAR && (words[at]?.text ?? STOP) !== STOP) at += step;
    return at;
  }

  const said = words.filter(isSaid).length;
  return (start, end) => ({
    words: () => words.slice(start, end).flatMap(({ text }) => (text === PAUSE ? [] : [text])),
    overlaps: (cue) => between(cue, start, end),
    leadsIn: (cue) => between(cue, /^\w/.test(words[start]?.text ?? '') ? start - 1 : start, end),
    follows: (cue) => between(cue, end, end + 1),
    earlierInSentence: (cue) => between(cue, stopFrom(start, -1), start + 1),
    inSentence: (cue) => between(cue, stopFrom(start, -1), stopFrom(end - 1, 1)),
    near: (cue) => between(cue, start - NEAR, end + NEAR),
    inText: (cue) => (cuesInText & BITS[cue]) !== 0,
    otherWords: () => said - words.slice(start, end).filter(isSaid).length,
  });
}
