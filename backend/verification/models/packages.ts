import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type * as Tf from '@tensorflow/tfjs';

/** The model libraries' Node builds are CommonJS, and must all share one TensorFlow engine. */
export const require = createRequire(import.meta.url);

export const tf: typeof Tf = require('@tensorflow/tfjs');

/** A path relative to a package's entry file, since `exports` maps hide weights and builds. */
export function besideEntry(name: string, path: string): string {
  return join(dirname(require.resolve(name)), path);
}
