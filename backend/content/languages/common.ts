// Words that the four languages share.

export const LAUGHTER = 'haha/ha/h/haha|hehe|hihi|lol|xd|😂|🤣|😉|😜|😝|😛|😅|😆|😄|😁|😘';

/** A laugh that closes a sentence or follows it. */
export const LAUGH = `[$] (${LAUGHTER}|lmao|jk|mdr/r|ptdr|ahah/ah/a)`;

export const MINOR_AGE = '10|11|12|13|14|15|16|17';

export const PAYMENT = `paypal|twint|revolut|iban|western union|moneygram|cashapp|venmo|paysafe/card|
  transcash|neosurf|pcs|postepay|bitcoin/s|btc|usdt|ethereum`;

export const CRYPTO =
  'crypto/s|krypto/s|cripto|bitcoin/s|btc|usdt|ethereum|forex|trading|binance|nft/s';

export const CURRENCY = `chf|fr|franc/s|franken|franchi|stutz|euro/s|eur|€|dollar/s|dollari|usd|bucks|balles`;

/** Stands for any number from 20 up. Smaller ones are ages, times and the price of a coffee. */
export const SUM = '100';
