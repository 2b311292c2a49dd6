import type * as Passkeys from 'react-native-passkeys';
import type { CreationOptions, RequestOptions } from '../api/sign-in';

// The library throws as it loads where its native module is missing, so it loads only when used.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof Passkeys => require('react-native-passkeys');

// It answers an extension that a browser lacks with `alert`, and the server needs none.
const NO_EXTENSIONS = { extensions: undefined };

// For privacy's sake, a system doesn't say whether its prompt was dismissed or found no passkey.
const nothing = () => null;

export function createPasskey(options: CreationOptions): Promise<object | null> {
  return library()
    .create({ ...options, ...NO_EXTENSIONS })
    .catch(nothing);
}

export function choosePasskey(options: RequestOptions): Promise<object | null> {
  return library()
    .get({ ...options, ...NO_EXTENSIONS })
    .catch(nothing);
}
