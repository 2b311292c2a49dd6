// What members write passes through here on its way in: `screenText` reads it, and `submitTexts`
// applies the result.
import { findContactDetails } from '@bottle/protocol/contact-details';
import type { Concern, ContactKind, ContentRule, EarlierLine } from '@bottle/protocol/content';
import { TRUST } from '@bottle/protocol/limits';
import { openCase, unsettledCases, type NewCase } from '../cases/cases';
import { keepRejectedMessage } from '../cases/rejected-messages';
import type { TextSource } from '../cases/tables';
import { checkBio, checkContent, type Judgement } from '../content/check';
import { checkName } from '../content/names';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { suspendForAgeCheck } from '../members/sanctions';
import { notFound, Refusal } from '../platform/errors';
import { chargedText } from './charged-text';
import { rejectionKey, repeatKey } from './event-keys';
import { changeTrust } from './score';

export interface Writing {
  authorId: string;
  source: TextSource;
  text: string;
  conversationId?: string;
}

/** What can be said of a text without the database. */
export interface Screening {
  writing: Writing;
  judgement: Judgement;
  contact: ContactKind | null;
  /** The writer is to be shown where to get help. */
  help: boolean;
}

/** What the caller is to do with the texts. */
export interface Ruling {
  /** Store nothing, unless the two have revealed themselves. */
  contact: ContactKind | null;
  /** Store nothing. */
  breaksRules: boolean;
  /** Perhaps a minor's: nobody may find the bottle until a moderator has decided. */
  hold: boolean;
  /** The reader is to be warned about requests for money, codes and papers. */
  caution: boolean;
}

/** What the caller did. A text is `skipped` when its content didn't matter, as with a repeat. */
export type Delivery<Answer> =
  | { fate: 'stored'; answer: Answer; bottleId?: string }
  | { fate: 'skipped'; answer: Answer }
  | { fate: 'refused' };

const CHECKS = { bottle: checkContent, message: checkContent, bio: checkBio, name: checkName };

/** Reads a text. A message is read with the lines before it, oldest first. */
export function screenText(
  writing: Writing,
  now: Date,
  earlier: readonly EarlierLine[] = [],
): Screening {
  const { source, text } = writing;
  const judgement = CHECKS[source](text, now, earlier);
  // A profile is only seen after the reveal.
  const isAnonymous = source === 'bottle' || source === 'message';
  const contact = isAnonymous ? findContactDetails(text, earlier) : null;
  return { writing, judgement, contact, help: judgement.rule === 'distress' };
}

/** False for a text that leads to nothing but being stored, or refused for its contact details. */
export function hasConsequences({ judgement, help }: Screening): boolean {
  return judgement.verdict !== 'allow' || help;
}

/**
 * Has `deliver` store one member's texts as the ruling allows, then flags or charges for them. A
 * refusal is returned, not thrown, so that its cost is committed.
 *
 * A stated age under 18 comes first. It suspends the writer without asking `deliver`, so no quota,
 * closed conversation or other refusal can hide it.
 */
export async function submitTexts<Answer>(
  tx: Tx,
  screenings: Screening[],
  deliver: (ruling: Ruling) => Promise<Delivery<Answer>>,
): Promise<Answer | Refusal> {
  const suspect = screenings.filter(hasConsequences);
  if (suspect[0]) await lockWithPartners(tx, [suspect[0].writing.authorId]);
  const rejections = suspect.flatMap(({ writing, judgement: { verdict, rule, score } }) =>
    verdict === 'reject' ? [{ ...writing, rule, score }] : [],
  );
  const flags = suspect.flatMap(({ writing, judgement: { verdict, rule, score } }) =>
    verdict === 'flag' ? [{ ...writing, rule, score }] : [],
  );

  const underage = rejections.find(({ rule }) => rule === 'minor');
  if (underage) return (await isWritersOwn(tx, underage)) ? reject(tx, underage) : notFound();

  const contact = screenings.find((each) => each.contact)?.contact ?? null;
  const delivery = await deliver({
    contact,
    breaksRules: rejections.length > 0,
    hold: flags.some(({ rule }) => rule === 'minor'),
    caution: flags.some(({ rule }) => rule === 'scam'),
  });
  if (delivery.fate === 'stored') {
    for (const flag of flags) await recordFlag(tx, { ...flag, bottleId: delivery.bottleId });
  }
  if (delivery.fate !== 'refused') return delivery.answer;
  // Sharing contact details is no offence. Only a message can hold them and still be rejected.
  const [rejection] = rejections;
  if (rejection && (!contact || rejection.conversationId)) return reject(tx, rejection);
  const message = `Leave out contact details (${contact}) until you have both revealed yourselves.`;
  return new Refusal('contact_details', message, { contact: contact ?? undefined });
}

async function reject(tx: Tx, finding: Finding): Promise<Refusal> {
  const { rule, source } = finding;
  const trustCost = await chargeRejection(tx, finding);
  const field = { name: 'firstName', bio: 'bio', bottle: undefined, message: undefined }[source];
  const message = `${field ? `${field}: ` : ''}This text breaks the rules (${rule}).`;
  return new Refusal('content_rejected', message, { rule, trustCost, ...(field && { field }) });
}

/** A case copies its conversation, so it must never name somebody else's. */
async function isWritersOwn({ db }: Tx, { authorId, conversationId }: Writing): Promise<boolean> {
  if (!conversationId) return true;
  const conversation = await db
    .selectFrom('conversations')
    .select(['user_a', 'user_b'])
    .where('id', '=', conversationId)
    .executeTakeFirst();
  return conversation?.user_a === authorId || conversation?.user_b === authorId;
}

/** A text that the content check didn't allow, and where it was written. */
export interface Finding<Rule extends Concern = ContentRule> extends Writing {
  rule: Rule;
  score: number;
  bottleId?: string;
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
export async function recordFlag(tx: Tx, finding: Finding<Concern>): Promise<void> {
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
