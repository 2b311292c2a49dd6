import { parentPort } from 'node:worker_threads';
import type { Tensor3D } from '@tensorflow/tfjs';
import { loadFaceFinder } from './faces';
import { lightOf } from './light';
import type { Measurement, ModelResults, ModelTask, Pixels } from './measurements';
import { loadNudityRater, type NudityRater } from './nudity';
import { tf } from './packages';

const findFaces = await loadFaceFinder();
let rateNudity: NudityRater | undefined;

async function asTensor<T>(pixels: Pixels, use: (picture: Tensor3D) => Promise<T>): Promise<T> {
  const picture = tf.tensor3d(Float32Array.from(pixels.data), [pixels.height, pixels.width, 3]);
  const result = await use(picture);
  picture.dispose();
  return result;
}

async function measure(pixels: Pixels): Promise<Measurement> {
  return { light: lightOf(pixels), faces: await asTensor(pixels, findFaces) };
}

async function perform(task: ModelTask): Promise<ModelResults[ModelTask['kind']]> {
  if (task.kind === 'photo') {
    rateNudity ??= await loadNudityRater();
    return { ...(await measure(task.photo)), nudity: await asTensor(task.photo, rateNudity) };
  }
  const measurements: Measurement[] = [];
  for (const frame of task.frames) measurements.push(await measure(frame));
  return measurements;
}

// A failure is left unhandled on purpose: it ends the thread, and the next task gets a clean one.
parentPort?.on('message', async (task: ModelTask) => parentPort?.postMessage(await perform(task)));
