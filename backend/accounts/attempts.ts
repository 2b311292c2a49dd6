import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { Tx } from '../context/transaction';
import { minutesAfter, secondsUntil } from '../platform/calendar';
import { TryLater } from '../platform/errors';

const LIMITS = {
  // Generous, because a mobile network puts many phones behind one address.
  codesByCaller: { allowed: 60, minutes: 10 },
  passkeysByCaller: { allowed: 120, minutes: 10 },
  codesByAddress: { allowed: 5, minutes: 10 },
  // With five tries each, this leaves a guesser one chance in 10,000 a day.
  codesByAddressDaily: { allowed: 20, minutes: 24 * 60 },
};

type Limit = keyof typeof LIMITS;

/** Counts one attempt, and refuses it past the limit. */
export async function countAttempt(context: Context, limit: Limit, subject: string): Promise<void> {
  if (!context.settings.rateLimits) return;

  const { allowed, minutes } = LIMITS[limit];
  const now = context.clock.now();
  const windowEnd = minutesAfter(now, minutes);
  // A window that ends too far ahead was opened before the clock was put back.
  const running = sql`sign_in_attempts.expires_at > ${now}
    and sign_in_attempts.expires_at < ${minutesAfter(windowEnd, 1)}`;

  const { count, expires_at } = await context.db
    .insertInto('sign_in_attempts')
    .values({ key: keyOf(context, limit, subject), count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then sign_in_attempts.count + 1 else 1 end`,
        expires_at: sql`case when ${running} then sign_in_attempts.expires_at else ${windowEnd} end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (count > allowed) {
    const message = 'Too many attempts to sign in. Try again later.';
    throw new TryLater('rate_limited', message, secondsUntil(expires_at, now));
  }
}

export async function forgetAttempts({ db, context }: Tx, email: string): Promise<void> {
  const limits: Limit[] = ['codesByAddress', 'codesByAddressDaily'];
  const keys = limits.map((limit) => keyOf(context, limit, email));
  await db.deleteFrom('sign_in_attempts').where('key', 'in', keys).execute();
}

/** One IPv6 subscriber has a whole /64 to call from. */
export function callerNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return String(
    address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`),
  );
}

function keyOf({ secrets }: Pick<Context, 'secrets'>, limit: Limit, subject: string): string {
  return secrets.fingerprint('attempts', `${limit} ${subject}`);
}
