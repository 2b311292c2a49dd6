import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '../features';
import { drawExamples, drawLetters, drawNoise } from './examples';
import { fitWeights } from './fit-weights';
import { readRows } from './public-rows';
import { respellRow } from './respelling';
import { toSample } from './samples';
import { drawEverydayWords } from './everyday-words';

const SEED = 2027;
/** Many abusive rows are in slang already. */
const RESPELLED_SHARE = { benign: 0.55, abusive: 0.25 };
const RESPELLED_WEIGHT = 0.5;

/** Marsaglia's xorshift, so that the same data always gives the same weights. */
function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

const random = seededRandom(SEED);
const publicRows = readRows('training');
const examples = drawExamples(random);
const written = [...publicRows, ...examples];
const respelled = written
  .filter(({ label }) => random() < RESPELLED_SHARE[label])
  .map((row) => respellRow(row, random));
const drawn = [...drawLetters(written, random), ...drawEverydayWords(random), ...drawNoise(random)];
const samples = [
  ...[...written, ...drawn].map((row) => toSample(row)),
  ...respelled.map((row) => toSample(row, RESPELLED_WEIGHT)),
];
writeFileSync(WEIGHTS_FILE, fitWeights(samples, random));
console.log(`Trained on ${publicRows.length} public rows and ${examples.length} examples.`);
