import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { HOUR_MS } from '../platform/calendar';
import type { Mail } from '../platform/mailer';

type Queued = Row<'mail_queue'>;

/** About two days of trying. */
export const MAIL_ATTEMPTS = 16;
const FIRST_WAIT_MS = 15_000;
const LONGEST_WAIT_MS = 4 * HOUR_MS;
const BATCH = 10;

/** Outlasts the mailer's time-outs, so it only runs out when the node that was sending died. */
const CLAIM = sql<Date>`clock_timestamp() + interval '5 minutes'`;

/** Sends a mail if and when this commits. A failure is retried, and never reaches the caller. */
export async function queueMail(tx: Tx, { to, subject, text, headers = {} }: Mail): Promise<void> {
  const queued = await tx.db
    .insertInto('mail_queue')
    .values({ recipient: to, subject, text, headers, due_at: tx.now, claimed_until: CLAIM })
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.afterCommit(() => tx.context.inBackground('mail', (context) => deliver(context, queued)));
}

/** Stops when a whole batch fails, so that a dead mail server doesn't hold up the other jobs. */
export async function retryMail(context: Context): Promise<void> {
  let sent: boolean[];
  do {
    const batch = await claimDue(context);
    sent = await Promise.all(batch.map((queued) => deliver(context, queued)));
  } while (sent.includes(true));
}

async function claimDue({ db, clock }: Context): Promise<Queued[]> {
  const { rows } = await sql<Queued>`
    update mail_queue set attempts = attempts + 1, claimed_until = ${CLAIM}
    where id = any(array(
      select id from mail_queue
      where due_at <= ${clock.now()}
        and (claimed_until is null or claimed_until < clock_timestamp())
      order by due_at limit ${BATCH}
      for update skip locked
    ))
    returning *`.execute(db);
  return rows;
}

async function deliver(context: Context, queued: Queued): Promise<boolean> {
  const { id, recipient: to, subject, text, headers } = queued;
  try {
    await context.mailer.send({ to, subject, text, headers });
  } catch (error) {
    await putOff(context, queued, error);
    return false;
  }
  await context.db.deleteFrom('mail_queue').where('id', '=', id).execute();
  return true;
}

async function putOff({ db, clock, log }: Context, queued: Queued, err: unknown): Promise<void> {
  const { id, attempts } = queued;
  if (attempts >= MAIL_ATTEMPTS) {
    log.error({ err, attempts }, 'mail given up');
    await db.deleteFrom('mail_queue').where('id', '=', id).execute();
    return;
  }

  log.warn({ err, attempts }, 'mail failed, and will be retried');
  const wait = Math.min(FIRST_WAIT_MS * 4 ** (attempts - 1), LONGEST_WAIT_MS);
  await db
    .updateTable('mail_queue')
    .set({ due_at: new Date(clock.now().getTime() + wait), claimed_until: null })
    .where('id', '=', id)
    .execute();
}

/** Drops what waits for an address: everything, or only the mail that a member can turn off. */
export async function dropMailTo(
  { db }: Scope,
  email: string,
  which: 'all' | 'optional',
): Promise<void> {
  await db
    .deleteFrom('mail_queue')
    .where('recipient', '=', email)
    .$if(which === 'optional', (all) =>
      all.where(sql<boolean>`headers ->> 'List-Unsubscribe' is not null`),
    )
    .execute();
}
