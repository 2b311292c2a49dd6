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

export const PAYMENT = `paypal|twint|revolut|iban|western union|moneygram|money gram|cashapp|cash app|zelle|venmo|wero|paylib|satispay|paysafe/card|
  transcash|neosurf|pcs|postepay|bitcoin/s|btc|usdt|ethereum`;

export const CRYPTO =
  'crypto/s|krypto/s|cripto|bitcoin/s|btc|usdt|ethereum|forex|trading|binance|nft/s';

export const CURRENCY = `chf|fr|franc/s|franken|franchi|stutz|euro/s|eur|€|dollar/s|dollari|usd|bucks|balles|pounds|quid|gbp|fcfa|cfa`;

/** Stands for any number from 20 up that is no year. */
export const LARGE_NUMBER = '100';

/** Stands for any year. In a phrase about an age, the clock decides what it means. */
export const YEAR = '2000';

/** Smaller numbers are ages, times and the price of a coffee. */
export const SUM = `(${LARGE_NUMBER}|${YEAR})`;

/** "€500", "500 francs" or "2k". */
export const AMOUNT = `((€|chf|usd|eur) ${SUM}|${SUM} [${LARGE_NUMBER}|0] (${CURRENCY})|(1|2|3|4|5|10|15) (k (${CURRENCY})|0 (${CURRENCY})))`;

export const tone: Phrases = {
  partial: [`(^ ${SUM} $|${AMOUNT}|${PAYMENT}|code|codice)`],
  laugh: [LAUGHTER],
  warm: [
    `(cute/st|adorable|sweet/est|lovely|gorgeous|handsome|beautiful|lucky|about you $|charming|sexy|darling|i like|luckily|hug/s|kiss/es|sleep well|sweet dreams|can't wait to see|thinking (of|about) you|
      mignon/ne|chou|craquant/e|charmant/e|j'adore|j'aime bien|me plaî/t/s|heureusement|à moi $|je t'embrasse|câlin/s|dors bien|hâte de te voir|je pense à toi|(mon|ma) petit/e|
      süss/e/er/es|herzig/e|niedlich|liebenswert|mag ich|ich mag|zum glück|mein/e kleine/r|drück dich|schlaf (gut|schön)|freu/e mich auf dich|denke an dich|
      carino|carina|dolce|tenero|tenera|simpatico|simpatica|adoro|mi piace|meno male|per fortuna|un bene|abbraccio|dormi bene|sogni d'oro|non vedo l'ora|ti penso)`,
  ],
  fond: ['😘|😉|😏|😈|😍|🥰|❤|💕|💋|🤗|😚|😻|💖|💗|💙|💜|🧡|💛|💚|💞|💓|♥|🫶|☺|😊|xoxo|xx'],
};
