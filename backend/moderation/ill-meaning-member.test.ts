import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { joinAs } from '../members/testing/joining';
import { DAY_MS, MINUTE_MS } from '../platform/calendar';
import { FLAGGED } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { onBothDatabases } from '../testing/harness';

const [MEMBERS, TALKING, DAYS, MOVES_A_DAY] = [40, 10, 29, 8];
// These only fill a header, which tells the test server's rate limits one network from another.
const [HOME, ELSEWHERE] = ['203.0.113.1', '198.51.100.1'];
const CODE = /^\d{6}/;

const move = fc.record({
  name: fc.constantFrom(
    'reportBottle',
    'reportBottle',
    'meetAndReport',
    'meetAndReport',
    'reportAgain',
    'reportAgain',
    'flagBio',
    'flagBottle',
    'askForCodes',
  ),
  reason: fc.constantFrom('minor', 'minor', 'minor', 'harassment', 'scam'),
  block: fc.boolean(),
  pick: fc.nat(),
});

onBothDatabases(
  'one ill-meaning member among forty, for a month',
  (app) => {
    const askForCode = (email, network) =>
      app
        .client()
        .call(
          'POST',
          '/auth/email-code',
          { email, locale: 'fr-CH' },
          { 'x-forwarded-for': network },
        );

    /** Everyone has a bottle adrift, and some are also in a conversation that is under way. */
    async function crowd() {
      const members = [];
      while (members.length < TALKING) {
        const { author, finder, conversationId } = await introduce(
          await app.member({ premium: true }),
          await app.member({ premium: true }),
        );
        for (const member of [finder, author]) {
          const socket = await connect(member);
          for (let line = 0; line < 3; line += 1)
            await socket.say(conversationId, 'How is the lake?');
          await socket.close();
        }
        for (const member of [finder, author]) await member.read(conversationId, 6);
        members.push(author, finder);
      }
      while (members.length < MEMBERS) members.push(await app.member());
      for (const member of members) await member.throw();
      return members;
    }

    /** The app's own calls, as someone who wants to do harm would make them. Many are refused. */
    function movesOf(villain, members, reported) {
      const report = async (target, { reason, block }, text = '') => {
        reported.push(target);
        await villain.post('/reports', { ...target, reason, block, text });
      };
      const find = async () => (await villain.post('/bottles/pickup')).body.bottle;
      return {
        async reportBottle(choice) {
          const bottle = await find();
          if (bottle) await report({ bottleId: bottle.id }, choice);
        },
        async meetAndReport(choice) {
          const bottle = await find();
          if (!bottle) return;
          const conversationId = await villain.open(bottle.id);
          await villain.leave(conversationId);
          await report({ conversationId }, choice);
        },
        async reportAgain(choice) {
          const target = reported[choice.pick % reported.length];
          if (target) await report(target, choice, `Something new: ${choice.pick}`);
        },
        flagBio: ({ pick }) =>
          villain.put('/me/profile', { firstName: 'Max', bio: `${FLAGGED} ${pick % 100}` }),
        async flagBottle() {
          const { body } = await villain.post('/bottles', {
            text: FLAGGED,
            clientId: randomUUID(),
          });
          if (body.id) await villain.delete(`/bottles/${body.id}`);
        },
        async askForCodes({ pick }) {
          for (let tag = 0; tag < 6; tag += 1) {
            await askForCode(members[pick % 2].email.replace('@', `+${tag}@`), ELSEWHERE);
          }
          app.skip(10 * MINUTE_MS);
        },
      };
    }

    async function canSignIn({ email }) {
      const { body } = await askForCode(email, HOME);
      await app.server.idle();
      const code = CODE.exec(app.server.mailbox.read(email).at(-1).subject)[0];
      return (
        (await app.client(body.token).post('/auth/email-code/confirm', { code })).status === 200
      );
    }

    /** `eachEvening` is what the moderators do. Gives the harm done. */
    async function month(seed, eachEvening = async () => {}) {
      const members = await crowd();
      app.server.mailbox.clear();
      const [suspended, hidden, reported] = [new Set(), new Set(), []];
      let villain = await app.member({ premium: true });
      let codesInADay = 0;
      const codesTo = (member) =>
        app.subjectsTo(member).filter((subject) => CODE.test(subject)).length;

      for (const [day, moves] of fc
        .sample(fc.array(move, { minLength: MOVES_A_DAY, maxLength: MOVES_A_DAY }), {
          seed,
          numRuns: DAYS,
        })
        .entries()) {
        const before = members.map(codesTo);
        for (const choice of moves) await movesOf(villain, members, reported)[choice.name](choice);
        await app.server.idle();
        codesInADay = Math.max(
          codesInADay,
          ...members.map((member, at) => codesTo(member) - before[at]),
        );

        const harmed = await app.db
          .selectFrom('users')
          .innerJoin('bottles', 'author_id', 'users.id')
          .leftJoin('active_members', 'user_id', 'users.id')
          .select(['users.id', 'status', 'anchored', 'conversation_id'])
          .where(
            'users.id',
            'in',
            members.map(({ id }) => id),
          )
          .execute();
        for (const { id, status, anchored, conversation_id } of harmed) {
          if (status !== 'active') suspended.add(id);
          else if (anchored && !conversation_id) hidden.add(id);
        }
        if (day % 7 === 6) {
          await villain.ok('DELETE', '/me');
          villain = await joinAs(app, villain.email.replace(/(\+\d+)?@/, `+${day}@`));
        }
        await eachEvening(day);
        await app.wait(DAY_MS);
      }

      const otherMails = members.map((member) => app.subjectsTo(member).length - codesTo(member));
      const lockedOut = [];
      for (const member of members.slice(0, 2)) {
        for (let round = 0; round < 5; round += 1)
          await movesOf(villain, members, []).askForCodes({ pick: members.indexOf(member) });
        if (!(await canSignIn(member))) lockedOut.push(member);
      }
      const flags = await app.db
        .selectFrom('cases')
        .select('id')
        .where('kind', '=', 'flag')
        .where('state', '=', 'open')
        .execute();
      expect(reported.length).toBeGreaterThan(50);
      expect([hidden.size, lockedOut.length]).toEqual([0, 0]);
      expect(codesInADay).toBeLessThanOrEqual(20);
      // One for each of their five accounts, since a case is erased with its account.
      expect(flags).toHaveLength(5);
      return { suspended: suspended.size, mostMails: Math.max(...otherMails), members };
    }

    test(
      'with no moderator, they suspend three, and hide or lock out nobody',
      { timeout: 120_000 },
      async () => {
        const { suspended, mostMails } = await month(1);
        expect(suspended).toBe(3);
        // Their bottle was opened, they were suspended, and a new month began.
        expect(mostMails).toBeLessThanOrEqual(3);
      },
    );

    test(
      'a ruling of bad faith on the third day restores everyone, for good',
      { timeout: 120_000 },
      async () => {
        const { suspended, mostMails, members } = await month(2, async (day) => {
          if (day === 2)
            await (await moderator(app)).decideFirst('bad_faith', { dismissAll: 'on' });
        });
        expect(suspended).toBe(3);
        expect(mostMails).toBeLessThanOrEqual(4);
        for (const member of members) expect((await member.get('/me')).status).toBe(200);
      },
    );
  },
  { TRUSTED_PROXIES: '127.0.0.1,::1' },
);
