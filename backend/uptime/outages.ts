import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../context/transaction';
import { hoursAfter } from '../platform/calendar';

/** A shorter break, of the service or of its mail, changes no deadline. */
export const OUTAGE_HOURS = 1;
/** How long members have to answer once an outage is over. */
const GRACE_HOURS = 24;

/**
 * Until when no conversation may close for silence, since members couldn't write or weren't told.
 * Null if nothing holds closings back. While mail is still down, this moves on with the clock.
 */
export function noClosingUntilSql(now: Date): RawBuilder<Date | null> {
  // An outage that ended in the future was recorded before the clock was put back.
  return sql`(
    select max(recovered_at) + make_interval(hours => ${sql.lit(GRACE_HOURS)})
    from (
      select recovered_at from uptime
      union all
      select case when down_since < ${hoursAfter(now, -OUTAGE_HOURS)} then ${now} else recovered_at end
      from last_mail_failure
    ) as outages
    where recovered_at > ${hoursAfter(now, -GRACE_HOURS)} and recovered_at < ${hoursAfter(now, 1)}
  )`;
}

export async function noClosingUntil({ db, now }: Scope): Promise<Date | null> {
  const { until } = await db
    .selectNoFrom(noClosingUntilSql(now).as('until'))
    .executeTakeFirstOrThrow();
  return until;
}
