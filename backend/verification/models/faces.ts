import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { io, Tensor3D, Tensor4D } from '@tensorflow/tfjs';
import type * as FaceApi from '@vladmandic/face-api';
import type * as HumanApi from '@vladmandic/human';
import type { Face } from './measurements';
import { besideEntry, require, tf } from './packages';

const CROP = { side: 150, eyesToMouth: 0.45, across: 0.5, down: 0.43 };
const MESH = { rightEye: [33, 133], leftEye: [362, 263], mouth: [61, 291, 13, 14] };
/** A face narrower than this share of the largest one is someone passing by. */
const BACKGROUND_FACE = 0.4;

export type FaceFinder = (picture: Tensor3D) => Promise<Face[]>;

/** Also starts TensorFlow's WebAssembly back end, which the other models then use. */
export async function loadFaceFinder(): Promise<FaceFinder> {
  const human = await loadHuman();
  const { nets }: typeof FaceApi = require('@vladmandic/face-api/dist/face-api.node-wasm.js');
  const weights = besideEntry('@vladmandic/face-api', '../model');
  await nets.faceRecognitionNet.loadFromDisk(weights);
  await nets.ageGenderNet.loadFromDisk(weights);

  async function describe(picture: Tensor3D, found: HumanApi.FaceResult): Promise<Face> {
    const crop = alignedCrop(picture, found.mesh);
    // face-api ships its own copy of TensorFlow's types.
    const input = crop as unknown as FaceApi.TNetInput;
    const embedding = (await nets.faceRecognitionNet.computeFaceDescriptor(input)) as Float32Array;
    const second = await nets.ageGenderNet.predictAgeAndGender(input);
    crop.dispose();
    if (found.age === undefined || !found.rotation) throw new Error('A face model gave no result');
    return {
      yaw: (found.rotation.angle.yaw * 180) / Math.PI,
      age: (found.age + (second as FaceApi.AgeAndGenderPrediction).age) / 2,
      embedding: [...embedding],
    };
  }

  return async (picture) => {
    const { face, error } = await human.detect(picture as unknown as HumanApi.Input);
    if (error) throw new Error(error);
    const widest = Math.max(...face.map(({ box }) => box[2]));
    const near = face.filter(({ box }) => box[2] >= widest * BACKGROUND_FACE);
    const faces: Face[] = [];
    for (const found of near.toSorted((a, b) => b.box[2] - a.box[2])) {
      faces.push(await describe(picture, found));
    }
    return faces;
  };
}

async function loadHuman(): Promise<HumanApi.Human> {
  const { Human }: typeof HumanApi = require(
    besideEntry('@vladmandic/human', 'human.node-wasm.js'),
  );
  // A router declines a URL by returning null, which its type leaves out.
  tf.io.registerLoadRouter(
    (url) => (String(url).startsWith('file:') ? modelOnDisk(String(url)) : null) as io.IOHandler,
  );
  const off = { enabled: false };
  const human = new Human({
    backend: 'wasm',
    wasmPath: besideEntry('@tensorflow/tfjs-backend-wasm', '/'),
    modelBasePath: pathToFileURL(besideEntry('@vladmandic/human', '../models/')).href,
    // Human reuses results between similar video frames. Ours come from different people.
    cacheSensitivity: 0,
    filter: off,
    body: off,
    hand: off,
    gesture: off,
    face: {
      detector: { rotation: false, maxDetected: 3, minConfidence: 0.4 },
      iris: off,
      emotion: off,
    },
  });
  await human.load();
  return human;
}

function modelOnDisk(url: string): io.IOHandler {
  const path = fileURLToPath(url);
  return {
    load: async () =>
      tf.io.getModelArtifactsForJSON(JSON.parse(await readFile(path, 'utf8')), async (groups) => {
        const files = groups.flatMap(({ paths }) => paths);
        const shards = await Promise.all(files.map((file) => readFile(join(dirname(path), file))));
        return [tf.io.getWeightSpecs(groups), new Uint8Array(Buffer.concat(shards)).buffer];
      }),
  };
}

/** The face as the embedding model was trained to see it: levelled on the eyes, at a set scale. */
function alignedCrop(picture: Tensor3D, mesh: HumanApi.Point[]): Tensor4D {
  const centre = (points: number[]): [number, number] => [
    points.reduce((sum, point) => sum + (mesh[point]?.[0] ?? NaN), 0) / points.length,
    points.reduce((sum, point) => sum + (mesh[point]?.[1] ?? NaN), 0) / points.length,
  ];
  const [rightX, rightY] = centre(MESH.rightEye);
  const [leftX, leftY] = centre(MESH.leftEye);
  const [mouthX, mouthY] = centre(MESH.mouth);

  // Sampled at twice the size and then averaged, since bilinear sampling alone aliases.
  const side = CROP.side * 2;
  const eyesToMouth = Math.hypot((rightX + leftX) / 2 - mouthX, (rightY + leftY) / 2 - mouthY);
  const scale = eyesToMouth / CROP.eyesToMouth / side;
  const roll = Math.atan2(leftY - rightY, leftX - rightX);
  const [cos, sin] = [Math.cos(roll) * scale, Math.sin(roll) * scale];
  const x = (rightX + leftX + mouthX) / 3 - side * (cos * CROP.across - sin * CROP.down);
  const y = (rightY + leftY + mouthY) / 3 - side * (sin * CROP.across + cos * CROP.down);

  return tf.tidy(() => {
    const batch = tf.expandDims<Tensor4D>(picture);
    const toSource = tf.tensor2d([[cos, -sin, x, sin, cos, y, 0, 0]]);
    const large = tf.image.transform(batch, toSource, 'bilinear', 'constant', 0, [side, side]);
    return tf.avgPool(large, 2, 2, 'valid');
  });
}
