import { TRUST } from '@bottle/protocol/limits';
import type { ChargedText, TrustEntry, TrustReason, TrustRecord } from '@bottle/protocol/trust';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { openCase, unsettledCases } from '../cases/cases';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
import { currentAccountOf } from '../members/mailboxes';
import { sanction } from '../members/sanctions';
import { readStanding } from '../members/standing';
import type { StoredSanction } from '../members/tables';
import { setTrustScores } from '../members/users';

const RECENT_CHANGES = 20;

export interface TrustChange {
  memberId: string;
  delta: number;
  reason: TrustReason;
  /** Names the event behind the change. A key counts once for each member. */
  eventKey: string;
  text?: ChargedText;
  /** The case whose decision causes it. Reversing that decision undoes it. */
  caseId?: string;
  /** Set when a moderator decides on a charge, with their words to this member. */
  decided?: Pick<StoredSanction, 'note'>;
}

/** Records a change and applies its consequences. Call `lockWithPartners` first. False on a repeat. */
export async function changeTrust(tx: Tx, change: TrustChange): Promise<boolean> {
  return (await changeTrustOfAll(tx, [change.memberId], change)) === 1;
}

/** One event for several locked members. Gives the number for whom it wasn't a repeat. */
export async function changeTrustOfAll(
  tx: Tx,
  memberIds: string[],
  { delta, reason, eventKey, text, caseId, decided }: Omit<TrustChange, 'memberId'>,
): Promise<number> {
  const { rows: recorded } = await sql<{ memberId: string; score: number; moved: boolean }>`
    insert into trust_changes (user_id, delta, score_after, reason, text, event_key, case_id, created_at)
    select id, score - trust_score, score, ${reason}, ${text ?? null}::jsonb, ${eventKey},
      ${caseId ?? null}::uuid, ${tx.now}
    from users, least(greatest(trust_score + ${delta}, 0), ${sql.lit(TRUST.max)}) as score
    where id = any(${memberIds}::uuid[])
    on conflict do nothing
    returning user_id as "memberId", score_after as score, delta <> 0 as moved`.execute(tx.db);

  const moved = recorded.filter((change) => change.moved);
  const movedIds = moved.map(({ memberId }) => memberId);
  await setTrustScores(tx, moved);
  for (const memberId of movedIds) tx.tell(memberId, { type: 'me.changed' });
  for (const { memberId, score } of recorded) {
    if (delta >= 0 || score >= TRUST.suspendedBelow) continue;
    await suspendForLowTrust(tx, memberId, decided && { ...decided, caseId });
  }
  await runHook(tx, 'standingChanged', movedIds);
  return recorded.length;
}

/**
 * Undoes whatever a case's decision did to anyone's trust, and gives the members who got points
 * back. They must all be locked.
 */
export async function reverseTrustChanges(tx: Tx, caseId: string): Promise<string[]> {
  const changed = [...(await trustChangedBy(tx, caseId))];
  await tx.db
    .updateTable('trust_changes')
    .set({ reversed: true })
    .where('case_id', '=', caseId)
    .execute();
  for (const [memberId, delta] of changed) {
    await changeTrust(tx, {
      memberId,
      delta: -delta,
      reason: 'decision_reversed',
      eventKey: randomUUID(),
    });
  }
  return changed.filter(([, delta]) => delta < 0).map(([memberId]) => memberId);
}

/** By how much a case's decision has moved each person's trust, under the account they have now. */
export async function trustChangedBy(scope: Scope, caseId: string): Promise<Map<string, number>> {
  const { rows } = await sql<{ user_id: string; delta: number }>`
    select user_id, sum(delta)::int as delta from trust_changes
    where case_id = ${caseId} and not reversed group by user_id`.execute(scope.db);
  const changed = new Map<string, number>();
  for (const { user_id, delta } of rows) {
    const memberId = await currentAccountOf(scope, user_id);
    changed.set(memberId, (changed.get(memberId) ?? 0) + delta);
  }
  return changed;
}

async function suspendForLowTrust(
  tx: Tx,
  memberId: string,
  decided?: Pick<StoredSanction, 'note' | 'caseId'>,
): Promise<void> {
  const current = await readStanding(tx, memberId);
  if (current.sanction && current.sanction.reason !== 'age_check') return;
  if (decided) {
    return sanction(tx, memberId, 'suspended', {
      reason: 'low_trust',
      ...decided,
      automatic: false,
    });
  }

  // With a case of its own, the suspension gets a moderator's look, and outlasts a passed age check.
  if ((await unsettledCases(tx, memberId)).some(({ kind }) => kind === 'low_trust')) return;
  await openCase(tx, { kind: 'low_trust', subjectId: memberId, suspends: 'low_trust' });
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
    .select(['delta', 'score_after as scoreAfter', 'reason', 'text', 'created_at'])
    .where('user_id', '=', memberId)
    .where('delta', '<>', 0)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ created_at, ...row }) => ({ ...row, createdAt: created_at.toISOString() }));
}
