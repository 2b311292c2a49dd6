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

/**
 * One language's rules, in the notation of `../notation.ts`. "A & B" asks for both patterns
 * anywhere in the text. All languages apply to every text, since members mix them.
 */
export interface Language {
  /** Words that tell the classifier what a text is about. None decides anything alone. */
  topics: Record<Topic, string>;
  /** Phrases with no innocent reading. */
  reject: Partial<Record<ContentRule, string[]>>;
  /** Phrases that a moderator should see. */
  flag: Partial<Record<ContentRule, string[]>>;
  /** Denials, quotations and jokes: a rejected phrase that one overlaps or leads into is flagged. */
  doubtful: string[];
  /** Idioms: a phrase that one overlaps doesn't count. */
  harmless: string[];
  /** Speaking of oneself, or venting about one's life, which the classifier may never reject. */
  personal: string[];
  /** Speaking of a whole group, as hate speech does and a self-description doesn't. */
  collective: string[];
}

export const LAUGHTER = 'haha/ha/h/haha|hehe|hihi|lol|xd|😂|🤣|😉|😜|😝|😛|😅|😆|😄|😁|😘';

/** A laugh that closes a sentence or follows it. */
export const LAUGH = `[$] (${LAUGHTER}|lmao|jk|mdr/r|ptdr|ahah/ah/a)`;

export const MINOR_AGE = '10|11|12|13|14|15|16|17';

export const PAYMENT = `paypal|twint|revolut|iban|western union|moneygram|cashapp|venmo|paysafe/card|
  transcash|neosurf|pcs|postepay|bitcoin/s|btc|usdt|ethereum`;

export const CRYPTO =
  'crypto/s|krypto/s|cripto|bitcoin/s|btc|usdt|ethereum|forex|trading|binance|nft/s';

export const CURRENCY = `chf|fr|franc/s|franken|franchi|stutz|euro/s|eur|€|dollar/s|dollari|usd|bucks|balles`;

const ROUND_SUMS = [20, 30, 40, 50, 60, 70, 80, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800];

export const SUM = [...ROUND_SUMS, 1000, 1500, 2000, 3000, 5000, 10000].join('|');
