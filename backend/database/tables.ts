import type { Kysely, Selectable } from 'kysely';
import type { Mode } from '../platform/settings';

/** Each topic adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  installation: { mode: Mode; local_secret: string | null; key_check: string | null };
}

export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
