import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context/context';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import type { Mail } from '../platform/mailer';
import { CLAIM, nextAttemptAt, UNCLAIMED } from './retries';

type Queued = Row<'mail_queue'>;

const BATCH = 10;

/**
 * Sends a mail if and when this commits, after any that still wait for the same reader, so that
 * the last word is the latest. A failure is retried, and never reaches the caller.
 */
export async function queueMail(tx: Tx, { to, subject, text, headers = {} }: Mail): Promise<void> {
  await tx.db
    .insertInto('mail_queue')
    .values({ recipient: to, subject, text, headers, attempts: 0, due_at: tx.now })
    .execute();
  tx.afterCommit(() =>
    tx.context.inBackground('mail', (context) => sendQueued(context, sql`recipient = ${to}`)),
  );
}

export function retryMail(context: Context): Promise<void> {
  return sendQueued(context, sql`due_at <= ${context.clock.now()}`);
}

/** Stops when a whole batch fails, so that a dead mail server doesn't hold up the other jobs. */
async function sendQueued(context: Context, which: RawBuilder<unknown>): Promise<void> {
  let settled: boolean[];
  do {
    const batch = await claim(context, which);
    settled = await Promise.all(batch.map((queued) => deliver(context, queued)));
  } while (settled.includes(true));
}

/** A try ahead of its time isn't counted, or newer mail would use up an older one's attempts. */
async function claim({ db, clock }: Context, which: RawBuilder<unknown>): Promise<Queued[]> {
  const { rows } = await sql<Queued>`
    update mail_queue
    set attempts = attempts + (due_at <= ${clock.now()})::int, claimed_until = ${CLAIM}
    where id = any(array(
      select id from mail_queue mail
      where ${which}
        and ${UNCLAIMED}
        and not exists (select from mail_queue where recipient = mail.recipient and id < mail.id)
      order by due_at limit ${BATCH}
      for update skip locked
    ))
    returning *`.execute(db);
  return rows;
}

/** False if the mail still waits. */
async function deliver(context: Context, queued: Queued): Promise<boolean> {
  const { db, clock, mailer } = context;
  const { id, recipient: to, subject, text, headers, attempts, due_at } = queued;
  const retryAt = await mailer.send({ to, subject, text, headers }).then(
    () => null,
    (error: unknown) => nextAttemptAt(context, attempts, error),
  );
  if (!retryAt) {
    await db.deleteFrom('mail_queue').where('id', '=', id).execute();
    return true;
  }

  await db
    .updateTable('mail_queue')
    .set({ due_at: due_at > clock.now() ? due_at : retryAt, claimed_until: null })
    .where('id', '=', id)
    .execute();
  return false;
}
