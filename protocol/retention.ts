/** How long a deleted member's messages stay under their alias, so that they can be reported. */
export const MESSAGES_KEPT_DAYS = 30;

/** How long a deleted member's trust score, former partners, suspension and declined face check wait for them to rejoin. */
export const STANDING_KEPT_DAYS = 90;
