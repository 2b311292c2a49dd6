import type { ContentRule } from '@bottle/protocol/content';
import type { SanctionReason } from '@bottle/protocol/errors';
import { TRUST } from '@bottle/protocol/limits';
import type { ReportReason } from '@bottle/protocol/reports';
import type { TrustReason } from '@bottle/protocol/trust';
import type { Standing } from '../moderation/standing';
import type { Case, CaseAction, CaseKind, CaseState, LogAction } from '../moderation/tables';
import { ZONE } from '../server/calendar';
import type { PictureLabel } from '../verification/tables';

const REPORT_REASONS: Record<ReportReason, string> = {
  minor: 'minor',
  harassment: 'harassment',
  sexual: 'sexual content',
  scam: 'scam',
  other: 'other',
};

const RULES: Record<ContentRule, string> = {
  hate: 'hate',
  harassment: 'harassment',
  threat: 'threat',
  self_harm: 'urging self-harm',
  sexual: 'sexual content',
  sextortion: 'sextortion',
  paid_sex: 'paid sex',
  scam: 'scam',
  minor: 'mention of a minor',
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
  view_conversation: 'Viewed the conversation',
  view_face: 'Viewed a face',
  view_member: 'Viewed the member',
  download: 'Downloaded the case file',
};

export function caseTitle({ kind, evidence: { reason, rule, source } }: Case): string {
  const titles: Record<CaseKind, string> = {
    report: `Reported ${source ?? 'conversation'}`,
    flag: `Flagged ${source}`,
    rejection: `Rejected ${source}`,
    verification: 'Failed face check',
    photo: 'Photo that doesn’t match',
    age: 'Face estimated under 18',
    low_trust: 'Suspended for low trust',
  };
  const cause = reason ? REPORT_REASONS[reason] : rule && RULES[rule];
  return cause ? `${titles[kind]}: ${cause}` : titles[kind];
}

export function standingOf({ status, sanction }: Standing): string {
  return sanction ? `${status} ${SANCTION_REASONS[sanction.reason]}` : status;
}

type Choice = [label: string, effect: string];

const costs = (delta: number): string => `${-delta} trust`;
const RESTORES = `Ends the suspension unless another case justifies it, and lifts trust to at least ${TRUST.hiddenBelow}.`;

const CHOICES: Record<CaseAction, Choice> = {
  dismiss: ['Dismiss', 'Nothing was wrong.'],
  bad_faith: ['Dismiss as bad faith', `Also costs the reporter ${costs(TRUST.badFaithReport)}.`],
  confirm: ['Confirm', 'The rejection and its cost stand.'],
  warn: ['Warn', 'Confirms, and shows your reason in the app.'],
  suspend: ['Suspend', 'Confirms, and locks the member out until they are reinstated.'],
  ban: ['Ban', 'Locks the member out for good, even if they rejoin.'],
  reinstate: ['Reinstate', RESTORES],
  pass: ['Pass', 'A real adult. The frames are deleted.'],
  fail: ['Fail', 'The member can’t join. The frames are deleted.'],
  escalate: ['Escalate', 'Keeps the member suspended and the evidence in place.'],
};

const TAKES_DOWN = 'and takes the text down if it is a bottle or a bio';

const CHOICES_BY_KIND: Partial<Record<CaseKind, Partial<Record<CaseAction, Choice>>>> = {
  report: {
    confirm: ['Confirm', `Costs ${costs(TRUST.confirmedReport)}. A reported bottle is removed.`],
  },
  flag: { confirm: ['Confirm', `Costs ${costs(TRUST.rejection)}, ${TAKES_DOWN}.`] },
  rejection: { dismiss: ['Overturn', `Gives the ${costs(TRUST.rejection)} back.`] },
  photo: {
    pass: ['Pass', 'It becomes the profile photo.'],
    fail: ['Fail', 'It is deleted, and the member may send another.'],
  },
  low_trust: { confirm: ['Confirm', 'The suspension stays until an appeal succeeds.'] },
};

export function choiceFor({ kind, suspends }: Case, action: CaseAction): Choice {
  if (suspends === 'age_check' && (action === 'dismiss' || action === 'pass')) {
    return ['Restore: this is an adult', RESTORES];
  }
  return CHOICES_BY_KIND[kind]?.[action] ?? CHOICES[action];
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
