import { sql, type Expression, type RawBuilder } from 'kysely';
import { ZONE, zurichDay } from '../platform/calendar';
import type { Secrets } from '../platform/secrets';

// An event key names what caused a trust change, so that it counts once. Keys are stored: a change
// of format needs a migration.

const OVERTURNED = 'overturned:';
const REPEAT = '@';

/** Texts that differ only in case or spacing count as the same. */
export function comparable(text: string): string {
  return text.toLowerCase().replace(/\s+/g, ' ');
}

export function rejectionKey(secrets: Secrets, text: string): string {
  return `rejection:${secrets.fingerprint('rejection', comparable(text))}`;
}

/** The same rejected text again, on this day. */
export function repeatKey(key: string, now: Date): string {
  return key + REPEAT + zurichDay(now).day;
}

export function overturnKey(key: string): string {
  return OVERTURNED + key;
}

/** In SQL: the key that would overturn this one, or the one that it repeats. */
export function overturnKeyOf(key: Expression<unknown>): RawBuilder<string> {
  return sql`${sql.lit(OVERTURNED)} || split_part(${key}, ${sql.lit(REPEAT)}, 1)`;
}

export function caseKey(caseId: string): string {
  return `case:${caseId}`;
}

/** In SQL: the key of the week that starts at this instant. */
export function weekKeyOf(monday: Expression<unknown>): RawBuilder<string> {
  return sql`'week:' || to_char(${monday} at time zone ${sql.lit(ZONE)}, 'YYYY-MM-DD')`;
}
