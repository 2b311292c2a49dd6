import type { OwnBottle } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { iso } from '../database/instants';
import type { Row } from '../database/tables';
import { lockMember } from '../members/locks';
import { notFound } from '../platform/errors';
import { removeBottle } from './availability';
import { refundBottle } from './quotas';

const OPENINGS = sql`(
  select json_agg(opening) from (
    select ${iso('c.created_at')} as "openedAt", ${iso('closed_at')} as "closedAt",
      close_reason is not distinct from 'silence' as "closedForSilence"
    from conversations c where bottle_id = b.id and b.times_found > 0
    order by c.created_at
  ) as opening
)`;

const readBottles = sharedRead<Row<'bottles'> & { openings: OwnBottle['openings'] | null }>(
  (_now, author) => sql`
    select *, ${OPENINGS} as openings from bottles b where author_id = ${author} order by slot desc`,
);

/** Newest first. The monthly quota keeps the list short. */
export async function listOwnBottles(scope: Scope, authorId: string): Promise<OwnBottle[]> {
  return (await readBottles(scope, authorId)).map((bottle) => {
    const state = stateSeenByAuthor(bottle, scope.now);
    return {
      id: bottle.id,
      clientId: bottle.client_id,
      text: bottle.text,
      state,
      anchored: state === 'drifting' && bottle.anchored,
      timesFound: bottle.times_found,
      keptOut: bottle.kept_out,
      openings: bottle.openings ?? [],
      createdAt: bottle.created_at.toISOString(),
      expiresAt: bottle.expires_at.toISOString(),
    };
  });
}

/** An opened bottle stays with its conversation, and is only kept from drifting again. */
export async function takeBack(tx: Tx, authorId: string, bottleId: string): Promise<void> {
  await lockMember(tx, authorId);
  // Locked, so that nobody finds it between the count and the refund.
  const bottle = await tx.db
    .selectFrom('bottles')
    .selectAll()
    .where('id', '=', bottleId)
    .where('author_id', '=', authorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

  const state = stateSeenByAuthor(bottle, tx.now);
  if (state === 'opened') {
    await tx.db.updateTable('bottles').set({ kept_out: true }).where('id', '=', bottleId).execute();
    tx.tell(authorId, { type: 'bottles.changed' });
  }
  if (state !== 'drifting') return;

  await removeBottle(tx, bottleId);
  if (bottle.times_found > 0) return;
  await refundBottle(tx, authorId, bottle.created_at);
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
