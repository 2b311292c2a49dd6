import { endSessionsAndPasskeys } from '../accounts/passkeys';
import { changeAddress } from '../accounts/address-change';
import type { Scope, Tx } from '../context/transaction';
import { currentAccountOf, lockPeople } from '../members/mailboxes';
import { sanction } from '../members/sanctions';
import { personStanding, readStanding } from '../members/standing';
import { zurichDay } from '../platform/calendar';
import { grantPremium, readSubscription } from '../premium/subscriptions';
import { grantNewTries, passFace } from '../verification/review';
import { invalidField, requireNote } from './actions';
import { ban } from './consequences';
import { mailDecision } from './decision-mail';
import { latestDecision, logAction } from './log';
import { eraseDeletedParties } from './personal-data';
import { reinstate } from './reinstating';
import { reopenSettledBy } from './reversing';
import type { MemberAction } from './tables';

export interface MemberDecision {
  moderator: string;
  action: MemberAction;
  note: string;
  /** The last day of Premium, as `YYYY-MM-DD`. */
  until?: string;
  /** The new address. */
  email?: string;
  /** The `memberVersion` of the page that the moderator was looking at. */
  version?: string;
  /** The same for a form that is sent twice. */
  formKey: string;
}

/** Each gives false if there is nothing for it to change. */
const ACTIONS: Record<
  MemberAction,
  (tx: Tx, memberId: string, decision: MemberDecision) => Promise<boolean>
> = {
  async suspend(tx, memberId, { note }) {
    if ((await readStanding(tx, memberId)).status !== 'active') return false;
    requireNote(note);
    await sanction(tx, memberId, 'suspended', { reason: 'rules', note, automatic: false });
    return true;
  },

  async ban(tx, memberId, decision) {
    if ((await readStanding(tx, memberId)).status === 'banned') return false;
    requireNote(decision.note);
    await ban(tx, memberId, decision);
    return true;
  },

  async reinstate(tx, memberId, { moderator }) {
    const { status } = await readStanding(tx, memberId);
    if (status === 'active') return false;
    // A ban made on this page has no case to be reversed from, so this is what undoes it.
    const banned = status === 'banned' && (await latestDecision(tx, { memberId }, ['ban']));
    if (banned && !banned.case_id) await reopenSettledBy(tx, banned, moderator);
    await reinstate(tx, memberId);
    return true;
  },

  async refuse_appeal(tx, memberId, { note }) {
    requireNote(note);
    await mailDecision(tx, memberId, 'appeal_refused', note);
    return true;
  },

  async change_address(tx, memberId, { email }) {
    if (!email) throw invalidField('email', 'That isn’t an e-mail address.');
    await requireAccount(tx, memberId);
    if (await changeAddress(tx, memberId, email, 'moderator')) return true;
    throw invalidField('email', 'That is the member’s address already.');
  },

  async end_sessions(tx, memberId) {
    await endSessionsAndPasskeys(tx, memberId);
    return true;
  },

  async pass(tx, memberId, { note }) {
    if (!(await personStanding(tx, memberId)).face_declined) return false;
    await passFace(tx, memberId);
    await mailDecision(tx, memberId, 'face_passed', note);
    return true;
  },

  async new_tries(tx, memberId, { note }) {
    if (!(await personStanding(tx, memberId)).face_declined) return false;
    await grantNewTries(tx, memberId);
    await mailDecision(tx, memberId, 'new_tries', note);
    return true;
  },

  async grant_premium(tx, memberId, { until }) {
    if (!until || until < zurichDay(tx.now).day || until >= '9999') {
      throw invalidField('until', 'Give the last day of Premium: today or later.');
    }
    await requireAccount(tx, memberId);

    const end = zurichDay(new Date(`${until}T12:00Z`)).nextDay;
    if ((await readSubscription(tx, memberId))?.expiresAt === end.toISOString()) return false;
    if (await grantPremium(tx, memberId, end)) return true;
    throw invalidField('until', 'This member has paid for Premium, so it can only be made longer.');
  },
};

/**
 * Decides about a member outside any case, as on appeal. False, with nothing changed, if anything
 * was decided about them while the moderator had the page open.
 */
export async function decideMember(
  tx: Tx,
  subjectId: string,
  decision: MemberDecision,
): Promise<boolean> {
  const { moderator, action, until, formKey, version } = decision;
  await lockPeople(tx, [subjectId]);
  const memberId = await currentAccountOf(tx, subjectId);
  const isStale = version !== undefined && version !== (await memberVersion(tx, memberId));
  if (isStale || !(await ACTIONS[action](tx, memberId, decision))) {
    return (await latestDecision(tx, { memberId }))?.form_key === formKey;
  }
  await logAction(tx, { moderator, action, memberId, until, formKey });
  await eraseDeletedParties(tx, memberId);
  return true;
}

/** Changes with every decision about a member, and with an automatic suspension. */
export async function memberVersion(scope: Scope, memberId: string): Promise<string> {
  const { status } = await readStanding(scope, memberId);
  return `${status}-${(await latestDecision(scope, { memberId }))?.id ?? 0}`;
}

async function requireAccount({ db }: Scope, memberId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', memberId)
    .where('status', '<>', 'deleted')
    .executeTakeFirstOrThrow(() => invalidField('action', 'This account has been deleted.'));
}
