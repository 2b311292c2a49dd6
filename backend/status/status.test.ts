import { expect, onTestFinished, test, vi } from 'vitest';
import { askForCode, signIn } from '../accounts/testing/sign-in';
import { startSmtp } from '../mail/testing/smtp';
import { DAY_MS } from '../platform/calendar';
import { chatting } from '../realtime/testing/chat';
import { production, statusOf } from '../server/testing/in-process';
import { httpClient } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { TEST_DATABASE_URL } from '../testing/postgres';
import { BOTTLE, launch, PRODUCTION } from '../testing/process';
import { newDatabase, refusal } from '../testing/process-in-test';
import { STATUS_PATH } from './command';

onBothDatabases('the status', (app) => {
  async function status() {
    await app.server.idle();
    return statusOf(app.server);
  }

  test('counts members, the ocean, conversations under way and reveals', async () => {
    await (await chatting(app)).exchange();
    await (await chatting(app)).exchange(2);
    await (await chatting(app)).revealBoth();
    await (await app.member()).throw();
    await (await app.member()).ok('PUT', '/me/watch');
    await (await app.member()).ok('DELETE', '/me');
    await signIn(app.url, 'newcomer@example.org');

    expect(await status()).toEqual({
      Members: '8',
      'Unfinished sign-ups': '1',
      'Findable bottles': '1',
      Watchers: '1',
      'Bottles whose conversation took': '50% (2 of 4)',
      'Bottles that led to a reveal': '25% (1 of 4)',
      'Open cases': '0',
      'Oldest open case': 'none',
      'Waiting mail': '0',
      'Last mail failure': 'none',
      Chat: 'working',
      alerts: [],
    });
  });

  test('calls for the operator after a day for a case, and at once for a minor', async () => {
    async function report(reason) {
      const { author, finder, bottleId, conversationId } = await app.pair();
      await author.ok('DELETE', `/bottles/${bottleId}`);
      await finder.ok('POST', '/reports', { conversationId, reason, text: '', block: false });
    }
    await report('scam');
    expect(await status()).toMatchObject({ 'Open cases': '1', alerts: [] });

    app.skip(DAY_MS);
    expect(await status()).toMatchObject({
      'Oldest open case': '1 day',
      alerts: ['Oldest open case'],
    });

    await report('minor');
    expect((await status()).alerts).toContain('Open cases');
  });

  test('tells of failing mail, without its address, until mail goes out again', async () => {
    const busy = Object.assign(new Error('451 lea@example.org'), { responseCode: 451 });
    const send = vi.spyOn(app.server.mailbox, 'send').mockRejectedValue(busy);
    onTestFinished(() => send.mockRestore());
    const chat = await chatting(app);
    await chat.b.say(chat.id, 'Hello');
    await app.wait(3 * 60_000);

    expect(await status()).toMatchObject({
      'Waiting mail': '1',
      'Last mail failure': expect.stringMatching(
        /ago, the mail server didn't take a mail \(451\)$/,
      ),
      alerts: ['Last mail failure'],
    });

    send.mockRestore();
    await app.wait(60_000);
    expect(await status()).toMatchObject({
      'Waiting mail': '0',
      'Last mail failure': expect.stringContaining('451'),
      alerts: [],
    });
  });
});

test.runIf(TEST_DATABASE_URL)(
  'bottle status reaches a running server, and nobody else does',
  async () => {
    const smtp = await startSmtp();
    const settings = { ...PRODUCTION, SMTP_URL: smtp.url, DATABASE_URL: await newDatabase() };
    const server = await production(settings);
    const same = { ...settings, PORT: new URL(server.url).port };

    const well = launch([BOTTLE, 'status'], same);
    const piped = launch([BOTTLE, 'status'], same, undefined, ['sh', '-c', '"$@" | head -1', 'sh']);
    expect(await well.exitCode).toBe(0);
    expect(well.output()).toContain('Members: 0\n');
    expect(well.output()).toContain('Operator: Privacy and Terms name nobody. Set OPERATOR_NAME.');
    await piped.exitCode;
    expect(piped.output()).toBe('Members: 0\n');

    await smtp.close();
    await askForCode(server.url, 'lea@example.org');
    const unwell = launch([BOTTLE, 'status'], same);
    expect(await unwell.exitCode).toBe(1);
    expect(unwell.output()).toMatch(/Last mail failure: .*couldn't be reached.*needs attention/);

    expect((await httpClient(server.url).get(STATUS_PATH)).status).toBe(404);
    expect(await refusal('status', { ...same, SECRET_KEY: 'x'.repeat(32) })).toContain(
      'SECRET_KEY',
    );
    await server.close();
    expect(await refusal('status', same)).toContain('No server answers');
  },
);
