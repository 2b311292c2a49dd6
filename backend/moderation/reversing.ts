// Reversing puts a case back as it was before its decision, to be decided afresh. Whatever a
// decision causes names its case, so the same steps undo a decision of any kind.
import { reopenCase } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { currentAccountOf, lockPeople } from '../members/mailboxes';
import { sanction } from '../members/sanctions';
import { rewardClearedWeeks } from '../trust/clean-weeks';
import { reverseTrustChanges } from '../trust/score';
import { requireNote, type Ruling } from './actions';
import { reopenReports, reportersOf, reportsOf } from './case-reports';
import { mailDecision } from './decision-mail';
import { undoFaceDecision } from './face-cases';
import { casesSettledBy, latestDecision, logAction } from './log';
import { withdrawSanction } from './reinstating';
import type { LogLine } from './tables';
import { putBack, updateHeldBottles } from './take-down';
import { withdrawWarnings } from './warnings';

/**
 * Who knows of a settled case's decision, and so hears of a reversal or a refused appeal. Telling
 * the subject of a dismissed report or flag would be the first that they heard of it.
 */
export function whoIsTold({ kind, state }: Case): 'member' | 'reporters' | null {
  if (state !== 'dismissed') return 'member';
  if (kind === 'report') return 'reporters';
  return kind === 'flag' || kind === 'second_look' ? null : 'member';
}

export async function mailAppealOutcome(
  tx: Tx,
  settled: Case,
  mail: 'reversed' | 'appeal_refused',
  note: string,
): Promise<void> {
  const told = whoIsTold(settled);
  if (!told) return;
  requireNote(note);
  const ids =
    told === 'member' ? [settled.subject_id] : reportersOf(await reportsOf(tx, settled.id));
  for (const id of ids) await mailDecision(tx, await currentAccountOf(tx, id), mail, note);
}

/** Reverses a settled case's decision, with those of the other cases that it settled. */
export async function reverse(tx: Tx, settled: Case, { moderator, note }: Ruling): Promise<void> {
  await mailAppealOutcome(tx, settled, 'reversed', note);
  const decision = await latestDecision(tx, { caseId: settled.id }, ['ban', 'bad_faith']);
  if (decision) await reopenSettledBy(tx, decision, moderator);
  await reopen(tx, settled);
}

export async function reopenSettledBy(tx: Tx, decision: LogLine, moderator: string): Promise<void> {
  const cases = await casesSettledBy(tx, decision);
  await lockPeople(
    tx,
    cases.map(({ subject_id }) => subject_id),
  );
  for (const other of cases) {
    await logAction(tx, {
      moderator,
      action: 'reverse',
      caseId: other.id,
      memberId: other.subject_id,
    });
    await reopen(tx, other);
  }
}

async function reopen(tx: Tx, settled: Case): Promise<void> {
  const memberId = await currentAccountOf(tx, settled.subject_id);
  const { suspends: reason } = await reopenCase(tx, settled);
  await reopenReports(tx, settled.id);
  await updateHeldBottles(tx, settled);
  if (reason) await sanction(tx, memberId, 'suspended', { reason, note: null, automatic: true });
  await undoDecision(tx, settled, memberId);
}

/** Puts back the trust, the record, the bottles and the standing that a case's decision changed. */
export async function undoDecision(tx: Tx, found: Case, memberId: string): Promise<void> {
  const refunded = await reverseTrustChanges(tx, found.id);
  await withdrawWarnings(tx, memberId, found.id);
  await putBack(tx, found);
  await undoFaceDecision(tx, found, memberId);
  for (const id of new Set([memberId, ...refunded])) {
    await rewardClearedWeeks(tx, id);
    await withdrawSanction(tx, id, { caseId: found.id, refunded: refunded.includes(id) });
  }
}
