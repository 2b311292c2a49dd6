// What members write passes through here on its way in: `screenText` reads it, and `submitTexts`
// applies the result.
import { findContactDetails } from '@bottle/protocol/contact-details';
import type { Concern, ContactKind, ContentRule, EarlierLine } from '@bottle/protocol/content';
import { checkBio, checkContent, type Judgement } from '../content/check';
import { checkName } from '../content/names';
import type { Tx } from '../context/transaction';
import { lockActiveMember } from '../members/locks';
import { notFound, Refusal } from '../platform/errors';
import { chargeRejection, recordFlag, type Finding, type Writing } from './findings';
import { wasOverturned } from './overturned';

/** What can be said of a text without the database. */
export interface Screening {
  writing: Writing;
  judgement: Judgement;
  contact: ContactKind | null;
  /** The writer is to be shown where to get help. */
  help: boolean;
}

/** What the caller is to do with the texts. */
export interface TextRuling {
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
const FIELDS: Partial<Record<Writing['source'], string>> = { name: 'firstName', bio: 'bio' };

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
  return { writing, judgement, contact, help: concernsOf(judgement).includes('distress') };
}

/** False for a text that leads to nothing but being stored, or refused for its contact details. */
export function hasConsequences({ judgement }: Screening): boolean {
  return judgement.verdict !== 'allow';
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
  deliver: (ruling: TextRuling) => Promise<Delivery<Answer>>,
): Promise<Answer | Refusal> {
  const suspect = screenings.filter(hasConsequences);
  if (suspect[0]) await lockActiveMember(tx, suspect[0].writing.authorId);
  const { rejections, flags } = await findingsIn(tx, suspect);
  const distress = flags.find(({ rule }) => rule === 'distress');

  const underage = rejections.find(({ rule }) => rule === 'minor');
  if (underage) {
    if (!(await isWritersOwn(tx, underage))) return notFound();
    if (distress) await recordFlag(tx, distress);
    return reject(tx, underage, distress !== undefined);
  }

  const contact = screenings.find((each) => each.contact)?.contact ?? null;
  const delivery = await deliver({
    contact,
    breaksRules: rejections.length > 0,
    hold: flags.some(({ rule }) => rule === 'minor'),
    caution: flags.some(({ rule }) => rule === 'scam'),
  });
  if (delivery.fate === 'stored') {
    for (const flag of flags) await recordFlag(tx, { ...flag, bottleId: delivery.bottleId });
    return delivery.answer;
  }

  // A moderator hears of someone in distress, or perhaps under 18, even if nobody else reads the text.
  for (const flag of flags.filter(({ rule }) => rule === 'distress' || rule === 'minor')) {
    const isNew = delivery.fate === 'refused' || flag.source === 'message';
    if (isNew && (await isWritersOwn(tx, flag))) await recordFlag(tx, flag);
  }
  if (delivery.fate === 'skipped') return delivery.answer;

  // Sharing contact details is no offence. Only after a reveal can a text hold them and be rejected.
  const [rejection] = rejections;
  if (rejection && (!contact || rejection.source === 'message'))
    return reject(tx, rejection, distress !== undefined);
  const message = `Leave out contact details (${contact}) until you have both revealed yourselves.`;
  return new Refusal('contact_details', message, {
    contact: contact ?? undefined,
    ...(distress && { help: true }),
  });
}

function concernsOf({ verdict, rule, also = [] }: Judgement): Concern[] {
  return verdict === 'flag' ? [rule, ...also] : also;
}

async function findingsIn(
  tx: Tx,
  screenings: Screening[],
): Promise<{ rejections: Finding<ContentRule>[]; flags: Finding<Concern>[] }> {
  const rejections: Finding<ContentRule>[] = [];
  const flags: Finding<Concern>[] = [];
  for (const { writing, judgement } of screenings) {
    const { verdict, rule, score } = judgement;
    if (verdict === 'reject' && !(await wasOverturned(tx, writing.authorId, writing.text))) {
      rejections.push({ ...writing, rule, score });
    }
    flags.push(...concernsOf(judgement).map((concern) => ({ ...writing, rule: concern, score })));
  }
  return { rejections, flags };
}

async function reject(tx: Tx, finding: Finding<ContentRule>, help: boolean): Promise<Refusal> {
  const { rule, source } = finding;
  // Whatever else it says, a text about ending one's life costs nothing.
  const trustCost = help && rule !== 'minor' ? 0 : await chargeRejection(tx, finding);
  const field = FIELDS[source];
  const message = `${field ? `${field}: ` : ''}This text breaks the rules (${rule}).`;
  return new Refusal('content_rejected', message, {
    rule,
    trustCost,
    ...(field && { field }),
    ...(help && { help }),
  });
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
