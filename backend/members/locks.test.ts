import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { transact } from '../context/transaction';
import { BOTTLE_TEXT } from '../testing/client';
import { onBothDatabases, onPostgres } from '../testing/harness';
import { drawFace } from '../verification/testing/stand-in-models';
import { formOf } from '../verification/testing/joining';
import { lockActiveMember } from './locks';
import { lockPeople } from './mailboxes';
import { sanction, suspendForAgeCheck, suspendForModeratorsAgeCheck } from './sanctions';
import { emptyAccount } from './users';

const WHY = { reason: 'rules', note: 'Threats', automatic: false };
const photo = await drawFace('a');

const ACTIONS = {
  throw: (member) => member.post('/bottles', { text: BOTTLE_TEXT, clientId: randomUUID() }),
  pickup: (member) => member.post('/bottles/pickup'),
  watch: (member) => member.put('/me/watch'),
  profile: (member) => member.put('/me/profile', { firstName: 'Léa', bio: 'I will kill you' }),
  photo: (member) => member.put('/me/photo', formOf('photo', [photo])),
  face: (member) => member.post('/me/verification', { consent: true }),
  address: (member) => member.post('/me/email', { email: 'new@example.ch' }),
};

onBothDatabases('a sanctioned or deleted member', (app) => {
  const act = ({ id }) => transact(app.server.context, (tx) => lockActiveMember(tx, id));

  test('is refused under the lock', async () => {
    const [suspended, deleted] = [await app.member(), await app.member()];
    await transact(app.server.context, (tx) => sanction(tx, suspended.id, 'suspended', WHY));
    await deleted.ok('DELETE', '/me');

    await expect(act(suspended)).rejects.toMatchObject({ code: 'suspended' });
    await expect(act(deleted)).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(act({ id: randomUUID() })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('is no longer promised a look once a moderator has looked, and gets no second mail', async () => {
    const member = await app.member();
    await transact(app.server.context, (tx) => suspendForAgeCheck(tx, member.id));
    await transact(app.server.context, (tx) => suspendForModeratorsAgeCheck(tx, member.id, null));
    await app.server.idle();

    expect((await member.get('/me')).body.error.sanction.automatic).toBe(false);
    expect(app.subjectsTo(member)).toHaveLength(1);
  });

  test('reads the reason and where to appeal each time the app opens', async () => {
    const member = await app.member();
    await transact(app.server.context, (tx) => sanction(tx, member.id, 'suspended', WHY));
    for (const days of [0, 80, 80]) {
      await app.wait(days * 86_400_000);
      expect((await member.get('/me')).body.error).toMatchObject({
        code: 'suspended',
        sanction: { ...WHY, appealTo: 'contact@bottle.example' },
      });
    }
  });
});

onPostgres('actions that have passed the guard', (app) => {
  const waiting = async () =>
    (
      await sql`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`.execute(app.db)
    ).rows.length;

  test.each([
    ['unauthenticated', (tx, id) => emptyAccount(tx, id)],
    ['suspended', (tx, id) => sanction(tx, id, 'suspended', WHY)],
  ])('are all %s once that change commits', async (code, change) => {
    await (await app.member()).throw();
    for (const [name, action] of Object.entries(ACTIONS)) {
      const member = await app.member();
      let answer;
      await transact(app.server.context, async (tx) => {
        await lockPeople(tx, [member.id]);
        answer = action(member);
        await expect.poll(waiting, { interval: 10, timeout: 10_000 }).toBe(1);
        await change(tx, member.id);
      });
      expect((await answer).code, name).toBe(code);
    }
    expect(await app.db.selectFrom('cases').selectAll().execute()).toEqual([]);
  });
});
