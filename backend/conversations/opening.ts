import { randomInt } from 'node:crypto';
import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { lockBottlesOf, updateBottleAvailability } from '../ocean/availability';
import { refuseIfTalking } from '../ocean/finding';
import { endHold, readFind, type Hold } from '../ocean/holds';
import { tellSummary } from './views';

/** Starts the conversation and gives its id, the same one if the call is repeated. */
export async function openBottle(tx: Tx, hold: Hold): Promise<string> {
  const { bottleId, finderId } = hold;
  const { authorId } = await readFind(tx, hold);
  await lockActiveMember(tx, finderId, [authorId]);

  const earlier = await conversationOpenedFrom(tx, hold);
  if (earlier) return earlier;

  await refuseIfTalking(tx, finderId);
  await lockBottlesOf(tx, [finderId, authorId]);
  // A hold ends as soon as its author can't talk, so this also checks that the author is free.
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

  for (const memberId of [authorId, finderId]) {
    await tellSummary(tx, 'conversation.opened', { conversationId, memberId });
  }
  await updateBottleAvailability(tx, [authorId, finderId]);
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
