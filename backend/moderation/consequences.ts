import { TRUST } from '@bottle/protocol/limits';
import { settleCase, unsettledCases } from '../cases/cases';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { sanction } from '../members/sanctions';
import { readStanding } from '../members/standing';
import { removeBottle, setBottleHidden } from '../ocean/availability';
import { clearBio } from '../profiles/profile';
import { changeTrust, readTrust } from '../trust/score';
import { passFace } from '../verification/review';
import { CLEARING } from './actions';
import { settleReports } from './case-reports';
import { chargeFor, refund } from './charges';
import { mailDecision } from './decision-mail';
import { settleFaceCase } from './face-cases';
import { logAction } from './log';
import { reinstate, restoreAfter } from './reinstating';
import type { CaseAction } from './tables';
import { warn } from './warnings';

// What settling a case does. `memberId` is the account that answers for its subject today.

export interface Ruling {
  moderator: string;
  action: CaseAction;
  note: string;
  /** With a reported conversation: also take its bottle out of the sea. */
  removeBottle?: boolean;
}

export async function clear(tx: Tx, found: Case, memberId: string, ruling: Ruling): Promise<void> {
  await settle(tx, found, ruling);
  // Upholding it declined the face check, whose pictures have gone since.
  if (found.state === 'actioned' && (found.kind === 'age' || found.kind === 'verification')) {
    await passFace(tx, found.subject_id);
  }
  const refunded = await refund(tx, found, memberId);
  await restoreAfter(tx, found, memberId);

  if (!refunded || (await readStanding(tx, memberId)).sanction?.reason !== 'low_trust') return;
  if ((await readTrust(tx, memberId)).score >= TRUST.suspendedBelow) await reinstate(tx, memberId);
}

export async function uphold(tx: Tx, found: Case, memberId: string, ruling: Ruling): Promise<void> {
  const { action, note } = ruling;
  const { kind, evidence } = found;
  const decided = { note: note || null, caseId: found.id };
  const charge = await chargeFor(tx, found);
  await settle(tx, found, ruling);

  // The sanction comes before the charge, so that the member isn't also suspended for low trust.
  if (action === 'ban') await ban(tx, memberId, { ...ruling, caseId: found.id });
  else if (action === 'suspend') {
    await sanction(tx, memberId, 'suspended', { reason: 'rules', ...decided, automatic: false });
  } else if (kind === 'low_trust') {
    if ((await readStanding(tx, memberId)).sanction?.reason === 'rules') return;
    await sanction(tx, memberId, 'suspended', { reason: kind, ...decided, automatic: false });
  } else if (note && action !== 'fail') {
    const broken = evidence.rule ?? evidence.reason;
    const rule = broken === 'other' || broken === 'distress' ? null : (broken ?? null);
    await warn(tx, memberId, { kind: action === 'warn' ? 'warning' : 'note', rule, note });
  }

  await takeDown(tx, found);
  const opener = ruling.removeBottle && (await removableBottleOf(tx, found));
  if (opener) await removeBottle(tx, opener);
  if (charge) await changeTrust(tx, { ...charge, memberId, decided });
}

/** Bans a mailbox, and upholds its open cases at no further cost. A suspected minor's must be decided. */
export async function ban(
  tx: Tx,
  memberId: string,
  { moderator, note, caseId }: { moderator: string; note: string; caseId?: string },
): Promise<void> {
  await sanction(tx, memberId, 'banned', { reason: 'rules', note, caseId, automatic: false });
  for (const other of await unsettledCases(tx, memberId)) {
    if (other.suspected_minor) continue;
    await logAction(tx, {
      moderator,
      action: 'settled_by_ban',
      caseId: other.id,
      memberId: other.subject_id,
    });
    await settle(tx, other, { moderator, action: 'ban', note });
    await takeDown(tx, other);
  }
}

/** The bottle that began a reported conversation, if its subject wrote it and it could drift again. */
export async function removableBottleOf(
  { db }: Scope,
  { kind, subject_id, evidence: { conversationId } }: Case,
): Promise<string | undefined> {
  if (kind !== 'report' || !conversationId) return undefined;
  const bottle = await db
    .selectFrom('conversations')
    .innerJoin('bottles', 'bottles.id', 'bottle_id')
    .select('bottles.id')
    .where('conversations.id', '=', conversationId)
    .where('author_id', '=', subject_id)
    .where('bottles.state', 'not in', ['expired', 'removed'])
    .executeTakeFirst();
  return bottle?.id;
}

async function settle(tx: Tx, found: Case, { action, note }: Ruling): Promise<void> {
  const { id, kind, evidence } = found;
  const cleared = CLEARING.includes(action);
  if (kind === 'report') await settleReports(tx, found, action);
  await settleCase(tx, id, cleared ? 'dismissed' : 'actioned', note || null);
  if (found.suspected_minor && evidence.bottleId)
    await setBottleHidden(tx, evidence.bottleId, false);

  const concerned = await settleFaceCase(tx, id, cleared ? 'pass' : 'fail');
  if (action !== 'pass' && action !== 'fail') return;
  for (const accountId of concerned) {
    await mailDecision(tx, accountId, `${kind === 'photo' ? 'photo' : 'face'}_${action}ed`, note);
  }
}

async function takeDown(tx: Tx, { kind, subject_id, evidence }: Case): Promise<void> {
  const { source, text = '', bottleId } = evidence;
  if (bottleId) await removeBottle(tx, bottleId);
  if (kind === 'flag' && source === 'bio') {
    await clearBio(tx, subject_id, text);
    tx.tell(subject_id, { type: 'me.changed' });
  }
}
