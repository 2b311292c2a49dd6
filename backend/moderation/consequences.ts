import { isDistress, readCase, settleCase, unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { currentAccountOf } from '../members/mailboxes';
import { sanction } from '../members/sanctions';
import { readStanding } from '../members/standing';
import { rewardClearedWeeks } from '../trust/clean-weeks';
import { changeTrust } from '../trust/score';
import { CLEARING, type Ruling } from './actions';
import { openReportsBy, reportersOf, reportsOf, settleReports } from './case-reports';
import { chargeFor, refundFor } from './charges';
import { mailDecision } from './decision-mail';
import { settleFaceCase } from './face-cases';
import { logAction } from './log';
import { eraseDeletedParties } from './personal-data';
import { reinstateIfRecovered, restoreAfter } from './reinstating';
import { undoDecision } from './reversing';
import { brokenRule, removableBottleOf, takeDown, updateHeldBottles } from './take-down';
import { warn } from './warnings';

// What settling a case does. `memberId` is the account that answers for its subject today.

export async function dismissCase(
  tx: Tx,
  found: Case,
  memberId: string,
  ruling: Ruling,
): Promise<void> {
  // It may have been decided otherwise before it was escalated.
  if (found.state === 'escalated') await undoDecision(tx, found, memberId);
  await settle(tx, found, ruling);
  await restoreAfter(tx, found, memberId);

  const refund = refundFor(found);
  if (refund) {
    await changeTrust(tx, { ...refund, memberId, caseId: found.id });
    await rewardClearedWeeks(tx, memberId, found.id);
    await mailDecision(tx, memberId, 'rejection_overturned', ruling.note);
    await reinstateIfRecovered(tx, memberId, found.id);
  }
  if (ruling.action === 'bad_faith' && ruling.dismissAll)
    await dismissOtherReports(tx, found, ruling);
}

export async function upholdCase(
  tx: Tx,
  found: Case,
  memberId: string,
  ruling: Ruling,
): Promise<void> {
  const { action, note } = ruling;
  const { id: caseId, kind } = found;
  const why = { note: note || null, caseId, automatic: false };
  const charge = await chargeFor(tx, found);
  await settle(tx, found, ruling);

  const opener = ruling.removeBottle ? await removableBottleOf(tx, found) : undefined;
  const tookBottle = await takeDown(tx, found, opener);
  if (tookBottle && action !== 'ban') await mailDecision(tx, memberId, 'bottle_removed', note);

  // The sanction comes before the charge, so that the member isn't also suspended for low trust.
  if (action === 'ban') await ban(tx, memberId, { ...ruling, caseId });
  else if (action === 'suspend')
    await sanction(tx, memberId, 'suspended', { reason: 'rules', ...why });
  else if (kind === 'low_trust') {
    if ((await readStanding(tx, memberId)).sanction?.reason === 'rules') return;
    await sanction(tx, memberId, 'suspended', { reason: kind, ...why });
  } else if (note && action !== 'fail') {
    const warning = { rule: brokenRule(found), note, case_id: caseId };
    await warn(tx, memberId, { ...warning, kind: action === 'warn' ? 'warning' : 'note' });
  }
  if (charge) await changeTrust(tx, { ...charge, memberId, caseId, decided: { note: why.note } });
}

/**
 * Bans a mailbox, and upholds its open cases at no further cost. A moderator must still look at a
 * suspected minor, or at someone in distress.
 */
export async function ban(
  tx: Tx,
  memberId: string,
  { moderator, note, caseId }: { moderator: string; note: string; caseId?: string },
): Promise<void> {
  await sanction(tx, memberId, 'banned', { reason: 'rules', note, caseId, automatic: false });
  for (const other of await unsettledCases(tx, memberId)) {
    if (other.suspected_minor || isDistress(other)) continue;
    await logAction(tx, {
      moderator,
      action: 'settled_by_ban',
      caseId: other.id,
      memberId: other.subject_id,
    });
    await settle(tx, other, { moderator, action: 'ban', note });
    await takeDown(tx, other);
  }
}

/** At no further cost to the reporters. What others reported of the same things stays in the queue. */
async function dismissOtherReports(tx: Tx, found: Case, { moderator }: Ruling): Promise<void> {
  const reports = await openReportsBy(tx, reportersOf(await reportsOf(tx, found.id)));
  const onlyReportsBy = reportersOf(reports);
  for (const caseId of new Set(reports.flatMap(({ case_id }) => case_id ?? []))) {
    const other = await readCase(tx, caseId);
    const { subject_id } = other;
    const memberId = await currentAccountOf(tx, subject_id);
    await logAction(tx, {
      moderator,
      action: 'settled_by_bad_faith',
      caseId,
      memberId: subject_id,
    });
    await dismissCase(tx, other, memberId, {
      moderator,
      action: 'dismiss',
      note: '',
      onlyReportsBy,
    });
    await eraseDeletedParties(tx, memberId);
  }
}

async function settle(tx: Tx, found: Case, ruling: Ruling): Promise<void> {
  const { action, note } = ruling;
  const { id, kind } = found;
  const cleared = CLEARING.includes(action);
  if (kind === 'report') await settleReports(tx, found, ruling);
  await settleCase(tx, id, cleared ? 'dismissed' : 'actioned', note || null);
  await updateHeldBottles(tx, found);

  const concerned = await settleFaceCase(tx, id, cleared ? 'pass' : 'fail');
  if (action !== 'pass' && action !== 'fail') return;
  const mail = `${kind === 'photo' ? 'photo' : 'face'}_${action}ed` as const;
  for (const accountId of concerned) await mailDecision(tx, accountId, mail, note);
}
