import * as SecureStore from 'expo-secure-store';

const KEY = 'bottle.token';

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

/** A phone has one window, so a sample member's token is kept like any other. */
export function saveToken(token: string, _options: { thisWindowOnly: boolean }): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function forgetToken(_token: string): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
