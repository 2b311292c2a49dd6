import { randomInt } from 'node:crypto';
import type { Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { lockBottlesOf, settleBottles } from '../ocean/availability';
import { refuseIfTalking } from '../ocean/finding';
import { endHold, readFind, type Hold } from '../ocean/holds';
import { endWatches } from '../ocean/watches';

/** Starts the conversation and gives its id, the same one if the call is repeated. */
export async function openBottle(tx: Tx, hold: Hold): Promise<string> {
  const { bottleId, finderId } = hold;
  const { authorId } = await readFind(tx, hold);
  await lockWithPartners(tx, [finderId, authorId]);

  const earlier = await conversationOpenedFrom(tx, hold);
  if (earlier) return earlier;

  await refuseIfTalking(tx, finderId);
  await lockBottlesOf(tx, [finderId, authorId]);
  // A hold still running means that its author is free: `settleBottles` ends all the others.
  await endHold(tx, hold, 'opened');
  tx.tell(authorId, { type: 'bottles.changed' });
  return startConversation(tx, { bottleId, authorId, finderId });
}

interface Pairing {
  bottleId: string;
  authorId: string;
  finderId: string;
}

/** Both members must be locked. */
async function startConversation(tx: Tx, pairing: Pairing): Promise<string> {
  const { bottleId, authorId, finderId } = pairing;
  const authorAlias = randomAlias();
  let finderAlias = randomAlias();
  while (finderAlias === authorAlias) finderAlias = randomAlias();

  const { id: conversationId } = await tx.db
    .insertInto('conversations')
    .values({
      bottle_id: bottleId,
      user_a: authorId,
      user_b: finderId,
      alias_a: authorAlias,
      alias_b: finderAlias,
      turn_since: tx.now,
      check_at: tx.now,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  tx.tell(authorId, { type: 'conversation.opened', conversationId });
  tx.tell(finderId, { type: 'conversation.opened', conversationId });
  await settleBottles(tx, [authorId, finderId]);
  await endWatches(tx, [authorId, finderId]);
  return conversationId;
}

function randomAlias(): string {
  return `Wave #${randomInt(1000, 10_000)}`;
}

/** The id of the conversation that this finder opened from this bottle, if they did. */
export async function conversationOpenedFrom(
  { db }: Tx,
  { bottleId, finderId }: Hold,
): Promise<string | undefined> {
  const opened = await db
    .selectFrom('conversations')
    .select('id')
    .where('bottle_id', '=', bottleId)
    .where('user_b', '=', finderId)
    .executeTakeFirst();
  return opened?.id;
}
