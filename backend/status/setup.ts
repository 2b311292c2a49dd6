import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import { hoursAfter } from '../platform/calendar';
import { line, type StatusLine } from './lines';

const DISK_FULL = '53100';

/** How this node and its settings are doing. Only the operator sees these, not the moderators. */
export async function setupLines(context: Context): Promise<StatusLine[]> {
  const { clock, settings, warnings } = context;
  const { clockJump, untrustedProxy: proxy } = warnings;
  const lines = [await chatLine(context)];

  if (clockJump) lines.push(line('Clock', clockJump, true));
  if (settings.mode === 'production' && !settings.operator.name) {
    lines.push(line('Operator', 'Privacy and Terms name nobody. Set OPERATOR_NAME.'));
  }
  // No alert, since anyone who reaches the port can send that header.
  if (proxy && clock.now() < hoursAfter(proxy.at, 24)) {
    const advice =
      `${proxy.address} set X-Forwarded-For ${formatDistanceStrict(proxy.at, clock.now())} ago, ` +
      "but isn't trusted, so everyone behind it shares one sign-in limit. Add it to TRUSTED_PROXIES.";
    lines.push(line('Proxy', advice));
  }
  return lines;
}

async function chatLine(context: Context): Promise<StatusLine> {
  const problem = context.bus.isListening()
    ? await writeProblem(context)
    : "this node can't hear the database's events";
  return problem ? line('Chat', `down, since ${problem}`, true) : line('Chat', 'working');
}

/** Writes a megabyte and drops it: on a full disk, reads and the odd small write still succeed. */
async function writeProblem({ db, settings }: Context): Promise<string | null> {
  // The embedded database ends the process when its disk is full.
  if (!settings.databaseUrl) return null;
  try {
    await sql`create temporary table disk_probe on commit drop
      as select generate_series(1, 30000)`.execute(db);
    return null;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return code === DISK_FULL ? "PostgreSQL's disk is full" : `a write failed (${message})`;
  }
}
