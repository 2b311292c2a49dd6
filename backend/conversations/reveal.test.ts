import { expect, test } from 'vitest';
import { chatting } from '../realtime/testing/chat';
import { connect } from '../realtime/testing/socket';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('the reveal', (app) => {
  const states = (socket) => socket.ofType('reveal.state').map((frame) => frame.reveal);
  const profileOf = ({ id }) =>
    app.db.selectFrom('profiles').selectAll().where('user_id', '=', id).executeTakeFirstOrThrow();

  test('asking and withdrawing show on both sides, and share nothing', async () => {
    const { author, finder, id, path, a, b, settle } = await chatting(app);
    a.reveal(id);
    expect(await b.next('reveal.state')).toEqual({
      type: 'reveal.state',
      conversationId: id,
      reveal: 'asked',
      card: null,
      conversation: await finder.ok('GET', path),
    });
    expect(await author.ok('GET', path)).toMatchObject({ reveal: 'waiting', card: null });
    expect(await finder.ok('GET', path)).toMatchObject({ reveal: 'asked', card: null });
    expect((await finder.get(`${path}/photo`)).status).toBe(404);

    a.reveal(id);
    a.reveal(id, false);
    await settle();
    b.reveal(id);
    await settle();
    expect(states(a)).toEqual(['waiting', 'waiting', 'none', 'asked']);
    expect(states(b)).toEqual(['asked', 'none', 'waiting']);
  });

  test("when both ask, each gets the other's card and photo, and nobody else does", async () => {
    const chat = await chatting(app, { firstName: 'Otter' }, { firstName: 'Whale' });
    const { author, finder, path } = chat;
    await app.db.updateTable('users').set({ birth_date: '1997-03-10' }).execute();
    const [toAuthor, toFinder] = await chat.revealBoth();

    const profile = await profileOf(finder);
    expect(toAuthor.card).toEqual({
      firstName: 'Whale',
      age: 29,
      bio: profile.bio,
      socialLinks: profile.social_links,
      photoUrl: `${path}/photo`,
    });
    expect(toFinder.card.firstName).toBe('Otter');
    expect(await author.ok('GET', path)).toMatchObject({ reveal: 'revealed', card: toAuthor.card });

    const photo = await author.get(toAuthor.card.photoUrl);
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
    expect(photo.bytes).toEqual(profile.photo);
    expect((await (await app.member()).get(`${path}/photo`)).status).toBe(404);
    expect((await app.client().get(`${path}/photo`)).status).toBe(401);
  });

  test('a reveal is final, and its card stays as it was', async () => {
    const { author, finder, id, path, a, revealBoth } = await chatting(app);
    const [{ card }] = await revealBoth();
    const { photo } = await profileOf(finder);

    await app.db
      .updateTable('profiles')
      .set({ first_name: 'Changed', photo: Buffer.from('new') })
      .execute();
    await app.setClock('2027-05-20T09:00:00Z');
    a.reveal(id, false);
    await a.settle();
    expect(a.ofType('reveal.state').at(-1)).toMatchObject({ reveal: 'revealed', card });

    await finder.leave(id);
    expect((await author.ok('GET', '/conversations')).conversations).toMatchObject([
      { state: 'closed', reveal: 'revealed', card },
    ]);
    expect((await author.get(`${path}/photo`)).bytes).toEqual(photo);
  });

  test('leaving drops a pending request, and accepting afterwards reveals nothing', async () => {
    const { author, finder, id, path, a, b } = await chatting(app);
    a.reveal(id);
    await b.next('reveal.state');
    await author.leave(id);

    b.reveal(id);
    expect(await b.next('error')).toMatchObject({
      code: 'conversation_closed',
      conversationId: id,
    });
    for (const member of [author, finder]) {
      expect(await member.ok('GET', path)).toMatchObject({ reveal: 'none', card: null });
    }
  });

  test("a stranger can't accept in anyone's place", async () => {
    const { author, id, path, a } = await chatting(app);
    a.reveal(id);
    await a.next('reveal.state');

    const outside = await connect(await app.member());
    outside.reveal(id);
    expect(await outside.next('error')).toMatchObject({ code: 'not_found' });
    expect((await author.ok('GET', path)).reveal).toBe('waiting');
  });

  test('what the partner did while a member was away is there when they return', async () => {
    const { author, id, path, a, b } = await chatting(app);
    await a.close();
    await b.say(id, 'Are you there?');
    b.reveal(id);
    await b.settle();

    await connect(author);
    expect(await author.ok('GET', path)).toMatchObject({ reveal: 'asked', messageCount: 1 });
    expect((await author.ok('GET', `${path}/messages?after=0`)).messages).toMatchObject([
      { text: 'Are you there?' },
    ]);
  });
});
