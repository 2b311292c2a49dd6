import { TZDate } from '@date-fns/tz';
import { setHours, startOfDay, subDays } from 'date-fns';
import { takeDueAlerts } from '../cases/cases';
import type { Tx } from '../context/transaction';
import { queueMail } from '../mail/queue';
import { ZONE } from '../platform/calendar';
import { PATHS } from './paths';
import { counted } from './words';

// Both mails hold a count and the queue's address, and nothing about any member.

const DIGEST_HOUR = 8;

export async function alertToMinors(tx: Tx): Promise<void> {
  const count = await takeDueAlerts(tx);
  if (count === 0) return;
  await mailModerators(
    tx,
    `Bottle: ${counted(count, 'case')} of a suspected minor`,
    `${counted(count, 'new case')} of a suspected minor, at the top of the queue. Please look now.`,
  );
}

/** Each morning, if any case is waiting by then. */
export async function sendDailyDigest(tx: Tx): Promise<void> {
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

  const { count, oldest } = await tx.db
    .selectFrom('cases')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('created_at').as('oldest')])
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  if (count === 0 || oldest >= morning) return;
  await mailModerators(
    tx,
    `Bottle: ${counted(count, 'case')} waiting`,
    `Today’s digest: the queue holds ${counted(count, 'case')} to decide.`,
  );
}

function latestMorning(now: Date): Date {
  const today = setHours(startOfDay(new TZDate(now, ZONE)), DIGEST_HOUR);
  return new Date((today <= now ? today : subDays(today, 1)).getTime());
}

async function mailModerators(tx: Tx, subject: string, body: string): Promise<void> {
  const text = `${body}\n${tx.context.publicUrl()}${PATHS.queue}\n`;
  for (const to of tx.context.settings.moderatorEmails) await queueMail(tx, { to, subject, text });
}
