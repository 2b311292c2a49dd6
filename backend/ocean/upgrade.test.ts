import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { migrate, migrator } from '../database/migrate';
import { databaseScope } from '../context/transaction';
import { daysAfter, minutesAfter, zurichDay } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { listOwnBottles } from './own-bottles';

onBothDatabases('bottles of schema 16', (app) => {
  // The migration judges a hold by the database's own clock.
  const now = new Date();
  const insert = (table, row) => app.db.insertInto(table).values(row).execute();

  async function made(table, row) {
    const id = randomUUID();
    await insert(table, { id, created_at: daysAfter(now, -3), ...row });
    return id;
  }
  const member = () => made('users', { trust_score: 70, verification: 'passed' });

  /** A bottle with one conversation. Gives its author and its id. */
  async function opened(bottle, conversation) {
    const author = await member();
    const fixed = {
      client_id: randomUUID(),
      text: 'A bottle',
      times_found: 1,
      expires_at: daysAfter(now, 9),
    };
    const id = await made('bottles', { ...fixed, author_id: author, ...bottle });
    const pair = { user_a: author, user_b: await member(), alias_a: 'A', alias_b: 'B' };
    await made('conversations', { ...pair, bottle_id: id, turn_since: now, ...conversation });
    return { author, id };
  }

  test('spent ones stay spent, revealed ones leave the sea, and returns are recorded', async () => {
    await sql`drop schema public cascade`.execute(app.db);
    await sql`create schema public`.execute(app.db);
    expect((await migrator(app.db).migrateTo('016-operating')).error).toBeUndefined();
    await insert('installation', { mode: 'local' });

    const closed = { state: 'closed', close_reason: 'left', closed_at: daysAfter(now, -1) };
    const long = { sent_a: 3, sent_b: 4 };
    const holder = await member();
    const held = { state: 'held', held_by: holder, held_until: minutesAfter(now, 9) };
    const bottles = [
      await opened({ state: 'opened' }, { ...closed, ...long }),
      await opened({ state: 'opened' }, long),
      await opened({ state: 'opened' }, {}),
      await opened({ state: 'drifting' }, closed),
      await opened(held, { ...closed, revealed_at: daysAfter(now, -2) }),
    ];
    const { day, month } = zurichDay(now);
    await insert('finds', {
      finder_id: holder,
      bottle_id: bottles[4].id,
      outcome: 'held',
      found_at: now,
    });
    await insert('quotas', { user_id: holder, month, pickups_day: day, pickups_used: 1 });

    await migrate(app.db);
    const scope = { ...databaseScope(app.server.context), now };
    const lists = await Promise.all(bottles.map(({ author }) => listOwnBottles(scope, author)));
    expect(lists.flat().map((own) => [own.state, own.spent, own.openings[0].driftedAgain])).toEqual(
      [
        ['opened', true, false],
        ['opened', true, false],
        ['opened', false, false],
        ['drifting', false, true],
        ['opened', true, false],
      ],
    );
    const { rows } = await sql`select outcome, pickups_used from finds, quotas`.execute(app.db);
    expect(rows).toEqual([{ outcome: 'lost', pickups_used: 0 }]);
  });
});
