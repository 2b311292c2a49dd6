import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { BOTTLE_TEXT, httpClient } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { createHttp } from './http';

const JSON_TYPE = 'application/json';
const bottle = (text) => JSON.stringify({ text, clientId: randomUUID() });

onBothDatabases('HTTP', (app) => {
  const send = (member, path, type, body) =>
    fetch(app.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${member.token}`, 'content-type': type },
      body,
    });

  test.each([
    ['malformed JSON', JSON_TYPE, '{"text": ', 400, 'invalid'],
    ['no body', JSON_TYPE, '', 400, 'invalid'],
    ['null', JSON_TYPE, 'null', 400, 'invalid'],
    ['a list', JSON_TYPE, '[]', 400, 'invalid'],
    ['a number for text', JSON_TYPE, bottle(12), 400, 'invalid'],
    ['no clientId', JSON_TYPE, JSON.stringify({ text: BOTTLE_TEXT }), 400, 'invalid'],
    ['a prototype', JSON_TYPE, '{"__proto__": {"text": 1}}', 400, 'invalid'],
    ['Latin-1 bytes', JSON_TYPE, Buffer.from(bottle(`${BOTTLE_TEXT} é`), 'latin1'), 400, 'invalid'],
    ['a form', 'application/x-www-form-urlencoded', 'text=hello', 400, 'invalid'],
    ['a broken type', ';;', bottle(BOTTLE_TEXT), 400, 'invalid'],
    ['300 KB', JSON_TYPE, bottle('a'.repeat(300_000)), 413, 'too_large'],
  ])('%s is refused and changes nothing', async (_name, type, body, status, code) => {
    const member = await app.member();
    const answer = await send(member, '/bottles', type, body);

    expect([answer.status, await answer.json()]).toMatchObject([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
    expect((await member.me()).quota.bottlesLeft).toBe(1);
  });

  test.each([JSON_TYPE, 'text/plain', 'application/x-www-form-urlencoded'])(
    'a POST with nothing to say may be an empty %s',
    async (type) => {
      expect((await send(await app.member(), '/bottles/pickup', type, '')).status).toBe(200);
    },
  );

  test.each([
    ['/nowhere', 404],
    ['/bottles/17/open', 404],
    [`/bottles/${randomUUID()}/open`, 404],
    ["/bottles/';--/open", 404],
    ['/bottles/%00/open', 404],
    [`/bottles/${'a'.repeat(300)}/open`, 404],
    ['/bottles/%E0%A4%A/open', 400],
  ])('POST %s gets %i', async (path, status) => {
    const answer = await (await app.member()).post(path);
    expect([answer.status, answer.code]).toEqual([
      status,
      status === 404 ? 'not_found' : 'invalid',
    ]);
  });

  test('a client that offers HTTP/2 is answered as any other, body and all', async () => {
    const member = await app.member();
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': JSON_TYPE,
      connection: 'Upgrade, HTTP2-Settings',
      upgrade: 'h2c',
      'http2-settings': '',
    };
    async function offering(method, path, body?) {
      const call = request(app.url + path, { method, headers }).end(body);
      return json((await once(call, 'response'))[0]);
    }

    const thrown = await offering('POST', '/bottles', bottle(BOTTLE_TEXT));
    expect(await offering('GET', '/bottles/mine')).toMatchObject({ bottles: [thrown] });
  });

  test.each([undefined, 'nonsense', 'two words'])('the token %j opens nothing', async (token) => {
    expect(await app.client(token).get('/me')).toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });

  test('calls are limited by member, not by address', async () => {
    const [eager, calm] = [await app.member(), await app.member()];
    let answers = [];
    for (let round = 0; round < 50 && !answers.some(({ status }) => status === 429); round += 1) {
      answers = await Promise.all(Array.from({ length: 50 }, () => eager.post('/bottles/17/open')));
    }

    const refused = answers.find(({ code }) => code === 'rate_limited');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await calm.get('/me')).status).toBe(200);
  });

  test("answers carry the server's time, and are never cached", async () => {
    const { headers } = await (await app.member()).get('/me');
    expect(headers.get('server-time')).toMatch(/^2027-03-09T09:00/);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('an answer holds only what its schema names, and one that breaks it is a fault', async () => {
    const schema = { response: { 200: z.object({ count: z.number() }) } };
    const http = createHttp(app.server.context, []);
    onTestFinished(() => http.close());
    http.get('/more', { schema }, () => ({ count: 1, email: 'lea@example.ch' }));
    http.get('/wrong', { schema }, () => ({ count: Number.NaN }));
    const client = httpClient(await http.listen({ host: '127.0.0.1', port: 0 }));

    expect((await client.get('/more')).body).toEqual({ count: 1 });
    expect(await client.get('/wrong')).toMatchObject({ status: 500, code: 'internal' });
    expect(app.logs.splice(0).join()).toContain('request failed');
  });

  test("logs name the route, and hold no token, id or member's text, even of a failed query", async () => {
    const member = await app.member();
    const { id } = await member.throw();
    await member.delete(`/bottles/${id}`);
    const row = await app.db
      .selectFrom('bottles')
      .select(['author_id', 'client_id', 'text', 'created_at', 'expires_at'])
      .executeTakeFirstOrThrow();
    const err = await app.db
      .insertInto('bottles')
      .values({ ...row, state: 'sunk' })
      .execute()
      .catch((error) => error);
    app.server.context.log.warn({ err }, 'query failed');

    const logs = app.logs.join();
    expect(logs).toContain('"route":"/bottles/:id"');
    expect(logs).toContain('violates check constraint');
    for (const secret of [member.token, member.id, id, 'missed my train'])
      expect(logs).not.toContain(secret);
  });
});
