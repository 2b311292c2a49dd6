import { z } from 'zod';
import { BOTTLE_LANGUAGES, LANGUAGES } from './languages';

export const preferences = z.object({
  /** The language of mail and pushes. */
  language: z.enum(LANGUAGES),
  /** E-mails about what the member hasn't seen in the app. */
  mail: z.boolean(),
  /** Whether this session has a device that gets pushes. */
  push: z.boolean(),
  /** Bottles in these neither come to the member nor call them. Never the app's own language. */
  skippedLanguages: z.array(z.enum(BOTTLE_LANGUAGES)),
});
export type Preferences = z.infer<typeof preferences>;

const typedLanguage = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(BOTTLE_LANGUAGES, "must be the ISO 639-1 code of a bottle's language, such as de"));

export const preferencesChange = preferences
  .pick({ language: true, mail: true })
  .extend({ skippedLanguages: z.array(typedLanguage).max(BOTTLE_LANGUAGES.length) })
  .partial();
export type PreferencesChange = z.infer<typeof preferencesChange>;

export const device = z.object({
  pushToken: z.string().regex(/^[!-~]{1,512}$/, 'must be 1 to 512 visible ASCII characters'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof device>;
export type DevicePlatform = Device['platform'];
