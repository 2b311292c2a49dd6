import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { minutesAfter, secondsUntil } from '../platform/calendar';
import { TryLater } from '../platform/errors';
import { AUDIENCES, type Audience } from './tables';

export const LIMITS = {
  // Generous, because a campus or a mobile network puts many phones behind one address.
  codesByCaller: { allowed: 200, minutes: 10 },
  passkeysByCaller: { allowed: 120, minutes: 10 },
  codesByAddress: { allowed: 5, minutes: 10 },
  // With five tries each, this leaves a guesser one chance in 10,000 a day.
  codesByAddressDaily: { allowed: 20, minutes: 24 * 60 },
};

type Limit = keyof typeof LIMITS;

export type Attempt = Row<'sign_in_attempts'>;

/** Counts an attempt toward each limit that has a subject. One that is refused counts toward none. */
export async function countAttempts(
  tx: Tx,
  audience: Audience,
  subjects: Partial<Record<Limit, string | null>>,
): Promise<Attempt[]> {
  if (!tx.context.settings.rateLimits) return [];

  const attempts: Attempt[] = [];
  for (const limit of Object.keys(LIMITS) as Limit[]) {
    const subject = subjects[limit];
    if (subject) attempts.push(await count(tx, limit, keyOf(tx, audience, limit, subject)));
  }
  return attempts;
}

async function count({ db, now }: Tx, limit: Limit, key: string): Promise<Attempt> {
  const { allowed, minutes } = LIMITS[limit];
  const windowEnd = minutesAfter(now, minutes);
  // A window that ends too far ahead was opened before the clock was put back.
  const running = sql`sign_in_attempts.expires_at > ${now}
    and sign_in_attempts.expires_at < ${minutesAfter(windowEnd, 1)}`;

  const attempt = await db
    .insertInto('sign_in_attempts')
    .values({ key, count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then sign_in_attempts.count + 1 else 1 end`,
        expires_at: sql`case when ${running} then sign_in_attempts.expires_at else ${windowEnd} end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (attempt.count > allowed) {
    const message = 'Too many attempts to sign in. Try again later.';
    throw new TryLater('rate_limited', message, secondsUntil(attempt.expires_at, now));
  }
  return attempt;
}

/** Takes attempts off the windows that they were counted in. */
export async function refundAttempts({ db }: Tx, attempts: Attempt[]): Promise<void> {
  for (const { key, expires_at } of attempts) {
    await db
      .updateTable('sign_in_attempts')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('key', '=', key)
      .where('expires_at', '=', expires_at)
      .execute();
  }
}

export async function forgetAttempts(tx: Tx, email: string): Promise<void> {
  const limits: Limit[] = ['codesByAddress', 'codesByAddressDaily'];
  const keys = AUDIENCES.flatMap((audience) =>
    limits.map((limit) => keyOf(tx, audience, limit, email)),
  );
  await tx.db.deleteFrom('sign_in_attempts').where('key', 'in', keys).execute();
}

/** The app and the back office count apart, so that a rush on one can't close the other. */
function keyOf({ context }: Tx, audience: Audience, limit: Limit, subject: string): string {
  return context.secrets.fingerprint('attempts', `${audience} ${limit} ${subject}`);
}
