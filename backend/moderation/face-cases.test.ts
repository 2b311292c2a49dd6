import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { openCase } from '../cases/cases';
import { transact } from '../context/transaction';
import { joinAs } from '../members/testing/joining';
import { onBothDatabases } from '../testing/harness';
import { recordDecision } from '../verification/outcome';
import { newcomer } from '../verification/testing/joining';

const mayTry = async (member) =>
  (await member.post('/me/verification', { consent: true })).status === 200;

onBothDatabases('a moderator’s decision on a face check', (app) => {
  /** A newcomer's third attempt fails, and a moderator decides. */
  async function decided(action) {
    const member = await newcomer(app);
    const steps = await member.begin();
    await transact(app.server.context, async (tx) => {
      await tx.db.updateTable('face_checks').set({ failed_attempts: 2 }).execute();
      const { id } = await tx.db
        .insertInto('face_attempts')
        .values({ user_id: member.id, steps, created_at: tx.now })
        .returning('id')
        .executeTakeFirst();
      const attempt = { id, memberId: member.id, steps, frames: [Buffer.from('a frame')] };
      await recordDecision(tx, attempt, {
        finding: 'steps_not_followed',
        estimatedAge: 30,
        template: [0],
      });
    });
    const office = await moderator(app);
    const [path] = await office.queue();
    await office.submit(path, action, { note: 'We looked twice.' });
    await app.server.idle();
    return { member, office, path };
  }

  test.each([
    ['pass', 'fail', 'failed'],

    ['fail', 'pass', 'passed'],
  ])('a mistaken %s is reversed, and %s follows', async (mistake, action, verification) => {
    const { member, office, path } = await decided(mistake);
    await office.submit(path, 'reverse');
    await app.server.idle();
    expect((await member.me()).verification).toBe('review');
    expect(app.subjectsTo(member).at(-1)).toBe('We have withdrawn a decision');

    await office.submit(path, action);
    expect((await member.me()).verification).toBe(verification);
  });

  test('while a reversed pass waits, the member talks to nobody and their bottle can’t be found', async () => {
    const { author, finder } = await app.pair();
    await transact(app.server.context, (tx) =>
      openCase(tx, { kind: 'verification', subjectId: author.id }),
    );
    const [office, stranger] = [await moderator(app), await app.member()];
    const [path] = await office.queue();
    for (const action of ['pass', 'reverse']) await office.submit(path, action);
    expect([(await finder.me()).activeConversationId, await stranger.find()]).toEqual([null, null]);

    await office.submit(path, 'pass');
    expect(await stranger.find()).not.toBeNull();
  });

  test.each([
    ['pass', 'You passed the face check'],
    ['fail', 'Your face check was declined'],
  ])('%s is mailed, with its reason', async (action, subject) => {
    const { member } = await decided(action);
    expect(app.server.mailbox.read(member.email)).toMatchObject([
      { subject, text: expect.stringContaining('We looked twice.') },
    ]);
  });

  test.each([
    ['pass', 'passed', 'You passed the face check'],
    ['new_tries', 'none', 'You can try the face check again'],
  ])(
    'a mistaken Fail is undone by %s on the member’s page',
    async (action, verification, subject) => {
      const { member, office } = await decided('fail');
      const page = `/moderation/members/${member.id}`;
      expect((await office.visit(page)).html).toContain(`value="${action}"`);
      await office.decide(page, action);
      await app.server.idle();

      expect(await member.ok('GET', '/me/export')).toMatchObject({
        account: { verification },
        faceCheck: { hasTemplate: action === 'pass' },
      });
      expect(await mayTry(member)).toBe(action === 'new_tries');
      expect(app.subjectsTo(member).at(-1)).toBe(subject);
    },
  );

  test.each([false, true])(
    'Fail follows the mailbox (deleted: %s) until it is undone',
    async (deletes) => {
      const { member, office } = await decided('fail');
      if (deletes) await member.ok('DELETE', '/me');
      const again = await joinAs(app, deletes ? member.email.replace('@', '+2@') : member.email);
      expect([(await again.me()).verification, await mayTry(again)]).toEqual(['failed', false]);

      await office.decide(`/moderation/members/${member.id}`, 'new_tries');
      expect(await mayTry(again)).toBe(true);
    },
  );
});
