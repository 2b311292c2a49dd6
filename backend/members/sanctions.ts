import { runHook } from '../context/hooks';
import type { Tx } from '../context/transaction';
import { mailMember } from './account-mail';
import { shutOut } from './hooks';
import { accountsOf, lockPeople } from './mailboxes';
import { describeStanding } from './sanction-words';
import type { Standing } from './standing';
import type { StandingStatus, StoredSanction } from './tables';

/** A live account, as it was before a change. */
export interface ChangedAccount extends Standing {
  id: string;
  ageCheckSince: Date | null;
}

/**
 * Suspends or bans a member's whole mailbox. Nothing replaces a ban, and an automatic suspension
 * replaces nothing, or dismissing its case would undo an earlier decision.
 */
export async function sanction(
  tx: Tx,
  memberId: string,
  status: 'suspended' | 'banned',
  why: StoredSanction,
): Promise<void> {
  await changeStanding(
    tx,
    memberId,
    { status, sanction: why },
    (before) => before.status === 'active' || (before.status === 'suspended' && !why.automatic),
  );
}

export function suspendForAgeCheck(tx: Tx, memberId: string): Promise<void> {
  return sanction(tx, memberId, 'suspended', { reason: 'age_check', note: null, automatic: true });
}

/** A moderator's age check. Someone who was suspended automatically needs no second mail. */
export async function suspendForModeratorsAgeCheck(
  tx: Tx,
  memberId: string,
  note: string | null,
): Promise<void> {
  const held = {
    status: 'suspended',
    sanction: { reason: 'age_check', note, automatic: false },
  } as const;
  await changeStanding(tx, memberId, held, ({ status }) => status === 'active');
  await changeStandingWithoutMail(
    tx,
    memberId,
    held,
    ({ sanction }) => sanction?.reason === 'age_check' && sanction.automatic,
  );
}

/** Sets the standing of each of a person's accounts for which `replaces` is true, and mails them. */
export async function changeStanding(
  tx: Tx,
  memberId: string,
  after: Standing,
  replaces: (before: Standing) => boolean,
): Promise<ChangedAccount[]> {
  const changed = await changeStandingWithoutMail(tx, memberId, after, replaces);
  for (const { id } of changed) {
    await mailMember(tx, id, (language, appealTo) => describeStanding(after, language, appealTo));
  }
  return changed;
}

export async function changeStandingWithoutMail(
  tx: Tx,
  memberId: string,
  after: Standing,
  replaces: (before: Standing) => boolean,
): Promise<ChangedAccount[]> {
  await lockPeople(tx, [memberId]);
  const left = await tx.db
    .selectFrom('standings')
    .select(['address_hash', 'status', 'sanction'])
    .where('user_id', 'in', accountsOf(memberId))
    .execute();
  for (const { address_hash } of left.filter(replaces)) {
    await tx.db
      .updateTable('standings')
      .set({ ...after, check_at: tx.now })
      .where('address_hash', '=', address_hash)
      .execute();
  }

  const live = await tx.db
    .selectFrom('users')
    .select(['id', 'status', 'sanction', 'age_check_since as ageCheckSince'])
    .where('id', 'in', accountsOf(memberId))
    .where('status', '<>', 'deleted')
    .$narrowType<{ status: StandingStatus }>()
    .execute();
  const changed = live.filter(replaces);
  for (const account of changed) await changeAccount(tx, account, after);
  return changed;
}

async function changeAccount(tx: Tx, before: ChangedAccount, after: Standing): Promise<void> {
  const { id: memberId } = before;
  const startsAgeCheck = before.status === 'active' && after.sanction?.reason === 'age_check';
  const since = startsAgeCheck ? tx.now : before.ageCheckSince;
  await tx.db
    .updateTable('users')
    .set({ ...after, age_check_since: after.status === 'suspended' ? since : null })
    .where('id', '=', memberId)
    .execute();

  if (after.status === 'active') await runHook(tx, 'standingChanged', [memberId]);
  else await shutOut(tx, { memberId, cause: 'sanction' });
  if (after.status === 'banned') await runHook(tx, 'memberBanned', memberId);
}
