import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * In SQL: the accounts that a member must never meet. These are their own, and every account of
 * anyone whom they have blocked, been blocked by or talked with, under any of their own accounts.
 */
export function keptApartFrom(member: string | Expression<unknown>): RawBuilder<string> {
  // `offset 0` and the array keep each step an index look-up, so that no plan scans `users`.
  return sql`(
    select apart.id
    from users self,
      lateral (
        select id, ${keepsPartners('self', 'former')} as counts
        from users former where mailbox_id = self.mailbox_id offset 0
      ) as own,
      lateral (
        select own.id, false as talked
        union all select blocked_id, false from blocks where blocker_id = own.id
        union all select blocker_id, false from blocks where blocked_id = own.id
        union all select user_b, true from conversations where user_a = own.id and own.counts
        union all select user_a, true from conversations where user_b = own.id and own.counts
      ) as met,
      unnest(array(
        select successor.id
        from users other join users successor using (mailbox_id)
        where other.id = met.id and (not met.talked or ${keepsPartners('successor', 'other')})
      )) as apart (id)
    where self.id = ${member}
  )`;
}

/** A deleted account's partners pass to the next one only if it is made within 90 days. */
function keepsPartners(successor: string, former: string): RawBuilder<boolean> {
  const deletedAt = sql.ref(`${former}.deleted_at`);
  const kept = sql`make_interval(days => ${sql.lit(STANDING_KEPT_DAYS)})`;
  return sql`(${deletedAt} is null or ${sql.ref(`${successor}.created_at`)} < ${deletedAt} + ${kept})`;
}
