import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Scope } from '../context/transaction';
import type { Row } from '../database/tables';
import { hoursAfter } from '../platform/calendar';
import { countTotals, countWaiting, type Waiting } from './counts';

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
    line('Bottles whose conversation took', share(totals.underWay, totals.bottles)),
    line('Bottles that led to a reveal', share(totals.revealed, totals.bottles)),
    ...caseLines(waiting, scope.now),
    waitingMailLine(waiting),
    mailFailureLine(mailFailure, scope.now),
  ];
}

export function line(label: string, value: string | number, needsOperator = false): StatusLine {
  return { label, value: String(value), needsOperator };
}

function share(part: number, whole: number): string {
  return `${whole && Math.round((100 * part) / whole)}% (${part} of ${whole})`;
}

function caseLines({ cases, minors, oldestCaseAt }: Waiting, now: Date): StatusLine[] {
  const age = oldestCaseAt ? formatDistanceStrict(oldestCaseAt, now) : 'none';
  const isOverdue = oldestCaseAt !== null && hoursAfter(oldestCaseAt, CASE_OVERDUE_HOURS) <= now;
  return [
    line('Open cases', minors ? `${cases} (${minors} about a suspected minor)` : cases, minors > 0),
    line('Oldest open case', age, isOverdue),
  ];
}

function waitingMailLine({ mail, refusedMail }: Waiting): StatusLine {
  const value = refusedMail ? `${mail} (${refusedMail} refused for their content)` : mail;
  return line('Waiting mail', value, refusedMail > 0);
}

function mailFailureLine(failure: Row<'last_mail_failure'> | undefined, now: Date): StatusLine {
  const value = failure && `${formatDistanceStrict(failure.failed_at, now)} ago, ${failure.cause}`;
  return line('Last mail failure', value ?? 'none', Boolean(failure?.down_since));
}
