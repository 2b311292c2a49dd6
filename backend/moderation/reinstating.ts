import { TRUST } from '@bottle/protocol/limits';
import { randomUUID } from 'node:crypto';
import { settleCase, unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { lockClosedBySuspension, reopenConversation } from '../conversations/reopening';
import { accountsOf } from '../members/mailboxes';
import { changeStanding, type ChangedAccount } from '../members/sanctions';
import { GOOD_STANDING, readStanding, type Standing } from '../members/standing';
import { backdateAgeCheck } from '../members/users';
import { changeTrust, readTrust } from '../trust/score';
import { latestDecision, loggedSanction } from './log';

// The ways in which a sanction ends. Each needs `lockPeople` first.

/**
 * Grants an appeal, which also answers any case about low trust. An age check has to be decided.
 * `caseId` is the case whose decision this follows from, if any.
 */
export async function reinstate(tx: Tx, memberId: string, caseId?: string): Promise<void> {
  const { sanction } = await readStanding(tx, memberId);
  const [lowTrustId] = await dismissLowTrustCases(tx, memberId);
  if (lowTrustId || sanction?.reason === 'low_trust') {
    await raiseTrust(tx, memberId, TRUST.hiddenBelow, caseId ?? lowTrustId);
  }
  await liftSanction(tx, memberId, ({ status }) => status !== 'active');
}

/** For a refund that may have lifted a member's trust out of the range that suspends. */
export async function reinstateIfRecovered(
  tx: Tx,
  memberId: string,
  caseId: string,
): Promise<void> {
  const { sanction } = await readStanding(tx, memberId);
  if (sanction?.reason !== 'low_trust' || (await hasLowTrust(tx, memberId))) return;
  await reinstate(tx, memberId, caseId);
}

/** Ends the suspension that a case justified until it was cleared. Other sanctions stay. */
export async function restoreAfter(tx: Tx, cleared: Case, memberId: string): Promise<void> {
  if (cleared.kind === 'low_trust') await raiseTrust(tx, memberId, TRUST.hiddenBelow, cleared.id);
  const restored = await liftSanction(
    tx,
    memberId,
    ({ status, sanction }) => status === 'suspended' && sanction?.reason === cleared.suspends,
  );
  for (const { id, ageCheckSince } of restored) {
    if (cleared.suspected_minor && ageCheckSince) await reopenClosedSince(tx, id, ageCheckSince);
  }
}

/**
 * Ends the sanction that a case's decision brought on a member, directly or through their trust.
 * Whatever else holds against them takes its place. Call it once their trust is put back.
 */
export async function withdrawSanction(
  tx: Tx,
  memberId: string,
  { caseId, refunded }: { caseId: string; refunded: boolean },
): Promise<void> {
  const { sanction } = await readStanding(tx, memberId);
  const isLow = await hasLowTrust(tx, memberId);
  const imposed = await latestDecision(tx, { caseId }, ['suspend', 'ban']);
  // Not every stored sanction names its case, and one made on a member's page has none.
  const isFromCase =
    sanction?.caseId === caseId || (sanction?.reason === 'rules' && !sanction.caseId && imposed);
  const hasRecovered = refunded && !isLow;
  if (hasRecovered) await dismissLowTrustCases(tx, memberId);
  if (!isFromCase && !(hasRecovered && sanction?.reason === 'low_trust')) return;

  const lowTrust: Standing = {
    status: 'suspended',
    sanction: { reason: 'low_trust', note: null, automatic: false },
  };
  const after =
    (await loggedSanction(tx, memberId)) ??
    (await suspensionByCases(tx, memberId)) ??
    (isLow ? lowTrust : GOOD_STANDING);
  const changed = await changeStanding(
    tx,
    memberId,
    after,
    (before) => before.sanction?.caseId === caseId || !isSameSanction(before, after),
  );

  // A reversed suspension reopens the conversation. A ban doesn't, because its cards are gone.
  const decision = await latestDecision(tx, { caseId }, [
    'confirm',
    'warn',
    'suspend',
    'bad_faith',
  ]);
  for (const { id, status } of changed) {
    if (status === 'suspended' && decision) await reopenClosedSince(tx, id, decision.created_at);
  }
}

/** A suspension that another unsettled case justifies takes the lifted one's place. */
async function liftSanction(
  tx: Tx,
  memberId: string,
  isLifted: (standing: Standing) => boolean,
): Promise<ChangedAccount[]> {
  const after = (await suspensionByCases(tx, memberId)) ?? GOOD_STANDING;
  if (after.status === 'active' && isLifted(await readStanding(tx, memberId))) {
    await raiseTrust(tx, memberId, TRUST.suspendedBelow);
  }
  return changeStanding(
    tx,
    memberId,
    after,
    (before) => isLifted(before) && !isSameSanction(before, after),
  );
}

async function suspensionByCases(scope: Scope, memberId: string): Promise<Standing | undefined> {
  const reason = (await unsettledCases(scope, memberId)).find(({ suspends }) => suspends)?.suspends;
  if (!reason) return undefined;
  return { status: 'suspended', sanction: { reason, note: null, automatic: true } };
}

function isSameSanction(one: Standing, other: Standing): boolean {
  return one.status === other.status && one.sanction?.reason === other.sanction?.reason;
}

async function hasLowTrust(scope: Scope, memberId: string): Promise<boolean> {
  return (await readTrust(scope, memberId)).score < TRUST.suspendedBelow;
}

async function dismissLowTrustCases(tx: Tx, memberId: string): Promise<string[]> {
  const ids = (await unsettledCases(tx, memberId))
    .filter(({ kind }) => kind === 'low_trust')
    .map(({ id }) => id);
  for (const id of ids) await settleCase(tx, id, 'dismissed');
  return ids;
}

async function raiseTrust(tx: Tx, memberId: string, to: number, caseId?: string): Promise<void> {
  const low = await tx.db
    .selectFrom('users')
    .select(['id', 'trust_score'])
    .where('id', 'in', accountsOf(memberId))
    .where((user) => user('status', '<>', 'deleted').or('id', '=', memberId))
    .where('trust_score', '<', to)
    .execute();
  for (const { id, trust_score } of low) {
    const change = { delta: to - trust_score, reason: 'reinstated', caseId } as const;
    await changeTrust(tx, { ...change, memberId: id, eventKey: randomUUID() });
  }
}

/** Reopens the conversation that a suspension closed, unless either side has reported the other. */
async function reopenClosedSince(tx: Tx, memberId: string, since: Date): Promise<void> {
  const closed = await lockClosedBySuspension(tx, memberId, since);
  if (!closed) return;
  const members = [closed.user_a, closed.user_b];
  const report = await tx.db
    .selectFrom('reports')
    .select('id')
    .where('reporter_id', 'in', members)
    .where('target_id', 'in', members)
    .executeTakeFirst();
  if (report) return;
  await reopenConversation(tx, closed);
  // If the partner was suspended a little later, restoring them has to find this conversation too.
  await backdateAgeCheck(tx, members, closed.closed_at ?? since);
}
