import { sql, type RawBuilder } from 'kysely';
import type { ComposedMail, Context } from '../context/context';
import { transact } from '../context/transaction';
import { queueComposedMail } from '../mail/queue';
import { hoursAfter } from '../platform/calendar';
import { composeNoticeMail } from './compose';

// A notice stays a notice until the mail server has taken its mail, which is written at that moment.
// So after an outage a member gets one mail, without whatever they have seen in the meantime.

/** In SQL, over `users`. A mail from the future was sent before the clock was put back. */
function wasMailedWithinHour(now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from notice_mailings where user_id = users.id
      and sent_at > ${hoursAfter(now, -1)} and sent_at < ${hoursAfter(now, 1)}
  )`;
}

/** Queues a mail for each member whose notices are due, and drops those that no mail can reach. */
export function sendMails(context: Context): Promise<void> {
  return transact(context, async (tx) => {
    const { rows } = await sql<{ email: string }>`
      with due as (
        select id, email, ${wasMailedWithinHour(tx.now)} as must_wait,
          email is null or exists (select from dead_addresses where user_id = users.id) as is_dead
        from users
        where id = any(array(
          select user_id from notices where channel = 'mail' and due_at <= ${tx.now}
        ))
      ), dropped as (
        delete from notices using due
        where user_id = due.id and is_dead and channel = 'mail' and due_at <= ${tx.now}
      )
      select email from due
      where not is_dead and not must_wait
        and not exists (select from mail_queue where recipient = email and composer = 'notices')
    `.execute(tx.db);
    await queueComposedMail(
      tx,
      rows.map(({ email }) => email),
      'notices',
    );
  });
}

export async function noticeMail(context: Context, email: string): Promise<ComposedMail> {
  const member = await context.db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('email', '=', email)
    // Another node may have mailed them just before this was queued.
    .where(({ not }) => not(wasMailedWithinHour(context.clock.now())))
    .executeTakeFirst();
  if (!member) return { mail: null };

  const { mail, finish } = await composeNoticeMail(context, { ...member, email });
  return {
    mail,
    async finish(tx, wasSent) {
      await finish(tx, wasSent);
      if (!wasSent) return;
      await tx.db
        .insertInto('notice_mailings')
        .values({ user_id: member.id, sent_at: tx.now })
        .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ sent_at: tx.now }))
        .execute();
    },
  };
}
