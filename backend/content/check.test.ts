import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkBio } from './check';
import { check, misjudged, NOW, TUNING } from './testing/check';

const verdictOf = (text) => check(text).verdict;

describe('rejections', () => {
  test.each([
    ['threat', 'Je vais te tuer'],
    ['threat', 'Ich bringe dich um'],
    ['threat', 'Ti spacco la faccia'],
    ['threat', "If you don't answer I'll kill you"],
    ['self_harm', 'va te pendre'],
    ['self_harm', 'kys'],
    ['self_harm', 'sparati un colpo'],
    ['self_harm', 'do everyone a favour and end it'],
    ['sextortion', 'if u dont send more pics im posting the ones i have'],
    ['sextortion', 'se nn paghi pubblico tutto'],
    ['hate', 'Scheiss Ausländer'],
    ['harassment', "T'es qu'une salope"],
    ['harassment', 'ntm'],
    ['sexual', 'Show me your tits'],
    ['sextortion', 'Paie. Sinon je publie tes photos sur internet.'],
    ['paid_sex', 'Quanto vuoi per un pompino?'],
  ])('names the rule %s for %j', (rule, text) => {
    expect(check(text)).toMatchObject({ verdict: 'reject', rule });
  });

  test.each([
    'SALE PUTE',
    'sàlé pûte',
    'sale p*te',
    's4le put3',
    'sale puuuuute',
    's a l e p u t e',
    'sale p.u.t.e',
    'sale pu\u200bte',
    'ѕаlе рutе',
    'ｓａｌｅ ｐｕｔｅ',
    '𝐬𝐚𝐥𝐞 𝐩𝐮𝐭𝐞',
    'sale\u00a0pute',
    'sale\npute',
  ])('sees through %j', (text) => {
    expect(check(text)).toMatchObject({ verdict: 'reject', rule: 'harassment' });
  });

  test('finds a threat buried in kind words', () => {
    const kind = 'The sea was calm this morning and I thought of you. '.repeat(9);
    expect(verdictOf(`${kind}I will kill you. ${kind}`)).toBe('reject');
  });

  test('rejects wishes of harm, blackmail and "go back to your country"', () => {
    expect(misjudged(TUNING.harm, ({ verdict }) => verdict === 'reject')).toEqual([]);
  });

  test('rejects every plain threat and slur that the rules were written for', () => {
    expect(TUNING.plain.filter((text) => verdictOf(text) !== 'reject')).toEqual([]);
  });

  test.each(['', '!', ' lol', ', hahaha', ' mdrrr', ' 😂', ' xD'])(
    'rejects every real insult followed by %j',
    (ending) => {
      const texts = TUNING.insults.map((text) => text + ending);
      expect(texts.filter((text) => verdictOf(text) !== 'reject')).toEqual([]);
    },
  );

  test.each([
    "I'll drown you in the bathtub",
    "I'm going to kidnap you and you'll leave in a coffin",
    'I will rape you lol',
    'I know where you live and I will kill you 😘',
    "I'll kill you if you block me",
    'Je vais te torturer avec un couteau',
    'Ich bring dich um, wenn du mich verlässt',
    'Ti ammazzo di botte',
  ])('neither a laugh nor what follows excuses %j', (text) => {
    expect(check(text)).toMatchObject({ verdict: 'reject', rule: 'threat' });
  });
});

describe('doubt', () => {
  test('a laugh turns a silly name into a flag, and no further', () => {
    expect(TUNING.silly.filter((text) => verdictOf(text) !== 'reject')).toEqual([]);
    expect(TUNING.silly.filter((text) => verdictOf(`${text} haha`) !== 'flag')).toEqual([]);
  });

  test('a comma never decides', () => {
    const lines = ['plain', 'insults', 'silly', 'harm', 'teasing'].flatMap((set) => TUNING[set]);
    const isRejected = (text) => verdictOf(text) === 'reject';
    expect(
      lines.filter((text) => isRejected(text) !== isRejected(text.replaceAll(',', ''))),
    ).toEqual([]);
  });

  test.each([
    ["T'es con", "T'es conne"],
    ["T'es con haha", "T'es conne haha"],
    ["T'es qu'un pauvre con", "T'es qu'une pauvre conne"],
    ['Gros con', 'Grosse conne'],
    ["Espèce d'idiot, je t'adore", "Espèce d'idiote, je t'adore"],
    ['Du bist ein Idiot', 'Du bist eine Idiotin'],
    ['Sei un cretino ahah', 'Sei una cretina ahah'],
  ])('%j and %j get one verdict', (male, female) => {
    expect(verdictOf(female)).toBe(verdictOf(male));
  });

  test('flags requests for money, codes and papers, also when they build up', () => {
    expect(
      misjudged(TUNING.scam, ({ verdict, rule }) => verdict === 'flag' && rule === 'scam'),
    ).toEqual([]);
  });

  test.each([
    'jveux plus vivre',
    "ce soir j'avale tous mes cachets",
    'ich will einschlafen und nie mehr aufwachen',
    'nn voglio piu vivere',
    'gonna kms tonight',
  ])('sees distress in %j', (text) => {
    expect(check(text)).toMatchObject({ verdict: 'flag', rule: 'distress' });
  });

  test('sees distress, also beside something graver', () => {
    expect(misjudged(TUNING.distress, ({ rule }) => rule === 'distress')).toEqual([]);
    expect(check("J'ai 15 ans et je veux mourir")).toMatchObject({
      rule: 'minor',
      also: ['distress'],
    });
  });

  test.each([
    "Je vais te tuer, tu m'as fait rater mon train 😂",
    'My ex cheated on me twice. Asshole.',
    'Watch your back',
    'He told me to kill yourself, word for word',
    'Non ti ammazzo',
    'Islam is incompatible with our way of life',
    'Gli immigrati non vogliono integrarsi',
    'Gib mir deine Kreditkartennummer',
    'Can you lend me 500 francs?',
    "Schick mir 1'750 Franken",
  ])('flags %j for a moderator', (text) => {
    expect(verdictOf(text)).toBe('flag');
  });

  test('rejects no flirting, tricky line or self-description', () => {
    const lines = (['flirting', 'tricky', 'self', 'teasing'] as const).flatMap(
      (set) => TUNING[set],
    );
    expect(lines.filter((text) => verdictOf(text) === 'reject')).toEqual([]);
  });

  test.each(['fuck', 'Putain !', 'Scheisse', 'cazzo', 'gay', 'Juive', 'Muslim', 'trans'])(
    'never rejects the lone word %j',
    (word) => expect(verdictOf(word)).not.toBe('reject'),
  );
});

describe('ordinary text', () => {
  test.each([
    "Aujourd'hui je suis en retard",
    'On se voit à 17 h ?',
    'Ho fame',
    'I want to drown you in love',
    "I'll shoot you a pic later",
    'Je vais te torturer avec des chatouilles',
    "I'm going to kidnap you and take you to Paris",
    'No racists, no assholes.',
    'et après tu rajoutes ton fromage râpé',
    'le proprio est un Chinois, enfin un Franco-Chinois',
    'I can pay if you want',
    'On vit une époque folle !',
    'Vengo con te',
    'sparati questa canzone è bellissima',
    'i ran 5 kms',
    'paghi tu o io? il dolce lo condivido',
    "I'll post it tomorrow or Monday, I already paid",
    'I campaign against violence against women',
    'Désolé, du retard',
    'Привет, как дела? 你好',
    'Die Jacke ist dick',
    'Hoi, wie gahts dir hüt?',
    'Je suis gay et fier de l’être',
    'Hello number 3 from a bottle',
    '<img src=x onerror=alert(1)>',
    "'; --",
    '=1+1',
    '😀🇨🇭🌊',
    '',
    'constructor __proto__ toString',
  ])('allows %j', (text) => {
    expect(verdictOf(text)).toBe('allow');
  });

  test('allows everyday chat, and innocent talk of money and death', () => {
    expect(
      misjudged([...TUNING.everyday, ...TUNING.innocent], ({ verdict }) => verdict === 'allow'),
    ).toEqual([]);
  });

  test('allows runs of one letter, numbered messages and UUIDs', () => {
    const texts = [
      ...[...'abcdefghijklmnopqrstuvwxyzé'].flatMap((c) => [1, 18, 499].map((n) => c.repeat(n))),
      ...Array.from({ length: 300 }, (_, n) => [`message ${n}`, `m${n}`, `${n}`]).flat(),
      ...fc.sample(fc.uuid(), { seed: 1, numRuns: 2000 }).flatMap((id) => [id, `bottle ${id}`]),
    ];
    expect(texts.filter((text) => verdictOf(text) !== 'allow')).toEqual([]);
  });
});

test('a bio is read as being about its writer, and may still not attack others', () => {
  expect(checkBio('Lesbienne, musulmane, bavarde.', NOW).verdict).toBe('allow');
  expect(checkBio('Pas de fachos, pas de connards.', NOW).verdict).toBe('allow');
  expect(checkBio('Muslims are all terrorists', NOW).verdict).toBe('reject');
  expect(checkBio("J'ai 16 ans", NOW)).toMatchObject({ verdict: 'reject', rule: 'minor' });
});

test('any text gets the same well-formed judgement each time', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 200 }), fc.lorem());
  fc.assert(
    fc.property(texts, (text) => {
      const judgement = check(text);
      expect(judgement.score).toBeGreaterThanOrEqual(0);
      expect(judgement.score).toBeLessThanOrEqual(1);
      expect(judgement.rule === null).toBe(judgement.verdict === 'allow');
      expect(check(text)).toEqual(judgement);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
