import { TRUST } from '@bottle/protocol/limits';
import type { ChargedText, TrustEntry, TrustReason, TrustRecord } from '@bottle/protocol/trust';
import { sql } from 'kysely';
import { openCase, unsettledCases } from '../cases/cases';
import { runHook } from '../context/hooks';
import type { Scope, Tx } from '../context/transaction';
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
  /** Set when a moderator's decision causes it, with their words to this member. */
  decided?: Pick<StoredSanction, 'note' | 'caseId'>;
}

/** Records a change and applies its consequences. Call `lockWithPartners` first. False on a repeat. */
export async function changeTrust(tx: Tx, change: TrustChange): Promise<boolean> {
  return (await changeTrustOfAll(tx, [change.memberId], change)) === 1;
}

/** One event for several locked members. Gives the number for whom it wasn't a repeat. */
export async function changeTrustOfAll(
  tx: Tx,
  memberIds: string[],
  { delta, reason, eventKey, text, decided }: Omit<TrustChange, 'memberId'>,
): Promise<number> {
  const { rows: recorded } = await sql<{ memberId: string; score: number; moved: boolean }>`
    insert into trust_changes (user_id, delta, score_after, reason, text, event_key, created_at)
    select id, score - trust_score, score, ${reason}, ${text ?? null}::jsonb, ${eventKey}, ${tx.now}
    from users, least(greatest(trust_score + ${delta}, 0), ${sql.lit(TRUST.max)}) as score
    where id = any(${memberIds}::uuid[])
    on conflict do nothing
    returning user_id as "memberId", score_after as score, delta <> 0 as moved`.execute(tx.db);

  const moved = recorded.filter((change) => change.moved);
  const movedIds = moved.map(({ memberId }) => memberId);
  await setTrustScores(tx, moved);
  for (const memberId of movedIds) tx.tell(memberId, { type: 'me.changed' });
  for (const { memberId, score } of recorded) {
    if (delta < 0 && score < TRUST.suspendedBelow) await suspendForLowTrust(tx, memberId, decided);
  }
  await runHook(tx, 'standingChanged', movedIds);
  return recorded.length;
}

async function suspendForLowTrust(
  tx: Tx,
  memberId: string,
  decided: TrustChange['decided'],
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

  // The case has a moderator look at it, and keeps a passed age check from lifting it.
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
