import type { OceanView } from '@bottle/protocol/ocean';
import { sql } from 'kysely';
import { sharedRead } from '../context/shared-read';
import type { Scope } from '../context/transaction';
import {
  REACHABLE,
  mayBeOfferedTo,
  REACHABLE_LANGUAGES,
  skippedBy,
  thrownBackBy,
} from './eligibility';

/** From this many findable bottles on, the app draws a full sea. */
const MANY = 6;

interface Sample {
  skipped: boolean;
  /** At most `MANY`. */
  count: number;
  hasNew: boolean | null;
}

const sampleEachLanguage = sharedRead<Sample>((now, finder) => {
  // `offset 0` keeps the finder's conditions out of the scan. Seeing them, the planner can expect
  // so few matches that it tests and sorts every bottle, where reading the newest few is enough.
  const open = sql`
    select true from (
      select * from bottles b
      where ${REACHABLE} and b.language between afloat.language and afloat.language
      order by b.language desc, slot desc offset 0
    ) as b
    where ${mayBeOfferedTo(finder, now)}`;
  return sql`
    select language = any(${skippedBy(finder)}) as skipped,
      (select count(*) from (${open} limit ${sql.lit(MANY)}) as sample),
      (${open} and not ${thrownBackBy(finder)} limit 1) as "hasNew"
    from ${REACHABLE_LANGUAGES} as afloat where language is not null`;
});

export async function viewOcean(scope: Scope, finderId: string): Promise<OceanView> {
  const samples = await sampleEachLanguage(scope, finderId);
  const readable = samples.filter(({ skipped }) => !skipped);
  const count = readable.reduce((sum, sample) => sum + sample.count, 0);
  const hasNew = readable.some((sample) => sample.hasNew);
  return {
    bottles: count === 0 ? 'none' : count < MANY ? 'few' : 'many',
    hasNew,
    onlySkipped: !hasNew && samples.some((sample) => sample.skipped && sample.count > 0),
  };
}
