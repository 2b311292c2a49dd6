import { BIO_LENGTH, FIRST_NAME_LENGTH, MAX_SOCIAL_LINKS } from '@bottle/protocol/limits';
import type { ProfileRequest } from '@bottle/protocol/profile';
import { checkSocialLink } from '@bottle/protocol/social-links';
import { checkText, measureText } from '@bottle/protocol/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../errors/failure';
import { useSaveProfileMutation } from '../../store/account/profile';
import { failureOf } from '../../store/server';

export const PROFILE_FIELDS = ['firstName', 'socialLinks', 'bio'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

type FieldError = string | Failure | null;

export interface ProfileForm {
  /** As typed, with one entry for each link field, empty or not. */
  typed: ProfileRequest;
  errors: { firstName: FieldError; bio: FieldError; socialLinks: FieldError[] };
  /** A failure that no one field is to blame for. */
  failure: Failure | null;
  /** The bio that was just sent speaks of ending one's life. */
  help: boolean;
  closeHelp: () => void;
  busy: boolean;
  changed: boolean;
  change: (changes: Partial<ProfileRequest>) => void;
  /** Shows what is wrong with these fields. True when nothing is. */
  check: (fields: readonly ProfileField[]) => boolean;
  /** Saves these fields and leaves the others as they are. Null when that didn't work. */
  save: (fields: readonly ProfileField[]) => Promise<{ help: boolean } | null>;
}

export function useProfileForm(
  initial: ProfileRequest,
  draft?: ProfileRequest | null,
): ProfileForm {
  const { t } = useTranslation('profile');
  const [saveProfile, { isLoading: busy, error, reset }] = useSaveProfileMutation();
  const failure = failureOf(error);
  // The next step may be saved before the cache has caught up with this one.
  const [saved, setSaved] = useState(initial);
  const [help, setHelp] = useState(false);
  const [tried, setTried] = useState<readonly ProfileField[]>([]);
  const [typed, setTyped] = useState<ProfileRequest>(
    () =>
      draft ?? {
        firstName: saved.firstName,
        bio: saved.bio,
        socialLinks: Array.from(
          { length: MAX_SOCIAL_LINKS },
          (_, at) => saved.socialLinks[at] ?? '',
        ),
      },
  );

  const name = checkText(typed.firstName, FIRST_NAME_LENGTH);
  const bio = checkText(typed.bio, BIO_LENGTH);
  const links = typed.socialLinks.map((link) =>
    measureText(link).length > 0 ? checkSocialLink(link) : null,
  );
  const clean: ProfileRequest = {
    firstName: name.text,
    bio: bio.text,
    socialLinks: [...new Set(links.flatMap((checked) => checked?.link ?? []))],
  };
  const invalid = {
    firstName: name.problem !== null,
    bio: bio.problem !== null,
    socialLinks: links.some((checked) => checked?.problem),
  };

  const errorOf = (field: ProfileField, problem: string | null | undefined): FieldError =>
    failure?.field === field ? failure : (tried.includes(field) && problem) || null;
  const textProblem = (problem: typeof name.problem, max: number): string | null =>
    problem && t(`textProblems.${problem}`, { max });

  function check(fields: readonly ProfileField[]): boolean {
    setTried(fields);
    return !fields.some((field) => invalid[field]);
  }

  return {
    typed,
    errors: {
      firstName: errorOf('firstName', textProblem(name.problem, FIRST_NAME_LENGTH.max)),
      bio: errorOf('bio', textProblem(bio.problem, BIO_LENGTH.max)),
      socialLinks: links.map(
        (checked) =>
          checked &&
          errorOf('socialLinks', checked.problem && t(`linkProblems.${checked.problem}`)),
      ),
    },
    failure: failure?.field ? null : failure,
    help,
    closeHelp: () => setHelp(false),
    busy,
    changed: PROFILE_FIELDS.some(
      (field) => invalid[field] || JSON.stringify(clean[field]) !== JSON.stringify(saved[field]),
    ),
    change(changes) {
      if (failure) reset();
      setTyped((before) => ({ ...before, ...changes }));
    },
    check,
    async save(fields) {
      if (busy || !check(fields)) return null;
      const from = (field: ProfileField): ProfileRequest =>
        fields.includes(field) ? clean : saved;
      const profile = {
        firstName: from('firstName').firstName,
        bio: from('bio').bio,
        socialLinks: from('socialLinks').socialLinks,
      };
      const { data: outcome, error: refusal } = await saveProfile(profile);
      setHelp(fields.includes('bio') && Boolean(outcome?.help ?? failureOf(refusal)?.help));
      if (outcome) setSaved(profile);
      return outcome ?? null;
    },
  };
}
