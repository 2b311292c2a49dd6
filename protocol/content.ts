export const CONTENT_RULES = [
  'hate',
  'harassment',
  'threat',
  'self_harm',
  'sexual',
  'sextortion',
  'paid_sex',
  'scam',
  'minor',
] as const;

/** The rule that a rejected or flagged text falls under. */
export type ContentRule = (typeof CONTENT_RULES)[number];

export type Verdict = 'allow' | 'flag' | 'reject';

export type ContactKind = 'phone' | 'email' | 'link' | 'handle';

/** A contact detail, and where it stands in the text. The end is exclusive. */
export interface ContactDetail {
  kind: ContactKind;
  start: number;
  end: number;
}
