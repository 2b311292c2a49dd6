import type { Scope, Tx } from '../context/transaction';
import { forgetAttempts } from './attempts';

/** Erases what signing in noted about an address. */
export async function eraseSignIns(tx: Tx, email: string): Promise<void> {
  await tx.db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
  await forgetAttempts(tx, email);
}

export async function dropExpiredSignIns({ db, now }: Scope): Promise<void> {
  for (const table of ['sign_in_codes', 'sign_in_attempts', 'passkey_challenges'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
