import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pendingSignIn } from '../accounts/testing/sign-in';
import { transact } from '../context/transaction';
import { httpClient } from '../testing/client';
import { onPostgres, START } from '../testing/harness';
import { spawnServer } from '../testing/process';
import { connect } from './testing/socket';

const PATIENTLY = { timeout: 20_000 };

onPostgres('several nodes', (app) => {
  async function startOtherNode() {
    const node = await spawnServer({ DATABASE_URL: app.databaseUrl });
    onTestFinished(async () => void (await node.stop('SIGKILL')));
    await httpClient(node.url).ok('POST', '/local/clock', { now: START });
    return node;
  }

  test('partners on different nodes chat, reveal and part', async () => {
    const { url } = await startOtherNode();
    const { author, finder, conversationId: id } = await app.pair({ firstName: 'Otter' });
    const [a, b] = await Promise.all([connect(author), connect({ ...finder, url })]);
    const elsewhere = await connect({ ...author, url });

    // Many times the size of one notification.
    const long = '👨‍👩‍👧‍👦'.repeat(1000);
    const accepted = await a.say(id, long);
    expect((await b.next('message.received')).message).toMatchObject({ seq: 1, text: long });
    expect(await elsewhere.next('message.accepted')).toEqual(accepted);

    a.reveal(id);
    await b.next((frame) => frame.reveal === 'asked');
    b.reveal(id);
    expect((await b.next((frame) => frame.card)).card.firstName).toBe('Otter');
    await author.leave(id);
    await b.next('partner.left');

    await transact(app.server.context, async (tx) => tx.disconnect(author.id));
    expect(await Promise.all([a.closed, elsewhere.closed])).toEqual([4401, 4401]);
  });

  test("a sign-in code's five tries are shared between nodes", async () => {
    const { url } = await startOtherNode();
    async function signInAfterMistakesOn(nodes: string[]) {
      const { token, code } = await pendingSignIn(app.url, 'lea@example.ch');
      const confirm = (node: string, typed: string) =>
        httpClient(node, token).post('/auth/email-code/confirm', { code: typed });
      const wrong = code === '000000' ? '000001' : '000000';
      await Promise.all(nodes.map((node) => confirm(node, wrong)));
      return (await confirm(url, code)).status;
    }

    expect(await signInAfterMistakesOn([app.url, url, app.url, url])).toBe(200);
    expect(await signInAfterMistakesOn([app.url, url, app.url, url, app.url])).toBe(401);
  });

  test('a node that loses its listener closes its sockets, and serves again once it is back', async () => {
    const { author, conversationId: id } = await app.pair();
    const before = await connect(author);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'bottle listener'`.execute(app.db);
    expect(await before.closed).toBe(1013);

    const after = await vi.waitFor(() => connect(author), PATIENTLY);
    expect(await after.say(id, 'Back again')).toMatchObject({ type: 'message.accepted' });
  });

  test('a node without its listener takes no socket', async () => {
    const deaf = vi.spyOn(app.server.context.bus, 'isListening').mockReturnValue(false);
    onTestFinished(() => deaf.mockRestore());
    const refusal = { status: 503, code: 'unavailable' };
    await expect(connect(await app.member())).rejects.toMatchObject(refusal);
  });
});
