import { expect, test } from 'vitest';
import { moderator, MODERATOR } from '../back-office/testing/moderator';
import { MINUTE_MS } from '../platform/calendar';
import { chatting, FLAGGED } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { introduce } from '../testing/client';
import { tablesHolding } from '../testing/dump';
import { onBothDatabases } from '../testing/harness';

const DISTRESS = 'je veux mourir, je vais me tuer ce soir';

onBothDatabases('one member’s flags', (app) => {
  test('a hundred flagged bios make one case, which keeps the first and the latest', async () => {
    const member = await app.member();
    for (let take = 1; take <= 100; take += 1) {
      await member.ok('PUT', '/me/profile', { firstName: 'Léa', bio: `${FLAGGED} Take ${take}.` });
    }
    const office = await moderator(app);
    const queue = await office.queue();
    expect(queue).toHaveLength(1);
    expect((await office.visit(queue[0])).html.match(/Take \d+/g)).toEqual(['Take 1', 'Take 100']);

    await office.submit(queue[0], 'confirm');
    expect([(await member.ok('GET', '/me/profile')).bio, (await member.me()).trustScore]).toEqual([
      '',
      65,
    ]);
  });

  test('bottles that are thrown and taken back share it, behind a real report', async () => {
    const member = await app.member({ premium: true });
    for (let take = 0; take < 10; take += 1) {
      await member.ok('DELETE', `/bottles/${(await member.throw(FLAGGED)).id}`);
    }
    const { finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'harassment' });
    const { html } = await (await moderator(app)).visit('/moderation');
    expect(html).toMatch(/2 cases are.*Reported conversation.*10 flagged texts/);
  });

  test('each conversation is shown with its own lines, and a partner’s go with their account', async () => {
    const { author, finder, id, a, b, bottleId } = await chatting(app, { premium: true });
    await b.say(id, 'I keep bees');
    await a.say(id, FLAGGED);
    await author.ok('DELETE', `/bottles/${bottleId}`);
    await author.leave(id);
    const second = await introduce(author, await app.member());
    await (await connect(second.finder)).say(second.conversationId, 'I mend clocks');
    await a.say(second.conversationId, `Please. ${FLAGGED}`);

    const office = await moderator(app);
    const [path, ...others] = await office.queue();
    expect(others).toEqual([]);
    expect((await office.visit(path)).html).toMatch(
      /keep bees.*>Flagged<.*up to then.*mend clocks.*Please.*>Flagged</,
    );

    await second.finder.ok('DELETE', '/me');
    expect(await tablesHolding(app.db, 'mend clocks')).toContain('case_messages');
    await office.submit(path, 'confirm');
    expect(await tablesHolding(app.db, 'mend clocks')).not.toContain('case_messages');
    expect(await tablesHolding(app.db, 'keep bees')).toContain('case_messages');
    await finder.ok('DELETE', '/me');
    expect(await tablesHolding(app.db, 'keep bees')).not.toContain('case_messages');
  });

  test('a case keeps twenty flagged messages, and says so', async () => {
    const { id, a } = await chatting(app);
    for (let take = 0; take < 25; take += 1) await a.say(id, FLAGGED);
    const office = await moderator(app);
    const { html } = await office.visit((await office.queue())[0]);
    expect(html.match(/>Flagged</g)).toHaveLength(20);
    expect(html).toContain('Only the first 20');
  });

  test('a report takes its bottle out of the shared case', async () => {
    const [author, finder] = [await app.member({ premium: true }), await app.member()];
    for (const text of [FLAGGED, `Please. ${FLAGGED}`]) await author.throw(text);
    const { id: bottleId } = await finder.find();
    await finder.ok('POST', '/reports', { bottleId, reason: 'scam' });
    const office = await moderator(app);
    const [report, flag] = await office.queue();
    await office.submit(flag, 'confirm');
    await office.submit(report, 'dismiss');

    const drifting = (await author.bottles()).filter(({ state }) => state === 'drifting');
    expect(drifting).toMatchObject([{ id: bottleId }]);
  });

  test('a flagged text that wasn’t delivered is shown apart, and marks no other line', async () => {
    const { finder, id, a, b } = await chatting(app);
    await b.say(id, 'I keep bees');
    await finder.leave(id);
    await a.say(id, DISTRESS);
    const office = await moderator(app);
    const { html } = await office.visit((await office.queue())[0]);
    expect(html).toMatch(/The message.*me tuer.*keep bees/);
    expect(html).not.toContain('>Flagged<');
  });

  test('distress is mailed to the moderators, and nothing they click penalises it', async () => {
    const { author, id, a } = await chatting(app);
    await a.say(id, DISTRESS);
    await app.wait(MINUTE_MS);
    expect(app.subjectsTo({ email: MODERATOR })).toContain('Bottle: 1 case of someone in distress');

    const office = await moderator(app);
    const [path] = await office.queue();
    expect((await office.visit(path)).html).toMatch(/143.*3114.*me tuer/);
    for (const action of ['confirm', 'warn', 'suspend', 'ban']) {
      expect((await office.submit(path, action)).status).toBe(400);
    }
    await office.submit(path, 'dismiss');
    expect(await author.me()).toMatchObject({ trustScore: 70, activeConversationId: id });
  });
});
