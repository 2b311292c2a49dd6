import { UNDER_WAY_MESSAGES } from '@bottle/protocol/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../context/transaction';
import type { Database } from '../database/tables';
import { REACHABLE } from '../ocean/eligibility';
import { minutesAfter } from '../platform/calendar';

export interface Totals {
  accounts: number;
  members: number;
  findable: number;
  watchers: number;
  bottles: number;
  underWay: number;
  revealed: number;
}

export interface Waiting {
  cases: number;
  minors: number;
  oldestCaseAt: Date | null;
  mail: number;
  refusedMail: number;
}

/** Totals read whole tables. From this many rows on, they are counted once a minute at most. */
const MANY_ROWS = 5000;
const recent = new WeakMap<Database, { totals: Totals; at: Date }>();

const count = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select count(*) from ${rows})`;

/** A bottle that drifted again has had several conversations, and counts once. */
const bottlesWith = (conversation: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select count(distinct bottle_id) from conversations where ${conversation})`;

export async function countTotals({ db, now }: Scope): Promise<Totals> {
  const last = recent.get(db);
  if (last && last.at <= now && now < minutesAfter(last.at, 1)) return last.totals;

  const totals = await db
    .selectNoFrom([
      count(sql`users where status <> 'deleted'`).as('accounts'),
      // The profile is the last step of getting in, and goes with the account.
      count(sql`profiles where first_name is not null and photo is not null`).as('members'),
      count(sql`bottles b where ${REACHABLE} and b.expires_at > ${now}
        and (b.held_until is null or b.held_until <= ${now})`).as('findable'),
      count(sql`watches where active`).as('watchers'),
      count(sql`bottles`).as('bottles'),
      bottlesWith(
        sql`revealed_at is not null or least(sent_a, sent_b) >= ${UNDER_WAY_MESSAGES}`,
      ).as('underWay'),
      bottlesWith(sql`revealed_at is not null`).as('revealed'),
    ])
    .executeTakeFirstOrThrow();
  if (totals.accounts + totals.bottles >= MANY_ROWS) recent.set(db, { totals, at: now });
  return totals;
}

export function countWaiting({ db }: Scope): Promise<Waiting> {
  return db
    .selectFrom('cases')
    .select([
      sql<number>`count(*)`.as('cases'),
      sql<number>`count(*) filter (where suspected_minor)`.as('minors'),
      sql<Date | null>`min(created_at)`.as('oldestCaseAt'),
      count(sql`mail_queue`).as('mail'),
      count(sql`mail_queue where content_refused`).as('refusedMail'),
    ])
    .where(sql<boolean>`state = 'open'`)
    .executeTakeFirstOrThrow();
}
