import { z } from 'zod';

const verificationStep = z.enum(['front', 'left', 'right']);
export type VerificationStep = z.infer<typeof verificationStep>;

export const consentRequest = z.object({
  consent: z.literal(true, 'must be true: the face check needs explicit consent'),
});

export const verificationSteps = z.object({ steps: z.array(verificationStep) });
export type VerificationSteps = z.infer<typeof verificationSteps>;

export const framesAnswer = z.object({ verification: z.literal('pending') });

/** `GET /me/verification`. */
export const verificationStatus = z.object({ attemptsLeft: z.int() });
export type VerificationStatus = z.infer<typeof verificationStatus>;

/** `retake` in `GET /me`. With `interrupted` the fault was the server's. */
export type RetakeReason = 'no_face' | 'two_faces' | 'too_dark' | 'interrupted';

/** An error's `cause` when a file is refused, as a frame or as a profile photo. */
export type PictureCause = 'not_a_picture' | 'heic' | 'damaged' | 'file_size' | 'pixel_count';

/** An error's `cause` when readable frames are refused. */
export type FramesCause = 'no_steps' | 'replayed' | 'not_open';
