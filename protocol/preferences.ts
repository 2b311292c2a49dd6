import { z } from 'zod';
import { LANGUAGES } from './languages';

export const preferences = z.object({
  /** The language of mail and pushes. */
  language: z.enum(LANGUAGES),
  /** E-mails about what the member hasn't seen in the app. */
  mail: z.boolean(),
  /** Whether this session has a device that gets pushes. */
  push: z.boolean(),
});
export type Preferences = z.infer<typeof preferences>;

export const preferencesChange = preferences.pick({ language: true, mail: true }).partial();
export type PreferencesChange = z.infer<typeof preferencesChange>;

export const device = z.object({
  pushToken: z.string().regex(/^[!-~]{1,512}$/, 'must be 1 to 512 visible ASCII characters'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof device>;
export type DevicePlatform = Device['platform'];
