import { WATCH } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { dropNotices } from '../notices/notices';

// A watch that ends keeps its row until its day is over, so that turning it on again earns no
// second call that day.

/** Spelled out, so that the planner can match the `watches_ending` index. */
export const WATCH_HAS_ENDED = sql<boolean>`(not active or missed_calls >= ${sql.lit(WATCH.missedCalls)})`;

export async function startWatch(tx: Tx, memberId: string): Promise<void> {
  await lockActiveMember(tx, memberId);
  await tx.db
    .insertInto('watches')
    .values({ user_id: memberId, next_call_at: tx.now })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({ active: true, missed_calls: 0 }),
    )
    .execute();
  tx.tell(memberId, { type: 'me.changed' });
}

export async function endWatch(tx: Tx, memberId: string): Promise<void> {
  await lockActiveMember(tx, memberId);
  await tx.db
    .updateTable('watches')
    .set({ active: false })
    .where('user_id', '=', memberId)
    .execute();
  await dropNotices(tx, [memberId], ['bottle_adrift']);
  tx.tell(memberId, { type: 'me.changed' });
}

export function isWatching(member: string | Expression<string>): RawBuilder<boolean> {
  return sql`exists (select from watches where user_id = ${member} and active)`;
}

/** Coming back within a day of the last call keeps the watch going. */
export async function forgiveMissedCalls({ db, now }: Tx, memberId: string): Promise<void> {
  await sql`
    update watches set missed_calls = 0, active = active and not (${WATCH_HAS_ENDED} and next_call_at <= ${now})
    where user_id = ${memberId}`.execute(db);
}

export async function dropEndedWatches({ db, now }: Scope): Promise<void> {
  await sql`delete from watches where ${WATCH_HAS_ENDED} and next_call_at <= ${now}`.execute(db);
}
