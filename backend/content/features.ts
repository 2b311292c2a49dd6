import type { Topic } from './languages/language';
import { topicOf } from './lexicon';
import { STOP } from './spelling';

export const WEIGHTS_FILE = new URL('./weights.bin', import.meta.url);
/** The log-odds of a text without words. Training holds it fixed. */
export const PRIOR = -2.5;
const BUCKETS = 1 << 20;
/** A stored weight is a whole number of these. */
export const WEIGHT_UNIT = 1 / 24;

/**
 * A word weighs differently in a text that names a group or speaks to the reader, so each of its
 * features has three neighbouring weights: the plain one and an addition for each case.
 */
export const BANKS = { plain: 0, group: 1, you: 2 } as const;
export const WEIGHT_COUNT = BUCKETS + BANKS.you;

export interface WordFeatures {
  topic: Topic | null;
  /** Stands for the word in pairs. Groups and insults are interchangeable there. */
  pairKey: number;
  features: { bucket: number; value: number }[];
}

const GRAM_LENGTHS = [3, 4, 5];
const LONGEST_WORD = 30;
/** Stray letters say little, so they don't get a whole word's say. */
const FEWEST_GRAMS = 8;
const WHOLE_WORD = 0.8;
const ANY_LANGUAGE = -1;
const INTERCHANGEABLE: (Topic | null)[] = ['group', 'slur', 'insult'];

function hash(language: number, text: string, start = 0, end = text.length): number {
  let value = 0x811c9dc5 ^ (language << 8);
  for (let at = start; at < end; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return (value ^ (value >>> 15)) & (BUCKETS - 1);
}

/** A word's features in one language: itself, its runs of three to five characters, and its topic. */
export function featuresOf(word: string, language: number): WordFeatures {
  if (word === STOP) return { topic: null, pairKey: 0, features: [] };
  if (/\d/.test(word)) return { topic: null, pairKey: 1, features: [] };

  const padded = ` ${word.slice(0, LONGEST_WORD)} `;
  const grams: number[] = [];
  for (const length of GRAM_LENGTHS) {
    for (let at = 0; at + length <= padded.length; at++)
      grams.push(hash(language, padded, at, at + length));
  }
  const share = 1 / Math.sqrt(Math.max(grams.length, FEWEST_GRAMS));
  const features = grams.map((bucket) => ({ bucket, value: share }));
  features.push({ bucket: hash(language, `=${word}`), value: WHOLE_WORD });

  const topic = topicOf(word, language);
  if (topic) features.push({ bucket: hash(ANY_LANGUAGE, `#${topic}`), value: 1 });
  return {
    topic,
    pairKey: hash(language, INTERCHANGEABLE.includes(topic) ? `#${topic}` : word),
    features,
  };
}

export function pairBucket(first: number, second: number): number {
  return (Math.imul(Math.imul(first, 0x9e3779b1) ^ second, 0x85ebca6b) >>> 12) & (BUCKETS - 1);
}

/** What a sum over this many words is multiplied by, so that length alone decides nothing. */
export function lengthScale(words: number): number {
  return 1 / Math.sqrt(words + 2);
}

export function probabilityOf(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
