import { BOTTLE_LANGUAGES } from '@bottle/protocol/languages';
import { eld } from 'eld/extrasmall';
import { expect, test } from 'vitest';
import { onBothDatabases } from '../testing/harness';
import { detectLanguage } from './language';
import { TEXTS } from './testing/texts';

test.each([
  ...Object.entries(TEXTS),
  ['fr', 'SALUT !!! qui veut papoter ce soir ? 😀'],
  ['de', 'Hoi zäme, ich wohne z Züri und gah gern go wandere'],
  ['de', 'I bi vo Bärn u ha gärn Bärge'],
  ['de', 'Sali, i bi dr Tom us Bärn u ha gärn Bärge'],
  ['fr', 'Mon chat fait le guet pendant que je regarde mes films en VO, et toi ?'],
  ['pt', 'Moro na Suíça há três anos e tenho saudades do mar'],
  ['sq', 'Përshëndetje, kërkoj dikë për të biseduar'],
  ['ru', 'Привет, ищу с кем поговорить'],
])('%s: %s', async (language, text) => {
  expect([await detectLanguage(text, 'en'), await detectLanguage(text, 'it')]).toEqual([
    language,
    language,
  ]);
});

test.each(['😀😀😀 123 456 ??? !!! ...', 'hahaha lol ok ok ok hihi', 'pizza sushi tacos netflix'])(
  "what is unclear takes the language of its author's app: %s",
  async (text) =>
    expect([await detectLanguage(text, 'fr'), await detectLanguage(text, 'de')]).toEqual([
      'fr',
      'de',
    ]),
);

test('every language that the detector knows can be named and skipped', () => {
  expect(Object.values(eld.info().Languages).sort()).toEqual(BOTTLE_LANGUAGES);
});

onBothDatabases('languages', (app) => {
  const unreadable = (member, id) => member.post(`/bottles/${id}/return`, { unreadable: true });
  const skip = (member, skippedLanguages) => member.put('/me/preferences', { skippedLanguages });
  const skipped = async (member) => (await member.ok('GET', '/me/preferences')).skippedLanguages;
  const findsLeft = async (member) => (await member.me()).quota.findsLeft;

  async function adrift(...texts) {
    const author = await app.member({ premium: true });
    for (const text of texts) await author.throw(text);
    return { author, finder: await app.member() };
  }

  test("a bottle has its own language, or else its author's", async () => {
    const { author, finder } = await adrift();
    await author.ok('PUT', '/me/preferences', { language: 'it' });
    await author.throw('🌊🌊🌊🌊🌊🌊🌊🌊🌊🌊 🐳🐳🐳🐳🐳🐳🐳🐳🐳🐳');
    expect((await finder.find()).language).toBe('it');
    await author.throw(TEXTS.fr);
    expect((await (await app.member()).find()).language).toBe('fr');
  });

  test('"I can\'t read this" costs nothing, counts as no find, and skips the language until undone', async () => {
    const { author, finder } = await adrift(TEXTS.de, TEXTS.de);
    const { id } = await finder.find();

    expect((await unreadable(finder, id)).status).toBe(204);
    expect((await unreadable(finder, id)).code).toBe('hold_lapsed');
    expect(await finder.me()).toMatchObject({
      quota: { pickupsLeft: 3, findsLeft: 30 },
      endedHold: { outcome: 'returned', pickupBack: true, skippedLanguage: 'de' },
    });
    expect(await author.bottles()).toMatchObject(
      Array(2).fill({ timesFound: 0, refundable: true }),
    );
    expect(await skipped(finder)).toEqual(['de']);
    expect(await finder.ok('POST', '/bottles/pickup')).toEqual({ bottle: null, onlySkipped: true });
    expect(await finder.ok('GET', '/ocean')).toEqual({
      bottles: 'none',
      hasNew: false,
      onlySkipped: true,
    });

    await skip(finder, []);
    expect((await finder.me()).endedHold.skippedLanguage).toBeNull();
    expect(await finder.find()).toMatchObject({ language: 'de', seenBefore: false });
  });

  test('other languages still come, and the ocean blames skipping only when it is the cause', async () => {
    const { author, finder } = await adrift(TEXTS.de, TEXTS.fr, TEXTS.de, TEXTS.es);
    await skip(finder, ['de', 'es']);
    await skip(author, ['de']);
    expect(await finder.ok('GET', '/ocean')).toEqual({
      bottles: 'few',
      hasNew: true,
      onlySkipped: false,
    });
    expect((await author.ok('GET', '/ocean')).onlySkipped).toBe(false);
    expect((await finder.find()).language).toBe('fr');
  });

  test('whoever opens a bottle that they once skipped is counted as its finder', async () => {
    const { author, finder } = await adrift(TEXTS.de);
    const { id } = await finder.find();
    await unreadable(finder, id);
    await skip(finder, []);
    expect(await finder.find()).toMatchObject({ id, seenBefore: true });
    await finder.open(id);
    expect(await author.bottles()).toMatchObject([
      { timesFound: 1, openings: [{ closedAt: null }] },
    ]);
  });

  test('skipping and undoing is no way round the find limit', async () => {
    const { finder } = await adrift(...Array(4).fill(TEXTS.de));
    for (let time = 0; time < 4; time += 1) {
      await unreadable(finder, (await finder.find()).id);
      await skip(finder, []);
    }
    expect(await findsLeft(finder)).toBe(27);
  });

  test.each([
    ["in the app's own language", 'en'],
    ['from before bottles had a language', null],
  ])('a bottle %s is only thrown back', async (_which, language) => {
    const { author, finder } = await adrift(TEXTS.en);
    if (!language) await app.db.updateTable('bottles').set({ language: 'und' }).execute();
    await skip(finder, ['fr']);
    const found = await finder.find();

    expect([found.language, (await finder.me()).heldBottle.language]).toEqual([language, language]);
    expect((await unreadable(finder, found.id)).status).toBe(204);
    expect([await skipped(finder), await findsLeft(finder)]).toEqual([['fr'], 29]);
    expect(await author.bottles()).toMatchObject([{ timesFound: 1 }]);
  });

  test("the list is tidied, never holds the app's language, and refuses what is no language", async () => {
    const member = await app.member();
    await skip(member, [' DE', 'de', 'en', 'fr']);
    expect(await skipped(member)).toEqual(['de', 'fr']);
    await member.put('/me/preferences', { language: 'fr' });
    expect(await skipped(member)).toEqual(['de']);

    for (const bad of [['german'], ['xx'], 'de', [null]])
      expect((await skip(member, bad)).code).toBe('invalid');
    expect((await member.ok('GET', '/me/export')).preferences.skippedLanguages).toEqual(['de']);
  });
});
