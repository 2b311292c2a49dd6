import type { Scope, Tx } from '../database/transaction';
import type { StoredSanction } from '../members/tables';
import { accountsOf, amendStanding, formerStanding } from '../privacy/standing';
import type { StandingStatus } from '../privacy/tables';
import { notFound } from '../server/errors';
import { UNSETTLED, type Case } from './tables';

export interface Standing {
  status: StandingStatus;
  sanction: StoredSanction | null;
}

export const GOOD_STANDING: Standing = { status: 'active', sanction: null };

/** For a deleted account, the standing that awaits whoever rejoins with its address. */
export async function readStanding(scope: Scope, memberId: string): Promise<Standing> {
  const { status, sanction } = await scope.db
    .selectFrom('users')
    .select(['status', 'sanction'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);
  if (status !== 'deleted') return { status, sanction };
  return (await formerStanding(scope, memberId)) ?? GOOD_STANDING;
}

export async function writeStanding(tx: Tx, memberId: string, standing: Standing): Promise<void> {
  const live = await tx.db
    .updateTable('users')
    .set(standing)
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .returning('id')
    .executeTakeFirst();
  if (!live) await amendStanding(tx, memberId, standing.status, standing.sanction);
}

/** The unsettled cases that justify a suspension, on any account that this person has had. */
export async function suspendingCases(
  scope: Scope,
  memberId: string,
): Promise<(Pick<Case, 'id' | 'kind'> & { suspends: NonNullable<Case['suspends']> })[]> {
  return scope.db
    .selectFrom('cases')
    .select(['id', 'kind', 'suspends'])
    .where('subject_id', 'in', await accountsOf(scope, memberId))
    .where('state', 'in', UNSETTLED)
    .where('suspends', 'is not', null)
    .$narrowType<{ suspends: NonNullable<Case['suspends']> }>()
    .orderBy('urgency')
    .execute();
}
