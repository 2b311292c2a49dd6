import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import type { KeyValueStorage } from '../../storage/storage';
import type { AppThunk } from '../store';

// A phone may restart the app while its owner reads their mail, so the wait for a code is saved.
// Its token is no secret: anyone can get one for any address, and it opens nothing without the code.

interface AwaitedCode {
  email: string;
  codeToken: string;
}

const SAVED_CODE = 'awaitedCode';

export function saveAwaitedCode(storage: KeyValueStorage, code: AwaitedCode): Promise<void> {
  const until = Date.now() + SIGN_IN_CODE.minutes * 60_000;
  return storage.set(SAVED_CODE, { code, until }).catch(console.error);
}

export const readAwaitedCode =
  (): AppThunk<AwaitedCode | null> =>
  async (_dispatch, _getState, { storage }) => {
    const saved = await storage.get<{ code: AwaitedCode; until: number }>(SAVED_CODE);
    if (saved && saved.until > Date.now()) return saved.code;
    await storage.remove(SAVED_CODE);
    return null;
  };

export const forgetAwaitedCode =
  (): AppThunk =>
  (_dispatch, _getState, { storage }) =>
    storage.remove(SAVED_CODE).catch(console.error);
