import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Context } from '../context/context';
import { daysAfter, HOUR_MS, hoursAfter, zurichDay } from '../platform/calendar';
import { OUTAGE_HOURS } from './outages';
import type { Uptime } from './tables';

/** Further from the last heartbeat than this, a wrong clock is likelier than a real stop. */
const PLAUSIBLE = { daysAhead: 7, hoursBack: 1 };
/** Jobs that start within this time share one heartbeat. */
const FRESH_MS = 2000;

export interface Heartbeat {
  /** Records an outage that this start ends. A node that then can't listen doesn't count as up. */
  beforeListening(): Promise<void>;
  /** Records that the service is up, and any outage that ends now. False forbids running jobs. */
  beat(): Promise<boolean>;
}

export function createHeartbeat(context: Context): Heartbeat {
  const { db, clock, log, settings, warnings } = context;
  /** By the system's clock, so that time which local mode skips isn't taken for an outage. */
  let lastBeatMs = 0;
  let latest: { at: Date; result: Promise<boolean> } | undefined;

  async function record(isUp: boolean): Promise<boolean> {
    const { seen_at: seenAt } =
      (await db.selectFrom('uptime').select('seen_at').executeTakeFirst()) ?? {};
    const now = clock.now();

    const jump = seenAt && settings.mode === 'production' ? describeJump(seenAt, now) : null;
    const clockJump = settings.confirmDate === zurichDay(now).day ? null : jump;
    if (clockJump && !warnings.clockJump) log.error(clockJump);
    warnings.clockJump = clockJump;
    if (clockJump) return false;

    const wasAway = Date.now() - lastBeatMs > OUTAGE_HOURS * HOUR_MS;
    const wasDown = wasAway && seenAt && hoursAfter(seenAt, OUTAGE_HOURS) < now;
    if (wasDown) await store({ recovered_at: now });
    if (isUp) {
      await store({ seen_at: now });
      lastBeatMs = Date.now();
    }
    return true;
  }

  async function store(change: Partial<Uptime>): Promise<void> {
    await db
      .insertInto('uptime')
      .values(change)
      .onConflict((conflict) => conflict.constraint('uptime_pkey').doUpdateSet(change))
      .execute();
  }

  return {
    beforeListening: async () => void (await record(false)),
    beat() {
      const now = clock.now();
      if (!latest || Math.abs(now.getTime() - latest.at.getTime()) > FRESH_MS) {
        latest = { at: now, result: record(true) };
        latest.result.catch(() => (latest = undefined));
      }
      return latest.result;
    },
  };
}

function describeJump(seenAt: Date, now: Date): string | null {
  const isBack = now < hoursAfter(seenAt, -PLAUSIBLE.hoursBack);
  if (!isBack && now <= daysAfter(seenAt, PLAUSIBLE.daysAhead)) return null;
  return (
    `No job runs, because the clock says ${now.toISOString()}, which is ` +
    `${formatDistanceStrict(now, seenAt)} ${isBack ? 'before' : 'after'} the service last ran. ` +
    `Correct the clock or, if it is right, restart with CONFIRM_DATE=${zurichDay(now).day}.`
  );
}
