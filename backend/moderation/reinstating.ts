import { TRUST } from '@bottle/protocol/limits';
import { randomUUID } from 'node:crypto';
import { settleCase, suspendingCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { mailSanction } from '../members/sanction-mail';
import { GOOD_STANDING, readStanding, writeStanding } from '../members/standing';
import { settleBottles } from '../ocean/availability';
import { changeTrust, readTrust } from '../trust/score';

// Each of these needs `lockWithPartners` first.

/** Grants an appeal, which also answers any case about low trust. An age check has to be decided. */
export async function reinstate(tx: Tx, memberId: string): Promise<void> {
  for (const { id, kind } of await suspendingCases(tx, memberId)) {
    if (kind === 'low_trust') await settleCase(tx, id, 'dismissed');
  }
  await liftSanction(tx, memberId);
}

/** Undoes what a dismissed case did to its subject. A sanction with another cause stays. */
export async function restoreAfter(tx: Tx, dismissed: Case, memberId: string): Promise<void> {
  if (!dismissed.suspends) return;
  const { status, sanction } = await readStanding(tx, memberId);
  if (status === 'suspended' && sanction?.reason === dismissed.suspends) {
    await liftSanction(tx, memberId);
  }
  await settleBottles(tx, [memberId]);
}

async function liftSanction(tx: Tx, memberId: string): Promise<void> {
  // Cleared first, because a suspension is never written over a deleted account's ban.
  await writeStanding(tx, memberId, GOOD_STANDING);
  const [holding] = await suspendingCases(tx, memberId);
  if (holding) {
    const sanction = { reason: holding.suspends, note: null, automatic: true };
    return writeStanding(tx, memberId, { status: 'suspended', sanction });
  }

  const delta = TRUST.hiddenBelow - (await readTrust(tx, memberId)).score;
  if (delta > 0) {
    await changeTrust(tx, { memberId, delta, reason: 'reinstated', eventKey: randomUUID() });
  }
  await settleBottles(tx, [memberId]);
  await mailSanction(tx, memberId, GOOD_STANDING);
}
