import { TRUST } from '@bottle/protocol/limits';
import type { OwnBottle } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { iso } from '../database/instants';
import type { Row } from '../database/tables';
import { lockActiveMember } from '../members/locks';
import { notFound } from '../platform/errors';
import { takeOut } from './availability';
import { isRefundable, refundThrow } from './quotas';

const OPENINGS = sql`(
  select json_agg(opening) from (
    select ${iso('c.created_at')} as "openedAt", ${iso('revealed_at')} as "revealedAt",
      ${iso('closed_at')} as "closedAt",
      close_reason is not distinct from 'silence' as "closedForSilence",
      (closed_at = any(b.returned_at)) is true as "driftedAgain"
    from conversations c where bottle_id = b.id and b.times_found > 0
    order by c.created_at
  ) as opening
)`;

const WAITS_FOR = sql`case
  when hidden then 'review'
  when (select trust_score from users where id = b.author_id) < ${sql.lit(TRUST.hiddenBelow)} then 'trust'
  when exists (select from active_members where user_id = b.author_id) then 'conversation'
end`;

type OwnRow = Row<'bottles'> &
  Pick<OwnBottle, 'waitsFor' | 'refundable'> & { openings: OwnBottle['openings'] | null };

const readBottles = sharedRead<OwnRow>(
  (now, author) => sql`
    select *, ${OPENINGS} as openings, ${WAITS_FOR} as "waitsFor", ${isRefundable(now)} as refundable
    from bottles b where author_id = ${author} order by slot desc`,
);

/** Newest first. The monthly quota keeps the list short. */
export async function listOwnBottles(scope: Scope, authorId: string): Promise<OwnBottle[]> {
  return (await readBottles(scope, authorId)).map((bottle) => {
    const state = stateSeenByAuthor(bottle, scope.now);
    const isDrifting = state === 'drifting';
    return {
      id: bottle.id,
      clientId: bottle.client_id,
      text: bottle.text,
      state,
      anchored: isDrifting && bottle.anchored,
      waitsFor: isDrifting ? bottle.waitsFor : null,
      removedFor: bottle.removed_for,
      help: bottle.help,
      spent: bottle.spent,
      refundable: isDrifting && bottle.refundable,
      refunded: bottle.refunded,
      timesFound: bottle.times_found,
      keptOut: bottle.kept_out,
      openings: bottle.openings ?? [],
      createdAt: bottle.created_at.toISOString(),
      expiresAt: bottle.expires_at.toISOString(),
    };
  });
}

/** A bottle that is in a conversation, or that a moderator removed, is only kept from returning. */
export async function takeBack(tx: Tx, authorId: string, bottleId: string): Promise<void> {
  await lockActiveMember(tx, authorId);
  // Locked, so that nobody finds it between the count and the refund.
  const bottle = await tx.db
    .selectFrom('bottles as b')
    .selectAll()
    .select(isRefundable(tx.now).as('refundable'))
    .where('id', '=', bottleId)
    .where('author_id', '=', authorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

  const state = stateSeenByAuthor(bottle, tx.now);
  if ((state === 'opened' && !bottle.spent) || bottle.removed_for) {
    await tx.db.updateTable('bottles').set({ kept_out: true }).where('id', '=', bottleId).execute();
    tx.tell(authorId, { type: 'bottles.changed' });
  }
  if (state !== 'drifting') return;

  await takeOut(tx, bottle, { state: 'removed', refunded: bottle.refundable });
  if (!bottle.refundable) return;
  await refundThrow(tx, authorId);
  tx.tell(authorId, { type: 'me.changed' });
}

/** An author isn't told that somebody is reading their bottle right now. */
export function stateSeenByAuthor(
  { state, expires_at }: Pick<Row<'bottles'>, 'state' | 'expires_at'>,
  now: Date,
): OwnBottle['state'] {
  if (state !== 'drifting' && state !== 'held') return state;
  return expires_at > now ? 'drifting' : 'expired';
}
