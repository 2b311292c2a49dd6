import type { Tx } from '../context/transaction';
import { shutOut } from './hooks';
import { mailSanction } from './sanction-mail';
import { readStanding, writeStanding } from './standing';
import type { StoredSanction } from './tables';

/**
 * Suspends or bans a member. Call `lockWithPartners` first. Nothing replaces a ban, and an automatic
 * suspension replaces nothing, or dismissing its case would undo an earlier decision.
 */
export async function sanction(
  tx: Tx,
  memberId: string,
  status: 'suspended' | 'banned',
  why: StoredSanction,
): Promise<void> {
  const before = await readStanding(tx, memberId);
  if (before.status === 'banned' || (before.status === 'suspended' && why.automatic)) return;
  await writeStanding(tx, memberId, { status, sanction: why });
  await shutOut(tx, { memberId, cause: 'sanction' });
  await mailSanction(tx, memberId, { status, sanction: why });
}
