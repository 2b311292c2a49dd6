import { sql } from 'kysely';
import { checkContent } from '../content/check';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { linkAllToFormerAccounts } from '../members/former-accounts';
import { lockMember } from '../members/locks';
import { lockPeople } from '../members/mailboxes';
import { changeStandingWithoutMail } from '../members/sanctions';
import { personStanding, type Standing } from '../members/standing';
import { setBottleAwaitsReview } from '../ocean/availability';
import { declineFace } from '../verification/review';

/**
 * The part of an upgrade that SQL can't do, since it needs the secret key, the content check or the
 * hooks. A migration asks for it, and it runs once, before any node listens.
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

    await linkAllToFormerAccounts(tx);
    for (const memberId of await sharedMailboxes(tx)) await alignMailbox(tx, memberId);
    await hideMinorsBottles(tx);
  });
}

/** One account of each mailbox that has several. */
async function sharedMailboxes({ db }: Tx): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select (array_agg(id))[1] as id from users group by mailbox_id having count(*) > 1`.execute(db);
  return rows.map(({ id }) => id);
}

/** Gives every account of a mailbox the sanction and declined face check of any of them. */
async function alignMailbox(tx: Tx, memberId: string): Promise<void> {
  await lockPeople(tx, [memberId]);
  const { face_declined, ...worst } = await personStanding(tx, memberId);
  if (face_declined) await declineFace(tx, memberId);
  const isMilder = ({ status }: Standing): boolean =>
    status !== worst.status && status !== 'banned';
  if (worst.status !== 'active') await changeStandingWithoutMail(tx, memberId, worst, isMilder);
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
    const { verdict, rule } = checkContent(evidence.text ?? '', tx.now);
    if (!evidence.bottleId || verdict !== 'reject' || rule !== 'minor') continue;
    await lockMember(tx, subject_id);
    await setBottleAwaitsReview(tx, evidence.bottleId, true);
  }
}
