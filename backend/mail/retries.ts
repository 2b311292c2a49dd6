import { sql } from 'kysely';
import type { Context } from '../context/context';
import { MINUTE_MS } from '../platform/calendar';
import { isAddressRefused } from '../platform/mailer';

/** About two days of trying. */
export const MAIL_ATTEMPTS = 150;
const FIRST_WAIT_MS = 15_000;
/** Short, since a notice loses its worth with each hour after an outage has ended. */
const LONGEST_WAIT_MS = 20 * MINUTE_MS;

/** Outlasts the mailer's time-outs, so it only runs out when the node that was sending died. */
export const CLAIM = sql<Date>`clock_timestamp() + interval '5 minutes'`;
export const UNCLAIMED = sql<boolean>`(claimed_until is null or claimed_until < clock_timestamp())`;

/** Logs a mail's failure and says when to try again. Null gives it up. */
export function nextAttemptAt(
  { clock, log }: Context,
  attempts: number,
  err: unknown,
): Date | null {
  if (isAddressRefused(err)) {
    log.warn({ err }, 'mail given up, as its address was refused');
    return null;
  }
  if (attempts >= MAIL_ATTEMPTS) {
    log.error({ err, attempts }, 'mail given up');
    return null;
  }
  log.warn({ err, attempts }, 'mail failed, and will be retried');
  const wait = Math.min(FIRST_WAIT_MS * 4 ** (attempts - 1), LONGEST_WAIT_MS);
  return new Date(clock.now().getTime() + wait);
}
