const KEY = 'bottle.token';

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
}

/** Sample members belong to one window, so that two windows can write to each other. */
export async function saveToken(
  token: string,
  options: { thisWindowOnly: boolean },
): Promise<void> {
  (options.thisWindowOnly ? sessionStorage : localStorage).setItem(KEY, token);
}

/** Leaves alone a token that another window has saved since. */
export async function forgetToken(token: string): Promise<void> {
  for (const storage of [sessionStorage, localStorage]) {
    if (storage.getItem(KEY) === token) storage.removeItem(KEY);
  }
}
