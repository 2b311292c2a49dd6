import { onWrittenElsewhere } from './other-windows';

const KEY = 'bottle.token';
/** A key each, so that two windows can't overwrite one another's. */
const RETIRED_PREFIX = 'bottle.retired.';

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
}

/** Sample members belong to one window, so that two windows can write to each other. */
export async function saveToken(
  token: string,
  options: { thisWindowOnly: boolean },
): Promise<void> {
  const thisWindowOnly = options.thisWindowOnly || sessionStorage.getItem(KEY) === token;
  (thisWindowOnly ? sessionStorage : localStorage).setItem(KEY, token);
}

/** Leaves alone a token that another window has saved since. */
export async function forgetToken(token: string): Promise<void> {
  for (const storage of [sessionStorage, localStorage]) {
    if (storage.getItem(KEY) === token) storage.removeItem(KEY);
  }
}

/** Tokens that are kept only until the server has ended their sessions. */
export async function readRetiredTokens(): Promise<string[]> {
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(RETIRED_PREFIX))
    .map((key) => key.slice(RETIRED_PREFIX.length));
}

export async function retireToken(token: string): Promise<void> {
  localStorage.setItem(RETIRED_PREFIX + token, '');
}

export function onRetiredElsewhere(token: string, listener: () => void, until: AbortSignal): void {
  onWrittenElsewhere(RETIRED_PREFIX + token, listener, until);
}

export async function dropRetiredToken(token: string): Promise<void> {
  localStorage.removeItem(RETIRED_PREFIX + token);
}
