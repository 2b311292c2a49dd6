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
import { languageOf } from './lexicon';
import type { Weighed, Word } from './words';

/** A long text is judged in passages, so that kind words can't bury a cruel sentence. */
const PASSAGE_WORDS = 24;

const weights = new Int8Array(readFileSync(WEIGHTS_FILE));

function weigh(word: string, language: number): Weighed {
  const { topic, pairKey, features } = featuresOf(word, language);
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
    plain: Math.round(plain) | 0,
    withGroup: Math.round(withGroup) | 0,
    withYou: Math.round(withYou) | 0,
  };
}

/** How likely the worst passage of a text is to be abusive, from 0 to 1. */
export function classify(words: readonly Word[]): number {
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
function logitOf(words: readonly Word[], start: number, end: number): number {
  const language = languageOf(words, start, end);
  let plain = 0;
  let withGroup = 0;
  let withYou = 0;
  let namesGroup = false;
  let addressesReader = false;
  let previous = 0;
  let length = 0;
  for (let at = start + 1; at <= end; at++) {
    const read = words[at];
    if (!read || read.isPause) continue;
    const word = (read.weighed[language] ??= weigh(read.text, language));
    plain += word.plain + (weights[pairBucket(previous, word.pairKey)] ?? 0);
    withGroup += word.withGroup;
    withYou += word.withYou;
    namesGroup ||= word.topic === 'group';
    addressesReader ||= word.topic === 'you';
    previous = word.pairKey;
    length += 1;
  }
  const sum = plain + (namesGroup ? withGroup : 0) + (addressesReader ? withYou : 0);
  return PRIOR + sum * WEIGHT_UNIT * lengthScale(length);
}
