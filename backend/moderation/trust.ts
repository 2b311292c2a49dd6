import { TRUST } from '@bottle/protocol/limits';
import type { TrustEntry, TrustReason, TrustRecord } from '@bottle/protocol/trust';
import type { Scope, Tx } from '../database/transaction';
import { settleBottles } from '../ocean/availability';
import { openCase } from './cases';
import { sanction } from './sanctions';
import { readStanding, suspendingCases } from './standing';

const RECENT_CHANGES = 20;

export interface TrustChange {
  memberId: string;
  delta: number;
  reason: TrustReason;
  /** Names the event behind the change. A key counts once for each member. */
  eventKey: string;
}

/** Records a change and applies its consequences. Call `lockWithPartners` first. False on a repeat. */
export async function changeTrust(tx: Tx, change: TrustChange): Promise<boolean> {
  const { memberId, delta, reason, eventKey } = change;
  const member = await tx.db
    .selectFrom('users')
    .select('trust_score')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const score = Math.min(TRUST.max, Math.max(0, member.trust_score + delta));

  const recorded = await tx.db
    .insertInto('trust_changes')
    .values({
      user_id: memberId,
      delta: score - member.trust_score,
      score_after: score,
      reason,
      event_key: eventKey,
      created_at: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return false;

  await tx.db.updateTable('users').set({ trust_score: score }).where('id', '=', memberId).execute();
  tx.tell(memberId, { type: 'me.changed' });
  if (delta < 0 && score < TRUST.suspendedBelow) await suspendForLowTrust(tx, memberId);
  await settleBottles(tx, [memberId]);
  return true;
}

/** The case lets a moderator decide an appeal, and keeps a passed age check from lifting this. */
async function suspendForLowTrust(tx: Tx, memberId: string): Promise<void> {
  const current = await readStanding(tx, memberId);
  if (current.sanction && current.sanction.reason !== 'age_check') return;

  const holding = await suspendingCases(tx, memberId);
  if (holding.some(({ kind }) => kind === 'low_trust')) return;
  await openCase(tx, { kind: 'low_trust', subjectId: memberId });
  await sanction(tx, memberId, 'suspended', { reason: 'low_trust', note: null, automatic: true });
}

export async function readTrust(scope: Scope, memberId: string): Promise<TrustRecord> {
  const { score } = await scope.db
    .selectFrom('users')
    .select('trust_score as score')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { score, changes: await listTrustChanges(scope, memberId, RECENT_CHANGES) };
}

/** Newest first. An event that left the score where it was, at 0 or 100, is no change. */
export async function listTrustChanges(
  { db }: Scope,
  memberId: string,
  limit: number | null = null,
): Promise<TrustEntry[]> {
  const rows = await db
    .selectFrom('trust_changes')
    .select(['delta', 'score_after as scoreAfter', 'reason', 'created_at'])
    .where('user_id', '=', memberId)
    .where('delta', '<>', 0)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ created_at, ...row }) => ({ ...row, createdAt: created_at.toISOString() }));
}
