import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '../features';
import { drawExamples, drawNoise } from './examples';
import { fit } from './fit';
import { DEFAULT_DATA_FOLDER, readPublicRows } from './public-rows';

const SEED = 2027;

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
const { training } = readPublicRows(process.argv[2] ?? DEFAULT_DATA_FOLDER);
const examples = drawExamples(random);
writeFileSync(WEIGHTS_FILE, fit([...training, ...examples, ...drawNoise(random)], random));
console.log(`Trained on ${training.length} public rows and ${examples.length} examples.`);
