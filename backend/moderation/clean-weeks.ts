import { TRUST } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { transact, type Tx } from '../database/transaction';
import { settleBottles } from '../ocean/availability';
import { minutesAfter, ZONE } from '../server/calendar';
import type { Context } from '../server/context';

const BATCH = 500;

/**
 * Pays for every clean week that has ended, Monday to Sunday in Zurich. Activity is read once a
 * week and queued, then paid in short transactions, so any other minute costs two index probes.
 */
export async function rewardCleanWeeks(context: Context): Promise<void> {
  await transact(context, queueEndedWeeks);
  while (await transact(context, payBatch));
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
      except select user_id, ${week} from trust_changes fault
      where ${inRange} and reason in ('rejection', 'confirmed_report') and not exists (
        select from trust_changes
        where user_id = fault.user_id
          and event_key = 'overturned:' || split_part(fault.event_key, '@', 1)
      )
    )
    insert into clean_weeks_due (event_key, user_id)
    select 'week:' || to_char(week at time zone ${sql.lit(ZONE)}, 'YYYY-MM-DD'), user_id from clean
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

  const { rows: paid } = await sql<{ user_id: string; delta: number; score_after: number }>`
    with members as (
      select id, trust_score, least(trust_score + ${TRUST.cleanWeek}, ${TRUST.max}) as raised
      from users
      where id = any(${due.map(({ user_id }) => user_id)}::uuid[]) and status in ('active', 'suspended')
      order by id for no key update
    ), recorded as (
      insert into trust_changes (user_id, delta, score_after, reason, event_key, created_at)
      select id, raised - trust_score, raised, 'clean_week', ${due[0].event_key}, ${tx.now} from members
      on conflict do nothing
      returning user_id, delta, score_after
    )
    update users set trust_score = score_after from recorded
    where id = user_id and delta > 0
    returning user_id, delta, score_after`.execute(tx.db);

  for (const { user_id } of paid) tx.tell(user_id, { type: 'me.changed' });
  const surfacing = paid.filter(
    ({ delta, score_after: score }) =>
      score >= TRUST.hiddenBelow && score - delta < TRUST.hiddenBelow,
  );
  await settleBottles(
    tx,
    surfacing.map(({ user_id }) => user_id),
  );
  return true;
}
