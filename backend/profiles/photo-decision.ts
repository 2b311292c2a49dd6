import type { MismatchCause } from '@bottle/protocol/profile';
import type { Mode } from '../platform/settings';
import { isSameFace, THRESHOLDS } from '../verification/decision';
import type { PhotoMeasurement } from '../verification/models/measurements';

export type Mismatch = Exclude<MismatchCause, 'in_review'>;

/**
 * Only members made by the local controls have no template, and so no face to match. Production
 * has no such members, and would match nothing against one.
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
