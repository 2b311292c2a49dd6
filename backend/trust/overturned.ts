import type { Tx } from '../context/transaction';
import { accountsOf } from '../members/mailboxes';
import { comparable, rejectionKey } from './event-keys';

/** Whether a moderator has overturned the rejection of this text by this author. It then passes. */
export async function wasOverturned(
  { db, context }: Tx,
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
  // The key outlasts a deleted account's text. A stated age cost no trust, and so has no key.
  const key = rejectionKey(context.secrets, text);
  return overturned.some(
    ({ evidence }) =>
      evidence.eventKey === key || comparable(evidence.text ?? '') === comparable(text),
  );
}
