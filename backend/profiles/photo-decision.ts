import type { MismatchCause } from '@bottle/protocol/profile';
import type { Mode } from '../platform/settings';
import { isSameFace, THRESHOLDS } from '../verification/decision';
import type { PhotoMeasurement } from '../verification/models/measurements';

export type Mismatch = Exclude<MismatchCause, 'in_review'>;

/**
 * Members made by the local controls have no template, and so no face to match. In production, one
 * whom a moderator passed without a template matches nothing.
 */
export function decidePhoto(
  { faces, nudity }: PhotoMeasurement,
  template: number[] | null,
  mode: Mode,
): 'accepted' | 'nudity' | Mismatch {
  if (nudity > THRESHOLDS.nudity) return 'nudity';
  if (!template) return mode === 'local' ? 'accepted' : 'other_face';

  const [face, second] = faces;
  if (!face) return 'no_face';
  if (second) return 'two_faces';
  return isSameFace(face.embedding, template) ? 'accepted' : 'other_face';
}
