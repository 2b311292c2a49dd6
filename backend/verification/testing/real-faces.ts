// Photographs for the real models. They aren't part of the repository.
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../../../shared/faces', import.meta.url));

export const HAS_REAL_FACES = existsSync(FOLDER);

export function realFace(name: string): Buffer {
  return readFileSync(`${FOLDER}/${name}.jpg`);
}

/** One of the four composite people, `a` to `d`, following the steps. */
export function realPoses(person: string, steps: string[]): Buffer[] {
  return steps.map((step) => realFace(`composite-${person}-${step}`));
}
