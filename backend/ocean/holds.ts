import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { EndedHold, HeldBottle } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope, Tx } from '../context/transaction';
import { iso } from '../database/instants';
import type { Row } from '../database/tables';
import { minutesAfter } from '../platform/calendar';
import { notFound, Refusal } from '../platform/errors';
import { skippedBy } from './eligibility';
import { refundPickup } from './quotas';
import type { FindOutcome } from './tables';

export interface Hold {
  bottleId: string;
  finderId: string;
}

export const UNHELD = { held_by: null, held_until: null } as const;

const readHeld = sharedRead<HeldBottle>(
  (now, finder) => sql`
    select id, text, nullif(language, 'und') as language, caution, thrown_back as "seenBefore",
      ${iso('found_at')} as "foundAt", ${iso('held_until')} as "heldUntil"
    from bottles b join finds on finder_id = held_by and bottle_id = b.id
    where held_by = ${finder} and held_until > ${now}`,
);

const readLatestFind = sharedRead<Row<'finds'> & Pick<EndedHold, 'skippedLanguage'>>(
  (_now, finder) => sql`
    select *, (
      select language from bottles b
      where unreadable and id = bottle_id and language = any(${skippedBy(finder)})
    ) as "skippedLanguage"
    from finds where finder_id = ${finder} order by found_at desc limit 1`,
);

export async function currentHold(scope: Scope, finderId: string): Promise<HeldBottle | null> {
  return (await readHeld(scope, finderId))[0] ?? null;
}

/** Lets an app that was closed, or that lost an answer, say what became of the bottle. */
export async function latestEndedHold(scope: Scope, finderId: string): Promise<EndedHold | null> {
  const [find] = await readLatestFind(scope, finderId);
  const outcome = find && endingOf(find, scope.now);
  if (!outcome) return null;
  return {
    bottleId: find.bottle_id,
    outcome,
    pickupBack: ['returned', 'expired', 'unavailable'].includes(outcome),
    skippedLanguage: find.skippedLanguage,
    foundAt: find.found_at.toISOString(),
  };
}

function endingOf(find: Row<'finds'>, now: Date): EndedHold['outcome'] | null {
  if (find.outcome === 'lost') return 'unavailable';
  if (find.outcome !== 'held') return find.outcome;
  if (find.expires_at) return find.expires_at <= now ? 'expired' : null;
  return minutesAfter(find.found_at, HOLD_MINUTES) <= now ? 'lapsed' : null;
}

/** A bottle that this member has found at some time. Any other is `not_found`. */
export async function readFind(
  { db }: Scope,
  { bottleId, finderId }: Hold,
): Promise<{ outcome: FindOutcome; foundAt: Date; authorId: string; text: string }> {
  return db
    .selectFrom('finds as f')
    .innerJoin('bottles as b', 'b.id', 'f.bottle_id')
    .select(['f.outcome', 'f.found_at as foundAt', 'b.author_id as authorId', 'b.text'])
    .where('f.finder_id', '=', finderId)
    .where('f.bottle_id', '=', bottleId)
    .executeTakeFirstOrThrow(notFound);
}

/** Ends a running hold, or refuses with the reason why there is none. */
export async function endHold(
  tx: Tx,
  hold: Hold,
  outcome: Exclude<FindOutcome, 'held'>,
): Promise<void> {
  const { bottleId, finderId } = hold;
  const { rows } = await sql<{ found_at: Date }>`
    with released as (
      update bottles
      set state = ${outcome === 'opened' ? 'opened' : 'drifting'}, held_by = null, held_until = null,
        announce_at = greatest(announce_at, ${tx.now})
      where id = ${bottleId} and held_by = ${finderId} and held_until > ${tx.now}
      returning id
    )
    update finds set outcome = ${outcome}, thrown_back = thrown_back or ${outcome === 'returned'}
    where finder_id = ${finderId} and bottle_id in (select id from released)
    returning found_at`.execute(tx.db);
  if (!rows[0]) throw whyNotHeld((await readFind(tx, hold)).outcome);

  if (outcome === 'returned' || outcome === 'lost')
    await refundPickup(tx, finderId, rows[0].found_at);
  if (outcome === 'lost') tx.tell(finderId, { type: 'hold.lost', bottleId });
}

/** The finder never gets this bottle again. If they still hold it, the pickup stays counted. */
export async function markReported(tx: Tx, hold: Hold): Promise<void> {
  const { bottleId, finderId } = hold;
  if ((await currentHold(tx, finderId))?.id === bottleId) {
    await endHold(tx, hold, 'reported');
    // The finder's other devices are still showing it.
    tx.tell(finderId, { type: 'me.changed' });
  }
  await tx.db
    .updateTable('finds')
    .set({ reported: true })
    .where('finder_id', '=', finderId)
    .where('bottle_id', '=', bottleId)
    .execute();
}

function whyNotHeld(outcome: FindOutcome): Refusal {
  return outcome === 'lost'
    ? new Refusal('bottle_unavailable', "This bottle can't be opened now. Your pickup is back.")
    : new Refusal('hold_lapsed', 'You no longer hold this bottle.');
}

/** Clears holds that have run out. Queries already treat them as over, so this only updates the rows. */
export async function releaseLapsedHolds({ db, now }: Scope, finderId?: string): Promise<void> {
  // The job skips locked rows. A finder waits for theirs, since they can't hold two bottles.
  const among = finderId
    ? sql`held_by = ${finderId} for no key update`
    : sql`held_by is not null for no key update skip locked`;
  await sql`
    update bottles set state = 'drifting', held_by = null, held_until = null,
      announce_at = greatest(announce_at, held_until)
    where id = any(array(select id from bottles where held_until <= ${now} and ${among}))
  `.execute(db);
}
