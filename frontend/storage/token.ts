import * as SecureStore from 'expo-secure-store';
import { createMemberStorage } from './storage';

const KEY = 'bottle.token';
const RETIRED_KEY = 'bottle.retired';
const ON_THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. Ordinary storage doesn't, so it vouches for the token. */
const SAVED_HERE = 'savedHere';
/** Version 0.1 left no such mark, but always saved the member. */
const SAVED_ME = 'me';

/** A token left by an earlier install is retired, since the phone may have changed hands. */
export async function readToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(KEY);
  if (token === null) return null;

  const storage = createMemberStorage(token);
  if (await storage.get(SAVED_HERE)) return token;
  if (await storage.get(SAVED_ME)) {
    await storage.set(SAVED_HERE, true).catch(console.error);
    return token;
  }
  await retireToken(token);
  await forgetToken(token);
  return null;
}

/** A phone has one window, so a sample member's token is kept like any other. */
export async function saveToken(
  token: string,
  _options: { thisWindowOnly: boolean },
): Promise<void> {
  await createMemberStorage(token).set(SAVED_HERE, true);
  await SecureStore.setItemAsync(KEY, token, ON_THIS_DEVICE);
}

export function forgetToken(_token: string): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}

/** Tokens that are kept only until the server has ended their sessions. */
export async function readRetiredTokens(): Promise<string[]> {
  return (await SecureStore.getItemAsync(RETIRED_KEY))?.split(' ') ?? [];
}

export function retireToken(token: string): Promise<void> {
  return editRetired((tokens) => [...tokens, token]);
}

/** A phone has no other window to sign out in. */
export function onRetiredElsewhere(
  _token: string,
  _listener: () => void,
  _until: AbortSignal,
): void {}

export function dropRetiredToken(token: string): Promise<void> {
  return editRetired((tokens) => tokens.filter((retired) => retired !== token));
}

let lastEdit = Promise.resolve();

/** The keychain can't list its keys, so the tokens share one, which is edited in turn. */
function editRetired(edit: (tokens: string[]) => string[]): Promise<void> {
  async function write(): Promise<void> {
    const tokens = edit(await readRetiredTokens());
    if (tokens.length === 0) await SecureStore.deleteItemAsync(RETIRED_KEY);
    else await SecureStore.setItemAsync(RETIRED_KEY, tokens.join(' '), ON_THIS_DEVICE);
  }
  lastEdit = lastEdit.then(write, write);
  return lastEdit;
}
