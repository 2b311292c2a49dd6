import type { Scope, Tx } from '../database/transaction';
import { forgetAttempts } from './attempts';

/** Erases every way into an account, and what signing in noted about its address. */
export async function eraseSignIn(tx: Tx, memberId: string, email: string): Promise<void> {
  for (const table of ['sessions', 'passkeys', 'passkey_challenges'] as const) {
    await tx.db.deleteFrom(table).where('user_id', '=', memberId).execute();
  }
  await tx.db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
  await forgetAttempts(tx, email);
  tx.disconnect(memberId);
}

export async function dropExpiredSignIns({ db, now }: Scope): Promise<void> {
  for (const table of ['sign_in_codes', 'sign_in_attempts', 'passkey_challenges'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}

/** Someone who stopped before the age gate, and whose last session has ended. */
export async function dropAbandonedDrafts({ db }: Scope): Promise<void> {
  await db
    .deleteFrom('users')
    .where('birth_date', 'is', null)
    .where('status', '=', 'active')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('sessions').select('id').whereRef('user_id', '=', 'users.id'))),
    )
    .execute();
}
