import { TRUST } from '@bottle/protocol/limits';
import { escalateCase, readCase, settleCase } from '../cases/cases';
import { eraseSettledCases } from '../cases/personal-data';
import type { Case, CaseState, Escalation } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { currentAccountOf } from '../members/former-accounts';
import { lockWithPartners } from '../members/locks';
import { sanction } from '../members/sanctions';
import { readStanding } from '../members/standing';
import { zurichDay } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { caseKey } from '../trust/event-keys';
import { eraseTrustChanges } from '../trust/personal-data';
import { changeTrust } from '../trust/score';
import { actionsOn, CLEARING, NEEDING_NOTE } from './actions';
import { clear, uphold } from './consequences';
import { settleFaceCase } from './face-cases';
import { logAction } from './log';
import { eraseReportsAndWarnings } from './personal-data';
import { reinstate } from './reinstating';
import type { CaseAction } from './tables';

export interface Decision extends Partial<Escalation> {
  moderator: string;
  action: CaseAction;
  /** The state that the moderator was looking at. */
  seen: CaseState;
  note: string;
}

/** Applies a decision and logs it. False, with nothing changed, if another one came first. */
export async function decideCase(tx: Tx, caseId: string, decision: Decision): Promise<boolean> {
  const { moderator, action } = decision;
  const { subject_id, other_id, kind } = await readCase(tx, caseId);
  const memberId = await currentAccountOf(tx, subject_id);
  const reporterId = kind === 'report' && other_id ? await currentAccountOf(tx, other_id) : null;
  const involved = [subject_id, memberId, other_id, reporterId].filter((id) => id !== null);
  // Whatever changes a case holds its subject, so this lock also makes moderators take turns.
  await lockWithPartners(tx, involved);

  const found = await readCase(tx, caseId);
  if (found.state !== decision.seen) return false;
  if (!actionsOn(found).includes(action)) throw invalid('action', 'Choose one of the decisions.');
  await logAction(tx, { moderator, action, caseId, memberId: subject_id });

  if (action === 'escalate') {
    await escalate(tx, found, memberId, decision);
    return true;
  }
  await settle(tx, found, decision);
  if (CLEARING.includes(action)) await clear(tx, found, memberId);
  else await uphold(tx, found, memberId, decision);
  if (action === 'bad_faith' && reporterId) {
    const change = { delta: TRUST.badFaithReport, reason: 'bad_faith_report' } as const;
    await changeTrust(tx, { ...change, memberId: reporterId, eventKey: caseKey(caseId) });
  }
  await eraseDeleted(tx, involved);
  return true;
}

/** Decides about a member outside any case, as on appeal. False if it would change nothing. */
export async function decideMember(
  tx: Tx,
  subjectId: string,
  { moderator, action, note }: Omit<Decision, 'seen'>,
): Promise<boolean> {
  if (action !== 'ban' && action !== 'reinstate') {
    throw invalid('action', 'Choose one of the decisions.');
  }
  const memberId = await currentAccountOf(tx, subjectId);
  await lockWithPartners(tx, [subjectId, memberId]);
  const { status } = await readStanding(tx, memberId);
  if (status === (action === 'ban' ? 'banned' : 'active')) return false;

  requireNote(action, note);
  await logAction(tx, { moderator, action, memberId });
  if (action === 'reinstate') await reinstate(tx, memberId);
  else await sanction(tx, memberId, 'banned', { reason: 'rules', note, automatic: false });
  await eraseDeleted(tx, [subjectId, memberId]);
  return true;
}

async function escalate(tx: Tx, found: Case, memberId: string, sent: Decision): Promise<void> {
  const { sentTo, sentOn } = sent;
  if (!sentTo) throw invalid('sentTo', 'Say who received the case file.');
  if (!sentOn || sentOn > zurichDay(tx.now).day || sentOn < zurichDay(found.created_at).day) {
    throw invalid('sentOn', 'Give the day it was sent, between the opening of the case and today.');
  }

  await escalateCase(tx, found, { sentTo, sentOn });
  if ((await readStanding(tx, memberId)).status === 'active') {
    const why = { reason: 'age_check', note: null, automatic: false } as const;
    await sanction(tx, memberId, 'suspended', why);
  }
}

async function settle(tx: Tx, { id }: Case, { action, note }: Decision): Promise<void> {
  requireNote(action, note);
  const cleared = CLEARING.includes(action);
  const state = cleared ? 'dismissed' : 'actioned';

  await settleCase(tx, id, state, NEEDING_NOTE.includes(action) ? note : null);
  await tx.db
    .updateTable('reports')
    .set({ state, bad_faith: action === 'bad_faith' })
    .where('case_id', '=', id)
    .execute();
  await settleFaceCase(tx, id, cleared ? 'pass' : 'fail');
}

/** What was kept of a deleted member for a case's sake goes once that case is settled. */
async function eraseDeleted(tx: Tx, memberIds: string[]): Promise<void> {
  const deleted = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', memberIds)
    .where('status', '=', 'deleted')
    .execute();
  for (const { id } of deleted) {
    await eraseSettledCases(tx, id);
    await eraseTrustChanges(tx, id);
    await eraseReportsAndWarnings(tx, id);
  }
}

function requireNote(action: CaseAction, note: string): void {
  if (NEEDING_NOTE.includes(action) && note === '') {
    throw invalid('note', 'Write the reason that the member will read.');
  }
}

function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { field });
}
