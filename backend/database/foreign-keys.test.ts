import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('the schema', (app) => {
  // Without one, deleting a row reads the whole of the table that refers to it.
  test('has an index for every foreign key', async () => {
    const { rows } = await sql`
      select conname from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where contype = 'f' and not exists (
        select from pg_index
        where indrelid = conrelid and indkey[0] = conkey[1]
          and (indpred is null or pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname))
      )`.execute(app.db);
    expect(rows.map(({ conname }) => conname)).toEqual([]);
  });
});
