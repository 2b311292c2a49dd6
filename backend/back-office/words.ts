import type { Concern } from '@bottle/protocol/content';
import type { SanctionReason } from '@bottle/protocol/errors';
import type { ReportReason } from '@bottle/protocol/reports';
import type { TrustReason } from '@bottle/protocol/trust';
import type { Case, CaseKind, CaseState } from '../cases/tables';
import type { Standing } from '../members/standing';
import type { LogAction } from '../moderation/tables';
import { ZONE } from '../platform/calendar';
import type { PictureLabel } from '../verification/tables';
import type { Tally } from './members';

export const REPORT_REASONS: Record<ReportReason, string> = {
  minor: 'minor',
  harassment: 'harassment',
  sexual: 'sexual content',
  scam: 'scam',
  other: 'other',
};

export const RULES: Record<Concern, string> = {
  hate: 'hate',
  harassment: 'harassment',
  threat: 'threat',
  self_harm: 'urging self-harm',
  sexual: 'sexual content',
  sextortion: 'sextortion',
  paid_sex: 'paid sex',
  scam: 'scam, or a request for money',
  minor: 'mention of a minor',
  distress: 'speaks of ending their life',
};

const SANCTION_REASONS: Record<SanctionReason, string> = {
  age_check: 'for an age check',
  low_trust: 'for low trust',
  rules: 'for breaking the rules',
};

export const FINDINGS: Record<string, string> = {
  underage: 'The face was estimated to be under 18.',
  steps_not_followed: 'The third attempt failed: the head didn’t turn as asked.',
  different_faces: 'The third attempt failed: the frames seemed to show different people.',
  no_face: 'The third photo failed: no face was found in it.',
  two_faces: 'The third photo failed: it seemed to show more than one face.',
  other_face: 'The third photo failed: it didn’t match the verified face.',
};

/** The figures are those of docs/verification.md. */
export const WEAK_ESTIMATE =
  'This case rests on an age estimate alone, which is weak. About 4% of adults aged 18 to 25 read as under 18, and up to 29% in some groups. About 20% read as under 23. Judge the pictures yourself, and don’t escalate on the number.';

export const PICTURES: Record<PictureLabel, string> = {
  front: 'Asked to face the camera',
  left: 'Asked to turn left',
  right: 'Asked to turn right',
  new_photo: 'New photo',
  current_photo: 'Current photo',
};

export const STATES: Record<CaseState, string> = {
  open: 'Open',
  escalated: 'Escalated',
  actioned: 'Upheld',
  dismissed: 'Dismissed',
};

export const TRUST_REASONS: Record<TrustReason, string> = {
  rejection: 'A text broke the rules',
  rejection_overturned: 'Rejection overturned',
  confirmed_flag: 'Flag confirmed',
  decision_reversed: 'Decision reversed',
  confirmed_report: 'Report confirmed',
  bad_faith_report: 'Reported in bad faith',
  clean_week: 'Clean week',
  reinstated: 'Reinstated',
};

export const LOGGED: Record<LogAction, string> = {
  dismiss: 'Dismissed',
  bad_faith: 'Dismissed as bad faith',
  confirm: 'Confirmed',
  warn: 'Warned',
  suspend: 'Suspended',
  ban: 'Banned',
  reinstate: 'Reinstated',
  pass: 'Passed',
  fail: 'Failed',
  escalate: 'Escalated',
  new_tries: 'Granted new face checks',
  grant_premium: 'Granted Premium',
  change_address: 'Changed the address',
  end_sessions: 'Ended the sessions and removed the passkeys',
  reverse: 'Reversed the decision',
  refuse_appeal: 'Refused an appeal',
  settled_by_bad_faith: 'Dismissed by a ruling of bad faith',
  settled_by_ban: 'Settled by a ban',
  view_conversation: 'Viewed the conversation',
  view_face: 'Viewed a face',
  view_member: 'Viewed the member',
  download: 'Downloaded the case file',
};

export function caseTitle({ kind, suspends, evidence }: Case): string {
  const { reason, rule, source, laterTexts = [] } = evidence;
  if (rule === 'distress') return 'Someone writes of ending their life';
  if (kind === 'rejection' && rule === 'minor' && suspends)
    return `Age under 18 stated in a ${source}`;
  const titles: Record<CaseKind, string> = {
    report: `Reported ${source ?? 'conversation'}`,
    flag: laterTexts.length > 0 ? `${laterTexts.length + 1} flagged texts` : `Flagged ${source}`,
    rejection: `Rejected ${source}`,
    verification: 'Failed face check',
    photo: 'Photo that doesn’t match',
    age: 'Face estimated under 18',
    second_look: 'Second look: the face seems under 23',
    low_trust: 'Suspended for low trust',
  };
  const cause = reason ? REPORT_REASONS[reason] : rule && RULES[rule];
  return cause ? `${titles[kind]}: ${cause}` : titles[kind];
}

export function restsOnEstimate({ kind }: Case): boolean {
  return kind === 'age' || kind === 'second_look';
}

export function standingOf({ status, sanction }: Standing): string {
  return sanction ? `${status} ${SANCTION_REASONS[sanction.reason]}` : status;
}

/** Such as `3 (1 confirmed, 2 dismissed)`. */
export function tallied({ total, confirmed, dismissed, badFaith }: Tally): string {
  const outcomes = Object.entries({
    confirmed,
    dismissed: dismissed - badFaith,
    'in bad faith': badFaith,
    undecided: total - confirmed - dismissed,
  })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`);
  return total === 0 ? '0' : `${total} (${outcomes.join(', ')})`;
}

const ZURICH_TIME = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: ZONE,
});

export function zurichTime(instant: Date): string {
  return ZURICH_TIME.format(instant);
}

/** Enough of an id to tell members apart on a page. */
export function shortId(id: string): string {
  return id.slice(0, 8);
}

/** Such as `1 case` or `2 cases`. */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
