import { ADULT_AGE } from '@bottle/protocol/limits';
import type { RetakeReason, VerificationStep } from '@bottle/protocol/verification';
import type { Face, Measurement } from './models/measurements';

export const THRESHOLDS = {
  /** Luma of the highlights, from 0 to 255. */
  light: 60,
  /** Degrees of yaw. A flat photo tilted before the camera reads as 10 at most. */
  straightBelow: 10,
  turnedFrom: 15,
  /** Euclidean distance between embeddings. */
  sameFace: 0.55,
  nudity: 0.5,
} as const;

export type Finding = 'passed' | 'underage' | 'different_faces' | 'steps_not_followed';

export type FaceDecision =
  | { finding: 'retake'; reason: RetakeReason }
  | { finding: Finding; estimatedAge: number; template: number[] };

/** Decides a face check from one measurement a step. */
export function decide(steps: VerificationStep[], measurements: Measurement[]): FaceDecision {
  const reason = measurements.map(flawOf).find((flaw) => flaw !== null);
  if (reason) return { finding: 'retake', reason };

  const faces = measurements.flatMap((measurement) => measurement.faces);
  const facing = (step: VerificationStep): Face[] => faces.filter((_, at) => steps[at] === step);
  const [reference] = facing('front');
  if (!reference || faces.length !== steps.length) throw new Error('Each step needs one frame');

  const estimatedAge = median(faces.map(({ age }) => age));
  const found = (finding: Finding): FaceDecision => ({
    finding,
    estimatedAge,
    template: reference.embedding,
  });

  // Age comes first: a child who also fumbles the steps must not simply get another try.
  if (estimatedAge < ADULT_AGE) return found('underage');
  if (!faces.every(({ embedding }) => isSameFace(embedding, reference.embedding))) {
    return found('different_faces');
  }

  // Some phones mirror their frames, so the two turns need only be opposite.
  const turned = (sign: number): boolean =>
    facing('left').every(({ yaw }) => -sign * yaw >= THRESHOLDS.turnedFrom) &&
    facing('right').every(({ yaw }) => sign * yaw >= THRESHOLDS.turnedFrom);
  const straight = facing('front').every(({ yaw }) => Math.abs(yaw) < THRESHOLDS.straightBelow);
  return found(straight && (turned(1) || turned(-1)) ? 'passed' : 'steps_not_followed');
}

export function isSameFace(a: number[], b: number[]): boolean {
  return Math.hypot(...a.map((value, at) => value - (b[at] ?? NaN))) <= THRESHOLDS.sameFace;
}

function flawOf({ light, faces }: Measurement): RetakeReason | null {
  if (light < THRESHOLDS.light) return 'too_dark';
  if (faces.length === 0) return 'no_face';
  return faces.length > 1 ? 'two_faces' : null;
}

function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}
