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
import { lessons, type Sample } from './samples';

const SMALLEST_ERROR = 0.004;
const RATE = 0.5;
/** Keeps a weight that is met once or twice from taking a full step. */
const CAUTION = 0.02;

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

/** Fits the logistic regression with AdaGrad, and rounds its weights to a byte each. */
export function fitWeights(samples: Sample[], random: () => number): Int8Array {
  const weights = new Float32Array(WEIGHT_COUNT);
  const squares = new Float32Array(WEIGHT_COUNT).fill(CAUTION);
  function descend(bucket: number, gradient: number): void {
    const square = (squares[bucket] ?? 0) + gradient * gradient;
    squares[bucket] = square;
    weights[bucket] = (weights[bucket] ?? 0) - (RATE * gradient) / Math.sqrt(square);
  }

  for (const { words, target, importance } of lessons(samples, random)) {
    let logit = PRIOR;
    visitFeatures(words, (bucket, value) => (logit += (weights[bucket] ?? 0) * value));
    const error = (probabilityOf(logit) - target) * importance;
    if (Math.abs(error) > SMALLEST_ERROR)
      visitFeatures(words, (bucket, value) => descend(bucket, error * value));
  }
  return Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_UNIT))),
  );
}
