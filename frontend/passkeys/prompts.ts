import type * as Passkeys from 'react-native-passkeys';
import type { CreationOptions, RequestOptions } from '../api/sign-in';

// The library throws as it loads where its native module is missing, so it loads only when used.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof Passkeys => require('react-native-passkeys');

// The library calls `alert` when a browser lacks an extension, and the server needs no extensions.
const NO_EXTENSIONS = { extensions: undefined };

/** Why a prompt gave no passkey. For privacy's sake, finding none looks like being dismissed. */
export type NoPasskey = 'dismissed' | 'exists' | 'failed';

// Browsers give the cause in an error's name, Android in its message, and iOS in its code. The
// library has no name for iOS's error 1006, which is a match with an excluded credential.
const EXISTS = /InvalidStateError|AuthorizationError\D+1006/;
const DISMISSED = /NotAllowedError|AbortError|User_?Cancelled|NoCredentials|Interrupted/i;

function causeOf({ name, code, message }: Error & { code?: string }): NoPasskey {
  const words = `${name} ${code} ${message}`;
  if (EXISTS.test(words)) return 'exists';
  if (DISMISSED.test(words)) return 'dismissed';
  console.warn(`The passkey prompt failed: ${words}`);
  return 'failed';
}

function outcomeOf(prompt: Promise<object | null>): Promise<object | NoPasskey> {
  return prompt.then((credential) => credential ?? 'dismissed', causeOf);
}

export function createPasskey(options: CreationOptions): Promise<object | NoPasskey> {
  return outcomeOf(library().create({ ...options, ...NO_EXTENSIONS }));
}

export function choosePasskey(options: RequestOptions): Promise<object | NoPasskey> {
  return outcomeOf(library().get({ ...options, ...NO_EXTENSIONS }));
}
