import { z } from 'zod';
import { memberText } from './fields';
import { BIO_LENGTH, FIRST_NAME_LENGTH, MAX_SOCIAL_LINKS } from './limits';
import { checkSocialLink, MAX_LINK_LENGTH, type LinkProblem } from './social-links';

const LINK_MESSAGES: Record<LinkProblem, string> = {
  not_https: 'must be an https link',
  not_an_address:
    'must be a whole web address, not a handle: instagram.com/name, or https://name.example',
  too_long: `allows at most ${MAX_LINK_LENGTH} characters`,
};

const socialLink = z
  .string()
  .describe('A web address. `https://` is added when it is missing.')
  .transform((typed, context) => {
    const { link, problem } = checkSocialLink(typed);
    if (problem) context.addIssue({ code: 'custom', message: LINK_MESSAGES[problem] });
    return link ?? z.NEVER;
  });

/** A name stands amid the app's own words, which a direction override would turn around. */
const firstName = memberText(FIRST_NAME_LENGTH).transform((name) =>
  name.replace(/\s+/g, ' ').replace(/[\p{Cc}\p{Bidi_Control}]/gu, ''),
);

export const profileRequest = z.object({
  firstName,
  bio: memberText(BIO_LENGTH).default(''),
  socialLinks: z
    .array(socialLink)
    .max(MAX_SOCIAL_LINKS)
    .transform((links) => [...new Set(links)])
    .default([]),
});
export type ProfileRequest = z.infer<typeof profileRequest>;

/** `GET /me/profile`. Until they are set, texts are empty and the photo is null. */
export const ownProfile = z.object({
  firstName: z.string(),
  bio: z.string(),
  socialLinks: z.array(z.string()),
  /** A path that needs the bearer token, and changes with the photo. */
  photoUrl: z.string().nullable(),
  /** Whether a newer photo waits for a moderator. */
  photoInReview: z.boolean(),
  /** The bio speaks of suicide, so the app shows where to get help. */
  help: z.boolean().optional(),
});
export type OwnProfile = z.infer<typeof ownProfile>;

/** The `cause` of a `photo_mismatch`. With `in_review`, a moderator will decide on the photo. */
export type MismatchCause = 'no_face' | 'two_faces' | 'other_face' | 'in_review';
