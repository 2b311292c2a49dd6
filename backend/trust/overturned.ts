import type { Scope } from '../context/transaction';
import { accountsOf } from '../members/mailboxes';
import { comparable } from './event-keys';

/** Whether a moderator has overturned the rejection of this text by this author. It then passes. */
export async function wasOverturned(
  { db }: Scope,
  authorId: string,
  text: string,
): Promise<boolean> {
  const overturned = await db
    .selectFrom('cases')
    .select('evidence')
    .where('subject_id', 'in', accountsOf(authorId))
    .where('kind', '=', 'rejection')
    .where('state', '=', 'dismissed')
    .execute();
  return overturned.some(({ evidence }) => comparable(evidence.text ?? '') === comparable(text));
}
