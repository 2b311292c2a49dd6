import type { create, get } from 'react-native-passkeys';

export type CreationOptions = Parameters<typeof create>[0];
export type RequestOptions = Parameters<typeof get>[0];

// The library throws as it loads where its native module is missing, so it loads only when used.
const library = () => import('react-native-passkeys');

// Both give null when the system's prompt ends without a passkey. To protect privacy, it doesn't
// say whether it was dismissed or found none.

export async function createPasskey(options: CreationOptions): Promise<object | null> {
  try {
    // The library answers an extension that a browser lacks with `alert`, and the server needs none.
    return await (await library()).create({ ...options, extensions: undefined });
  } catch {
    return null;
  }
}

export async function choosePasskey(options: RequestOptions): Promise<object | null> {
  try {
    return await (await library()).get({ ...options, extensions: undefined });
  } catch {
    return null;
  }
}
