import {
  BANKS,
  featuresOf,
  lengthScale,
  pairBucket,
  PRIOR,
  probabilityOf,
  WEIGHT_COUNT,
  WEIGHT_UNIT,
} from '../features';
import { createReader } from '../reader';
import { vocabulary } from '../rules';
import { isOrdinary, type Row } from './public-rows';

const EPOCHS = 8;
const LEARNING_RATE = 0.5;
/** Keeps a feature that is seen once or twice from taking a full step. */
const CAUTION = 0.02;
/** The share of features hidden at each step, so that no one word carries a sentence. */
const DROPOUT = 0.3;

interface Sample {
  buckets: Int32Array;
  values: Float32Array;
  target: number;
  importance: number;
}

const read = createReader(vocabulary, (word) => ({ ...word, ...featuresOf(word.text) }));

/** Harmless rows from abuse corpora are often rude, or mislabelled, by a dating app's standard. */
function importanceOf(row: Row): number {
  if (row.source === 'examples') return row.label === 'benign' ? 2.5 : 1.5;
  if (isOrdinary(row) || row.source === 'noise') return 1.5;
  if (row.label === 'abusive') return row.source.startsWith('hatecheck') ? 0.5 : 1;
  return /^(?:mlma|gahd)/.test(row.source) ? 0.2 : 0.5;
}

function toSample(row: Row): Sample {
  const words = read(row.text);
  const banks = [
    BANKS.plain,
    ...(['group', 'you'] as const)
      .filter((topic) => words.some((word) => word.topic === topic))
      .map((topic) => BANKS[topic]),
  ];
  const entries = words.flatMap((word, at) => {
    const previous = words[at - 1];
    if (!previous) return [];
    return [
      { bucket: pairBucket(previous.pairKey, word.pairKey), value: 1 },
      ...banks.flatMap((bank) =>
        word.features.map(({ bucket, value }) => ({ bucket: bucket + bank, value })),
      ),
    ];
  });
  const scale = lengthScale(words.length - 1);
  return {
    buckets: Int32Array.from(entries, ({ bucket }) => bucket),
    values: Float32Array.from(entries, ({ value }) => value * scale),
    target: row.label === 'abusive' ? 1 : 0,
    importance: importanceOf(row),
  };
}

/** Fits a logistic regression by AdaGrad, and rounds its weights to a byte each. */
export function fit(rows: Row[], random: () => number): Int8Array {
  const samples = rows.map(toSample);
  const weights = new Float32Array(WEIGHT_COUNT);
  const squares = new Float32Array(WEIGHT_COUNT).fill(CAUTION);

  function learn({ buckets, values, target, importance }: Sample): void {
    const kept = values.map((value) => (random() < DROPOUT ? 0 : value / (1 - DROPOUT)));
    let logit = PRIOR;
    buckets.forEach((bucket, at) => (logit += (weights[bucket] ?? 0) * (kept[at] ?? 0)));
    const error = (probabilityOf(logit) - target) * importance;
    buckets.forEach((bucket, at) => {
      const gradient = error * (kept[at] ?? 0);
      const square = (squares[bucket] ?? 0) + gradient * gradient;
      squares[bucket] = square;
      weights[bucket] = (weights[bucket] ?? 0) - (LEARNING_RATE * gradient) / Math.sqrt(square);
    });
  }

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const shuffled = samples.map((sample) => ({ sample, order: random() }));
    for (const { sample } of shuffled.sort((a, b) => a.order - b.order)) learn(sample);
  }
  return Int8Array.from(weights, (weight) =>
    Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_UNIT))),
  );
}
