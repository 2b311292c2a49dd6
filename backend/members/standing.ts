import type { Scope, Tx } from '../context/transaction';
import { notFound } from '../platform/errors';
import { amendStanding, formerStanding } from './former-accounts';
import type { StandingStatus, StoredSanction } from './tables';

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
