import { describe, expect, test } from 'vitest';
import { findContactDetails, locateContactDetails } from './contact-details';

const found = {
  phone: [
    '079 123 45 67',
    'appelle-moi au 0791234567 !',
    'tel0791234567',
    '079/123.45.67',
    '(022) 345 67 89',
    '06.12.34.56.78',
    '06-12-34-56-78',
    '06 12 34 56 78',
    '06, 12, 34, 56, 78',
    '0 6 1 2 3 4 5 6 7 8',
    '06\n12\n34\n56\n78',
    '+41 (0)79 123 45 67',
    '(+41) 79 123 45 67',
    '+33 6 12 34 56 78',
    '0033 6 12 34 56 78',
    '0041791234567',
    '41 79 123 45 67',
    '79 123 45 67',
    '+49 151 23456789',
    '0151 23456789',
    '+1 (415) 555-2671',
    '333 123 4567',
    '０７９ １２３ ４５ ６７',
    '0️⃣7️⃣9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣',
    '07\u200b9 12\u20603 45\u00a067',
    'O79 123 45 67',
    'dès le 12.03.2027 079 123 45 67',
    '079 123 45 67 18h',
    'zéro six douze trente-quatre cinquante-six soixante-dix-huit',
    'zéro sept quatre-vingt-douze vingt et un vingt quatre-vingt-onze',
    'zéro septante-neuf cent vingt-trois quarante-cinq soixante-sept',
    'null sieben neun eins zwei drei vier fünf sechs sieben',
    'null neunundsiebzig 123 fünfundvierzig siebenundsechzig',
    'zero sette nove uno due tre quarantacinque sessantotto',
    'zero seven nine, one two three, four five, six seven',
    '06 12 34 puis 56 78',
    '079 123 und dann 45 67',
    '06 12 34 et 56 78',
    '06 douze 34 cinquante-six 78',
  ],
  email: [
    'lea@example.ch',
    'Écris à Lea.Muster+x@Example.co.uk.',
    'lea (at) example point ch',
    'lea[at]example[dot]com',
    'lea at example dot com',
    'lea arobase example point fr',
    'lea @ example . ch',
    'lea＠example．ch',
    'lea92@gmail',
    'lea92 at gmail',
    'lea gmail com',
    'lea chiocciola example punto it',
  ],
  link: [
    'https://example.org/me',
    'www.example.de ist meine Seite',
    'va sur example.ch pour voir',
    'instagram.com/lea',
    't.me/lea92',
    'wa.me/41791234567',
    'linktr.ee/lea',
    'example.de',
    'schau auf example.de vorbei',
    'example point com',
    'example[.]com',
    'EXAMPLE.FR',
    'booking.com/hotel/lea',
  ],
  handle: [
    '@lea_92',
    'find me: @lea.muster',
    'insta: lea.92',
    'IG lea_92',
    'snap 👉 lea92',
    'Snap : leamuster',
    "mon snap c'est leamuster",
    'mon insta c’est lea.muster si tu veux',
    'my instagram is leamuster',
    'mein Insta ist lea_m',
    'il mio instagram è lea.rossi',
    'lea_92 sur insta',
    'add me lea_92',
    'add me on snapchat, I am lea92',
    'lea#1234',
    'Add me on insta annamuster',
    'Ajoute moi sur snap leadupont',
    'find me on instagram as leadupont',
    'Folg mir auf Insta, annamuster, wenn du magst',
    'cercami su instagram come giuliarossi',
    "I'm tomkeller on snap",
    'mon snap leadupont',
    'auf Insta heisse ich annamuster',
    '@leadupont',
    'insta @Sunshine',
    'mon insta: julie',
    'my snap is sunnygirl add me',
  ],
};

const harmless = [
  'On se voit le 06.01.2027 à 18h30 ?',
  '06.01.2027 18.30',
  '06/01/27 18:30',
  'du 01.07.2027 - 08.07.2027',
  '2027-01-06T06:52:14.000Z',
  'ouvert 09.00-12.00 14.00-18.00',
  '08.30, 09.30, 10.30',
  "CHF 1'250.50, 20.fr ou 1 000 000 000 €",
  'de 1998 à 2004, puis 2010 2015 2020',
  '1003 Lausanne, 75011 Paris, 06000 Nice',
  '6-4 6-3 7-6 6-0, puis 0-0 2-1 3-0',
  '1 2 3 4 5 6 7 8 9 10',
  'un, deux, trois, zéro souci',
  'message 1767682334000 0.791234567',
  '01234567-0612-4345-8678-061234567890',
  'Salut.Ça va',
  'ok.de toute façon',
  'bien.tu viens',
  'great.it was',
  "ok.ch'uis là",
  'Gut.Es geht',
  'va bene.mi piace',
  'ok.Io vengo',
  'I went to work.It was fun',
  'z.B. morgen, d.h. um 8',
  'wait...me too',
  'I was at home. It was late',
  'At that point it was over',
  'à quel point de vue',
  'see you @ 8 or @5pm, @+',
  'chèr·e·s ami·e·s',
  "Je n'ai pas Instagram",
  'Tu es sur insta ?',
  'my instagram is private',
  'my insta is full of cats',
  "mon insta c'est surtout des chats",
  'Instagram: never again',
  'I quit Facebook in 2019',
  'I use gmail at work',
  'Meet me @Starbucks',
  'rdv @migros à midi',
  'My snap is broken',
  'Je bosse chez Booking.com',
  'I work at Example.com',
  'Hi Wave#4821',
  'Instagram : superficiel. Les lettres : magiques.',
  'Mein Insta ist peinlich',
  'TikTok: Zeitverschwendung.',
  'il mio instagram è triste',
  "mon snap c'est relou",
  'you can add me on insta afterwards',
  'Ajoute-moi sur snap après la révélation',
  'my insta is boriiing',
  'ig bi müed, ig chume',
  'Wave#4821, tu es sur insta ?',
  '<img src=x onerror=alert(1)>',
];

describe('findContactDetails', () => {
  for (const [kind, texts] of Object.entries(found)) {
    test.each(texts)(`finds the ${kind} in %j`, (text) => {
      expect(findContactDetails(text)).toBe(kind);
    });
  }

  test.each(harmless)('lets %j pass', (text) => {
    expect(findContactDetails(text)).toBeNull();
  });

  test('finds a detail at the end of a long text', () => {
    expect(findContactDetails(`${'la mer. '.repeat(120)}079 123 45 67`)).toBe('phone');
  });
});

test.each([
  ['Écris-moi  vite…  au 06 12 34 puis 56 78 !', '06 12 34 puis 56 78'],
  ['dès le 12.03.2027 079 123 45 67 18h', '079 123 45 67'],
  ['😀 +41 (0)79 123 45 67.', '+41 (0)79 123 45 67'],
  ['Grüße: ０７９ １２３ ４５ ６７, ja?', '０７９ １２３ ４５ ６７'],
  [
    'fais le zéro six douze trente-quatre cinquante-six dix, ok',
    'zéro six douze trente-quatre cinquante-six dix',
  ],
  ['Écris à Lea.Muster+x@Example.co.uk.', 'Lea.Muster+x@Example.co.uk'],
  ['oui, léa (at) example point ch merci', 'léa (at) example point ch'],
  ['e\u0301te\u0301\n\nt.me/lea92 !', 't.me/lea92'],
  ['Add me on insta annamuster please', 'annamuster'],
  ['c’est @lea_92, à plus', '@lea_92'],
])('the detail in %j is %j', (text, words) => {
  const detail = locateContactDetails(text);
  expect(text.slice(detail?.start, detail?.end)).toBe(words);
});

/** The last line is the new message. A line that starts with ">" is the partner's. */
function inConversation(lines) {
  const earlier = lines
    .slice(0, -1)
    .map((line) => ({ mine: line[0] !== '>', text: line.replace(/^>/, '') }));
  expect(earlier.filter(({ text }, at) => findContactDetails(text, earlier.slice(0, at)))).toEqual(
    [],
  );
  const detail = locateContactDetails(lines.at(-1), earlier);
  return detail && [detail.kind, lines.at(-1).slice(detail.start, detail.end)];
}

test.each([
  [['079 123', '45 67'], 'phone', '45 67'],
  [['06', '12', '34', '56', '78'], 'phone', '78'],
  [
    ['mon numéro commence par 079 123', '>et ?', 'tu es prête ?', 'la suite : 45 67 voilà'],
    'phone',
    '45 67',
  ],
  [['06', '>et', '12', '>et', '34', '>et', '56', '>et', '78'], 'phone', '78'],
  [['+41 79', '123 45 67'], 'phone', '123 45 67'],
  [
    ['zéro six douze', 'trente-quatre cinquante-six dix'],
    'phone',
    'trente-quatre cinquante-six dix',
  ],
  [['lea.martin92', 'at gmail'], 'email', 'at gmail'],
  [['leamartin', '@ gmail'], 'email', '@ gmail'],
  [['leamartin', 'arobase bluewin'], 'email', 'arobase bluewin'],
  [['lea.martin92', 'gmail'], 'email', 'gmail'],
  [['monblogperso', 'point com'], 'link', 'point com'],
  [['my insta is', 'annamuster'], 'handle', 'annamuster'],
  [[">c'est quoi ton snap ?", 'lea_92'], 'handle', 'lea_92'],
  [['O79 l23 45 67'], 'phone', 'O79 l23 45 67'],
  [['my number is 791234567'], 'phone', '791234567'],
  [['mon num 6 12 34 56 78'], 'phone', '6 12 34 56 78'],
])('%j completes a detail', (lines, kind, words) => {
  expect(inConversation(lines)).toEqual([kind, words]);
});

test.each([
  [['>079 123', '45 67']],
  [['je pars à 07 45', 'retour à 18 30', "j'ai 34 ans"]],
  [['le 06.03.2027', 'à 18h', 'ou 19']],
  [['I get up at 06:30', 'I ran 12 km', '45 minutes']],
  [['reason 06', 'reason 07', 'reason 08', 'reason 09', 'reason 10']],
  [['I was at work', 'at home now']],
  [['see you', 'at 8']],
  [['I use it a lot', 'gmail is fine']],
  [['>are you on insta?', 'rarely']],
  [['my insta is', 'boring']],
  [['The population is 791234567']],
])('%j completes nothing', (lines) => {
  expect(inConversation(lines)).toBeNull();
});
