import { WATCH } from '@bottle/protocol/limits';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context/context';
import type { Hooks } from '../context/hooks';
import { databaseScope, transact, type Tx } from '../context/transaction';
import { awaitReturn } from '../members/absence';
import { activeConversationId } from '../members/active-conversation';
import { lockMember } from '../members/locks';
import { addNotices, dropNotices } from '../notices/notices';
import { daysAfter, hoursAfter, minutesAfter } from '../platform/calendar';
import { REACHABLE, findableBy, isFree, thrownBackBy } from './eligibility';
import { readQuota } from './quotas';
import { viewOcean } from './view';
import { WATCH_HAS_ENDED } from './watches';

/** These two bound a run's work, whatever the size of the ocean. */
const BOTTLES_A_RUN = 100;
const WATCHERS_A_RUN = 500;

/** How soon a bottle that had no watcher to tell is tried again. */
const RETRY_MINUTES = 5;

const WATCHER = sql.ref('w.user_id');

const HAS_DEVICE = sql<boolean>`exists (select from devices where user_id = w.user_id)`;

/** The watch rests during a conversation. With mail and pushes off, a call would waste its turn. */
function isCallable(now: Date): RawBuilder<boolean> {
  return sql`w.next_call_at <= ${now} and not ${WATCH_HAS_ENDED} and ${isFree(WATCHER)}
    and (${HAS_DEVICE} or (select mail_notifications from users where id = w.user_id))`;
}

/** Tells watchers of the bottles that they could find. A throw leaves this to the job. */
export async function notifyWatchers(context: Context): Promise<void> {
  const { db, now } = databaseScope(context);
  const { rows: bottles } = await sql<{ id: string }>`
    select id from bottles b where ${REACHABLE} and announce_at <= ${now} and held_by is null
    order by announce_at limit ${sql.lit(BOTTLES_A_RUN)}`.execute(db);
  if (bottles.length === 0) return;

  const { rows } = await sql<{ user_id: string }>`
    select user_id from watches w where ${isCallable(now)}
    order by random() limit ${sql.lit(WATCHERS_A_RUN)}`.execute(db);
  let shuffled = rows.map(({ user_id }) => user_id);

  for (const { id } of bottles) {
    if (shuffled.length === 0) return;
    const chosen = await transact(context, (tx) => announce(tx, id, shuffled));
    shuffled = shuffled.filter((memberId) => !chosen.includes(memberId));
  }
}

/** Gives the watchers that it chose: the first of `shuffled` who could find the bottle. */
async function announce(tx: Tx, bottleId: string, shuffled: string[]): Promise<string[]> {
  const { db, now } = tx;
  // Neither lock is waited for, so taking the bottle before its watchers can't deadlock.
  const bottle = await db
    .selectFrom('bottles')
    .select('announce_at')
    .where('id', '=', bottleId)
    .where('announce_at', '<=', now)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!bottle) return [];

  // A call sets `next_call_at` 24 hours ahead, so over 23 hours ahead means a call in the last hour.
  const calledThisHour = hoursAfter(now, 23);
  const { rows: chosen } = await sql<{ user_id: string; callable_since: Date }>`
    select watcher.* from unnest(${shuffled}::uuid[]) as candidate, lateral (
      select w.user_id, greatest(w.next_call_at, (
        select max(closed_at) from conversations where user_a = candidate or user_b = candidate
      )) as callable_since
      from watches w, users member, bottles b
      where w.user_id = candidate and member.id = candidate and b.id = ${bottleId}
        and ${isCallable(now)} and ${findableBy(WATCHER, now)} and not ${thrownBackBy(WATCHER)}
      for no key update of member, w skip locked
    ) as watcher
    limit greatest(0, ${sql.lit(WATCH.callsPerBottleHour)} - (
      select count(*) from watches where called_for = ${bottleId} and next_call_at > ${calledThisHour}
    ))`.execute(db);
  let hasCalled = false;
  for (const { user_id, callable_since } of chosen) {
    if (await call(tx, user_id, bottleId, max([bottle.announce_at, callable_since])))
      hasCalled = true;
  }

  await db
    .updateTable('bottles')
    .set({ announce_at: minutesAfter(now, hasCalled ? 60 : RETRY_MINUTES) })
    .where('id', '=', bottleId)
    .execute();
  return chosen.map(({ user_id }) => user_id);
}

/** False for someone with no pickup left. They may get one back, so they are tried again in an hour. */
async function call(tx: Tx, memberId: string, bottleId: string, at: Date): Promise<boolean> {
  const watch = tx.db.updateTable('watches').where('user_id', '=', memberId);
  const { pickupsLeft, findsLeft, pickupsRefillAt } = await readQuota(tx, memberId);
  if (pickupsLeft === 0 || findsLeft === 0) {
    const next_call_at = min([pickupsRefillAt, hoursAfter(tx.now, 1)]);
    await watch.set({ next_call_at, called_for: null }).execute();
    return false;
  }
  await watch
    .set({
      next_call_at: daysAfter(tx.now, 1),
      called_for: bottleId,
      // While the last call hasn't gone out, this one only joins it.
      missed_calls: sql`missed_calls + (not exists (
        select from notices where user_id = ${memberId} and kind = 'bottle_adrift'
      ))::int`,
    })
    .execute();
  await awaitReturn(tx, memberId);
  await addNotices(tx, [{ memberId, kind: 'bottle_adrift', at }]);
  return true;
}

/**
 * Drops a call that would now lead to nothing. Unless its push has already gone out, it then counts
 * toward neither the watcher's day and missed calls nor the bottle's hour.
 */
export async function recheckCall(
  tx: Tx,
  { memberId, channel, notices }: Hooks['noticesDue'],
): Promise<void> {
  if (!notices.some(({ kind }) => kind === 'bottle_adrift')) return;
  await lockMember(tx, memberId);
  if (await canFindNew(tx, memberId)) return;

  await dropNotices(tx, [memberId], ['bottle_adrift']);
  await sql`
    with call as (
      select user_id, called_for from watches w
      where user_id = ${memberId} and called_for is not null and not (${channel === 'mail'} and ${HAS_DEVICE})
    ), freed as (
      update bottles set announce_at = least(announce_at, ${tx.now}) where id = (select called_for from call)
    )
    update watches
    set next_call_at = ${tx.now}, called_for = null, missed_calls = greatest(0, missed_calls - 1)
    where user_id = (select user_id from call)`.execute(tx.db);
}

async function canFindNew(tx: Tx, memberId: string): Promise<boolean> {
  if (await activeConversationId(tx, memberId)) return false;
  const { pickupsLeft, findsLeft } = await readQuota(tx, memberId);
  return pickupsLeft > 0 && findsLeft > 0 && (await viewOcean(tx, memberId)).hasNew;
}
