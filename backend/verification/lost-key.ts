import type { Tx } from '../context/transaction';
import { setVerification } from '../members/users';

/** Erases what can no longer be decrypted. Whoever was waiting for a decision takes the check anew. */
export async function dropUnreadableFaces(tx: Tx): Promise<void> {
  const { db } = tx;
  const undecided = db
    .selectFrom('users')
    .select('id')
    .where('verification', 'in', ['pending', 'review']);
  await db.deleteFrom('face_checks').where('user_id', 'in', undecided).execute();
  for (const { id } of await undecided.execute())
    await setVerification(tx, id, 'none', 'interrupted');
  await db.updateTable('face_checks').set({ template: null }).execute();
  await db.deleteFrom('case_pictures').execute();
}
