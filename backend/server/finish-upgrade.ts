import { sql } from 'kysely';
import { checkContent } from '../content/check';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { spreadBlocks } from '../members/blocks';
import { linkFormerAccounts } from '../members/former-accounts';
import { lockMember } from '../members/locks';
import { lockMailboxes } from '../members/mailboxes';
import { mailboxStanding } from '../members/standing';
import { applyWaitingSanctions, queueMailboxSanction } from '../members/waiting-sanctions';
import { setBottleHidden } from '../ocean/availability';
import { statesUnderage } from '../trust/screening';
import { declineFace } from '../verification/review';

/**
 * The part of upgrading from version 0.1 that a migration can't do, since it needs the secret key
 * and the content check. It runs once, before any node listens, and sends no mail.
 */
export function finishUpgrade(context: Context): Promise<void> {
  return transact(context, async (tx) => {
    const pending = await tx.db
      .updateTable('installation')
      .set({ upgrade_pending: false })
      .where('upgrade_pending', '=', true)
      .returning('mode')
      .executeTakeFirst();
    if (!pending) return;

    await linkFormerAccounts(tx);
    for (const memberId of await sharedMailboxes(tx)) await alignMailbox(tx, memberId);
    await applyWaitingSanctions(tx);
    await hideMinorsBottles(tx);
  });
}

/** One account of each mailbox that has several. */
async function sharedMailboxes({ db }: Tx): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select (array_agg(id))[1] as id from users group by mailbox_id having count(*) > 1`.execute(db);
  return rows.map(({ id }) => id);
}

/** Gives every account of a mailbox the blocks, sanction and declined face check of any of them. */
async function alignMailbox(tx: Tx, memberId: string): Promise<void> {
  await lockMailboxes(tx, [memberId]);
  await spreadBlocks(tx, memberId);
  const { face_declined, status } = await mailboxStanding(tx, memberId);
  if (face_declined) await declineFace(tx, memberId);
  if (status !== 'active') await queueMailboxSanction(tx, memberId);
}

/** Version 0.1 only flagged a stated age. Deciding the case frees or removes the bottle. */
async function hideMinorsBottles(tx: Tx): Promise<void> {
  const cases = await tx.db
    .selectFrom('cases')
    .select(['subject_id', 'evidence'])
    .where('state', '=', 'open')
    .where('suspected_minor', '=', true)
    .execute();
  for (const { subject_id, evidence } of cases) {
    if (!evidence.bottleId || !statesUnderage(checkContent(evidence.text ?? ''))) continue;
    await lockMember(tx, subject_id);
    await setBottleHidden(tx, evidence.bottleId, true);
  }
}
