import { TRUST } from '@bottle/protocol/limits';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { keptApartFrom } from '../members/kept-apart';

// Who may find what, as SQL over `bottles b`. States are spelled out, not bound, so that the
// planner can match the partial indexes.

export const ADRIFT = sql<boolean>`b.state in ('drifting', 'held')`;

/** Adrift with an author who can be reached: the rows of the `bottles_afloat` index. */
export const REACHABLE = sql<boolean>`${ADRIFT} and not b.anchored`;

/**
 * Each language that has a reachable bottle, as `language`, with a last row of null. It hops along an
 * index, so it takes one step for each language, however many bottles there are.
 */
export const REACHABLE_LANGUAGES = sql`(
  with recursive afloat (language) as (
    (select language from bottles b where ${REACHABLE} order by language limit 1)
    union all
    select (
      select language from bottles b where ${REACHABLE} and b.language > afloat.language
      order by language limit 1
    ) from afloat where language is not null
  )
  select language from afloat
)`;

type Member = string | Expression<unknown>;

/** Whether a member could start a conversation now. */
export function isFree(member: Member): RawBuilder<boolean> {
  return sql`(
    exists (select from users where id = ${member} and status = 'active')
    and not exists (select from active_members where user_id = ${member})
  )`;
}

/** Whether an author's bottles are out of reach. `bottles.anchored` stores this, or `hidden`. */
export function isAnchored(author: Member): RawBuilder<boolean> {
  return sql`(
    not ${isFree(author)}
    or (
      select absent or verification <> 'passed' or trust_score < ${sql.lit(TRUST.hiddenBelow)}
      from users where id = ${author}
    )
  )`;
}

export function skippedBy(finder: Member): RawBuilder<string[]> {
  return sql`array(select language from skipped_languages where user_id = ${finder})`;
}

export function findableBy(finder: Member, now: Date): RawBuilder<boolean> {
  return sql`${REACHABLE} and b.language <> all(${skippedBy(finder)}) and ${mayBeOfferedTo(finder, now)}`;
}

/**
 * Whether a reachable bottle may go to this finder, whatever its language. Holds and expiry
 * are judged by the clock here, whether or not a job has swept them.
 */
export function mayBeOfferedTo(finder: Member, now: Date): RawBuilder<boolean> {
  return sql`(b.held_until is null or b.held_until <= ${now})
    and b.expires_at > ${now}
    and b.author_id not in ${keptApartFrom(finder)}
    and (select reported from finds where finder_id = ${finder} and bottle_id = b.id) is not true`;
}

export function thrownBackBy(finder: Member): RawBuilder<boolean> {
  return sql`((select thrown_back from finds where finder_id = ${finder} and bottle_id = b.id) is true)`;
}
