import { TRUST } from '@bottle/protocol/limits';
import { randomUUID } from 'node:crypto';
import { settleCase, unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { lockClosedBySuspension, reopenConversation } from '../conversations/reopening';
import { accountsOf } from '../members/mailboxes';
import { changeStanding, type ChangedAccount } from '../members/sanctions';
import { GOOD_STANDING, readStanding, type Standing } from '../members/standing';
import { changeTrust } from '../trust/score';

// Each of these needs `lockMailboxes` first.

/** Grants an appeal, which also answers any case about low trust. An age check has to be decided. */
export async function reinstate(tx: Tx, memberId: string): Promise<void> {
  const { sanction } = await readStanding(tx, memberId);
  const lowTrust = (await unsettledCases(tx, memberId)).filter(({ kind }) => kind === 'low_trust');
  for (const { id } of lowTrust) await settleCase(tx, id, 'dismissed');
  if (lowTrust.length > 0 || sanction?.reason === 'low_trust') await raiseTrust(tx, memberId);
  await liftSanction(tx, memberId, ({ status }) => status !== 'active');
}

/** Undoes what a case, as it was before it was cleared, did to its subject. Other sanctions stay. */
export async function restoreAfter(tx: Tx, cleared: Case, memberId: string): Promise<void> {
  if (cleared.kind === 'low_trust') await raiseTrust(tx, memberId);
  const restored = await liftSanction(
    tx,
    memberId,
    ({ status, sanction }) =>
      sanction?.caseId === cleared.id ||
      (status === 'suspended' && sanction?.reason === cleared.suspends),
  );
  for (const { id, ageCheckSince } of restored) {
    if (cleared.suspected_minor && ageCheckSince) await reopenAfterAgeCheck(tx, id, ageCheckSince);
  }
}

/** A suspension that another unsettled case justifies takes the lifted one's place. */
async function liftSanction(
  tx: Tx,
  memberId: string,
  isLifted: (standing: Standing) => boolean,
): Promise<ChangedAccount[]> {
  const reason = (await unsettledCases(tx, memberId)).find(({ suspends }) => suspends)?.suspends;
  if (!reason) return changeStanding(tx, memberId, GOOD_STANDING, isLifted);
  return changeStanding(
    tx,
    memberId,
    { status: 'suspended', sanction: { reason, note: null, automatic: true } },
    (before) => isLifted(before) && before.sanction?.reason !== reason,
  );
}

async function raiseTrust(tx: Tx, memberId: string): Promise<void> {
  const low = await tx.db
    .selectFrom('users')
    .select(['id', 'trust_score'])
    .where('id', 'in', accountsOf(memberId))
    .where((user) => user('status', '<>', 'deleted').or('id', '=', memberId))
    .where('trust_score', '<', TRUST.hiddenBelow)
    .execute();
  for (const { id, trust_score } of low) {
    const delta = TRUST.hiddenBelow - trust_score;
    await changeTrust(tx, { memberId: id, delta, reason: 'reinstated', eventKey: randomUUID() });
  }
}

/** Nobody is put back with a partner whom they have reported, or who has reported them. */
async function reopenAfterAgeCheck(tx: Tx, memberId: string, since: Date): Promise<void> {
  const closed = await lockClosedBySuspension(tx, memberId, since);
  if (!closed) return;
  const members = [closed.user_a, closed.user_b];
  const report = await tx.db
    .selectFrom('reports')
    .select('id')
    .where('reporter_id', 'in', members)
    .where('target_id', 'in', members)
    .executeTakeFirst();
  if (!report) await reopenConversation(tx, closed);
}
