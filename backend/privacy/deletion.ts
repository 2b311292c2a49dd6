import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import type { PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { keepStanding } from '../members/former-accounts';
import { shutOut } from '../members/hooks';
import { lockPeople } from '../members/mailboxes';
import { emptyAccount } from '../members/users';
import { daysAfter } from '../platform/calendar';

export async function deleteMember(
  tx: Tx,
  owners: PersonalData[],
  memberId: string,
): Promise<void> {
  await lockPeople(tx, [memberId]);
  const { email, status } = await tx.db
    .selectFrom('users')
    .select(['email', 'status'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (status === 'deleted' || email === null) return;

  // This comes first: ending the member's hold refunds a pickup, which their next account would get.
  await keepStanding(tx, memberId, email);
  await emptyAccount(tx, memberId);
  await shutOut(tx, { memberId, cause: 'deletion' });

  for (const owner of owners) {
    await owner.erase?.(tx, memberId);
    await owner.eraseAddress?.(tx, email);
  }
  await tx.db
    .insertInto('erasures')
    .values([
      { user_id: memberId, part: 'messages', due_at: daysAfter(tx.now, MESSAGES_KEPT_DAYS) },
      { user_id: memberId, part: 'trust', due_at: daysAfter(tx.now, STANDING_KEPT_DAYS) },
    ])
    .execute();
}
