import { findContactDetails } from '@bottle/protocol/contact-details';
import type { ContentRule } from '@bottle/protocol/content';
import { TRUST } from '@bottle/protocol/limits';
import { openCase, unsettledCases, type NewCase } from '../cases/cases';
import { keepRejectedMessage } from '../cases/rejected-messages';
import type { TextSource } from '../cases/tables';
import type { Judgement } from '../content/check';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { suspendForAgeCheck } from '../members/sanctions';
import { Refusal } from '../platform/errors';
import { chargedText } from './charged-text';
import { rejectionKey, repeatKey } from './event-keys';
import { changeTrust } from './score';

/** A text that the content check didn't allow, and where it was written. */
export interface Finding {
  authorId: string;
  source: TextSource;
  text: string;
  rule: ContentRule;
  score: number;
  bottleId?: string;
  conversationId?: string;
}

/** Contact details would make a reveal one-sided. Sharing them is no offence and costs no trust. */
export function contactRefusal(text: string): Refusal | null {
  const contact = findContactDetails(text);
  if (contact === null) return null;
  const message = `Leave out contact details (${contact}) until you have both revealed yourselves.`;
  return new Refusal('contact_details', message, { contact });
}

/** The writer plainly says that they are under 18. No other refusal may come before this one. */
export function statesUnderage({ verdict, rule }: Judgement): boolean {
  return verdict === 'reject' && rule === 'minor';
}

/** Queues a text that was let through for a moderator. */
export async function recordFlag(tx: Tx, finding: Finding): Promise<void> {
  await openCase(tx, caseOf('flag', finding));
}

/**
 * Charges for a rejected text, once however often it is sent, and gives the points that it cost.
 * Call `lockWithPartners` first.
 */
export async function chargeRejection(tx: Tx, finding: Finding): Promise<number> {
  const { authorId, conversationId, text, rule } = finding;
  if (conversationId) {
    await keepRejectedMessage(tx, {
      sender_id: authorId,
      conversation_id: conversationId,
      text,
      rule,
    });
  }
  if (rule === 'minor') {
    await suspendStatedMinor(tx, finding);
    return 0;
  }
  // A name is not a message to anyone, and a real one can look like an insult.
  if (finding.source === 'name') return 0;

  const eventKey = rejectionKey(tx.context.secrets, text);
  const change = { memberId: authorId, reason: 'rejection', text: chargedText(finding) } as const;
  if (await changeTrust(tx, { ...change, delta: TRUST.rejection, eventKey })) {
    await openCase(tx, caseOf('rejection', finding, eventKey));
    return -TRUST.rejection;
  }
  // A repeat costs nothing, but its week is no longer a clean one.
  await changeTrust(tx, { ...change, delta: 0, eventKey: repeatKey(eventKey, tx.now) });
  return 0;
}

/**
 * Charges for a rejected text and gives the refusal to answer with. It commits by itself, because
 * the refusal undoes the caller's own transaction.
 */
export async function recordRejection(context: Context, finding: Finding): Promise<Refusal> {
  const { authorId, rule } = finding;
  const trustCost = await transact(context, async (tx) => {
    await lockWithPartners(tx, [authorId]);
    return chargeRejection(tx, finding);
  });
  return new Refusal('content_rejected', `This text breaks the rules (${rule}).`, {
    rule,
    trustCost,
  });
}

/** Being young is no offence, so it costs no trust. */
async function suspendStatedMinor(tx: Tx, finding: Finding): Promise<void> {
  const isRepeat = (await unsettledCases(tx, finding.authorId)).some(
    ({ suspends, evidence }) => suspends === 'age_check' && evidence.text === finding.text,
  );
  if (!isRepeat) await openCase(tx, { ...caseOf('rejection', finding), suspends: 'age_check' });
  await suspendForAgeCheck(tx, finding.authorId);
}

function caseOf(kind: 'flag' | 'rejection', finding: Finding, eventKey?: string): NewCase {
  const { authorId, score, ...evidence } = finding;
  return {
    kind,
    subjectId: authorId,
    suspectedMinor: finding.rule === 'minor',
    score,
    evidence: { ...evidence, eventKey },
  };
}
