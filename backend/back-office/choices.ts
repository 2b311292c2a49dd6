import { TRUST } from '@bottle/protocol/limits';
import { CLEARING, startsAgeCheck } from '../moderation/actions';
import { reportersOf, reportsDecidedBy } from '../moderation/case-reports';
import type { CaseAction } from '../moderation/tables';
import type { CaseDetails } from './case-details';
import type { MemberRecord } from './members';
import { shortId } from './words';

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
};

export const BAN_EFFECT =
  'Locks their mailbox out for good, and settles their open cases, except a minor’s.';

type Sentences = (string | false | null | undefined)[];

export function labelOf({ found }: CaseDetails, action: CaseAction): string {
  if (action !== 'dismiss' && action !== 'pass') return LABELS[action];
  if (found.suspends === 'age_check' || found.state === 'actioned')
    return 'Restore: this is an adult';
  return found.kind === 'rejection' ? 'Overturn' : LABELS[action];
}

/** What a choice would do in this very case, with the scores that it would leave. */
export function effectOf(details: CaseDetails, action: CaseAction): string {
  if (action === 'escalate') return 'The member is locked out, and the evidence stays in place.';
  if (startsAgeCheck(details.found, action)) {
    return 'Suspends the member for an age check. You then escalate or restore.';
  }
  const sentences = CLEARING.includes(action)
    ? clearing(details, action)
    : upholding(details, action);
  return (
    sentences.filter(Boolean).join(' ') || 'Nothing was wrong, and nothing happens to the member.'
  );
}

export function reinstatingEffect(
  { sanction, trustScore }: MemberRecord,
  forLowTrust = sanction?.reason === 'low_trust',
): string {
  const after = forLowTrust ? Math.max(trustScore, TRUST.hiddenBelow) : trustScore;
  return `Ends the sanction, unless another case justifies one. Trust ${move(trustScore, after)}.`;
}

function clearing(details: CaseDetails, action: CaseAction): Sentences {
  const { found, subject, reports, reporters, refund } = details;
  if (found.kind === 'low_trust') return [reinstatingEffect(subject, true)];
  const decided = reportsDecidedBy(found, action, reports);
  const charged = action === 'bad_faith' ? reportersOf(decided) : [];
  return [
    action === 'pass' &&
      (found.kind === 'photo'
        ? 'It becomes the profile photo.'
        : 'The face check is passed, and its frames are deleted.'),
    (found.suspends || subject.sanction?.caseId === found.id) &&
      'Ends this case’s sanction, and reopens a conversation with a third person that the age check closed.',
    refund && `Trust ${trustChange(subject, refund.delta)}.`,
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

function upholding({ found, subject, charge }: CaseDetails, action: CaseAction): Sentences {
  const { kind, evidence } = found;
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
    evidence.bottleId && 'The bottle is removed.',
    kind === 'flag' && evidence.source === 'bio' && 'The bio is emptied.',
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
