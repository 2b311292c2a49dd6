import { TRUST } from '@bottle/protocol/limits';
import { openFollowUp } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { currentAccountOf } from '../members/mailboxes';
import { caseKey } from '../trust/event-keys';
import { changeTrust } from '../trust/score';
import { CLEARING } from './actions';
import { mailDecision } from './decision-mail';
import type { DecisionMail } from './decision-words';
import type { CaseAction, Report } from './tables';

/** Oldest first. */
export function reportsOf({ db }: Scope, caseId: string): Promise<Report[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('case_id', '=', caseId)
    .orderBy('created_at')
    .execute();
}

/** Finding that someone is an adult says nothing of the other reasons for which they were reported. */
export function reportsDecidedBy(found: Case, action: CaseAction, reports: Report[]): Report[] {
  if (!found.suspected_minor || !CLEARING.includes(action)) return reports;
  const ofAge = reports.filter(({ reason }) => reason === 'minor');
  return ofAge.length === 0 && action === 'bad_faith' ? reports : ofAge;
}

export function reportersOf(reports: Report[]): string[] {
  return [...new Set(reports.map(({ reporter_id }) => reporter_id))];
}

/** Decides a case's reports and tells their authors. Call it while the case has all its evidence. */
export async function settleReports(tx: Tx, found: Case, action: CaseAction): Promise<void> {
  const reports = await reportsOf(tx, found.id);
  const decided = reportsDecidedBy(found, action, reports);
  const waiting = reports.filter((report) => !decided.includes(report));
  if (waiting[0]) {
    await tx.db
      .updateTable('reports')
      .set({
        case_id: await openFollowUp(tx, found, {
          kind: 'report',
          evidence: { ...found.evidence, reason: waiting[0].reason },
          suspected_minor: false,
          suspends: null,
        }),
        state: 'open',
      })
      .where(
        'id',
        'in',
        waiting.map(({ id }) => id),
      )
      .execute();
  }

  const state = CLEARING.includes(action) ? 'dismissed' : 'actioned';
  await tx.db
    .updateTable('reports')
    .set({ state, bad_faith: action === 'bad_faith' })
    .where('case_id', '=', found.id)
    .execute();

  if (action === 'bad_faith') await chargeBadFaith(tx, found, decided);
  else if (state === 'dismissed') await tellReporters(tx, decided, 'report_dismissed');
  // Escalating has told them this already.
  else if (found.state === 'open') await tellReporters(tx, decided, 'report_upheld');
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
      decided: { note: null },
    });
  }
}
