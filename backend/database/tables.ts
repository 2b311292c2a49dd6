import type { Generated, Kysely, Selectable } from 'kysely';
import type { Mode } from '../platform/settings';

/** Each topic adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  installation: {
    mode: Mode;
    local_secret: string | null;
    key_check: string | null;
    upgrade_pending: Generated<boolean>;
  };
}

export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
