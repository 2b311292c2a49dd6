import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import type { Mail } from '../platform/mailer';
import { CLAIM, nextAttemptAt, UNCLAIMED } from './retries';

type Queued = Row<'mail_queue'>;

const BATCH = 10;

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
        and ${UNCLAIMED}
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

async function putOff(context: Context, { id, attempts }: Queued, err: unknown): Promise<void> {
  const { db } = context;
  const due_at = nextAttemptAt(context, attempts, err);
  if (!due_at) await db.deleteFrom('mail_queue').where('id', '=', id).execute();
  else
    await db
      .updateTable('mail_queue')
      .set({ due_at, claimed_until: null })
      .where('id', '=', id)
      .execute();
}
