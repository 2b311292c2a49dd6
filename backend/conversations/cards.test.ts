import { expect, test } from 'vitest';
import { moderator } from '../back-office/testing/moderator';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

onBothDatabases('cards', (app) => {
  test('the preview is what the partner gets', async () => {
    const { author, finder, path, revealBoth } = await chatting(app);
    const { photoUrl, ...preview } = await author.ok('GET', '/me/card');
    await revealBoth();
    const { card } = await finder.ok('GET', path);

    expect(card).toEqual({ ...preview, photoUrl: `${path}/photo` });
    expect((await finder.get(card.photoUrl)).bytes).toEqual((await author.get(photoUrl)).bytes);
  });

  test.each([
    [
      'a block',
      ({ author, id }) =>
        author.ok('POST', '/reports', { conversationId: id, reason: 'other', block: true }),
    ],
    [
      'their ban',
      async ({ finder }) =>
        (await moderator(app)).decide(`/moderation/members/${finder.id}`, 'ban'),
    ],
    ['a deletion', ({ author }) => author.ok('DELETE', '/me')],
  ])('%s takes the card from the partner, and looks like the others', async (cause, act) => {
    const chat = await chatting(app);
    const { author, finder, path } = chat;
    await chat.revealBoth();
    await act(chat);

    const gone = { reveal: 'revealed', card: null, bottleText: '' };
    expect((await finder.ok('GET', '/me/export')).conversations).toMatchObject([
      { ...gone, ownCard: null },
    ]);
    expect((await finder.get(`${path}/photo`)).status).toBe(cause === 'their ban' ? 403 : 404);
    if (cause !== 'their ban') expect(await finder.ok('GET', path)).toMatchObject(gone);
    if (cause !== 'a deletion') expect((await author.get(`${path}/photo`)).status).toBe(200);
  });
});
