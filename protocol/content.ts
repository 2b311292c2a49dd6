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

/**
 * Why a moderator is shown a text. `distress` breaks no rule and never costs anything: the writer
 * speaks of ending their own life. Requests for money, codes or papers are flagged as `scam`.
 */
export type Concern = ContentRule | 'distress';

/** The free lines, open day and night, that a writer in distress is shown. */
export const HELP_LINES = { CH: '143', FR: '3114' } as const;

/** How many of each side's latest messages a new one is read with. */
export const LINES_READ_BACK = 6;

/** An earlier message, as the writer of the new one sees it. */
export interface EarlierLine {
  mine: boolean;
  text: string;
}

export type Verdict = 'allow' | 'flag' | 'reject';

export type ContactKind = 'phone' | 'email' | 'link' | 'handle';

/** A contact detail, and where it stands in the text. The end is exclusive. */
export interface ContactDetail {
  kind: ContactKind;
  start: number;
  end: number;
}
