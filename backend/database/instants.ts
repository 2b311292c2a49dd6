import { sql, type RawBuilder } from 'kysely';

/** A column's instant as the API writes it, which spares an export thousands of `Date`s. */
export function iso(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const CREATED_AT = iso('created_at').as('createdAt');
