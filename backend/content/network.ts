// A small neural network. Each word has a few learned traits, a passage has the strongest of each,
// and one hidden layer scores those. Unlike a sum, this isn't diluted by the words around.
import type { WordFeatures } from './features';

/** The layers as floats, then the table of traits as bytes. */
export const NETWORK_FILE = new URL('./network.bin', import.meta.url);
export const TRAITS = 8;
export const TRAIT_ROWS = 1 << 17;
/** A stored trait is a whole number of these. */
export const TRAIT_UNIT = 1 / 48;
export const HIDDEN_UNITS = 16;
/** A hidden unit has a weight for each trait, then its bias, then its weight in the output. */
export const UNIT_SIZE = TRAITS + 2;
/** The output's bias comes last. */
export const LAYER_SIZE = HIDDEN_UNITS * UNIT_SIZE + 1;

/** Where a feature's traits start in the table. */
export function traitRow(bucket: number): number {
  return (bucket & (TRAIT_ROWS - 1)) * TRAITS;
}

export function traitsOf(
  features: WordFeatures['features'],
  table: Int8Array | Float32Array,
  unit = 1,
): number[] {
  const traits: number[] = [];
  for (let trait = 0; trait < TRAITS; trait++) {
    let sum = 0;
    for (const { bucket, value } of features) sum += value * (table[traitRow(bucket) + trait] ?? 0);
    traits.push(sum * unit);
  }
  return traits;
}

/** Leaves each hidden unit's output in `hidden`. */
export function networkLogit(
  traits: Float32Array,
  layers: Float32Array,
  hidden: Float32Array,
): number {
  let logit = layers[LAYER_SIZE - 1] ?? 0;
  for (let unit = 0; unit < HIDDEN_UNITS; unit++) {
    const start = unit * UNIT_SIZE;
    let sum = layers[start + TRAITS] ?? 0;
    for (let trait = 0; trait < TRAITS; trait++)
      sum += (layers[start + trait] ?? 0) * (traits[trait] ?? 0);
    const output = Math.max(0, sum);
    hidden[unit] = output;
    logit += output * (layers[start + TRAITS + 1] ?? 0);
  }
  return logit;
}
