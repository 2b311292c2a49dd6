import type { Tensor3D } from '@tensorflow/tfjs';
import type * as Nsfw from 'nsfwjs/core';
import { besideEntry, require } from './packages';

export type NudityRater = (picture: Tensor3D) => Promise<number>;

/** nsfwjs would `import()` its weights, which makes Node scan megabytes of text for exports. */
function bundled<T>(file: string): () => Promise<{ default: T }> {
  const path = besideEntry('nsfwjs', `../models/mobilenet_v2_mid/${file}.min.js`);
  return async () => ({ default: require(path) });
}

export async function loadNudityRater(): Promise<NudityRater> {
  const { load }: typeof Nsfw = require('nsfwjs/core');
  const model = await load('MobileNetV2Mid', {
    modelDefinitions: [
      {
        name: 'MobileNetV2Mid',
        options: { type: 'graph' },
        modelJson: bundled('model'),
        numOfWeightBundles: 2,
        weightBundles: [bundled('group1-shard1of2'), bundled('group1-shard2of2')],
      },
    ],
  });
  return async (picture) =>
    (await model.classify(picture))
      .filter(({ className }) => className === 'Porn' || className === 'Hentai')
      .reduce((sum, { probability }) => sum + probability, 0);
}
