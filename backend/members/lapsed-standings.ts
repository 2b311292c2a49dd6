import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { daysAfter, zurichDay } from '../platform/calendar';
import { accountsOf, lockPeople } from './mailboxes';
import { GOOD_STANDING, personStanding, SANCTION_HOLDS_PAST_90_DAYS } from './standing';

/** Forgets what members left behind at a mailbox, each part when its time is up. */
export async function dropLapsedStandings(context: Context): Promise<void> {
  for (;;) {
    const due = await context.db
      .selectFrom('standings')
      .select(['address_hash', 'user_id'])
      .where('check_at', '<=', context.clock.now())
      .orderBy('check_at')
      .limit(1)
      .executeTakeFirst();
    if (!due) return;
    await transact(context, (tx) => dropLapsedParts(tx, due.address_hash, due.user_id));
  }
}

async function dropLapsedParts(tx: Tx, hash: string, memberId: string): Promise<void> {
  await lockPeople(tx, [memberId]);
  const kept = await tx.db
    .selectFrom('standings')
    .select(['quota', 'left_at', SANCTION_HOLDS_PAST_90_DAYS.as('sanctioned')])
    .where('address_hash', '=', hash)
    .executeTakeFirst();
  if (!kept) return;

  const update = tx.db.updateTable('standings').where('address_hash', '=', hash);
  const { month, nextMonth } = zurichDay(tx.now);
  const lapsesAt = daysAfter(kept.left_at, STANDING_KEPT_DAYS);
  if (kept.quota?.month === month) await update.set({ check_at: nextMonth }).execute();
  else if (tx.now < lapsesAt) await update.set({ quota: null, check_at: lapsesAt }).execute();
  else if (await isHashNeeded(tx, memberId)) {
    const standing = kept.sanctioned ? {} : GOOD_STANDING;
    await update.set({ ...standing, quota: null, face_declined: false, check_at: null }).execute();
  } else await tx.db.deleteFrom('standings').where('address_hash', '=', hash).execute();
}

/** The row is kept while a block, a case or a sanction needs it. Ending one sets `check_at` again. */
async function isHashNeeded(tx: Tx, memberId: string): Promise<boolean> {
  const { rows } = await sql`
    select true from blocks where blocked_id in ${accountsOf(memberId)}
    union all
    select true from cases where subject_id in ${accountsOf(memberId)} and state in ('open', 'escalated')
    limit 1`.execute(tx.db);
  return rows.length > 0 || (await personStanding(tx, memberId)).status !== 'active';
}

/** Has the next run of the job look again at what this person left behind. */
export async function recheckStanding({ db, now }: Tx, memberId: string): Promise<void> {
  await db
    .updateTable('standings')
    .set({ check_at: now })
    .where('user_id', 'in', accountsOf(memberId))
    .execute();
}
