import { TRUST } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { minutesAfter, ZONE } from '../platform/calendar';
import { overturnKeyOf, weekKeyOf } from './event-keys';
import { changeTrust, changeTrustOfAll } from './score';

const BATCH = 500;
const REWARD = { delta: TRUST.cleanWeek, reason: 'clean_week' } as const;

const CHARGES = sql`('rejection', 'confirmed_flag', 'confirmed_report', 'bad_faith_report')`;

/** In SQL: whether the row `fault` of `trust_changes` is a charge that still stands. */
const SPOILS_WEEK = sql<boolean>`
  fault.reason in ${CHARGES} and not fault.reversed
  and not exists (
    select from trust_changes
    where user_id = fault.user_id and not reversed
      and event_key = ${overturnKeyOf(sql.ref('fault.event_key'))}
  )`;

/**
 * Pays for every clean week that has ended, Monday to Sunday in Zurich. Activity is read once a
 * week and queued, then paid in short transactions, so the job costs almost nothing at other times.
 */
export async function rewardCleanWeeks(context: Context): Promise<void> {
  await transact(context, queueEndedWeeks);
  while (await transact(context, payBatch));
}

/** Pays a locked member for the ended weeks that only overturned or reversed charges had spoilt. */
export async function rewardClearedWeeks(tx: Tx, memberId: string, caseId?: string): Promise<void> {
  const weekOfRow = weekOf(sql.ref('created_at'));
  const { rows } = await sql<{ eventKey: string }>`
    select ${weekKeyOf(sql.ref('week'))} as "eventKey"
    from (
      select distinct ${weekOfRow} as week from trust_changes
      where user_id = ${memberId} and reason in ${CHARGES}
    ) as cleared
    where week < ${weekOf(tx.now)}
      and not exists (
        select from trust_changes fault
        where user_id = ${memberId} and ${weekOfRow} = week and ${SPOILS_WEEK}
      )
      and exists (
        select from bottles where author_id = ${memberId} and ${weekOfRow} = week
        union all
        select from messages
        where sender_id = ${memberId} and ${weekOfRow} = week and conversation_id = any(array(
          select id from conversations where user_a = ${memberId} or user_b = ${memberId}
        ))
      )
    order by week`.execute(tx.db);
  for (const { eventKey } of rows) await changeTrust(tx, { ...REWARD, memberId, eventKey, caseId });
}

function weekOf(instant: Date | Expression<unknown>): RawBuilder<Date> {
  return sql`date_trunc('week', ${instant}::timestamptz, ${sql.lit(ZONE)})`;
}

async function queueEndedWeeks(tx: Tx): Promise<void> {
  const { rows } = await sql<{ from: Date | null; to: Date }>`
    select (select judged_until from clean_week_progress for update) as from, ${weekOf(tx.now)} as to
  `.execute(tx.db);
  const from = rows[0]?.from ?? new Date(0);
  const to = rows[0]?.to ?? from;
  if (from.getTime() === to.getTime()) return;
  if (from < to) await queueWeeks(tx, from, to);

  // A message from just before midnight may commit after it, so the next run reads the week again.
  // A clock that was set back moves this back too. Either way no week is paid twice.
  const judged = { judged_until: weekOf(minutesAfter(tx.now, -1)) };
  await tx.db
    .insertInto('clean_week_progress')
    .values(judged)
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet(judged))
    .execute();
}

async function queueWeeks(tx: Tx, from: Date, to: Date): Promise<void> {
  const week = weekOf(sql.ref('created_at'));
  const inRange = sql`created_at >= ${from} and created_at < ${to}`;

  await sql`
    with clean as (
      select sender_id as user_id, ${week} as week from messages where ${inRange}
      union select author_id, ${week} from bottles where ${inRange}
      except select user_id, ${week} from trust_changes fault where ${inRange} and ${SPOILS_WEEK}
    )
    insert into clean_weeks_due (event_key, user_id)
    select ${weekKeyOf(sql.ref('week'))}, user_id from clean
    order by 1, 2
    on conflict do nothing`.execute(tx.db);
}

/** One week at a time, oldest first, so that a member appears once in a batch. */
async function payBatch(tx: Tx): Promise<boolean> {
  const { rows: due } = await sql<{ event_key: string; user_id: string }>`
    delete from clean_weeks_due
    where (event_key, user_id) in (
      select event_key, user_id from clean_weeks_due
      where event_key = (select min(event_key) from clean_weeks_due)
      order by user_id limit ${BATCH} for update
    )
    returning event_key, user_id`.execute(tx.db);
  if (!due[0]) return false;

  const { rows: members } = await sql<{ id: string }>`
    select id from users
    where id = any(${due.map(({ user_id }) => user_id)}::uuid[]) and status in ('active', 'suspended')
    order by id for no key update`.execute(tx.db);
  await changeTrustOfAll(
    tx,
    members.map(({ id }) => id),
    { ...REWARD, eventKey: due[0].event_key },
  );
  return true;
}
