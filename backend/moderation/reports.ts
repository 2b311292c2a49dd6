import { REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import {
  reportReason,
  type ReportAnswer,
  type ReportPreview,
  type ReportRequest,
  type ReportTarget,
} from '@bottle/protocol/reports';
import { markChanged, openCase } from '../cases/cases';
import { keepIdentity } from '../cases/evidence';
import type { Scope, Tx } from '../context/transaction';
import { blockAndLeave } from '../conversations/blocking';
import { lockActiveMember } from '../members/locks';
import { accountsOf, lockPeople } from '../members/mailboxes';
import { suspendForAgeCheck } from '../members/sanctions';
import { Refusal } from '../platform/errors';
import { comparable } from '../trust/event-keys';
import { invalidField } from './actions';
import { readReportable } from './reportable';
import type { Report } from './tables';

/** Anyone can find many bottles and open many conversations, so one reporter's power is bounded. */
const UNDECIDED_SUSPENSIONS = 3;
/** Each addition sends a moderator back to read the case, so without a limit none could decide it. */
const MOST_ADDITIONS = 5;

/** An escalated report counts as decided, though its case is unsettled. */
type EarlierReport = Report & { decided: boolean };

/**
 * Files a report. Repeating a reason gives the first report's id. New words are added to it while
 * it waits, and put it back in the queue once it is decided.
 */
export async function fileReport(
  tx: Tx,
  reporterId: string,
  request: ReportRequest,
): Promise<ReportAnswer> {
  const withThisReason = async (): Promise<EarlierReport[]> =>
    (await earlierReports(tx, reporterId, request)).filter(
      ({ reason }) => reason === request.reason,
    );
  // A repeat is looked for first, because a bottle goes with its author's account.
  const targetId =
    (await withThisReason())[0]?.target_id ??
    (await readReportable(tx, reporterId, request)).targetId;
  await lockPeople(tx, [reporterId, targetId]);
  await lockActiveMember(tx, reporterId);

  const earlier = await withThisReason();
  const words = request.text ?? '';
  const saysMore = words !== '' && !earlier.some(({ text }) => hasParagraphs(text, words));
  let report: Report | undefined = earlier.at(-1);
  if (!report || (saysMore && earlier.at(-1)?.decided)) {
    report = await fileNewReport(tx, reporterId, request, { isFirst: !report });
  } else if (saysMore) await addWords(tx, report, words);

  if (request.block) await blockAndLeave(tx, reporterId, targetId, 'reported');
  return { id: (earlier[0] ?? report).id, suspended: report.suspended };
}

/** It rests on the caller's own reports alone, so it tells nothing about anyone else. */
export async function previewReport(
  scope: Scope,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportPreview> {
  const earlier = await earlierReports(scope, reporterId, target);
  const latest = new Map(earlier.map((report) => [report.reason, report]));
  const minor = latest.get('minor');
  return {
    minorSuspends: minor ? minor.suspended && !minor.decided : await maySuspend(scope, reporterId),
    decidedReasons: reportReason.options.filter((reason) => latest.get(reason)?.decided),
  };
}

async function fileNewReport(
  tx: Tx,
  reporterId: string,
  request: ReportRequest,
  { isFirst }: { isFirst: boolean },
): Promise<Report> {
  const { conversationId, bottleId, reason } = request;
  const { targetId, evidence, inTime, revealed, leave } = await readReportable(
    tx,
    reporterId,
    request,
  );
  if (!inTime) {
    const message = `This could be reported for ${REPORT_WINDOW_DAYS} days, and they are over.`;
    throw new Refusal('not_found', message, { cause: 'too_late' });
  }
  await leave();

  const suspectedMinor = reason === 'minor';
  // Otherwise a reporter could suspend the same member again each time a moderator restored them.
  const suspended = suspectedMinor && isFirst && (await maySuspend(tx, reporterId));
  const caseId = await openCase(tx, {
    kind: 'report',
    subjectId: targetId,
    otherId: reporterId,
    suspectedMinor,
    suspends: suspended ? 'age_check' : null,
    evidence: { ...evidence, reason },
  });
  if (revealed) await keepIdentity(tx, { id: caseId, subject_id: targetId, evidence });
  const report = await tx.db
    .insertInto('reports')
    .values({
      case_id: caseId,
      reporter_id: reporterId,
      target_id: targetId,
      conversation_id: conversationId,
      bottle_id: bottleId,
      reason,
      text: request.text ?? '',
      suspended,
      created_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  if (suspended) await suspendForAgeCheck(tx, targetId);
  return report;
}

/** A member's reports of one conversation or bottle, oldest first. */
function earlierReports(
  { db }: Scope,
  reporterId: string,
  { conversationId, bottleId }: ReportTarget,
): Promise<EarlierReport[]> {
  return db
    .selectFrom('reports')
    .leftJoin('cases', 'cases.id', 'case_id')
    .selectAll('reports')
    .select((row) =>
      row('cases.state', 'is distinct from', 'open').$castTo<boolean>().as('decided'),
    )
    .where('reporter_id', '=', reporterId)
    .where(
      conversationId ? 'reports.conversation_id' : 'bottle_id',
      '=',
      conversationId ?? bottleId ?? null,
    )
    .orderBy('reports.created_at')
    .execute();
}

/** Whether these very words were sent before, and not only as part of a longer sentence. */
function hasParagraphs(text: string, words: string): boolean {
  const framed = (whole: string): string => `\n${whole.split('\n\n').map(comparable).join('\n')}\n`;
  return framed(text).includes(framed(words));
}

async function addWords(tx: Tx, report: Report, words: string): Promise<void> {
  const { id, text, case_id, additions } = report;
  if (additions >= MOST_ADDITIONS) throw invalidField('text', 'This report has no room for more.');
  await tx.db
    .updateTable('reports')
    .set({ text: `${text}\n\n${words}`.trim(), additions: additions + 1 })
    .where('id', '=', id)
    .execute();
  if (case_id) await markChanged(tx, case_id);
}

/** Counts over all of a person's accounts, so that deleting and rejoining changes nothing. */
async function maySuspend({ db }: Scope, reporterId: string): Promise<boolean> {
  const counting = await db
    .selectFrom('reports')
    .leftJoin('cases', 'cases.id', 'case_id')
    .select('bad_faith')
    .where('reporter_id', 'in', accountsOf(reporterId))
    .where((row) =>
      row('bad_faith', '=', true).or(row('suspended', '=', true).and('cases.state', '=', 'open')),
    )
    .execute();
  return counting.length < UNDECIDED_SUSPENSIONS && !counting.some(({ bad_faith }) => bad_faith);
}
