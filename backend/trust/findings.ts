// The cases, charges and suspensions that `screening.ts` decides on.
import type { Concern, ContentRule } from '@bottle/protocol/content';
import { TRUST } from '@bottle/protocol/limits';
import { openCase, unsettledCases, type NewCase } from '../cases/cases';
import { keepRejectedMessage } from '../cases/rejected-messages';
import type { TextSource } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { suspendForAgeCheck } from '../members/sanctions';
import { chargedText } from './charged-text';
import { rejectionKey, repeatKey } from './event-keys';
import { changeTrust } from './score';

/** A member's text, and where it was written. */
export interface Writing {
  authorId: string;
  source: TextSource;
  text: string;
  conversationId?: string;
}

/** A text that the content check didn't allow. */
export interface Finding<Rule extends Concern> extends Writing {
  rule: Rule;
  score: number;
  bottleId?: string;
}

/** Queues a text for a moderator, at no cost to its writer. */
export async function recordFlag(tx: Tx, finding: Finding<Concern>): Promise<void> {
  await openCase(tx, caseOf('flag', finding));
}

/**
 * Charges for a rejected text, once however often it is sent, and gives the points that it cost.
 * The writer and their partner must be locked.
 */
export async function chargeRejection(tx: Tx, finding: Finding<ContentRule>): Promise<number> {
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

/** Being young is no offence, so it costs no trust. */
async function suspendStatedMinor(tx: Tx, finding: Finding<ContentRule>): Promise<void> {
  const isRepeat = (await unsettledCases(tx, finding.authorId)).some(
    ({ suspends, evidence }) => suspends === 'age_check' && evidence.text === finding.text,
  );
  if (!isRepeat) await openCase(tx, { ...caseOf('rejection', finding), suspends: 'age_check' });
  await suspendForAgeCheck(tx, finding.authorId);
}

function caseOf(kind: 'flag' | 'rejection', finding: Finding<Concern>, eventKey?: string): NewCase {
  const { authorId, score, ...evidence } = finding;
  return {
    kind,
    subjectId: authorId,
    suspectedMinor: finding.rule === 'minor',
    score,
    evidence: { ...evidence, eventKey },
  };
}
