import { SOCKET_LIMITS } from '@bottle/protocol/socket';
import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { databaseScope, transact } from '../context/transaction';
import { startSession } from '../members/sessions';
import { onBothDatabases } from '../testing/harness';
import { chatting } from './testing/chat';
import { connect, follow, socketUrl } from './testing/socket';
import { suspend } from './testing/suspend';

afterEach(() => vi.restoreAllMocks());

onBothDatabases('sockets', (app) => {
  test('a phone sends the bearer header; `ready` comes first, even to an eager client', async () => {
    const { token } = await app.member();
    await app.server.context.bus.caughtUp(app.db);
    const ws = new WebSocket(socketUrl(app.url), { headers: { authorization: `Bearer ${token}` } });
    ws.on('open', () => ws.send('{"type":"ping"}'));
    const socket = await follow(ws);
    await socket.next('pong');
    expect(socket.frames).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });

  test('a browser offers the token as a subprotocol, which is never echoed', async () => {
    const { token } = await app.member();
    const ws = new WebSocket(socketUrl(app.url), [`bearer.${token}`, 'bottle.v1']);
    const [[response]] = await Promise.all([once(ws, 'upgrade'), follow(ws)]);
    expect(ws.protocol).toBe('bottle.v1');
    expect(response.rawHeaders.join()).not.toContain(token);
  });

  test('the handshake refuses a bad token, one in the URL, and a suspended member', async () => {
    const member = await app.member();
    const unauthenticated = { status: 401, code: 'unauthenticated' };
    await expect(connect({ ...member, token: 'wrong' })).rejects.toMatchObject(unauthenticated);
    for (const [query, offers] of [
      ['', ['bottle.v1', 'bearer.wrong']],
      [`?token=${member.token}`, []],
    ] as const) {
      const ws = new WebSocket(socketUrl(app.url) + query, [...offers]);
      await expect(follow(ws)).rejects.toMatchObject(unauthenticated);
    }
    await expect(connect({ ...member, url: `${app.url}/x` })).rejects.toMatchObject({
      status: 404,
    });

    await suspend(app, member);
    await expect(connect(member)).rejects.toMatchObject({ status: 403, code: 'suspended' });
  });

  test('a member who is still getting in is admitted, and hears of changes', async () => {
    const member = await app.member();
    await app.db.updateTable('users').set({ verification: 'pending' }).execute();
    const socket = await connect(member);
    await transact(app.server.context, async (tx) => tx.tell(member.id, { type: 'me.changed' }));
    expect(await socket.next('me.changed')).toEqual({ type: 'me.changed' });
  });

  test("ending one session closes its sockets; a suspension closes all of the member's", async () => {
    const member = await app.member();
    const { id: sessionId } = await app.db
      .selectFrom('sessions')
      .select('id')
      .executeTakeFirstOrThrow();
    const token = await startSession(databaseScope(app.server.context), member.id);
    const [first, second] = await Promise.all([connect(member), connect({ ...member, token })]);

    await transact(app.server.context, async (tx) => tx.disconnect(member.id, sessionId));
    expect(await first.closed).toBe(4401);
    await second.settle();
    await suspend(app, member);
    expect(await second.closed).toBe(4401);
  });

  test('a session that ends just after its admission gets no `ready`', async () => {
    const member = await app.member();
    const { handleUpgrade } = WebSocketServer.prototype;
    vi.spyOn(WebSocketServer.prototype, 'handleUpgrade').mockImplementation(async function (
      this: WebSocketServer,
      ...upgrade
    ) {
      await app.db.deleteFrom('sessions').execute();
      handleUpgrade.apply(this, upgrade);
    });
    await expect(connect(member)).rejects.toThrow('closed with 4401');
  });

  test('a session that ends by age loses its socket', async () => {
    const socket = await connect(await app.member());
    await app.setClock('2027-07-01T09:00:00Z');
    expect(await socket.closed).toBe(4401);
  });

  test('unknown and malformed frames get an error, and the socket lives on', async () => {
    const socket = await connect(await app.member());
    const frames = [
      '',
      '{',
      'null',
      '[]',
      '7',
      '{}',
      '{"type":"typing"}',
      '{"type":"message.send"}',
    ];
    for (const frame of [...frames, '{"type":"reveal.set"}', Buffer.from([0xff, 0])]) {
      socket.ws.send(frame);
      expect(await socket.next('error')).toMatchObject({ code: 'invalid' });
    }
    await socket.settle();
  });

  test('a pasted novel is refused by name, and the socket lives on', async () => {
    const { id, b } = await chatting(app);
    for (const length of [1001, 40_000, SOCKET_LIMITS.frameBytes - 200]) {
      expect(await b.say(id, 'x'.repeat(length))).toMatchObject({
        type: 'message.rejected',
        code: 'invalid',
      });
    }
    expect(await b.say(id, 'Sorry')).toMatchObject({ messageCount: 1 });
  });

  test.each([1, 20])(
    'a frame over %i MB gets an error, and closes that socket alone',
    async (mb) => {
      const { id, a, b } = await chatting(app);
      const text = 'x'.repeat(mb * SOCKET_LIMITS.frameBytes);
      b.send({ type: 'message.send', conversationId: id, text, clientId: 'paste' });
      expect(await b.next('error')).toMatchObject({ code: 'too_large' });
      expect(await b.closed).toBe(1009);
      expect(await a.say(id, 'Hello?')).toMatchObject({ type: 'message.accepted' });
    },
  );

  test('a client that stops reading is dropped, and its partner carries on', async () => {
    const { author, id, a, b } = await chatting(app);
    a.ws.pause();
    const bulk = { type: 'error', code: 'invalid', message: 'x'.repeat(500_000) } as const;
    for (let sent = 0; sent < 40; sent += 1) {
      await transact(app.server.context, async (tx) => tx.tell(author.id, bulk));
    }

    await app.server.context.bus.caughtUp(app.db);
    a.ws.resume();
    expect(await a.closed).toBe(1006);
    expect(await b.say(id, 'Hello?')).toMatchObject({ type: 'message.accepted' });
  });

  test("a member's sockets are limited in number", async () => {
    const member = await app.member();
    await Promise.all(Array.from({ length: SOCKET_LIMITS.perMember }, () => connect(member)));
    await expect(connect(member)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });
});
