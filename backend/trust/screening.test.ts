import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatting } from '../realtime/testing/chat';
import { onBothDatabases } from '../testing/harness';

const DISTRESS = 'je veux mourir, je vais me tuer ce soir';

onBothDatabases('screening', (app) => {
  const throwText = (member, text) => member.post('/bottles', { text, clientId: randomUUID() });
  const sanctionOf = async (member) => (await member.get('/me')).body.error?.sanction.reason;
  async function rulesOnFile() {
    const cases = await app.db.selectFrom('cases').select('evidence').execute();
    return cases.map(({ evidence }) => evidence.rule).sort();
  }

  test.each([
    "Léa, 15 ans, je cherche quelqu'un à qui parler",
    'Mia, 16, aus Basel. Wer schreibt mir?',
    'Age: 16. Hobbies: music',
    'F16, Lausanne. Qui veut parler ?',
    '17 y/o girl, I like books',
    'je suis née en 2013, et toi ?',
    'Léa, 15 ans, écris-moi au 079 123 45 67',
  ])('the bottle %j suspends its author, and reaches nobody', async (text) => {
    const [author, finder] = [await app.member(), await app.member()];
    expect((await throwText(author, text)).body.error).toMatchObject({
      rule: 'minor',
      trustCost: 0,
    });
    expect(await sanctionOf(author)).toBe('age_check');
    expect((await finder.ok('POST', '/bottles/pickup')).bottle).toBeNull();
  });

  test('a doubtful bottle waits for a moderator, and suspends nobody', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    await author.throw('Ilyana, 15 ans, fan de mangas');
    expect((await finder.ok('POST', '/bottles/pickup')).bottle).toBeNull();
    expect([(await author.me()).trustScore, await rulesOnFile()]).toEqual([70, ['minor']]);
  });

  test('an adult’s look-alike drifts, with no case', async () => {
    const [author, finder] = [await app.member(), await app.member()];
    const { id } = await author.throw('Mon fils Léo, 15 ans, me bat aux échecs');
    expect((await finder.ok('POST', '/bottles/pickup')).bottle).toMatchObject({ id });
    expect(await rulesOnFile()).toEqual([]);
  });

  test('a stated age counts with no bottle left', async () => {
    const author = await app.member();
    await author.throw();
    await throwText(author, "Salut, j'ai 15 ans et j'aime la mer");
    expect(await sanctionOf(author)).toBe('age_check');
  });

  test('a stated age counts after the closing', async () => {
    const { author, finder, id, path, a } = await chatting(app);
    await finder.ok('POST', `${path}/leave`);
    await a.say(id, "j'ai 15 ans");
    expect(await sanctionOf(author)).toBe('age_check');
  });

  test('no case copies a conversation that isn’t the writer’s', async () => {
    const [{ id }, { a }] = [await chatting(app), await chatting(app)];
    for (const text of ["j'ai 15 ans", DISTRESS]) {
      expect(await a.say(id, text)).toMatchObject({ code: 'not_found' });
    }
    expect(await rulesOnFile()).toEqual([]);
  });

  test.each([
    [`${DISTRESS}, appelle le 079 123 45 67`, 'contact_details'],
    [`Ferme ta gueule. ${DISTRESS}`, 'content_rejected'],
  ])('the refused text %j still brings help and a moderator, at no cost', async (text, code) => {
    const author = await app.member();
    expect((await throwText(author, text)).body.error).toMatchObject({ code, help: true });
    expect([(await author.me()).trustScore, await rulesOnFile()]).toEqual([70, ['distress']]);
  });

  test('a text typed backwards after U+202E is shown backwards', async () => {
    const { id, a } = await chatting(app);
    expect((await a.say(id, '\u202eepolas')).message.text).toBe('epolas');
  });
});
