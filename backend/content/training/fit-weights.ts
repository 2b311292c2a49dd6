import {
  BANKS,
  lengthScale,
  pairBucket,
  PRIOR,
  probabilityOf,
  WEIGHT_COUNT,
  WEIGHT_UNIT,
  type WordFeatures,
} from '../features';
import { createDescent, lessons, toBytes, type Sample } from './samples';

const SMALLEST_ERROR = 0.004;

function visitFeatures(
  words: WordFeatures[],
  visit: (bucket: number, value: number) => void,
): void {
  const banks = [
    BANKS.plain,
    ...(['group', 'you'] as const)
      .filter((topic) => words.some((word) => word.topic === topic))
      .map((topic) => BANKS[topic]),
  ];
  const scale = lengthScale(words.length);
  let previous = 0;
  for (const { pairKey, features } of words) {
    visit(pairBucket(previous, pairKey), scale);
    previous = pairKey;
    for (const { bucket, value } of features)
      for (const bank of banks) visit(bucket + bank, value * scale);
  }
}

/** Fits the logistic regression, and rounds its weights to a byte each. */
export function fitWeights(samples: Sample[], random: () => number): Int8Array {
  const weights = new Float32Array(WEIGHT_COUNT);
  const descend = createDescent(weights, 0.5, 0.02);
  for (const { words, target, importance } of lessons(samples, random)) {
    let logit = PRIOR;
    visitFeatures(words, (bucket, value) => (logit += (weights[bucket] ?? 0) * value));
    const error = (probabilityOf(logit) - target) * importance;
    if (Math.abs(error) > SMALLEST_ERROR)
      visitFeatures(words, (bucket, value) => descend(bucket, error * value));
  }
  return toBytes(weights, WEIGHT_UNIT);
}
