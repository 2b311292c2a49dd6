import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { minutesAfter, secondsUntil } from '../platform/calendar';
import { TryLater } from '../platform/errors';
import type { Audience } from './tables';

/** Who is asking, a network or a signed-in member, and for which mailbox. */
interface Subjects {
  asker?: string | null;
  mailbox?: string;
}

interface Limit {
  by: (keyof Subjects)[];
  allowed: number;
  minutes: number;
}

const DAY = 24 * 60;

export const LIMITS = {
  // Generous, because a campus or a mobile network puts many phones behind one address.
  codesByNetwork: { by: ['asker'], allowed: 200, minutes: 10 },
  passkeysByNetwork: { by: ['asker'], allowed: 120, minutes: 10 },
  newAddressesByMember: { by: ['asker'], allowed: 10, minutes: DAY },
  // One asker gets well under half of a mailbox's codes, so a stranger leaves its owner the rest.
  codesByAsker: { by: ['asker', 'mailbox'], allowed: 5, minutes: 10 },
  codesByAskerDaily: { by: ['asker', 'mailbox'], allowed: 20, minutes: DAY },
  codesByMailbox: { by: ['mailbox'], allowed: 15, minutes: 10 },
  // Each code takes seven guesses at most, so all guessers together have one chance in 2,800 a day.
  codesByMailboxDaily: { by: ['mailbox'], allowed: 50, minutes: DAY },
} satisfies Record<string, Limit>;

export type LimitName = keyof typeof LIMITS;

export type Attempt = Row<'sign_in_attempts'>;

/** Counts an attempt toward each of these limits. One that is refused counts toward none. */
export async function countAttempts(
  tx: Tx,
  audience: Audience,
  names: LimitName[],
  subjects: Subjects,
): Promise<Attempt[]> {
  if (!tx.context.settings.rateLimits) return [];

  const attempts: Attempt[] = [];
  for (const name of names) {
    const limit: Limit = LIMITS[name];
    const mailbox = limit.by.includes('mailbox') ? subjects.mailbox : undefined;
    // Where the network is unknown, a limit by network alone would be one limit for everybody.
    if (!mailbox && !subjects.asker) continue;
    // The app and the back office count apart, so that a rush on one can't close the other.
    const key = hash(tx, [audience, name, ...limit.by.map((part) => subjects[part])].join(' '));
    attempts.push(await count(tx, limit, { key, mailbox: mailbox ? hash(tx, mailbox) : null }));
  }
  return attempts;
}

async function count(
  { db, now }: Tx,
  { allowed, minutes }: Limit,
  row: Pick<Attempt, 'key' | 'mailbox'>,
): Promise<Attempt> {
  const windowEnd = minutesAfter(now, minutes);
  // A window that ends too far ahead was opened before the clock was put back.
  const running = sql`sign_in_attempts.expires_at > ${now}
    and sign_in_attempts.expires_at < ${minutesAfter(windowEnd, 1)}`;

  const attempt = await db
    .insertInto('sign_in_attempts')
    .values({ ...row, count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then sign_in_attempts.count + 1 else 1 end`,
        expires_at: sql`case when ${running} then sign_in_attempts.expires_at else ${windowEnd} end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (attempt.count > allowed) {
    const message = 'Too many attempts. Try again later.';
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

export async function forgetAttempts(tx: Tx, mailbox: string): Promise<void> {
  await tx.db.deleteFrom('sign_in_attempts').where('mailbox', '=', hash(tx, mailbox)).execute();
}

function hash({ context }: Tx, text: string): string {
  return context.secrets.fingerprint('attempts', text);
}
