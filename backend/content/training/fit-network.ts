import { PRIOR, probabilityOf, type WordFeatures } from '../features';
import {
  HIDDEN_UNITS,
  LAYER_SIZE,
  networkLogit,
  TRAIT_ROWS,
  TRAIT_UNIT,
  traitRow,
  TRAITS,
  traitsOf,
  UNIT_SIZE,
} from '../network';
import { createDescent, lessons, toBytes, type Sample } from './samples';

const SMALLEST_ERROR = 0.002;
/** The layers sway with the latest samples, so their running mean is what is kept. */
const AVERAGED_STEPS = 30_000;

/** Fits the network by back-propagation, and gives the contents of its file. */
export function fitNetwork(samples: Sample[], random: () => number): Buffer {
  const table = Float32Array.from({ length: TRAIT_ROWS * TRAITS }, () => (random() - 0.5) / 10);
  const layers = Float32Array.from({ length: LAYER_SIZE }, () => random() - 0.4).fill(PRIOR, -1);
  const settled = layers.slice();
  const descendTable = createDescent(table, 0.15, 0.01);
  const descendLayers = createDescent(layers, 0.05, 1);
  const strongest = new Float32Array(TRAITS);
  const hidden = new Float32Array(HIDDEN_UNITS);
  const blame = new Float32Array(TRAITS);

  /** Fills `strongest`, and gives the word that each trait came from. */
  function pool(words: WordFeatures[]): WordFeatures[] {
    const sources: WordFeatures[] = [];
    strongest.fill(0);
    for (const word of words) {
      traitsOf(word.features, table).forEach((value, trait) => {
        if (value <= (strongest[trait] ?? 0)) return;
        strongest[trait] = value;
        sources[trait] = word;
      });
    }
    return sources;
  }

  /** Corrects one hidden unit, and passes its share of the error on to `blame`. */
  function correctUnit(start: number, output: number, error: number): void {
    const share = error * (layers[start + TRAITS + 1] ?? 0);
    descendLayers(start + TRAITS + 1, error * output);
    descendLayers(start + TRAITS, share);
    for (let trait = 0; trait < TRAITS; trait++) {
      blame[trait] = (blame[trait] ?? 0) + share * (layers[start + trait] ?? 0);
      descendLayers(start + trait, share * (strongest[trait] ?? 0));
    }
  }

  for (const { words, target, importance } of lessons(samples, random)) {
    const sources = pool(words);
    const error = (probabilityOf(networkLogit(strongest, layers, hidden)) - target) * importance;
    if (Math.abs(error) < SMALLEST_ERROR) continue;
    layers.forEach(
      (weight, at) =>
        (settled[at] = (settled[at] ?? 0) + (weight - (settled[at] ?? 0)) / AVERAGED_STEPS),
    );

    blame.fill(0);
    descendLayers(LAYER_SIZE - 1, error);
    hidden.forEach((output, unit) => output > 0 && correctUnit(unit * UNIT_SIZE, output, error));
    sources.forEach(({ features }, trait) => {
      for (const { bucket, value } of features)
        descendTable(traitRow(bucket) + trait, value * (blame[trait] ?? 0));
    });
  }
  return Buffer.concat(
    [settled, toBytes(table, TRAIT_UNIT)].map(({ buffer }) => Buffer.from(buffer)),
  );
}
