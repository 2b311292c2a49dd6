import { expect, test } from 'vitest';
import { HOUR_MS } from '../platform/calendar';
import { onBothDatabases } from '../testing/harness';
import { browser, moderator, MODERATOR } from './testing/moderator';

onBothDatabases('getting into the back office', (app) => {
  test('only a listed moderator gets in, and only with the form token', async () => {
    const member = await app.member();
    const outsider = browser(app.url);
    outsider.cookies.set('moderator', member.token);
    expect((await outsider.visit('/moderation')).location).toBe('/moderation/sign-in');
    expect(String((await member.get('/moderation/log')).bytes)).toContain('Send a code');
    await outsider.visit('/moderation/sign-in');
    expect((await outsider.visit('/moderation/sign-in', { email: member.email })).status).toBe(303);
    await app.server.idle();
    expect(app.server.mailbox.read(member.email)).toEqual([]);

    const { finder, conversationId } = await app.pair();
    await finder.ok('POST', '/reports', { conversationId, reason: 'scam' });
    const office = await moderator(app);
    expect((await office.decideFirst('confirm', { csrf: 'guess' })).status).toBe(400);
    expect(await office.queue()).toHaveLength(1);
    expect((await office.visit('/moderation/cases/nonsense')).status).toBe(404);

    const { moderatorEmails } = app.server.context.settings;
    moderatorEmails.pop();
    const removed = await office.visit('/moderation');
    moderatorEmails.push(MODERATOR);
    expect(removed.location).toBe('/moderation/sign-in');
  });

  test('a code of the wrong length spends no try', async () => {
    const { visit } = browser(app.url);
    await visit('/moderation/sign-in');
    await visit('/moderation/sign-in', { email: MODERATOR });
    await app.server.idle();
    const [code] = app.server.mailbox.read(MODERATOR).at(-1).subject.split(' ');

    for (let length = 0; length < code.length; length += 1) {
      const { html } = await visit('/moderation/sign-in/code', { code: code.slice(0, length) });
      expect(html).toContain('The code has 6 digits.');
    }
    expect((await visit('/moderation/sign-in/code', { code })).location).toBe('/moderation');
  });

  test('signing out ends that session on the server, and no other', async () => {
    const [leaving, staying] = [await moderator(app), await moderator(app)];
    const session = leaving.cookies.get('moderator');
    expect((await leaving.visit('/moderation/sign-out', { csrf: 'guess' })).status).toBe(400);
    expect((await leaving.visit('/moderation/sign-out', {})).location).toBe('/moderation/sign-in');
    expect(leaving.cookies.get('moderator')).toBe('');

    leaving.cookies.set('moderator', session);
    expect((await leaving.visit('/moderation')).location).toBe('/moderation/sign-in');
    expect((await staying.visit('/moderation')).status).toBe(200);
  });

  test('a session lasts 12 hours', async () => {
    const office = await moderator(app);
    app.skip(11.9 * HOUR_MS);
    expect((await office.visit('/moderation')).status).toBe(200);
    app.skip(0.1 * HOUR_MS);
    expect((await office.visit('/moderation')).location).toBe('/moderation/sign-in');
  });
});
