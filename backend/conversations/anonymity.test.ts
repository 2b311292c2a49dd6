import { LANGUAGES } from '@bottle/protocol/languages';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { NOTICE_KINDS } from '../notices/tables';
import { WORDS } from '../notices/words';
import { HOUR_MS } from '../platform/calendar';
import { chatting, THREAT } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { suspend } from '../realtime/testing/suspend';
import { BOTTLE_TEXT, introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('anonymity', (app) => {
  /** Everything that says who a member is, in each form in which it could travel. */
  async function identityOf({ id, email, token }) {
    const person = await app.db
      .selectFrom('users')
      .innerJoin('profiles', 'user_id', 'id')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    // Drawn avatars repeat, and a member's export holds their own.
    const photo = randomBytes(60);
    await app.db.updateTable('profiles').set({ photo }).where('user_id', '=', id).execute();
    return {
      never: [id, email, token, person.birth_date, '"trustScore":83', '"trust_score":83'],
      untilRevealed: [person.first_name, person.bio, ...person.social_links],
      photo: [photo.toString('latin1'), photo.toString('base64'), photo.toString('hex')],
    };
  }

  test.each(['author', 'finder'] as const)(
    'nothing that the %s receives identifies the other before the reveal',
    async (role) => {
      const me = await app.member();
      const other = await app.member({ firstName: 'Apolline', trustScore: 83 });
      await other.ok('PUT', '/me/profile', {
        firstName: 'Apolline',
        bio: 'I keep bees above Vevey.',
        socialLinks: ['https://instagram.com/apolline.bees'],
      });
      await app.db
        .updateTable('users')
        .set({ birth_date: '1971-04-23' })
        .where('id', '=', other.id)
        .execute();
      await me.ok('PUT', '/me/device', { pushToken: randomUUID(), platform: 'ios' });

      const answers: string[] = [];
      async function call(method: string, path: string, body?: unknown) {
        const answer = await me.call(method, path, body);
        answers.push(JSON.stringify([...answer.headers]), answer.bytes.toString('latin1'));
        return answer.body;
      }

      let id: string;
      if (role === 'author') {
        await me.throw();
        id = await other.open((await other.find()).id);
      } else {
        await other.throw();
        const { bottle } = await call('POST', '/bottles/pickup');
        id = (await call('POST', `/bottles/${bottle.id}/open`)).conversationId;
      }

      const theirs = await connect(other);
      const theirClientId = randomUUID();
      await theirs.say(id, 'Sent while you were away', theirClientId);
      theirs.reveal(id);
      await theirs.settle();
      const mine = await connect(me);
      theirs.reveal(id, false);
      await theirs.say(id, 'Sent while you were here', `${theirClientId}-2`);
      await mine.say(id, 'Who are you?');
      await mine.say(id, THREAT);
      mine.reveal(id);

      async function everythingReceived() {
        await mine.settle();
        const path = `/conversations/${id}`;
        const reads = ['/me', '/bottles/mine', '/conversations', '/me/export', path];
        for (const read of [...reads, `${path}/messages`, `${path}/photo`]) await call('GET', read);
        await app.server.idle();
        const { mail } = await app.client().ok('GET', `/local/mail?to=${me.email}`);
        return [...answers, JSON.stringify([mine.frames, mail, app.server.push.sent])].join('\n');
      }

      const { never, untilRevealed, photo } = await identityOf(other);
      const found = (record: string, secrets) => secrets.filter((one) => record.includes(one));
      const before = await everythingReceived();
      expect(before).toContain('Sent while you were here');
      expect(found(before, [...never, ...untilRevealed, theirClientId])).toEqual([]);
      expect(found(before, photo)).toEqual([]);

      theirs.reveal(id);
      await mine.next((frame) => frame.card);
      await call('POST', '/reports', { conversationId: id, reason: 'other', block: true });
      const after = await everythingReceived();
      expect(found(after, untilRevealed)).toEqual(untilRevealed);
      expect(found(after, photo)).not.toEqual([]);
      expect(found(after, [...never, theirClientId])).toEqual([]);
    },
  );

  test.each(LANGUAGES)(
    'no mail or push in %s holds a name, an alias or a text',
    async (language) => {
      const me = await app.member({ premium: true });
      await me.ok('PUT', '/me/preferences', { language });
      await me.ok('PUT', '/me/device', { pushToken: 'phone', platform: 'ios' });
      const secrets = [BOTTLE_TEXT, 'window', 'Wave'];

      async function meet({ asFinder = false } = {}) {
        const other = await app.member({ firstName: 'Apolline' });
        const { conversationId: id } = await (asFinder
          ? introduce(other, me)
          : introduce(me, other));
        const { never, untilRevealed } = await identityOf(other);
        secrets.push(...never, ...untilRevealed);
        return { other, id, theirs: await connect(other) };
      }
      const silent = await meet();
      await silent.theirs.say(silent.id, 'What do you see from your window?');
      for (const hours of [2, 24, 48]) await app.wait(hours * HOUR_MS);

      const [{ id: bottleId }] = await me.bottles();
      await me.ok('DELETE', `/bottles/${bottleId}`);
      const { other, id, theirs } = await meet();
      await silent.other.ok('POST', '/reports', { conversationId: silent.id, reason: 'minor' });
      await (await moderator(app)).decideFirst('dismiss');
      await app.wait(2 * HOUR_MS);
      const mine = await connect(me);
      for (const socket of [mine, mine, theirs, mine, theirs, theirs])
        await socket.say(id, 'A window');
      for (const hours of [2, 24]) await app.wait(hours * HOUR_MS);
      await mine.say(id, 'A window');
      await app.wait(5 * 24 * HOUR_MS);
      for (const [socket, requested] of [
        [theirs, true],
        [theirs, false],
        [mine, true],
        [theirs, true],
      ]) {
        socket.reveal(id, requested);
        await socket.settle();
        await app.wait(2 * HOUR_MS);
      }
      await other.leave(id);

      await app.wait(2 * HOUR_MS);

      const wordless = await meet();
      await wordless.other.leave(wordless.id);
      await app.wait(2 * HOUR_MS);
      await me.ok('PUT', '/me/watch');
      await (await app.member()).throw();
      while ((await me.me()).quota.bottlesLeft > 0) await me.throw();
      await app.wait(2 * HOUR_MS);
      await app.setClock('2027-04-01T10:00:00Z');
      for (const hours of [2, 31 * 24]) await app.wait(hours * HOUR_MS);

      const mails = JSON.stringify(app.server.mailbox.read(me.email));
      const pushes = JSON.stringify(app.server.push.sent);
      for (const kind of [...NOTICE_KINDS, 'closing_soon', 'nobody_wrote']) {
        expect(mails, kind).toContain(WORDS[language][kind].body);
        expect(pushes, kind).toContain(WORDS[language][kind].title);
      }
      expect(secrets.filter((secret) => (mails + pushes).includes(secret))).toEqual([]);
    },
  );

  test('to the one who stays, a report, a suspension and a deletion look like a leave', async () => {
    async function asSeenByAuthor(end: (finder, id: string) => Promise<unknown>) {
      const { author, finder, id, path, a, b } = await chatting(app);
      await b.say(id, 'Hello');
      await end(finder, id);
      await app.server.context.bus.caughtUp(app.db);
      await a.say(id, 'Are you there?', 'last');

      const seen = [
        a.frames,
        await author.ok('GET', path),
        await author.ok('GET', `${path}/messages`),
      ];
      return JSON.stringify(seen).replace(/[\da-f-]{36}|20[\d-]+T[\d:.]+Z|#\d+/g, '…');
    }

    const leave = await asSeenByAuthor((finder, id) => finder.leave(id));
    expect(leave).toContain('partner.left');
    const report = (finder, conversationId) =>
      finder.ok('POST', '/reports', { conversationId, reason: 'harassment', block: true });
    for (const end of [
      report,
      (finder) => suspend(app, finder),
      (finder) => finder.ok('DELETE', '/me'),
    ]) {
      expect(await asSeenByAuthor(end)).toBe(leave);
    }
  });

  test("a deleted member's conversation stays readable under the alias, without their card", async () => {
    const { author, finder, id, path, a, revealBoth } = await chatting(app);
    await a.say(id, 'Goodbye');
    await revealBoth();
    const { alias } = await finder.ok('GET', path);
    await author.ok('DELETE', '/me');

    expect(await finder.ok('GET', path)).toMatchObject({ alias, card: null, reportable: true });
    expect((await finder.ok('GET', `${path}/messages`)).messages).toMatchObject([
      { text: 'Goodbye' },
    ]);
    expect((await finder.get(`${path}/photo`)).status).toBe(404);
  });
});
