import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { mailboxOf } from '../members/mailboxes';
import { forgetAttempts } from './attempts';

/** Erases what signing in noted about an address, under any spelling. */
export async function eraseSignIns(tx: Tx, email: string): Promise<void> {
  const mailbox = await mailboxOf(tx, email);
  await sql`delete from sign_in_codes where mailbox_of(email) = ${mailbox}`.execute(tx.db);
  await forgetAttempts(tx, mailbox);
}

export async function dropExpiredSignIns({ db, now }: Scope): Promise<void> {
  for (const table of ['sign_in_codes', 'sign_in_attempts', 'passkey_challenges'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
