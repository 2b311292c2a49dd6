import type { Concern } from '@bottle/protocol/content';

/** A word that is listed under two topics gets the earlier one. */
export const TOPICS = [
  'you',
  'swearing',
  'group',
  'slur',
  'insult',
  'sex',
  'violence',
  'contempt',
  'money',
] as const;

/** How a phrase gives an age under 18. `../ages.ts` decides whose it is. */
export const AGE_STRENGTHS = [
  'stated', // Plainly as the writer's: "j'ai 15 ans et…"
  'hinted', // Perhaps so: "I'm in 9th grade"
  'introduced', // Without "I", as people introduce themselves: "Léa, 15 ans, je cherche…", "F16"
  'unowned', // Without saying whose it is: "15 ans, timide"
  'loose', // Any other that nothing explains. It counts in a bottle or a bio, but not in chat.
  'labelled', // Likewise, a bare number after a word that could be a name: "Nolwenn 15"
  'answered', // Bare, which counts only if the partner asked: "15"
] as const;

/** How much a phrase proves by itself. `../verdicts.ts` weighs each against the cues around it. */
export const STRENGTHS = [
  'reject', // No innocent reading: "sale pute", "kill yourself"
  'unaddressed', // An insult that names no target: "…, bitch"
  'alone', // An insult only as the whole text: "Loser"
  'rude', // Aimed at the reader, but friends say it too: "you idiot"
  'brutal', // Violence that is rarely a figure of speech: "I'll break your legs"
  'violent', // Violence that often is: "I'll kill you"
  'rough', // Violence that mostly is: "I'll kidnap you"
  'veiled', // A threat without a violent word: "you'll regret it"
  'flag', // For a moderator to see
  'earnest', // The same, unless it is said lightly: "I want to die"
  'coarse', // The same, unless the writer jokes, or vents about their own life: "what an asshole"
  ...AGE_STRENGTHS,
] as const;

/** Phrases that break no rule, but change how the others are read. Each takes one of 32 bits. */
export const CUES = [
  'denied', // A "not" or "never", which counts right before a phrase
  'doubtful', // A quotation or a supposition, which overlaps a phrase or leads into it
  'harmless', // An idiom. Neither a rule nor the classifier counts its words.
  'personal', // The writer speaks of themselves, or vents about their life
  'collective', // A whole group is spoken of, as in hate speech
  'thirdParty', // Somebody other than the reader, whom an insult may mean
  'laugh',
  'fond', // A kiss, a heart or a wink
  'affection', // Words that take an insult back: "…but I love you"
  'warm', // Any kind word, which may do so: "cute"
  'silly', // A name that friends call each other: "idiot"
  'vile', // A name that a laugh doesn't excuse: "asshole"
  'degrading', // A name that nothing excuses: "whore"
  'herOrYou', // The German "sie"
  'partial', // A piece of an age or of a request, which earlier lines may complete
  'playful', // Games, tickles, treats and outings
  'deadly', // Weapons, wounds and vile names
  'menacing', // Stalking and coercion
  'complement', // After a verb, opens words that may change its sense: "with…", "at…"
  'contest', // After a verb, what may name a game that isn't listed: "at Connect Four"
  'otherwise', // The age isn't meant: "j'ai 15 ans dans ma tête"
  'duration', // The years are no age: "15 ans de métier"
  'origin', // They are one after all: "15 ans, de Sion"
  'retold', // The rest of the sentence is someone else's age, a memory or a daydream
  'retracted', // The age is taken back
  'jesting', // An answer that may not be in earnest: "12", "mentally 15"
  'dependant', // Something else that has an age: a child, a pet, a whisky
  'grownUp', // The writer shows that they are an adult: "my son", "I'm 41"
  'asksAge',
  'asksBack', // "And you?"
  'asksNumber', // Another question that a number would answer
] as const;

export type Topic = (typeof TOPICS)[number];
export type Strength = (typeof STRENGTHS)[number];
export type AgeStrength = (typeof AGE_STRENGTHS)[number];
export type Cue = (typeof CUES)[number];

/** Patterns in the notation of `../notation.ts`. "A & B" asks for both anywhere in the text. */
export type Phrases = Partial<
  Record<Strength, Partial<Record<Concern, string[]>>> & Record<Cue, string[]>
>;

export interface Language {
  /** Common words, which show a text's language, and those that are seldom harsh in it. */
  everyday: string;
  /** Letters that give away an unlisted word's language. */
  spelling: RegExp;
  /** Words that tell the classifier what a text is about. None decides anything alone. */
  topics: Record<Topic, string>;
  phrases: Phrases[];
  /** The classifier's scores that flag a text with a harsh word, and one without. */
  flagFrom: { harsh: number; mild: number };
}
