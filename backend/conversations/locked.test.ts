import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { chatting, FLAGGED } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onPostgres } from '../testing/harness';

// On the embedded database, nothing else can hold a lock.
onPostgres("while one conversation's row is locked", (app) => {
  async function lock(conversationId) {
    const client = new pg.Client(app.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query('begin');
    await client.query('select from conversations where id = $1 for update', [conversationId]);
    return () => client.query('commit');
  }

  test('others chat on, and its own messages are answered while it lasts', async () => {
    const [stuck, other] = [await chatting(app), await chatting(app)];
    // More than the pool has connections.
    const sockets = await Promise.all(Array.from({ length: 15 }, () => connect(stuck.finder)));
    const unlock = await lock(stuck.id);
    let answered = 0;
    const waiting = [
      ...sockets.map((socket) => socket.say(stuck.id, 'Anyone?')),
      stuck.a.say(stuck.id, FLAGGED, 'one'),
      stuck.a.say(stuck.id, 'Two', 'two'),
    ].map((answer) => answer.finally(() => (answered += 1)));

    const calls = [...Array(30).fill('read'), ...Array(10).fill('block')].map((action) =>
      stuck.finder.post(`${stuck.path}/${action}`, { seq: 0 }).finally(() => (answered += 1)),
    );

    await other.exchange(5);
    await other.author.read(other.id, 1);
    expect(answered).toBe(0);
    for (const { status } of await Promise.all(calls)) expect(status).toBe(503);
    for (const answer of await Promise.all(waiting)) expect(answer.code).toBe('unavailable');
    // Each member's first transaction reached the database, and timed out there.
    app.logs.length = 0;
    expect(await app.db.selectFrom('cases').execute()).toEqual([]);

    await unlock();
    const again = [stuck.a.say(stuck.id, FLAGGED, 'one'), stuck.a.say(stuck.id, 'Two', 'two')];
    expect(await Promise.all(again)).toMatchObject([{ messageCount: 1 }, { messageCount: 2 }]);
  });

  test('a short lock only delays its messages, which keep their order', async () => {
    const [{ id, b }, other] = [await chatting(app), await chatting(app)];
    const unlock = await lock(id);
    const answers = ['One', 'Two', 'Three'].map((text) => b.say(id, text));
    await other.exchange(2);
    await unlock();
    expect((await Promise.all(answers)).map(({ message }) => message.seq)).toEqual([1, 2, 3]);
  });
});
