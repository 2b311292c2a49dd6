import { TZDate } from '@date-fns/tz';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { takeDueAlerts } from '../cases/cases';
import type { ComposedMail, Context } from '../context/context';
import { databaseScope, type Scope, type Tx } from '../context/transaction';
import { queueComposedMail, queueMail } from '../mail/queue';
import { ZONE } from '../platform/calendar';
import { PATHS } from './paths';
import { isModerator } from './sessions';
import { counted } from './words';

// These mails hold a count and the queue's address, and nothing about any member.

const DIGEST_HOUR = 8;

/** For a suspected minor, or someone in distress. */
export async function alertModerators(tx: Tx): Promise<void> {
  const cases = await takeDueAlerts(tx);
  const minors = cases.filter(({ suspected_minor }) => suspected_minor).length;
  const alerts = { 'a suspected minor': minors, 'someone in distress': cases.length - minors };
  for (const [about, count] of Object.entries(alerts)) {
    if (count === 0) continue;
    const subject = `Bottle: ${counted(count, 'case')} of ${about}`;
    const body = `${counted(count, 'case')} of ${about} went to the top of the queue. Please look now.`;
    const text = withLink(tx.context.publicUrl(), body);
    for (const to of tx.context.settings.moderatorEmails)
      await queueMail(tx, { to, subject, text });
  }
}

/** Each morning, if any case is waiting by then. */
export async function queueDailyDigest(tx: Tx): Promise<void> {
  const morning = latestMorning(tx.now);
  const isNew = await tx.db
    .insertInto('moderator_digest')
    .values({ morning })
    .onConflict((conflict) =>
      conflict
        .column('only_row')
        .doUpdateSet({ morning })
        .where('moderator_digest.morning', '<', morning),
    )
    .returning('morning')
    .executeTakeFirst();
  if (!isNew) return;

  const { count, oldest } = await countOpenCases(tx);
  if (count === 0 || oldest >= morning) return;
  await queueComposedMail(tx, tx.context.settings.moderatorEmails, 'digest');
}

/** It counts as it is sent, so an outage of several days leaves one digest, and a true one. */
export async function composeDigest(context: Context, to: string): Promise<ComposedMail> {
  const { count } = await countOpenCases(databaseScope(context));
  if (count === 0 || !isModerator(context, to)) return { mail: null };
  const cases = counted(count, 'case');
  const text = withLink(context.publicUrl(), `Today’s digest: the queue holds ${cases} to decide.`);
  return { mail: { to, subject: `Bottle: ${cases} waiting`, text } };
}

function countOpenCases({ db }: Scope): Promise<{ count: number; oldest: Date }> {
  return db
    .selectFrom('cases')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('created_at').as('oldest')])
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
}

function latestMorning(now: Date): Date {
  const today = setHours(startOfDay(new TZDate(now, ZONE)), DIGEST_HOUR);
  return new Date((today <= now ? today : subDays(today, 1)).getTime());
}

function withLink(publicUrl: string, body: string): string {
  return `${body}\n${publicUrl}${PATHS.queue}\n`;
}
