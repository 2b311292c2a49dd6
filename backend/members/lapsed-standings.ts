import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import { accountsOf, lockMailboxes } from './mailboxes';
import { GOOD_STANDING, mailboxStanding } from './standing';

/** Forgets what deleted accounts left behind, each part when its time is up. */
export async function dropLapsedStandings(context: Context): Promise<void> {
  for (;;) {
    const due = await context.db
      .selectFrom('standings')
      .select('user_id')
      .where('check_at', '<=', context.clock.now())
      .orderBy('check_at')
      .limit(1)
      .executeTakeFirst();
    if (!due) return;
    await transact(context, (tx) => dropLapsedParts(tx, due.user_id));
  }
}

async function dropLapsedParts(tx: Tx, memberId: string): Promise<void> {
  await lockMailboxes(tx, [memberId]);
  const kept = await tx.db
    .selectFrom('standings')
    .selectAll()
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  if (!kept) return;

  const update = tx.db.updateTable('standings').where('user_id', '=', memberId);
  const { month, nextMonth } = zurichDay(tx.now);
  const lapsesAt = daysAfter(kept.deleted_at, STANDING_KEPT_DAYS);
  if (kept.quota?.month === month) await update.set({ check_at: nextMonth }).execute();
  else if (tx.now < lapsesAt) await update.set({ quota: null, check_at: lapsesAt }).execute();
  else if (await isStillNeeded(tx, memberId)) {
    const standing = kept.status === 'banned' ? {} : GOOD_STANDING;
    await update.set({ ...standing, quota: null, face_declined: false, check_at: null }).execute();
  } else await forget(tx, memberId);
}

/** Whatever ends a block, a case or a sanction sets `check_at` again. */
async function isStillNeeded(tx: Tx, memberId: string): Promise<boolean> {
  const { rows } = await sql`
    select true from blocks where blocked_id in ${accountsOf(memberId)}
    union all
    select true from cases where subject_id in ${accountsOf(memberId)} and state in ('open', 'escalated')
    limit 1`.execute(tx.db);
  return rows.length > 0 || (await mailboxStanding(tx, memberId)).status !== 'active';
}

/** Has the next run look again at what a deleted account left behind. */
export async function recheckStanding({ db, now }: Tx, memberId: string): Promise<void> {
  await db
    .updateTable('standings')
    .set({ check_at: now })
    .where('user_id', '=', memberId)
    .execute();
}

/** Drops the hash, and with a mailbox's last one the link to its deleted accounts. */
async function forget({ db }: Tx, memberId: string): Promise<void> {
  await db.deleteFrom('standings').where('user_id', '=', memberId).execute();
  await sql`
    update users set mailbox_id = default
    where id in ${accountsOf(memberId)} and status = 'deleted'
      and not exists (select from standings where user_id in ${accountsOf(memberId)})`.execute(db);
}
