import { findCase, markAgeCheck, markChanged, type AgeCheckChange } from '../cases/cases';
import type { Case, CaseState, Escalation } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { currentAccountOf, lockPeople } from '../members/mailboxes';
import { suspendForModeratorsAgeCheck } from '../members/sanctions';
import { zurichDay } from '../platform/calendar';
import { notFound } from '../platform/errors';
import {
  actionsOn,
  CLEARING,
  invalidField,
  NEEDING_NOTE,
  requireNote,
  startsAgeCheck,
  type Ruling,
} from './actions';
import { openReportsBy, reportersOf, reportsOf, tellReporters } from './case-reports';
import { dismissCase, upholdCase } from './consequences';
import { latestDecision, logAction } from './log';
import { eraseDeletedParties } from './personal-data';
import { reverse, mailAppealOutcome } from './reversing';

export interface Decision extends Ruling, Partial<Escalation> {
  /** The state and the revision that the moderator was looking at. */
  seen: CaseState;
  revision?: number;
  /** The same for a form that is sent twice. */
  formKey: string;
}

/**
 * Applies a decision, logs it and gives the case's subject, also when the same form comes again.
 * Null, with nothing changed, if the case changed while the moderator was reading it.
 */
export async function decideCase(
  tx: Tx,
  caseId: string,
  decision: Decision,
): Promise<string | null> {
  const { moderator, action, note, formKey } = decision;
  const found = await lockCase(tx, caseId, decision);
  if (!found || !isAsSeen(found, decision)) {
    const latest = await latestDecision(tx, { caseId });
    if (latest?.form_key === formKey) return latest.member_id;
    if (!found) throw notFound();
    return null;
  }
  if (!actionsOn(found).includes(action))
    throw invalidField('action', 'Choose one of the decisions.');
  if (NEEDING_NOTE.includes(action)) requireNote(note);
  await logAction(tx, { moderator, action, caseId, memberId: found.subject_id, formKey });

  const memberId = await currentAccountOf(tx, found.subject_id);
  if (action === 'escalate') await escalate(tx, found, decision);
  else if (action === 'reverse') await reverse(tx, found, decision);
  else if (action === 'refuse_appeal') await refuseAppeal(tx, found, note);
  else if (startsAgeCheck(found, action)) await holdForAgeCheck(tx, found, { note: note || null });
  else if (CLEARING.includes(action)) await dismissCase(tx, found, memberId, decision);
  else await upholdCase(tx, found, memberId, decision);
  await eraseDeletedParties(tx, memberId);
  return found.subject_id;
}

/** Everything that changes a case locks its subject, so two moderators can't decide it at once. */
async function lockCase(tx: Tx, caseId: string, { dismissAll }: Ruling): Promise<Case | undefined> {
  const found = await findCase(tx, caseId);
  if (!found) return undefined;
  const reporters = reportersOf(await reportsOf(tx, caseId));
  const others = dismissAll ? await openReportsBy(tx, reporters) : [];
  await lockPeople(tx, [
    found.subject_id,
    ...reporters,
    ...others.map(({ target_id }) => target_id),
  ]);
  return findCase(tx, caseId);
}

function isAsSeen(found: Case, { seen, revision = found.revision }: Decision): boolean {
  return found.state === seen && found.revision === revision;
}

async function refuseAppeal(tx: Tx, settled: Case, note: string): Promise<void> {
  await mailAppealOutcome(tx, settled, 'appeal_refused', note);
  // A double click then finds the case changed, and sends no second mail.
  await markChanged(tx, settled.id);
}

async function escalate(tx: Tx, found: Case, { sentTo, sentOn }: Decision): Promise<void> {
  if (!sentTo) throw invalidField('sentTo', 'Say who received the case file.');
  if (!sentOn || sentOn > zurichDay(tx.now).day || sentOn < zurichDay(found.created_at).day) {
    throw invalidField(
      'sentOn',
      'Give the day it was sent, between the opening of the case and today.',
    );
  }
  await holdForAgeCheck(tx, found, { state: 'escalated', escalation: { sentTo, sentOn } });
  if (found.state !== 'actioned')
    await tellReporters(tx, await reportsOf(tx, found.id), 'report_upheld');
}

async function holdForAgeCheck(tx: Tx, found: Case, change: AgeCheckChange): Promise<void> {
  await markAgeCheck(tx, found, change);
  await suspendForModeratorsAgeCheck(tx, found.subject_id, change.note ?? null);
}
