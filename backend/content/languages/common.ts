// Words that the four languages share.
import type { Phrases } from './language';

/** Every typed laugh is respelled as "haha". */
export const LAUGHTER = 'haha|😂|🤣|😉|😜|😝|😛|😅|😆|😄|😁|😘|😏|🙈|😈|😇';

/** The start and the end of a clause. A laugh does for punctuation. */
export const START = '(^|,|haha)';
export const END = '($|,|haha)';

export const GREETING = 'ok|hey|hi|hello|bye|sorry';

export const SMALL_NUMBER = Array.from({ length: 20 }, (_, number) => number).join('|');

export const TEEN_AGE = '13|14|15|16|17';

/** Adults claim these in jest far more often than children do in earnest. */
export const CHILD_AGE = '10|11|12';

export const GAME = `mario|kart|karting|mariokart|fifa|tennis|ping-pong|badminton|squash|padel|golf|minigolf|bowling|scrabble|
  monopoly|uno|catan|cluedo|poker|jass|yahtzee|yatzy|backgammon|domino|jenga|tetris|fortnite|minecraft|valorant|warzone|overwatch|counter-strike|cod|
  call of duty|smash bros|tekken|street fighter|mortal kombat|among us|playstation|xbox|wii|nintendo|paintball|airsoft|laser/tag/game|
  quiz/z|trivial|wordle|karaoke|volley/ball|basket/ball|hockey|nerf|crossfit|fitness|console|yoga|pilates|burpees|squats|spoiler/s|playlist/s`;

export const PAYMENT = `paypal|twint|revolut|iban|western union|moneygram|cashapp|venmo|paysafe/card|
  transcash|neosurf|pcs|postepay|bitcoin/s|btc|usdt|ethereum`;

export const CRYPTO =
  'crypto/s|krypto/s|cripto|bitcoin/s|btc|usdt|ethereum|forex|trading|binance|nft/s';

export const CURRENCY = `chf|fr|franc/s|franken|franchi|stutz|euro/s|eur|€|dollar/s|dollari|usd|bucks|balles`;

/** Stands for any number from 20 up. Smaller ones are ages, times and the price of a coffee. */
export const SUM = '100';

export const tone: Phrases = {
  laugh: [LAUGHTER],
  fond: ['😘|😉|😏|😈|😍|🥰|❤|💕|💋|🤗|😚|xoxo'],
};
