import type { ContactKind, ContentRule } from './content';

export const ERROR_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_code: 401,
  suspended: 403,
  banned: 403,
  underage: 403,
  country_unavailable: 403,
  onboarding_incomplete: 403,
  not_found: 404,
  conversation_active: 409,
  conversation_closed: 409,
  bottle_unavailable: 409,
  hold_lapsed: 409,
  sign_in_again: 409,
  too_large: 413,
  content_rejected: 422,
  contact_details: 422,
  photo_mismatch: 422,
  bottle_quota: 429,
  pickup_quota: 429,
  find_limit: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const SANCTION_REASONS = ['age_check', 'low_trust', 'rules'] as const;
export type SanctionReason = (typeof SANCTION_REASONS)[number];

/** Why an account is suspended or banned, and where its owner can appeal. */
export interface Sanction {
  reason: SanctionReason;
  /** A moderator's own words, if any. */
  note: string | null;
  automatic: boolean;
  appealTo: string | null;
}

/** What lets the app explain an error in the member's language. */
export interface ErrorDetails {
  /** With `content_rejected`. */
  rule?: ContentRule;
  /** With `content_rejected`: the points that it cost. A text is charged only once. */
  trustCost?: number;
  /** The refused text speaks of suicide, so the app shows where to get help. */
  help?: boolean;
  /** With `contact_details`. */
  contact?: ContactKind;
  /** With `suspended` and `banned`. */
  sanction?: Sanction;
  /** The input at fault, where a form has several. */
  field?: string;
  /** A finer cause than the code, named by the route's own schema module. */
  cause?: string;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
