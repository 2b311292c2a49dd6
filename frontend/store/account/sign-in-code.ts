import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import type { Routes } from '../../routes/routes';
import { fingerprint, type KeyValueStorage } from '../../storage/storage';
import type { AppThunk } from '../store';

// A phone may restart the app while its owner reads their mail, so the wait for a code is saved.
// Its token is no secret: anyone can get one for any address, and it opens nothing without the code.

type AwaitedCode = Routes['SignInCode'];

const AWAITED = 'awaitedCode';
/** Outlasts leaving the code screen, so it doesn't name the address. */
const tokenKey = (email: string): string => `codeToken.${fingerprint(email)}`;

export async function saveAwaitedCode(storage: KeyValueStorage, code: AwaitedCode): Promise<void> {
  const until = Date.now() + SIGN_IN_CODE.minutes * 60_000;
  await storage.set(AWAITED, { code, until }).catch(console.error);
  await storage.set(tokenKey(code.email), { code: code.codeToken, until }).catch(console.error);
}

async function readLive<Code>(storage: KeyValueStorage, key: string): Promise<Code | null> {
  const saved = await storage.get<{ code: Code; until: number }>(key);
  if (saved && saved.until > Date.now()) return saved.code;
  await storage.remove(key);
  return null;
}

export const readAwaitedCode =
  (): AppThunk<AwaitedCode | null> =>
  (_dispatch, _getState, { storage }) =>
    readLive(storage, AWAITED);

/** The token of the last code that this device asked for, while that code is good. */
export const readCodeToken =
  (email: string): AppThunk<string | null> =>
  (_dispatch, _getState, { storage }) =>
    readLive(storage, tokenKey(email));

export const forgetAwaitedCode =
  (): AppThunk =>
  (_dispatch, _getState, { storage }) =>
    storage.remove(AWAITED).catch(console.error);
