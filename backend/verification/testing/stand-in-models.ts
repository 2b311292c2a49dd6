// Stands in for the face models, on pictures that the tests draw. A face is a disc on a plain
// ground, and its colour says what the models would measure: red the person, green the age and blue
// the yaw. The steps between values are wide enough to survive JPEG and a browser's camera.
import sharp from 'sharp';
import type { Context } from '../../context/context';
import { lightOf } from '../models/light';
import type { Face, Measurement, Pixels } from '../models/measurements';
import { modelsOf } from '../models/model-thread';

const PEOPLE = 'abcde';
const YAW: Record<string, number> = { front: 0, left: -30, right: 30 };
const SCALE = { person: 50, age: 5, yaw: 3 };

/** One of five people, `a` to `e`, in a pose. Ages go in steps of five years. */
export function drawFace(person: string, pose = 'front', age = 30): Promise<Buffer> {
  const red = PEOPLE.indexOf(person) * SCALE.person;
  const blue = 128 + (YAW[pose] ?? 0) * SCALE.yaw;
  const svg = `<svg width="640" height="640">
    <rect width="640" height="640" fill="white"/>
    <circle cx="320" cy="320" r="200" fill="rgb(${red}, ${age * SCALE.age}, ${blue})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** A person following the steps. */
export function posing(person: string, steps: string[], age?: number): Promise<Buffer>[] {
  return steps.map((step) => drawFace(person, step, age));
}

/** Makes a server read drawn faces, and never start the real models. */
export function useStandInModels(context: Context): void {
  Object.assign(modelsOf(context), {
    measureFrames: async (frames: Pixels[]) => frames.map(measure),
    measurePhoto: async (photo: Pixels) => ({ ...measure(photo), nudity: 0 }),
  });
}

/** Each stretch of the middle row that differs from the ground is a face. */
function measure(picture: Pixels): Measurement {
  const { data, width, height } = picture;
  const row = (height >> 1) * width;
  const colourAt = (x: number) => [...data.subarray((row + x) * 3, (row + x + 1) * 3)];
  const ground = colourAt(0);
  const isFace = (x: number) =>
    colourAt(x).some((value, channel) => Math.abs(value - (ground[channel] ?? 0)) > 40);

  const marks = Array.from({ length: width }, (_, x) => (isFace(x) ? 'x' : ' ')).join('');
  const faces = [...marks.matchAll(/x{20,}/g)].map(({ index, 0: stretch }) =>
    faceOf(colourAt(index + (stretch.length >> 1))),
  );
  return { light: lightOf(picture), faces };
}

function faceOf([red = 0, green = 0, blue = 0]: number[]): Face {
  return {
    yaw: (blue - 128) / SCALE.yaw,
    age: Math.round(green / SCALE.age / 5) * 5,
    embedding: [Math.round(red / SCALE.person), 0.123456],
  };
}
