import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signIn } from '../accounts/testing/sign-in';
import { moderator } from '../back-office/testing/moderator';
import { migrate, migrator } from '../database/migrate';
import { finishUpgrade } from '../server/finish-upgrade';
import { onBothDatabases, START } from '../testing/harness';
import { accountAt } from './mailboxes';

const BAN = { status: 'banned', sanction: { reason: 'rules', note: 'Threats', automatic: false } };
const AGE_CHECK = {
  status: 'suspended',
  sanction: { reason: 'age_check', note: null, automatic: true },
};
const LOOKS = { first_name: 'Léa', bio: '', social_links: [], photo: Buffer.from('a photo') };

onBothDatabases('safety data of an earlier schema', (app) => {
  const insert = (table, row) => app.db.insertInto(table).values(row).execute();

  async function dated(table, row) {
    const id = randomUUID();
    await insert(table, { id, created_at: START, ...row });
    return id;
  }

  async function live(email, more = {}) {
    const id = await dated('users', {
      email,
      trust_score: 70,
      birth_date: '1990-01-01',
      verification: 'passed',
      ...more,
    });
    await insert('profiles', { user_id: id, ...LOOKS });
    return id;
  }

  async function deleted(email, standing) {
    const gone = { status: 'deleted', deleted_at: START };
    const former_ids = [
      await dated('users', { ...gone, trust_score: 70 }),
      await dated('users', { ...gone, trust_score: 40 }),
    ];
    const address_hash = app.server.context.secrets.fingerprint('standing', email);
    await insert('standings', {
      address_hash,
      former_ids,
      status: 'active',
      deleted_at: START,
      ...standing,
    });
    return former_ids[0];
  }

  const closed = (user_a, user_b, more) =>
    dated('conversations', {
      user_a,
      user_b,
      alias_a: 'A',
      alias_b: 'B',
      state: 'closed',
      closed_by: user_a,
      closed_at: START,
      ...more,
    });

  async function report(subject_id, reporter_id, bottleId, reason, more = {}) {
    const evidence = { source: 'bottle', text: 'A reported bottle', bottleId, reason };
    const case_id = await dated('cases', {
      kind: 'report',
      subject_id,
      other_id: reporter_id,
      evidence,
      ...more,
    });
    await dated('reports', {
      case_id,
      reporter_id,
      target_id: subject_id,
      bottle_id: bottleId,
      reason,
      text: 'An old report',
    });
    return `/moderation/cases/${case_id}`;
  }

  const as = async (email) =>
    signIn(app.url, email, {}, (await accountAt(app.db, email).executeTakeFirst())?.email);
  const meAt = async (email) => (await as(email)).get('/me');

  async function startAt(schema) {
    await sql`drop schema public cascade`.execute(app.db);
    await sql`create schema public`.execute(app.db);
    expect((await migrator(app.db).migrateTo(schema)).error).toBeUndefined();
    await insert('installation', { mode: 'local' });
  }

  async function upgrade() {
    await migrate(app.db);
    await finishUpgrade(app.server.context);
    await app.wait(0);
  }

  const bottle = (author_id, text) =>
    dated('bottles', {
      author_id,
      text,
      client_id: randomUUID(),
      expires_at: new Date('2999-01-01'),
    });

  test('keeps its former accounts, blocks and cases, under today’s rules', async () => {
    await startAt('012-reported-conversations');
    await deleted('first.last+x@gmail.com', BAN);
    await deleted('gone@example.ch', BAN);
    await deleted('low@example.ch', {});
    await live('banned+1@example.ch', BAN);
    const pardoned = await deleted('back@example.ch', {
      ...BAN,
      successor_id: await live('back@example.ch'),
    });
    const declined = await live('declined@example.ch', { verification: 'failed' });
    await insert('face_checks', { user_id: declined, consented_at: START, failed_attempts: 3 });

    const [lea, max] = [await live('lea@example.ch'), await live('max@example.ch')];
    await live('max+2@example.ch');
    await insert('blocks', { blocker_id: lea, blocked_id: max, created_at: START });
    const revealed = await closed(lea, max, { revealed_at: START });
    for (const owner_id of [lea, max])
      await insert('cards', { conversation_id: revealed, owner_id, age: 30, ...LOOKS });
    const evidence = {
      source: 'message',
      text: 'An old threat',
      rule: 'threat',
      conversationId: revealed,
    };
    await dated('cases', { kind: 'rejection', subject_id: max, evidence });

    const [adult, partner] = [
      await live('adult@example.ch', AGE_CHECK),
      await live('partner@example.ch'),
    ];
    const interrupted = await closed(adult, partner, { close_reason: 'moderation' });
    const ageCheck = await report(adult, lea, randomUUID(), 'minor', {
      suspected_minor: true,
      suspends: 'age_check',
    });
    const bottleId = randomUUID();
    const twins = [
      await report(pardoned, lea, bottleId, 'scam'),
      await report(pardoned, max, bottleId, 'scam'),
    ];

    await upgrade();

    for (const email of [
      'first.last+x@gmail.com',
      'firstlast@gmail.com',
      'gone+2@example.ch',
      'banned@example.ch',
    ]) {
      expect((await meAt(email)).code, email).toBe('banned');
    }
    expect((await meAt('low@example.ch')).body.trustScore).toBe(40);
    expect((await meAt('back+2@example.ch')).status).toBe(200);
    expect((await meAt('declined+2@example.ch')).body.verification).toBe('failed');

    const [blocker, blocked] = [await as('lea@example.ch'), await as('max@example.ch')];
    await blocker.ok('POST', '/bottles', {
      text: 'A bottle after the upgrade.',
      clientId: randomUUID(),
    });
    expect((await (await as('max+2@example.ch')).ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect((await (await as('max+3@example.ch')).ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect((await blocked.ok('GET', `/conversations/${revealed}`)).card).toBeNull();
    expect((await blocker.ok('GET', `/conversations/${revealed}`)).card).not.toBeNull();

    const office = await moderator(app);
    expect(await office.queue()).toHaveLength(4);
    expect((await office.visit(twins[0])).html).toContain('An old report');
    for (const path of twins) await office.submit(path, 'confirm');
    expect((await meAt('back@example.ch')).body.trustScore).toBe(50);
    await office.submit(ageCheck, 'dismiss');
    expect((await meAt('adult@example.ch')).body.activeConversationId).toBe(interrupted);
    await blocker.ok('POST', '/reports', { conversationId: revealed, reason: 'harassment' });
    expect((await office.visit((await office.queue())[0])).html).toMatch(
      /An old threat.*Not delivered/,
    );
  });

  test('sanctions the accounts that were active beside a sanctioned one, at once', async () => {
    await startAt('012-reported-conversations');
    await live('name@example.ch', BAN);
    await deleted('first.last@gmail.com', BAN);
    await live('firstlast+2@googlemail.com');
    await live('young@example.ch', AGE_CHECK);
    await live('young+2@example.ch');
    const declined = await live('declined@example.ch', { verification: 'failed' });
    await insert('face_checks', { user_id: declined, consented_at: START, failed_attempts: 3 });
    await live('declined+2@example.ch', { verification: 'none' });
    const evader = await live('name+2@example.ch');
    await bottle(evader, 'A bottle from a second account');
    const talk = await dated('conversations', {
      user_a: evader,
      user_b: await live('partner@example.ch'),
      alias_a: 'A',
      alias_b: 'B',
    });

    await upgrade();

    for (const email of ['name+2@example.ch', 'young+2@example.ch']) {
      expect(app.server.mailbox.read(email), email).toEqual([]);
    }
    const partner = await as('partner@example.ch');
    expect((await partner.ok('GET', `/conversations/${talk}`)).state).toBe('closed');
    expect((await meAt('name+2@example.ch')).body.error).toMatchObject({
      code: 'banned',
      sanction: { note: 'Threats' },
    });
    expect((await meAt('firstlast+2@googlemail.com')).code).toBe('banned');
    expect((await meAt('young+2@example.ch')).code).toBe('suspended');
    expect((await meAt('declined+2@example.ch')).body.verification).toBe('failed');
    expect(await (await app.member()).find()).toBeNull();
  });

  test('of schema 16 settles waiting sanctions and lapsed suspensions, and keeps the rest', async () => {
    await startAt('016-operating');
    const [banned, young, twins] = [randomUUID(), randomUUID(), randomUUID()];
    await live('name@example.ch', { ...BAN, mailbox_id: banned });
    const evader = await live('name+2@example.ch', { mailbox_id: banned, sanction_waits: true });
    const talk = await dated('conversations', {
      user_a: evader,
      user_b: await live('partner@example.ch'),
      alias_a: 'A',
      alias_b: 'B',
    });

    const longAgo = '2026-10-01T00:00:00Z';
    for (const [email, mailbox_id] of [
      ['gone@example.ch', randomUUID()],
      ['young@example.ch', young],
    ]) {
      const user_id = await dated('users', {
        status: 'deleted',
        deleted_at: longAgo,
        trust_score: 70,
        mailbox_id,
      });
      const address_hash = app.server.context.secrets.fingerprint('standing', email);
      await insert('standings', { address_hash, user_id, status: 'active', deleted_at: longAgo });
      const minor = { suspected_minor: true, suspends: 'age_check', state: 'escalated' };
      await dated('cases', { kind: 'age', subject_id: user_id, evidence: {}, ...minor });
    }
    await live('young@example.ch', { mailbox_id: young });

    const max = await live('max@example.ch', { mailbox_id: twins, trust_score: 45 });
    await live('max+2@example.ch', { mailbox_id: twins });
    const lea = await live('lea@example.ch');
    await closed(lea, max, {});
    for (const author of [lea, max]) await bottle(author, 'A bottle from before the upgrade');

    await upgrade();

    expect((await meAt('name+2@example.ch')).code).toBe('banned');
    const partner = await as('partner@example.ch');
    expect((await partner.ok('GET', `/conversations/${talk}`)).state).toBe('closed');
    for (const email of ['gone@example.ch', 'young@example.ch'])
      expect((await meAt(email)).body.error.sanction.reason, email).toBe('age_check');
    expect((await meAt('max@example.ch')).body.trustScore).toBe(45);
    const second = await as('max+2@example.ch');
    expect((await second.ok('GET', '/me')).trustScore).toBe(70);
    expect((await second.ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect((await partner.ok('POST', '/bottles/pickup')).bottle).not.toBeNull();
  });

  test('keeps a member from a reported partner whose deletion erased the block', async () => {
    await startAt('012-reported-conversations');
    const [lea, max] = [await live('lea@example.ch'), await deleted('max@example.ch', {})];
    const again = await closed(lea, await live('max+2@example.ch'), { revealed_at: START });
    await insert('cards', { conversation_id: again, owner_id: lea, age: 30, ...LOOKS });
    await dated('reports', {
      reporter_id: lea,
      target_id: max,
      conversation_id: await closed(lea, max, {}),
      reason: 'harassment',
      text: '',
    });
    const bottleId = await bottle(lea, 'A bottle from the one who blocked');

    await upgrade();

    const [reporter, reported] = [await as('lea@example.ch'), await as('max+2@example.ch')];
    expect((await reported.ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect((await (await as('max@example.ch')).ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect(await (await app.member()).find()).toMatchObject({ id: bottleId });

    // Only a block that she makes herself is exported, and takes her card back.
    expect((await reporter.ok('GET', '/me/export')).blocks).toEqual([]);
    expect((await reported.ok('GET', `/conversations/${again}`)).card).not.toBeNull();
    await reporter.ok('POST', '/reports', { conversationId: again, reason: 'other', block: true });
    expect((await reporter.ok('GET', '/me/export')).blocks).toHaveLength(1);
    expect((await reported.ok('GET', `/conversations/${again}`)).card).toBeNull();
  });

  test('hides a flagged bottle that plainly states an age under 18, until it is decided', async () => {
    await startAt('012-reported-conversations');
    async function flagged(email, text) {
      const subject_id = await live(email);
      const bottleId = await bottle(subject_id, text);
      const evidence = { source: 'bottle', rule: 'minor', text, bottleId };
      const id = await dated('cases', {
        kind: 'flag',
        subject_id,
        suspected_minor: true,
        evidence,
      });
      return { bottleId, path: `/moderation/cases/${id}` };
    }
    const plain = await flagged('a@example.ch', 'Hi I am 15 years old and looking for a boyfriend');
    const doubtful = await flagged('b@example.ch', "I'm in 9th grade and I like horses");

    await upgrade();

    expect(await (await app.member()).find()).toMatchObject({ id: doubtful.bottleId });
    const finder = await app.member();
    expect(await finder.find()).toBeNull();
    await (await moderator(app)).submit(plain.path, 'dismiss');
    expect(await finder.find()).toMatchObject({ id: plain.bottleId });
  });
});
