import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql, type RawBuilder } from 'kysely';
import { daysAfter } from '../platform/calendar';

/** In SQL: this account was deleted so long ago that rejoining no longer takes over its trust. */
export function isForgotten(memberId: string, now: Date): RawBuilder<boolean> {
  const longAgo = daysAfter(now, -STANDING_KEPT_DAYS);
  return sql`exists (select from users where id = ${memberId} and deleted_at <= ${longAgo})`;
}
