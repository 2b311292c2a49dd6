import { TRUST } from '@bottle/protocol/limits';
import type { Tx } from '../database/transaction';
import { lockWithPartners } from '../members/locks';
import { answerableMember } from '../privacy/standing';
import { zurichDay } from '../server/calendar';
import { Refusal } from '../server/errors';
import { settleFaceCase } from '../verification/review';
import { actionsOn, CLEARING, NEEDING_NOTE } from './actions';
import { readCase } from './cases';
import { clear, uphold } from './consequences';
import { keepIdentity } from './evidence';
import { logAction } from './log';
import { eraseModerationData } from './personal-data';
import { reinstate } from './reinstating';
import { sanction } from './sanctions';
import { readStanding } from './standing';
import type { Case, CaseAction, CaseState, Escalation } from './tables';
import { changeTrust } from './trust';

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
  const memberId = await answerableMember(tx, subject_id);
  const reporterId = kind === 'report' && other_id ? await answerableMember(tx, other_id) : null;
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
    await changeTrust(tx, { ...change, memberId: reporterId, eventKey: `case:${caseId}` });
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
  const memberId = await answerableMember(tx, subjectId);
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

  await tx.db
    .updateTable('cases')
    .set({
      state: 'escalated',
      suspected_minor: true,
      suspends: 'age_check',
      escalation: { sentTo, sentOn },
    })
    .where('id', '=', found.id)
    .execute();
  await keepIdentity(tx, found);
  if ((await readStanding(tx, memberId)).status === 'active') {
    const why = { reason: 'age_check', note: null, automatic: false } as const;
    await sanction(tx, memberId, 'suspended', why);
  }
}

async function settle(tx: Tx, { id }: Case, { action, note }: Decision): Promise<void> {
  requireNote(action, note);
  const cleared = CLEARING.includes(action);
  const state = cleared ? 'dismissed' : 'actioned';

  await tx.db
    .updateTable('cases')
    .set({ state, note: NEEDING_NOTE.includes(action) ? note : null })
    .where('id', '=', id)
    .execute();
  await tx.db
    .updateTable('reports')
    .set({ state, bad_faith: action === 'bad_faith' })
    .where('case_id', '=', id)
    .execute();
  await tx.db.deleteFrom('case_identities').where('case_id', '=', id).execute();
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
  for (const { id } of deleted) await eraseModerationData(tx, id);
}

function requireNote(action: CaseAction, note: string): void {
  if (NEEDING_NOTE.includes(action) && note === '') {
    throw invalid('note', 'Write the reason that the member will read.');
  }
}

function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { field });
}
