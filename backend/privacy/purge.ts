import { TRUST } from '@bottle/protocol/limits';
import { sql } from 'kysely';
import { reading, transact, type Tx } from '../database/transaction';
import { lockMember } from '../members/locks';
import { copyReportedMessages } from '../moderation/evidence';
import type { Context } from '../server/context';
import { eraseBelongings } from './deletion';
import { dropLapsedStandings } from './standing';

/** Erases what deleted accounts were allowed to keep for a while. */
export async function purgeDeleted(context: Context): Promise<void> {
  while (await transact(context, eraseNextDue));
  await dropLapsedStandings(reading(context));
}

async function eraseNextDue(tx: Tx): Promise<boolean> {
  const { rows } = await sql<{ user_id: string; part: string }>`
    delete from erasures where (user_id, part) = (
      select user_id, part from erasures where due_at <= ${tx.now}
      order by due_at limit 1 for update skip locked
    )
    returning user_id, part`.execute(tx.db);
  if (!rows[0]) return false;

  const { user_id: memberId, part } = rows[0];
  await lockMember(tx, memberId);
  await (part === 'messages' ? eraseMessages(tx, memberId) : eraseTrust(tx, memberId));
  await eraseBelongings(tx, memberId);
  return true;
}

/** The partner keeps their own words. A conversation that nobody is left to read goes whole. */
async function eraseMessages(tx: Tx, memberId: string): Promise<void> {
  const { db } = tx;
  const theirCases = db
    .selectFrom('cases')
    .select('id')
    .where((where) => where('subject_id', '=', memberId).or('other_id', '=', memberId));
  await copyReportedMessages(tx, theirCases);

  const theirs = sql`(user_a = ${memberId} or user_b = ${memberId})`;
  await sql`
    delete from conversations
    where ${theirs} and not exists (
      select from users where id in (user_a, user_b) and status <> 'deleted'
    )`.execute(db);
  await sql`
    delete from messages
    where sender_id = ${memberId}
      and conversation_id in (select id from conversations where ${theirs})`.execute(db);
  await db.deleteFrom('bottles').where('author_id', '=', memberId).execute();
}

async function eraseTrust({ db }: Tx, memberId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ trust_score: TRUST.start })
    .where('id', '=', memberId)
    .execute();
}
