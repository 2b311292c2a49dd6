import { sql, type Updateable } from 'kysely';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import type { Row, Tables } from '../database/tables';
import { CLAIM, nextAttemptAt, UNCLAIMED } from '../mail/retries';
import { hoursAfter } from '../platform/calendar';
import { composeMail, SUPERSEDED } from './compose';

// A notice stays a notice until the mail server has taken it. So after an outage a member gets one
// mail, without whatever they have seen in the meantime, where a queue would hold several stale ones.

type Mailing = Row<'notice_mailings'>;

const BATCH = 20;

/** Stops when a whole batch fails, so that a dead mail server doesn't hold up the other jobs. */
export async function sendMails(context: Context): Promise<void> {
  let settled: boolean[];
  do {
    const batch = await claimMembers(context);
    settled = await Promise.all(batch.map((mailing) => mailMember(context, mailing)));
  } while (settled.includes(true));
}

/** Only the node that claims a member writes to them. */
async function claimMembers({ db, clock }: Context): Promise<Mailing[]> {
  const { rows } = await sql<Mailing>`
    insert into notice_mailings as mailing (user_id, claimed_until)
    select user_id, ${CLAIM} from (
      select user_id from notices
      where channel = 'mail' and due_at <= ${clock.now()}
        and (select ${UNCLAIMED} from notice_mailings where user_id = notices.user_id) is not false
      order by due_at limit ${sql.lit(BATCH)}
    ) as due
    group by user_id order by user_id
    on conflict (user_id) do update set claimed_until = excluded.claimed_until
    where (mailing.claimed_until >= clock_timestamp()) is not true
    returning *`.execute(db);
  return rows;
}

/** False if the mail server failed. */
async function mailMember(context: Context, mailing: Mailing): Promise<boolean> {
  const { user_id: id, sent_at: sentAt } = mailing;
  const now = context.clock.now();
  // A mail from the future was sent before the clock was put back.
  if (sentAt && hoursAfter(sentAt, -1) < now && now < hoursAfter(sentAt, 1)) {
    await transact(context, (tx) => putOff(tx, id, hoursAfter(sentAt, 1), mailing.failures));
    return true;
  }

  const waiting = await context.db
    .selectFrom('notices')
    .select(['id', 'kind', 'due_at', SUPERSEDED.as('superseded')])
    .where('user_id', '=', id)
    .where('channel', '=', 'mail')
    .where('due_at', 'is not', null)
    .execute();
  const notices = waiting.some(({ due_at }) => due_at && due_at <= now) ? waiting : [];
  const member = notices.length > 0 && (await recipient(context, id));

  try {
    if (member) await context.mailer.send(composeMail(context, member, notices));
  } catch (error) {
    const failures = mailing.failures + 1;
    const retryAt = nextAttemptAt(context, failures, error);
    await transact(context, (tx) =>
      retryAt ? putOff(tx, id, retryAt, failures) : finish(tx, id, notices, sentAt),
    );
    return retryAt === null;
  }
  await transact(context, (tx) => finish(tx, id, notices, member ? now : sentAt));
  return true;
}

function recipient({ db }: Context, memberId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'language'])
    .where('id', '=', memberId)
    .where('status', '=', 'active')
    .where('mail_notifications', '=', true)
    .$narrowType<{ email: string }>()
    .executeTakeFirst();
}

async function putOff(tx: Tx, memberId: string, until: Date, failures: number): Promise<void> {
  await tx.db
    .updateTable('notices')
    .set({ due_at: until })
    .where('user_id', '=', memberId)
    .where('channel', '=', 'mail')
    .where('due_at', '<', until)
    .execute();
  await release(tx, memberId, { failures });
}

async function finish(
  tx: Tx,
  memberId: string,
  notices: { id: number }[],
  sentAt: Date | null,
): Promise<void> {
  const ids = notices.map(({ id }) => id);
  await sql`delete from notices where id = any(${ids}::bigint[])`.execute(tx.db);
  await release(tx, memberId, { failures: 0, sent_at: sentAt });
}

async function release(
  { db }: Tx,
  memberId: string,
  change: Updateable<Tables['notice_mailings']>,
): Promise<void> {
  await db
    .updateTable('notice_mailings')
    .set({ ...change, claimed_until: null })
    .where('user_id', '=', memberId)
    .execute();
}
