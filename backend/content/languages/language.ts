import type { ContentRule } from '@bottle/protocol/content';

/** A word that is listed under two topics gets the earlier one. */
export const TOPICS = [
  'you',
  'swearing',
  'group',
  'slur',
  'insult',
  'sex',
  'violence',
  'money',
  'laughter',
] as const;

export type Topic = (typeof TOPICS)[number];

/** Stating one's age as under 18 suspends the writer, so every doubt turns it into a flag. */
export interface AgePhrases {
  /** The writer gives their own age, and it is under 18. */
  stated: string[];
  /** They may have. */
  hinted: string[];
  /** The number is something else, such as years in a job: a phrase that one overlaps doesn't count. */
  otherwise: string[];
  /** The rest of the sentence is someone else's words, a memory or a daydream. */
  retold: string[];
  /** The writer takes it back, anywhere in the text. */
  retracted: string[];
}

/**
 * One language's rules, in the notation of `../notation.ts`. "A & B" asks for both patterns
 * anywhere in the text. All languages apply to every text, since members mix them.
 */
export interface Language {
  /** Words that tell the classifier what a text is about. None decides anything alone. */
  topics: Record<Topic, string>;
  age: AgePhrases;
  /** Phrases with no innocent reading. */
  reject: Partial<Record<Exclude<ContentRule, 'minor'>, string[]>>;
  /** Phrases that a moderator should see. */
  flag: Partial<Record<Exclude<ContentRule, 'minor'>, string[]>>;
  /** Denials, quotations and jokes: a rejected phrase that one overlaps or leads into is flagged. */
  doubtful: string[];
  /** Idioms: a phrase that one overlaps doesn't count. */
  harmless: string[];
  /** Speaking of oneself, or venting about one's life, which the classifier may never reject. */
  personal: string[];
  /** Speaking of a whole group, as hate speech does and a self-description doesn't. */
  collective: string[];
}
