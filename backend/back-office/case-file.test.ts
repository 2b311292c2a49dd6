import { sql } from 'kysely';
import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { onBothDatabases } from '../testing/harness';
import { moderator } from './testing/moderator';

/** 32 MB, which is more than the sockets between server and reader can buffer. */
const [MESSAGES, BYTES] = [1000, 32_000];

onBothDatabases('a long case file', (app) => {
  /** Starts a download, and reads none of it. */
  async function stalledDownload() {
    const { author, finder, conversationId } = await app.pair();
    await sql`
      insert into messages (conversation_id, seq, sender_id, client_id, text, created_at)
      select ${conversationId}, n, ${author.id}, n, repeat('a', ${BYTES}), now()
      from generate_series(1, ${MESSAGES}::int) n`.execute(app.db);
    await finder.ok('POST', '/reports', { conversationId, reason: 'minor' });
    const office = await moderator(app);
    const [path] = await office.queue();
    const headers = { cookie: `moderator=${office.cookies.get('moderator')}` };
    const [response] = await once(get(`${app.url}${path}/file`, { headers }), 'response');
    const finish = async () => Buffer.concat(await response.toArray()).toString();
    return { author, finder, office, finish };
  }

  test('is read from the database only as fast as it is downloaded, and holds up nobody', async () => {
    const { finder, finish } = await stalledDownload();
    expect((await finder.get('/me')).status).toBe(200);
    await app.db
      .updateTable('messages')
      .set({ text: 'Read late' })
      .where('seq', '=', MESSAGES)
      .execute();

    const file = await finish();
    expect(file.match(/words bubble/g)).toHaveLength(MESSAGES);
    expect(file.slice(-5000)).toMatch(/Read late.*<\/html>$/);
  });

  test('fails, rather than end early, if its case is erased meanwhile', async () => {
    const { author, office, finish } = await stalledDownload();
    await office.decideFirst('dismiss');
    await author.ok('DELETE', '/me');
    await expect(finish()).rejects.toThrow('aborted');
  });
});
