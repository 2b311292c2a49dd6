// Words that the four languages share.

export const LAUGHTER =
  'haha/ha/h/haha|hehe|hihi|ahah/ah/a|lol|lmao|mdr/r|ptdr|xd|😂|🤣|😉|😜|😝|😛|😅|😆|😄|😁|😘';

/** A laugh that closes a sentence or follows it. */
export const LAUGH = `[$] (${LAUGHTER}|jk)`;

export const TEEN_AGE = '13|14|15|16|17';

/** Adults claim these in jest far more often than children do in earnest. */
export const CHILD_AGE = '10|11|12';

export const PAYMENT = `paypal|twint|revolut|iban|western union|moneygram|cashapp|venmo|paysafe/card|
  transcash|neosurf|pcs|postepay|bitcoin/s|btc|usdt|ethereum`;

export const CRYPTO =
  'crypto/s|krypto/s|cripto|bitcoin/s|btc|usdt|ethereum|forex|trading|binance|nft/s';

export const CURRENCY = `chf|fr|franc/s|franken|franchi|stutz|euro/s|eur|€|dollar/s|dollari|usd|bucks|balles`;

/** Stands for any number from 20 up. Smaller ones are ages, times and the price of a coffee. */
export const SUM = '100';
