import { randomInt } from 'node:crypto';
import type { VerificationStep } from '@bottle/protocol/verification';

/** Two straight frames and both turns, never asking for the same pose twice in a row. */
const ORDERS: VerificationStep[][] = [
  ['front', 'left', 'front', 'right'],
  ['front', 'right', 'front', 'left'],
  ['front', 'left', 'right', 'front'],
  ['front', 'right', 'left', 'front'],
  ['left', 'front', 'right', 'front'],
  ['right', 'front', 'left', 'front'],
];

export const STEP_COUNT = 4;

export function pickSteps(): VerificationStep[] {
  return ORDERS[randomInt(ORDERS.length)] ?? [];
}
