import { expect, test } from 'vitest';
import { FLAGGED } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';
import { moderator } from './testing/moderator';

onBothDatabases('a member’s page', (app) => {
  async function opened(options = {}) {
    const [member, office] = [await app.member(options), await moderator(app)];
    return { member, office, page: `/moderation/members/${member.id}` };
  }
  const versionOn = async (office, page) =>
    /name="version" value="([^"]+)"/.exec((await office.visit(page)).html)[1];

  test('Reinstate is refused on a page that was opened before a colleague’s ban', async () => {
    const { member, office, page } = await opened();
    await office.submit(page, 'suspend');
    const version = await versionOn(office, page);
    await (await moderator(app)).submit(page, 'ban');

    const answer = await office.decide(page, 'reinstate', { version });
    expect([answer.status, (await member.get('/me')).code]).toEqual([409, 'banned']);
    expect(answer.html).toContain('Your decision changed nothing');
  });

  test.each(['suspend', 'ban'])(
    'reinstating after %s lifts a score under 10 to 10, and no other',
    async (action) => {
      for (const [trustScore, after] of [
        [5, 10],
        [15, 15],
      ]) {
        const { member, office, page } = await opened({ trustScore });
        await office.submit(page, action);
        await office.submit(page, 'reinstate');
        expect((await member.me()).trustScore).toBe(after);
      }
    },
  );

  test('restoring after an age check lifts a score under 10 too', async () => {
    const { author, finder, conversationId } = await app.pair({}, { trustScore: 5 });
    await author.ok('POST', '/reports', { conversationId, reason: 'minor' });
    await (await moderator(app)).decideFirst('dismiss');
    expect((await finder.me()).trustScore).toBe(10);
  });

  test('reinstating after a ban made here reopens the cases that it settled', async () => {
    const { member, office, page } = await opened();
    await member.throw(FLAGGED);
    const queue = await office.queue();
    await office.submit(page, 'ban');
    expect(await office.queue()).toEqual([]);
    await office.submit(page, 'reinstate');
    expect(await office.queue()).toEqual(queue);
    expect(await member.bottles()).toMatchObject([{ state: 'drifting' }]);
  });

  test('a refused appeal is mailed and logged once, after a double click', async () => {
    const { member, office, page } = await opened();
    await office.submit(page, 'ban');
    const version = await versionOn(office, page);
    for (let click = 0; click < 2; click += 1) {
      expect((await office.decide(page, 'refuse_appeal', { version })).status).toBe(303);
    }
    await app.server.idle();
    expect(app.subjectsTo(member)).toEqual([
      'Your Bottle account is banned',
      'We looked at your appeal',
    ]);
    expect((await office.visit(page)).html.match(/Refused an appeal/g)).toHaveLength(1);
  });

  test('it changes the address, tells the old one, and logs neither', async () => {
    const { member, office, page } = await opened();
    const change = async (email) => (await office.submit(page, 'change_address', { email })).status;
    for (const email of ['nonsense', member.email, (await app.member()).email]) {
      expect(await change(email)).toBe(400);
    }
    expect(await change(' Lea@Example.ch ')).toBe(303);
    await app.server.idle();

    expect((await office.visit(page)).html).toMatch(/lea@example\.ch.*Changed the address/);
    expect(app.subjectsTo(member)).toHaveLength(1);
    expect(await tablesHolding(app.db, 'lea@example.ch')).not.toContain('moderation_log');
  });

  test('it ends every session and socket', async () => {
    const { member, office, page } = await opened();
    const socket = await connect(member);
    await office.submit(page, 'end_sessions');
    expect([await socket.closed, (await member.get('/me')).status]).toEqual([4401, 401]);
    expect((await office.visit(page)).html).toContain('Ended the sessions');
  });
});
