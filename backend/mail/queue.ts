import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Mail } from '../platform/mailer';
import { startSending } from './sending';

/**
 * Sends a mail if and when this commits, after any that still wait for the same reader, so that
 * the last word is the latest. A failure never reaches the caller: the mail waits until it is sent.
 */
export async function queueMail(tx: Tx, { to, subject, text, headers = {} }: Mail): Promise<void> {
  // The earlier ones are tried again now, or this one would sit out their pause.
  await tx.db
    .updateTable('mail_queue')
    .set({ due_at: tx.now })
    .where('recipient', '=', to)
    .where('composer', 'is', null)
    .where('due_at', '>', tx.now)
    .execute();
  await tx.db
    .insertInto('mail_queue')
    .values({ recipient: to, subject, text, headers, attempts: 0, due_at: tx.now })
    .execute();
  sendOnCommit(tx);
}

/**
 * Queues a mail that one of the topics' `mailComposers` writes as it is sent, so that it is true
 * however long it waited. Only one of a kind waits for each address.
 */
export async function queueComposedMail(
  tx: Tx,
  to: string | string[],
  composer: string,
): Promise<void> {
  // In one order, so that two nodes which queue the same mail can't deadlock.
  const recipients = [to].flat().sort();
  if (recipients.length === 0) return;
  await sql`
    insert into mail_queue (recipient, composer, attempts, due_at)
    select unnest(${recipients}::text[]), ${composer}, 0, ${tx.now}
    on conflict do nothing`.execute(tx.db);
  sendOnCommit(tx);
}

function sendOnCommit(tx: Tx): void {
  tx.afterCommit(() => tx.context.inBackground('mail', async (context) => startSending(context)));
}
