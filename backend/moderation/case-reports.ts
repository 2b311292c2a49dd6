import { TRUST } from '@bottle/protocol/limits';
import { openFollowUp } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { accountsOf, currentAccountOf } from '../members/mailboxes';
import { caseKey } from '../trust/event-keys';
import { changeTrust } from '../trust/score';
import { CLEARING, type Ruling } from './actions';
import { mailDecision } from './decision-mail';
import type { DecisionMail } from './decision-words';
import type { Report } from './tables';

/** Oldest first. */
export function reportsOf({ db }: Scope, caseId: string): Promise<Report[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('case_id', '=', caseId)
    .orderBy('created_at')
    .execute();
}

/** The reports that these people made, under any of their accounts, whose case is open. */
export async function openReportsBy({ db }: Scope, reporterIds: string[]): Promise<Report[]> {
  return db
    .selectFrom('reports')
    .innerJoin('cases', 'cases.id', 'case_id')
    .selectAll('reports')
    .where((row) => row.or(reporterIds.map((id) => row('reporter_id', 'in', accountsOf(id)))))
    .where('cases.state', '=', 'open')
    .execute();
}

/** Finding that someone is an adult says nothing of the other reasons for which they were reported. */
export function reportsDecidedBy(
  found: Case,
  { action, onlyReportsBy }: Pick<Ruling, 'action' | 'onlyReportsBy'>,
  reports: Report[],
): Report[] {
  if (onlyReportsBy)
    return reports.filter(({ reporter_id }) => onlyReportsBy.includes(reporter_id));
  if (!found.suspected_minor || !CLEARING.includes(action)) return reports;
  const ofAge = reports.filter(({ reason }) => reason === 'minor');
  return ofAge.length === 0 && action === 'bad_faith' ? reports : ofAge;
}

export function reportersOf(reports: Report[]): string[] {
  return [...new Set(reports.map(({ reporter_id }) => reporter_id))];
}

/** Decides a case's reports and tells their authors. Call it while the case has all its evidence. */
export async function settleReports(tx: Tx, found: Case, ruling: Ruling): Promise<void> {
  const { action, onlyReportsBy } = ruling;
  const reports = await reportsOf(tx, found.id);
  const decided = reportsDecidedBy(found, ruling, reports);
  const waiting = reports.filter((report) => !decided.includes(report));
  // A reporter's bad faith says nothing of what the content check found.
  const flagWaits = action === 'bad_faith' || onlyReportsBy !== undefined;
  await requeue(tx, found, waiting, flagWaits ? found.evidence.rule : undefined);

  const state = CLEARING.includes(action) ? 'dismissed' : 'actioned';
  await tx.db
    .updateTable('reports')
    .set({ state, bad_faith: action === 'bad_faith' })
    .where('case_id', '=', found.id)
    .execute();

  // The reporter already got one mail, about the ruling of bad faith.
  if (onlyReportsBy) return;
  // Whoever gave another reason too hears once that is decided.
  const done = decided.filter(({ reporter_id }) => !reportersOf(waiting).includes(reporter_id));
  if (action === 'bad_faith') await chargeBadFaith(tx, found, decided);
  else if (state === 'dismissed') await tellReporters(tx, done, 'report_dismissed');
  // If the case was escalated, they were told then.
  else if (found.state === 'open') await tellReporters(tx, decided, 'report_upheld');
}

/** Gives the reports and the flag that a decision leaves undecided a case of their own. */
async function requeue(
  tx: Tx,
  found: Case,
  waiting: Report[],
  rule: Case['evidence']['rule'],
): Promise<void> {
  if (waiting.length === 0 && !rule) return;
  const reason = (waiting.find((report) => report.reason === 'minor') ?? waiting[0])?.reason;
  const caseId = await openFollowUp(tx, found, {
    kind: reason ? 'report' : 'flag',
    evidence: { ...found.evidence, reason, rule },
    suspected_minor: reason === 'minor' || rule === 'minor',
    suspends: waiting.some(({ suspended }) => suspended) ? found.suspends : null,
  });
  for (const { id } of waiting) {
    await tx.db
      .updateTable('reports')
      .set({ case_id: caseId, state: 'open' })
      .where('id', '=', id)
      .execute();
  }
}

export async function reopenReports({ db }: Tx, caseId: string): Promise<void> {
  await db
    .updateTable('reports')
    .set({ state: 'open', bad_faith: false })
    .where('case_id', '=', caseId)
    .execute();
}

export async function tellReporters(tx: Tx, reports: Report[], mail: DecisionMail): Promise<void> {
  for (const reporterId of reportersOf(reports)) await mailDecision(tx, reporterId, mail);
}

async function chargeBadFaith(tx: Tx, found: Case, reports: Report[]): Promise<void> {
  for (const reporterId of reportersOf(reports)) {
    const memberId = await currentAccountOf(tx, reporterId);
    await mailDecision(tx, memberId, 'report_bad_faith');
    await changeTrust(tx, {
      memberId,
      delta: TRUST.badFaithReport,
      reason: 'bad_faith_report',
      eventKey: caseKey(found.id),
      caseId: found.id,
      decided: { note: null },
    });
  }
}
