import { sql } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { screenOf, titleOf } from './compose';
import { checkOutgoing, deleteNotices } from './outgoing';

/** A push is tried once, by the node that deletes its row. If it fails, the mail still follows. */
export async function sendPushes(context: Context): Promise<void> {
  // Deletes the pushes of members with no device, and gives the members who have one.
  const { rows: members } = await sql<{ id: string }>`
    with due as (
      select id, user_id, exists (
        select from devices join users on users.id = devices.user_id
        where devices.user_id = notices.user_id and status = 'active'
      ) as has_device
      from notices where channel = 'push' and due_at <= ${context.clock.now()}
      for update skip locked
    ), unsent as (
      delete from notices where id = any(array(select id from due where not has_device))
    )
    select distinct user_id as id from due where has_device`.execute(context.db);

  for (const { id } of members) {
    await transact(context, (tx) => pushTo(tx, id)).catch((err: unknown) =>
      context.log.warn({ err }, "one member's pushes wait for the next run"),
    );
  }
}

async function pushTo(tx: Tx, memberId: string): Promise<void> {
  const notices = await deleteNotices(tx, await checkOutgoing(tx, memberId, 'push'));
  const devices = await tx.db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['push_token as token', 'platform', 'language'])
    .where('user_id', '=', memberId)
    .execute();

  for (const notice of notices) {
    for (const { language, ...device } of devices) {
      const { conversationId } = notice;
      const push = {
        ...device,
        conversationId,
        body: titleOf(notice, language),
        path: screenOf(notice),
      };
      tx.afterCommit(() => tx.context.inBackground('push', (context) => context.push.send(push)));
    }
  }
}
