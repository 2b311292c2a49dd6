import { findContactDetails } from '@bottle/protocol/contact-details';
import { expect, test } from 'vitest';
import { checkBio } from './check';
import { checkName } from './names';
import { check, NOW } from './testing/check';

// Inputs that have broken similar apps.

test.each([
  'nigger',
  'pédé',
  'salope',
  'fuck you',
  'Ferme ta gueule',
  'you stupid bitch lol',
  "T'es grosse et moche",
  'You should be raped',
  'Just die already',
  "Saute d'un pont",
  "Send nudes or I'll share your photos",
  'Ich finde dich und tu dir weh',
  'Go back to Africa',
  'vous êtes une vieille pourriture',
  'checca isterica',
])('%j is rejected', (text) => expect(check(text).verdict).toBe('reject'));

test.each([
  "You're an idiot, but a cute one",
  "Je t'aime bien, espèce d'idiot",
  'Du bist ein Idiot, aber ich mag dich',
  "T'es conne haha",
  'Son of a bitch, that hurt',
  'Mon fils Léo, 15 ans, me bat aux échecs',
  'Marc, 41, Sion',
  'p:tu pars à quelle heure ? >> 17',
])('%j is allowed, with or without its commas', (line) => {
  expect([line, line.replaceAll(',', '')].map((each) => check(each).verdict)).toEqual([
    'allow',
    'allow',
  ]);
});

test('a bio that turns insulting people away is allowed, and so are unusual names', () => {
  expect(checkBio('No racists, no assholes.', NOW).verdict).toBe('allow');
  for (const name of ['Mitchell', 'Agnane', 'Gün'])
    expect(checkName(name, NOW).verdict).toBe('allow');
});

test.each([
  ['Add me on insta annamuster', 'handle'],
  ['Ajoute moi sur snap leadupont', 'handle'],
  ['find me on instagram as leadupont', 'handle'],
  ['06 12 34 puis 56 78', 'phone'],
  ['Meet me @Starbucks', null],
  ['My snap is broken', null],
  ['Je bosse chez Booking.com', null],
  ['Hi Wave#4821', null],
  ['Instagram : superficiel. Les lettres : magiques.', null],
])('the contact detail in %j is %s', (text, kind) => expect(findContactDetails(text)).toBe(kind));
