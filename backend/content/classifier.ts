import { readFileSync } from 'node:fs';
import {
  BANKS,
  featuresOf,
  lengthScale,
  pairBucket,
  PRIOR,
  probabilityOf,
  WEIGHT_UNIT,
  WEIGHTS_FILE,
} from './features';
import type { Topic } from './languages/language';
import { STOP } from './spelling';

export interface WeighedWord {
  topic: Topic | null;
  pairKey: number;
  endsSentence: boolean;
  plain: number;
  withGroup: number;
  withYou: number;
}

/** A long text is judged in passages, so that kind words can't bury a cruel sentence. */
const PASSAGE_WORDS = 24;

const weights = new Int8Array(readFileSync(WEIGHTS_FILE));

export function weigh(word: string): WeighedWord {
  const { topic, pairKey, features } = featuresOf(word);
  let plain = 0;
  let withGroup = 0;
  let withYou = 0;
  for (const { bucket, value } of features) {
    plain += value * (weights[bucket + BANKS.plain] ?? 0);
    withGroup += value * (weights[bucket + BANKS.group] ?? 0);
    withYou += value * (weights[bucket + BANKS.you] ?? 0);
  }
  // Whole numbers are stored inside the object, where fractions would each be a pointer to follow.
  return {
    topic,
    pairKey,
    endsSentence: word === STOP,
    plain: Math.round(plain) | 0,
    withGroup: Math.round(withGroup) | 0,
    withYou: Math.round(withYou) | 0,
  };
}

/** How likely the worst passage of a text is to be abusive, from 0 to 1. */
export function classify(words: readonly WeighedWord[]): number {
  let worst = -Infinity;
  for (let start = 0, end = 1; end < words.length; end++) {
    const full = end - start >= PASSAGE_WORDS && words.length - end > PASSAGE_WORDS / 3;
    if (end === words.length - 1 || (full && words[end]?.endsSentence)) {
      worst = Math.max(worst, logitOf(words, start, end));
      start = end;
    }
  }
  return probabilityOf(worst);
}

/** The passage runs from the stop at `start` to the stop at `end`. */
function logitOf(words: readonly WeighedWord[], start: number, end: number): number {
  let plain = 0;
  let withGroup = 0;
  let withYou = 0;
  let namesGroup = false;
  let addressesReader = false;
  let previous = words[start]?.pairKey ?? 0;
  for (let at = start + 1; at <= end; at++) {
    const word = words[at];
    if (!word) break;
    plain += word.plain + (weights[pairBucket(previous, word.pairKey)] ?? 0);
    withGroup += word.withGroup;
    withYou += word.withYou;
    namesGroup ||= word.topic === 'group';
    addressesReader ||= word.topic === 'you';
    previous = word.pairKey;
  }
  const sum = plain + (namesGroup ? withGroup : 0) + (addressesReader ? withYou : 0);
  return PRIOR + sum * WEIGHT_UNIT * lengthScale(end - start);
}
