import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '../features';
import { NETWORK_FILE } from '../network';
import { drawExamples, drawLetters, drawNoise } from './examples';
import { fitNetwork } from './fit-network';
import { fitWeights } from './fit-weights';
import { DATA_FOLDER, readPublicRows, readSources } from './public-rows';
import { respellRow } from './respelling';
import { toSample } from './samples';
import { drawEverydayWords } from './word-counts';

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
const publicRows = [
  ...readPublicRows(DATA_FOLDER).training,
  ...readSources(DATA_FOLDER, 'training'),
];
const examples = drawExamples(random);
const written = [...publicRows, ...examples];
const respelled = written
  .filter(({ label }) => random() < RESPELLED_SHARE[label])
  .map((row) => respellRow(row, random));
const drawn = [
  ...drawLetters(written, random),
  ...drawEverydayWords(DATA_FOLDER, random),
  ...drawNoise(random),
];
const samples = [
  ...[...written, ...drawn].map((row) => toSample(row)),
  ...respelled.map((row) => toSample(row, RESPELLED_WEIGHT)),
];
writeFileSync(WEIGHTS_FILE, fitWeights(samples, random));
writeFileSync(NETWORK_FILE, fitNetwork(samples, random));
console.log(`Trained on ${publicRows.length} public rows and ${examples.length} examples.`);
