import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Scope } from '../context/transaction';
import type { Bus } from '../database/bus';
import type { Row } from '../database/tables';
import { hoursAfter } from '../platform/calendar';
import { countTotals, countWaiting, type Totals, type Waiting } from './counts';

export interface StatusLine {
  label: string;
  value: string;
  needsOperator: boolean;
}

const CASE_OVERDUE_HOURS = 24;

/** How the service is doing, in counts that name nobody. */
export async function statusLines(scope: Scope): Promise<StatusLine[]> {
  const [totals, waiting, mailFailure] = await Promise.all([
    countTotals(scope),
    countWaiting(scope),
    scope.db.selectFrom('last_mail_failure').selectAll().executeTakeFirst(),
  ]);
  return [
    line('Members', totals.members),
    line('Unfinished sign-ups', totals.accounts - totals.members),
    line('Findable bottles', totals.findable),
    line('Watchers', totals.watchers),
    line('Bottles whose conversation took', shareTaken(totals)),
    ...caseLines(waiting, scope.now),
    line('Waiting mail', waiting.mail),
    mailFailureLine(mailFailure, scope.now),
  ];
}

export function chatLine(bus: Bus): StatusLine {
  return bus.isListening()
    ? line('Chat', 'working')
    : line('Chat', "down, since this node can't hear the database's events", true);
}

function line(label: string, value: string | number, needsOperator = false): StatusLine {
  return { label, value: String(value), needsOperator };
}

function shareTaken({ taken, bottles }: Totals): string {
  return `${bottles && Math.round((100 * taken) / bottles)}% (${taken} of ${bottles})`;
}

function caseLines({ cases, minors, oldestCaseAt }: Waiting, now: Date): StatusLine[] {
  const age = oldestCaseAt ? formatDistanceStrict(oldestCaseAt, now) : 'none';
  const isOverdue = oldestCaseAt !== null && hoursAfter(oldestCaseAt, CASE_OVERDUE_HOURS) <= now;
  return [
    line('Open cases', minors ? `${cases} (${minors} about a suspected minor)` : cases, minors > 0),
    line('Oldest open case', age, isOverdue),
  ];
}

function mailFailureLine(failure: Row<'last_mail_failure'> | undefined, now: Date): StatusLine {
  const value = failure && `${formatDistanceStrict(failure.failed_at, now)} ago, ${failure.cause}`;
  return line('Last mail failure', value ?? 'none', Boolean(failure?.down_since));
}
