import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * In SQL: the accounts that a member must never meet. These are their own, and every account of
 * anyone whom they have blocked, been blocked by or talked with, under any of their own accounts.
 */
export function keptApartFrom(member: string | Expression<unknown>): RawBuilder<string> {
  // Each step looks up an array of ids, so that no plan can choose to scan `users` instead.
  return sql`(
    select apart.id
    from users self,
      unnest(array(select id from users where mailbox_id = self.mailbox_id)) as own (id),
      lateral (
        select own.id, false as talked
        union all select blocked_id, false from blocks where blocker_id = own.id
        union all select blocker_id, false from blocks where blocked_id = own.id
        union all select user_b, true from conversations where user_a = own.id
        union all select user_a, true from conversations where user_b = own.id
      ) as met,
      unnest(array(
        select successor.id
        from users other join users successor using (mailbox_id)
        where other.id = met.id and (not met.talked or ${keepsPartners('successor', 'other')})
      )) as apart (id)
    where self.id = ${member} and (not met.talked or exists (
      select from users former where former.id = own.id and ${keepsPartners('self', 'former')}
    ))
  )`;
}

/** A deleted account's partners pass to the next one only if it is made within 90 days. */
function keepsPartners(successor: string, former: string): RawBuilder<boolean> {
  const deletedAt = sql.ref(`${former}.deleted_at`);
  const kept = sql`make_interval(days => ${sql.lit(STANDING_KEPT_DAYS)})`;
  return sql`(${deletedAt} is null or ${sql.ref(`${successor}.created_at`)} < ${deletedAt} + ${kept})`;
}
