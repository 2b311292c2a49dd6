import { TRUST } from '@bottle/protocol/limits';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { sanction } from '../members/sanctions';
import { readStanding } from '../members/standing';
import { removeBottle } from '../ocean/availability';
import { clearBio } from '../profiles/profile';
import { caseKey, overturnKey } from '../trust/event-keys';
import { changeTrust, readTrust } from '../trust/score';
import { reinstate, restoreAfter } from './reinstating';
import type { CaseAction } from './tables';
import { warn } from './warnings';

// What a settled case does to `memberId`, the account that answers for its subject today.

export async function clear(tx: Tx, found: Case, memberId: string): Promise<void> {
  if (found.kind === 'rejection') {
    await changeTrust(tx, {
      memberId,
      delta: -TRUST.rejection,
      reason: 'rejection_overturned',
      eventKey: overturnKey(found.evidence.eventKey ?? ''),
    });
    const { sanction: why } = await readStanding(tx, memberId);
    const { score } = await readTrust(tx, memberId);
    if (why?.reason === 'low_trust' && score >= TRUST.suspendedBelow) await reinstate(tx, memberId);
  }
  await restoreAfter(tx, found, memberId);
}

export async function uphold(
  tx: Tx,
  found: Case,
  memberId: string,
  { action, note }: { action: CaseAction; note: string },
): Promise<void> {
  const { kind, evidence } = found;

  // The sanction comes before the charge, so that the member isn't also suspended for low trust.
  if (action === 'suspend' || action === 'ban') {
    const status = action === 'ban' ? 'banned' : 'suspended';
    await sanction(tx, memberId, status, { reason: 'rules', note, automatic: false });
  } else if (action === 'warn') {
    const rule = evidence.rule ?? (evidence.reason === 'other' ? null : evidence.reason) ?? null;
    await warn(tx, memberId, { rule, note });
  } else if (
    kind === 'low_trust' &&
    (await readStanding(tx, memberId)).sanction?.reason !== 'rules'
  ) {
    await sanction(tx, memberId, 'suspended', { reason: kind, note: null, automatic: false });
  }

  if (kind !== 'report' && kind !== 'flag') return;
  await takeDown(tx, found);
  await changeTrust(tx, {
    memberId,
    eventKey: caseKey(found.id),
    ...(kind === 'report'
      ? { delta: TRUST.confirmedReport, reason: 'confirmed_report' }
      : { delta: TRUST.rejection, reason: 'rejection' }),
  });
}

async function takeDown(tx: Tx, { subject_id, evidence }: Case): Promise<void> {
  const { source, text = '', bottleId } = evidence;
  if (bottleId) await removeBottle(tx, bottleId);
  if (source === 'bio') await clearBio(tx, subject_id, text);
}
