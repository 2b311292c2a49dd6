/** Lengths are in characters as a person sees them: see `measureText` in `text.ts`. */
export interface LengthLimit {
  min: number;
  max: number;
}

export const BOTTLE_LENGTH: LengthLimit = { min: 20, max: 500 };
export const MESSAGE_LENGTH: LengthLimit = { min: 1, max: 1000 };
export const FIRST_NAME_LENGTH: LengthLimit = { min: 1, max: 30 };
export const BIO_LENGTH: LengthLimit = { min: 0, max: 300 };
export const REPORT_LENGTH: LengthLimit = { min: 0, max: 1000 };
export const MAX_TEXT_BYTES = 32 * 1024;

export interface Plan {
  bottlesPerMonth: number;
  pickupsPerDay: number;
  /** Throwing back returns the pickup, so this is what keeps it from becoming swiping. */
  findsPerDay: number;
}

export const FREE_PLAN: Plan = { bottlesPerMonth: 1, pickupsPerDay: 3, findsPerDay: 30 };
export const PREMIUM_PLAN: Plan = { bottlesPerMonth: 10, pickupsPerDay: 10, findsPerDay: 100 };

export const HOLD_MINUTES = 10;
export const DRIFT_DAYS = 30;

/** A conversation is under way, and never closes by itself, once each side has sent this many. */
export const UNDER_WAY_MESSAGES = 3;

/** In a conversation under way, whoever has waited this long for an answer is offered Leave. */
export const UNANSWERED_DAYS = 5;

/** Hours from the opening while the finder has written nothing, else from the unanswered message. */
export const SILENCE_HOURS = {
  finder: { remind: 12, close: 24 },
  reply: { remind: 24, close: 72 },
} as const;

export const WATCH = { callsPerBottleHour: 3, missedCalls: 2 } as const;

export const TRUST = {
  start: 70,
  max: 100,
  hiddenBelow: 30,
  suspendedBelow: 10,
  rejection: -5,
  confirmedReport: -20,
  badFaithReport: -20,
  cleanWeek: 2,
} as const;

export const ADULT_AGE = 18;
export const EARLIEST_BIRTH_DATE = '1900-01-01';
export const MAX_SOCIAL_LINKS = 3;
export const MAX_PICTURE_BYTES = 10 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 50_000_000;
export const VERIFICATION_ATTEMPTS = 3;

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;
export const SESSION_IDLE_DAYS = 90;

export const MESSAGE_PAGE = 100;
export const CONVERSATION_PAGE = 50;
export const REPORT_WINDOW_DAYS = 30;

export const REQUEST_TIMEOUT_MS = 15_000;
