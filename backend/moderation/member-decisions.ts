import type { Tx } from '../context/transaction';
import { currentAccountOf, lockMailboxes } from '../members/mailboxes';
import { mailboxStanding, readStanding } from '../members/standing';
import { zurichDay } from '../platform/calendar';
import { grantPremium, readSubscription } from '../premium/subscriptions';
import { grantNewTries, passFace } from '../verification/review';
import { invalidField, requireNote } from './actions';
import { ban } from './consequences';
import { mailDecision } from './decision-mail';
import { latestDecision, logAction } from './log';
import { eraseDeletedParties } from './personal-data';
import { reinstate } from './reinstating';
import type { MemberAction } from './tables';

export interface MemberDecision {
  moderator: string;
  action: MemberAction;
  note: string;
  /** The last day of Premium, as `YYYY-MM-DD`. */
  until?: string;
  /** The same for a form that is sent twice. */
  formKey: string;
}

/** Each gives false if there is nothing for it to change. */
const ACTIONS: Record<
  MemberAction,
  (tx: Tx, memberId: string, decision: MemberDecision) => Promise<boolean>
> = {
  async ban(tx, memberId, decision) {
    if ((await readStanding(tx, memberId)).status === 'banned') return false;
    requireNote(decision.note);
    await ban(tx, memberId, decision);
    return true;
  },

  async reinstate(tx, memberId) {
    if ((await readStanding(tx, memberId)).status === 'active') return false;
    await reinstate(tx, memberId);
    return true;
  },

  async pass(tx, memberId, { note }) {
    if (!(await mailboxStanding(tx, memberId)).face_declined) return false;
    await passFace(tx, memberId);
    await mailDecision(tx, memberId, 'face_passed', note);
    return true;
  },

  async new_tries(tx, memberId, { note }) {
    if (!(await mailboxStanding(tx, memberId)).face_declined) return false;
    await grantNewTries(tx, memberId);
    await mailDecision(tx, memberId, 'new_tries', note);
    return true;
  },

  async grant_premium(tx, memberId, { until }) {
    if (!until || until < zurichDay(tx.now).day || until >= '9999') {
      throw invalidField('until', 'Give the last day of Premium: today or later.');
    }
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', memberId)
      .where('status', '<>', 'deleted')
      .executeTakeFirstOrThrow(() => invalidField('action', 'This account has been deleted.'));

    const end = zurichDay(new Date(`${until}T12:00Z`)).nextDay;
    if ((await readSubscription(tx, memberId))?.expiresAt === end.toISOString()) return false;
    if (await grantPremium(tx, memberId, end)) return true;
    throw invalidField('until', 'This member has paid for Premium, so it can only be made longer.');
  },
};

/** Decides about a member outside any case, as on appeal. False if somebody else had done it. */
export async function decideMember(
  tx: Tx,
  subjectId: string,
  decision: MemberDecision,
): Promise<boolean> {
  const { moderator, action, until, formKey } = decision;
  await lockMailboxes(tx, [subjectId]);
  const memberId = await currentAccountOf(tx, subjectId);
  if (!(await ACTIONS[action](tx, memberId, decision))) {
    return (await latestDecision(tx, 'member_id', memberId))?.form_key === formKey;
  }
  await logAction(tx, { moderator, action, memberId, until, formKey });
  await eraseDeletedParties(tx, memberId);
  return true;
}
