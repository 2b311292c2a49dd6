import { TRUST } from '@bottle/protocol/limits';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { PersonalData } from '../context/personal-data';
import { transact, type Tx } from '../context/transaction';
import { lockMember } from '../members/locks';
import { setTrustScores } from '../members/users';

/** Erases what deleted accounts were allowed to keep for a while. */
export async function purgeDeleted(context: Context, owners: PersonalData[]): Promise<void> {
  while (await transact(context, (tx) => eraseNextDue(tx, owners)));
}

async function eraseNextDue(tx: Tx, owners: PersonalData[]): Promise<boolean> {
  const { rows } = await sql<{ user_id: string; part: string }>`
    delete from erasures where (user_id, part) = (
      select user_id, part from erasures where due_at <= ${tx.now}
      order by due_at limit 1 for update skip locked
    )
    returning user_id, part`.execute(tx.db);
  if (!rows[0]) return false;

  const { user_id: memberId, part } = rows[0];
  await lockMember(tx, memberId);
  if (part === 'trust') await setTrustScores(tx, [{ memberId, score: TRUST.start }]);
  else for (const owner of owners) await owner.purge?.(tx, memberId);
  for (const owner of owners) await owner.erase?.(tx, memberId);
  return true;
}
