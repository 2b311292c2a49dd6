import type { VerificationStep } from '@bottle/protocol/verification';
import type { Generated } from 'kysely';

/** A frame's step, the photo that was sent, or the photo that it would replace. */
export type PictureLabel = VerificationStep | 'new_photo' | 'current_photo';

declare module '../database/tables' {
  interface Tables {
    face_checks: {
      user_id: string;
      consented_at: Date;
      steps: VerificationStep[] | null;
      failed_attempts: Generated<number>;
      spent_frames: Generated<string[]>;
      template: Buffer | null;
    };
    face_attempts: {
      id: Generated<string>;
      user_id: string;
      steps: VerificationStep[];
      created_at: Date;
    };
    face_frames: { attempt_id: string; position: number; picture: Buffer };
    case_pictures: { case_id: string; position: number; label: PictureLabel; picture: Buffer };
  }
}
