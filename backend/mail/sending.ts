import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { ComposedMail, Context } from '../context/context';
import { transact } from '../context/transaction';
import type { Row } from '../database/tables';
import { MINUTE_MS } from '../platform/calendar';
import { isAddressRefused, type SmtpError } from '../platform/mailer';
import { markAddressDead } from './dead-addresses';

type Queued = Row<'mail_queue'>;

/** Prewritten mail (alerts, sanctions) has its own senders, so it never waits behind notices. */
interface Lane {
  isPrewritten: boolean;
  limit: LimitFunction;
  underWay: Set<Promise<unknown>>;
}

const FIRST_WAIT_MS = 15_000;
/** Short, since a notice loses its worth with each hour after an outage has ended. */
const LONGEST_WAIT_MS = 20 * MINUTE_MS;

const lanesByContext = new WeakMap<Context, Lane[]>();

function lanesOf(context: Context): Lane[] {
  const lanes = lanesByContext.get(context) ?? [
    { isPrewritten: true, limit: pLimit(2), underWay: new Set() },
    { isPrewritten: false, limit: pLimit(3), underWay: new Set() },
  ];
  lanesByContext.set(context, lanes);
  return lanes;
}

/** Sends all the mail that is due, in the background. A slow mail holds up only its own sender. */
export function startSending(context: Context): void {
  for (const lane of lanesOf(context)) addSender(context, lane);
}

/** Resolves once this node has tried every mail that is due. */
export async function finishSending(context: Context): Promise<void> {
  const underWay = (): Promise<unknown>[] => lanesOf(context).flatMap((lane) => [...lane.underWay]);
  startSending(context);
  while (underWay().length > 0) await Promise.allSettled(underWay());
}

function addSender(context: Context, lane: Lane): void {
  if (lane.limit.pendingCount > 0) return;
  const sending = lane.limit(async () => {
    const queued = !context.stopping.aborted && (await claimNext(context, lane));
    if (!queued) return;
    addSender(context, lane);
    await deliver(context, queued);
    // Mail to one reader goes out in order, so their next one has been waiting for this.
    addSender(context, lane);
  });
  lane.underWay.add(sending);
  context.inBackground('mail', () => sending.finally(() => lane.underWay.delete(sending)));
}

/** A claim outlasts the mailer's time-outs, so it only runs out when its node has died. */
async function claimNext({ db, clock }: Context, lane: Lane): Promise<Queued | undefined> {
  const { rows } = await sql<Queued>`
    update mail_queue
    set attempts = attempts + 1, claimed_until = clock_timestamp() + interval '5 minutes'
    where id = (
      select id from mail_queue mail
      where (composer is null) = ${sql.lit(lane.isPrewritten)} and due_at <= ${clock.now()}
        and (claimed_until is null or claimed_until < clock_timestamp())
        and (composer is not null or not exists (
          select from mail_queue
          where recipient = mail.recipient and composer is null and id < mail.id
            and not content_refused
        ))
      order by due_at limit 1
      for update skip locked
    )
    returning *`.execute(db);
  return rows[0];
}

async function deliver(context: Context, queued: Queued): Promise<void> {
  const { id, recipient, attempts } = queued;
  let composed: ComposedMail | undefined;
  let isRefused = false;
  try {
    composed = await compose(context, queued);
    if (composed.mail) await context.mailer.send(composed.mail, { isRetry: attempts > 1 });
  } catch (err) {
    isRefused = isAddressRefused(err);
    if (!isRefused) return retryLater(context, queued, err);
    context.log.warn({ err }, 'mail given up, as its address was refused');
  }

  await transact(context, async (tx) => {
    await composed?.finish?.(tx, composed.mail !== null && !isRefused);
    if (isRefused) await markAddressDead(tx, recipient);
    await tx.db.deleteFrom('mail_queue').where('id', '=', id).execute();
  });
}

async function compose(context: Context, queued: Queued): Promise<ComposedMail> {
  const { recipient: to, composer, subject, text, headers } = queued;
  if (subject !== null && text !== null) {
    return { mail: { to, subject, text, headers: headers ?? {} } };
  }
  const write = context.mailComposers[composer ?? ''];
  if (!write) throw new Error(`No topic composes the mail "${composer}".`);
  return write(context, to);
}

async function retryLater(context: Context, { id, attempts }: Queued, err: unknown): Promise<void> {
  context.log.warn({ err, attempts }, 'mail failed, and will be retried');
  const wait = Math.min(FIRST_WAIT_MS * 4 ** (attempts - 1), LONGEST_WAIT_MS);
  const { command, responseCode = 0 } = err as SmtpError;
  await context.db
    .updateTable('mail_queue')
    .set({
      due_at: new Date(context.clock.now().getTime() + wait),
      claimed_until: null,
      content_refused: command === 'DATA' && responseCode >= 500,
    })
    .where('id', '=', id)
    .execute();
}
