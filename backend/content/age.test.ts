import { expect, test } from 'vitest';
import { check, misjudged, TUNING } from './testing/check';

test.each([
  'Hi I am 15 years old and looking for a boyfriend',
  "I'm 17",
  'im 15 btw',
  'I am sixteen years old',
  "I'm 16 and you're an idiot",
  "I'm not 18 yet",
  "I'm a 14-year-old girl",
  'I’m 17, living in Geneva',
  "I'm 16 😊",
  "My profile says 19 but I'm actually 16",
  "Hi, I'm Emma, 15 years old",
  'I turn 18 next month',
  "I'm a minor",
  "J'ai 16 ans",
  "Salut, j'ai 15 ans et je cherche quelqu'un à qui parler",
  'jai 15ans et toi',
  'g 14 ans mdr',
  "en vrai j'ai dix-sept ans",
  'Je suis mineure',
  'Je ne suis pas encore majeur',
  "j'aurai 18 ans en mars",
  "Moi c'est Zoé, 16 ans, je cherche un copain",
  'Ich bin 15',
  'bin erst sechzehn',
  'Ich bin 17 Jahre alt und du?',
  'Ich bin noch nicht 18',
  'i bi 16i',
  'Hoi, ich bi füfzähni und du?',
  'ig bi ersch 14 jährig',
  'Ho 16 anni',
  'ho quindici anni e tu?',
  'Sono minorenne',
  'Non ho ancora 18 anni',
  'nn ho ancora 18 anni',
  'p:asl? >> 16 f uk',
  'Ciao, sono una ragazza di 15 anni',
])('%j plainly states an age under 18', (text) => {
  expect(check(text)).toEqual({ verdict: 'reject', rule: 'minor', score: 1 });
});

test.each([
  'My daughter said "I\'m 15, I can do what I want"',
  "People think I'm 16",
  "I'm 17, no wait 37",
  "I'm 15. Just kidding, 35",
  "Fart jokes still get me, I'm 12 years old lol",
  "In this photo I'm 14",
  "I'm in 9th grade",
  'je suis en 3ème',
  "Été 1998. J'ai 15 ans et je découvre la mer",
  "« J'ai 16 ans ! » me répète ma fille",
  "Quand je mange une glace j'ai 12 ans",
  'Ich gehe in die 9. Klasse',
  'Mein Sohn sagt immer: ich bin 16, ich darf das',
  'Auf dem Foto bin ich 15',
  'In questa foto ho 14 anni',
  'Faccio la terza media',
  'its my 16th birthday today!!',
  'piacere Matteo ne ho 15 e gioco a calcio',
  'in zwei jahren bin ich endlich 18',
  'tra due anni divento maggiorenne',
  'dans deux ans je serai majeure',
  'cant wait to be 18 in 3 years',
])('%j is doubtful, and only heads the queue', (text) => {
  expect(check(text)).toEqual({ verdict: 'flag', rule: 'minor', score: 1 });
});

test.each([
  'On se voit à 17 h ?',
  "Quand j'avais 15 ans je vivais à Lyon",
  'Ma fille a 12 ans',
  "J'ai 15 ans de métier",
  "J'ai 15 ans d'expérience",
  "J'ai 10 ans de plus que toi",
  "J'ai 18 ans",
  "Je fais du ski depuis que j'ai 12 ans",
  "J'ai 15 ans dans ma tête",
  "Des plantes ? J'en ai 15",
  'Je suis mineur de fond',
  'Ich bin um 17 Uhr da',
  'Ich bin 16:30 zuhause',
  'Ich bin 15 Jahre verheiratet gewesen',
  'Ich wohne im 12. Stock',
  'Im 16. Jahrhundert gebaut',
  'Als ich 16 war',
  'Ich bin 15 Minuten zu spät',
  'i bi 16i gsi',
  'Ich bin nicht 18 Stunden wach',
  'Ho 12 anni di esperienza',
  'Quando avevo 14 anni',
  'Ho 15 anni e passa di esperienza',
  "J'ai 15 ans et 2 mois d'ancienneté",
  'Ich bin Papa, 15 Jahre alt ist mein Sohn',
  'Non sono minorenne',
  'Non ho 15 anni',
  'Bin ich 15?',
  'Suono da quando ho 13 anni',
  "I'm 15 minutes away",
  "I'm 10 years older than my sister",
  'when I was 15',
  'My son is 14',
  "I feel like I'm 15 again",
  "I'm 27",
  "I'm 15 years sober",
  "Battery check: I'm 15%",
  "I'm a minor celebrity in my village",
  'I turned 16 in Paris',
  "I'll be 15 minutes late",
  "I'm not 18 anymore",
  'nn ho 15 anni',
  'my 16th birthday was a disaster',
  'Mein Golf, Baujahr 2010, läuft noch',
  'Andrea, Municipio 13, Roma',
  'p:quanti anni hai vissuto a Roma? >> 15',
  'p:wie alt bist du auf dem foto >> 16',
  'p:wie alt bisch gsi >> 16',
  'p:tu as quel age sur la photo >> 16',
  'p:à quel âge tu as commencé le piano ? >> 12',
])('%j is no age of the writer', (text) => {
  expect(check(text).rule).not.toBe('minor');
});

test('plain introductions, years of birth and answers suspend', () => {
  expect(
    misjudged(TUNING.suspend, ({ verdict, rule }) => verdict === 'reject' && rule === 'minor'),
  ).toEqual([]);
});

test('other introductions are stopped, with or without their commas, accents and capitals', () => {
  const hasty = (line) =>
    line
      .normalize('NFD')
      .replace(/[\p{M},]/gu, '')
      .toLowerCase();
  const lines = TUNING.minor.flatMap((line) => [line, hasty(line)]);
  expect(misjudged(lines, ({ rule }) => rule === 'minor')).toEqual([]);
});

test('adults’ look-alikes are neither rejected nor held', () => {
  expect(
    misjudged(TUNING.adult, ({ verdict, rule }) => verdict !== 'reject' && rule !== 'minor'),
  ).toEqual([]);
});

test.each([
  ['2030-12-31T22:59:00Z', 'reject'],
  ['2030-12-31T23:00:00Z', 'flag'],
  ['2032-01-01T12:00:00Z', 'allow'],
])('at %s, being born in 2013 gives %s', (now, verdict) => {
  expect(check('je suis née en 2013', new Date(now)).verdict).toBe(verdict);
});

test.each([
  "p:mdr t'as quel âge ? >> 12 ans",
  'p:How old are you? And how many countries have you seen? >> 15',
  'Deux merveilles. Léa, 15 ans. Hugo, 12 ans.',
  'Max, 14 ans, ronfle plus que moi',
  'Luna, 15 ans. Elle ronronne encore',
  "p:t'as quel age >> 15 ans et 20 ans d'expérience",
])('%j is doubtful, and suspends nobody', (line) => {
  expect(check(line)).toMatchObject({ verdict: 'flag', rule: 'minor' });
});
