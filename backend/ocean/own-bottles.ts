import type { OwnBottle } from '@bottle/protocol/ocean';
import type { Scope, Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { lockMember } from '../members/locks';
import { notFound, Refusal } from '../platform/errors';
import { removeBottle } from './availability';

type Bottle = Row<'bottles'>;

/** Newest first. The monthly quota keeps the list short. */
export async function listOwnBottles({ db, now }: Scope, authorId: string): Promise<OwnBottle[]> {
  const bottles = await db
    .selectFrom('bottles')
    .selectAll()
    .where('author_id', '=', authorId)
    .orderBy('slot', 'desc')
    .execute();

  return bottles.map((bottle) => {
    const state = fate(bottle, now);
    return {
      id: bottle.id,
      clientId: bottle.client_id,
      text: bottle.text,
      state,
      anchored: state === 'drifting' && bottle.anchored,
      timesFound: bottle.times_found,
      createdAt: bottle.created_at.toISOString(),
      expiresAt: bottle.expires_at.toISOString(),
    };
  });
}

export async function takeBack(tx: Tx, authorId: string, bottleId: string): Promise<void> {
  await lockMember(tx, authorId);
  const bottle = await tx.db
    .selectFrom('bottles')
    .selectAll()
    .where('id', '=', bottleId)
    .where('author_id', '=', authorId)
    .executeTakeFirstOrThrow(notFound);

  const state = fate(bottle, tx.now);
  if (state === 'opened') throw new Refusal('bottle_unavailable', 'This bottle has been answered.');
  if (state === 'drifting') await removeBottle(tx, bottleId);
}

/** An author isn't told that somebody is reading their bottle right now. */
function fate({ state, expires_at }: Bottle, now: Date): OwnBottle['state'] {
  if (state !== 'drifting' && state !== 'held') return state;
  return expires_at > now ? 'drifting' : 'expired';
}
