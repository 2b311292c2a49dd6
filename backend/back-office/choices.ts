import { TRUST } from '@bottle/protocol/limits';
import { isDistress } from '../cases/cases';
import { bottlesIn, textsOf } from '../cases/texts';
import { CLEARING, isFaceCheck, startsAgeCheck } from '../moderation/actions';
import { reportersOf, reportsDecidedBy } from '../moderation/case-reports';
import { refundFor } from '../moderation/charges';
import { whoIsTold } from '../moderation/reversing';
import type { CaseAction } from '../moderation/tables';
import type { CaseDetails } from './case-details';
import type { MemberRecord } from './members';
import { counted, shortId } from './words';

const LABELS: Record<CaseAction, string> = {
  dismiss: 'Dismiss',
  bad_faith: 'Dismiss as bad faith',
  confirm: 'Confirm',
  warn: 'Warn',
  suspend: 'Suspend',
  ban: 'Ban',
  reinstate: 'Reinstate',
  pass: 'Pass',
  fail: 'Fail',

  escalate: 'Escalate',
  reverse: 'Reverse the decision',
  refuse_appeal: 'Refuse an appeal',
};

export const BAN_EFFECT =
  'Locks their mailbox out for good, and settles their open cases, except those about their age or distress.';

type Sentences = (string | false | null | undefined)[];

export function labelOf({ found }: CaseDetails, action: CaseAction): string {
  if (startsAgeCheck(found, action)) return 'Confirm: this may be a minor';
  if (action !== 'dismiss' && action !== 'pass') return LABELS[action];
  if (found.suspends === 'age_check') return 'Restore: this is an adult';
  if (isDistress(found)) return 'Close';
  return found.kind === 'rejection' ? 'Overturn' : LABELS[action];
}

/** What a choice would do in this very case, with the scores that it would leave. */
export function effectOf(details: CaseDetails, action: CaseAction): string {
  if (action === 'escalate') return 'The member is locked out, and the evidence stays in place.';
  if (startsAgeCheck(details.found, action)) {
    return 'Suspends the member for an age check. You then escalate or restore.';
  }
  if (action === 'refuse_appeal') return 'The decision stands. The log notes the appeal.';
  if (isDistress(details.found)) return 'No rule is broken, and nothing happens to the member.';
  if (
    details.found.kind === 'photo' &&
    details.pictures.length === 0 &&
    (action === 'pass' || action === 'fail')
  ) {
    return 'The photo is gone, so this only closes the case. The member may send another.';
  }
  const describe =
    action === 'reverse' ? reversing : CLEARING.includes(action) ? clearing : upholding;
  const sentences = describe(details, action);
  return (
    sentences.filter(Boolean).join(' ') || 'Nothing was wrong, and nothing happens to the member.'
  );
}

/** Who reads the reason that goes with a choice, if anyone does. */
export function readerOf(
  { found }: CaseDetails,
  action: CaseAction,
): 'member' | 'reporters' | null {
  if (action === 'reverse' || action === 'refuse_appeal') return whoIsTold(found);
  if (action === 'dismiss') return found.evidence.eventKey ? 'member' : null;
  if (action === 'pass') return found.kind === 'second_look' ? null : 'member';
  return action === 'bad_faith' || action === 'reinstate' ? null : 'member';
}

export function reinstatingEffect(
  { sanction, trustScore }: MemberRecord,
  forLowTrust = sanction?.reason === 'low_trust',
): string {
  const after = Math.max(trustScore, forLowTrust ? TRUST.hiddenBelow : TRUST.suspendedBelow);
  return `Reinstating ends the sanction, unless another case justifies one. Trust ${move(trustScore, after)}.`;
}

function clearing(details: CaseDetails, action: CaseAction): Sentences {
  const { found, subject, reports, reporters } = details;
  const refund = refundFor(found);
  if (found.kind === 'low_trust') return [reinstatingEffect(subject, true)];
  const decided = reportsDecidedBy(found, { action }, reports);
  const charged = action === 'bad_faith' ? reportersOf(decided) : [];
  return [
    found.kind === 'photo' && 'It becomes the profile photo.',
    found.kind === 'second_look' && 'The member stays in, and the frames are deleted.',
    isFaceCheck(found) && 'The face check is passed, and its frames are deleted.',
    found.suspends &&
      'Ends this case’s sanction, and reopens a conversation with a third person that the age check closed.',
    refund &&
      `Trust ${trustChange(subject, refund.delta)}. The member is told, and may send that text.`,
    action === 'dismiss' &&
      found.evidence.rule === 'minor' &&
      bottlesIn(found.evidence).length > 0 &&
      'Bottles that waited for this case can be found.',
    ...charged.map((id) => {
      const reporter = reporters.get(id);
      return (
        reporter &&
        `The trust of reporter ${shortId(reporter.id)} ${trustChange(reporter, TRUST.badFaithReport)}.`
      );
    }),
    decided.length < reports.length && 'Reports with other reasons go back to the queue.',
  ];
}

function reversing({ found, subject, reporters, trustChanged }: CaseDetails): Sentences {
  const upheld = found.state === 'actioned';
  return [
    'Puts the case back, to be decided again, with any others that the decision settled.',
    ...[subject, ...reporters.values()].map((member) => {
      const delta = trustChanged.get(member.id);
      const whose = member === subject ? 'Trust' : `The trust of reporter ${shortId(member.id)}`;
      return delta ? `${whose} ${trustChange(member, -delta)}.` : null;
    }),
    upheld && 'Its warning or sanction is withdrawn.',
    upheld && subject.status === 'banned' && 'Cards that a ban took don’t come back.',
    found.removed_bottles.length > 0 && 'Removed bottles come back.',
    found.removed_bio && 'The bio comes back.',
    found.suspends && 'The member is suspended until then.',
    !upheld && isFaceCheck(found) && 'They wait for the face check, and their conversation closes.',
    !upheld &&
      found.kind === 'photo' &&
      'Their present photo is deleted, and their conversation closes.',
  ];
}

function upholding({ found, subject, charge }: CaseDetails, action: CaseAction): Sentences {
  const { kind, evidence } = found;
  const bottles = bottlesIn(evidence).length;
  const locksOut = action === 'suspend' || action === 'ban';
  const effects: Partial<Record<CaseAction, string | false>> = {
    confirm: kind === 'low_trust' && 'The suspension stays until an appeal succeeds.',
    warn: 'The member reads your reason as a warning.',
    suspend: 'Locks the member out until they are reinstated.',
    ban: BAN_EFFECT,
    fail:
      kind === 'photo'
        ? 'It is deleted, and the member may send another.'
        : 'The member can’t join. The frames are deleted.',
  };
  return [
    effects[action],
    kind === 'rejection' && 'The rejection stands, at no further cost.',
    charge &&
      `Trust ${trustChange(locksOut ? { ...subject, status: 'suspended' } : subject, charge.delta)}.`,
    !charge && (kind === 'report' || kind === 'flag') && 'It has cost trust already.',
    bottles > 0 && `Removes ${counted(bottles, 'bottle')}, and tells the member why.`,
    kind === 'flag' &&
      textsOf(evidence).some(({ source }) => source === 'bio') &&
      'A flagged bio is emptied.',
  ];
}

function trustChange({ trustScore, status }: MemberRecord, delta: number): string {
  const after = Math.min(Math.max(trustScore + delta, 0), TRUST.max);
  const moved = move(trustScore, after);
  if (delta > 0 || status !== 'active') return moved;
  if (after < TRUST.suspendedBelow) return `${moved}, which suspends them`;
  return after < TRUST.hiddenBelow ? `${moved}, which hides their bottles` : moved;
}

function move(before: number, after: number): string {
  return before === after ? `stays at ${before}` : `goes from ${before} to ${after}`;
}
