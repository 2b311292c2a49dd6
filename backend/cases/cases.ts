import { sql, type Updateable } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Tables } from '../database/tables';
import { accountsOf } from '../members/mailboxes';
import { notFound } from '../platform/errors';
import { copyEvidence, keepConversation, keepIdentity } from './evidence';
import { UNSETTLED, type Case, type CaseKind, type Evidence } from './tables';
import { addText, textsOf, withTexts } from './texts';

/** Long enough for a burst to make one mail, and short enough for it to leave within the minute. */
const ALERT_DELAY_MS = 30_000;

export interface NewCase {
  kind: CaseKind;
  subjectId: string;
  /** The first reporter. A case about a conversation finds the partner by itself. */
  otherId?: string;
  evidence?: Evidence;
  suspectedMinor?: boolean;
  /** The suspension that it justifies until it is settled. The caller imposes it. */
  suspends?: Case['suspends'];
  /** From 0 to 1: how sure the content check is. */
  score?: number;
}

/**
 * Puts something in the moderators' queue, with what they will need to decide it. One member's open
 * flags under one rule share a case, and so do the reports of one bottle or conversation. The
 * subject must be locked.
 */
export async function openCase(tx: Tx, newCase: NewCase): Promise<string> {
  const { kind, subjectId, evidence = {} } = newCase;
  let opened: Case;
  if (kind === 'flag') opened = await addFlag(tx, newCase);
  else {
    const earlier = kind === 'report' && (await caseForReport(tx, subjectId, evidence));
    opened = earlier ? await addReport(tx, earlier, newCase) : await insertCase(tx, newCase);
  }
  if (opened.suspected_minor) await keepIdentity(tx, opened);
  return opened.id;
}

/** The writer speaks of ending their life. Such a case never leads to a penalty. */
export function isDistress({ evidence }: Pick<NewCase, 'evidence'>): boolean {
  return evidence?.rule === 'distress';
}

async function insertCase(tx: Tx, newCase: NewCase): Promise<Case> {
  const { kind, subjectId, otherId, evidence = {}, suspends, score } = newCase;
  const minor = isAboutMinor(newCase);
  const opened = await tx.db
    .insertInto('cases')
    .values({
      kind,
      subject_id: subjectId,
      other_id: otherId,
      evidence,
      suspends,
      score,
      suspected_minor: minor,
      alert_at: minor || isDistress(newCase) ? alertTime(tx) : null,
      created_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepConversation(tx, opened, evidence);
  return opened;
}

async function addFlag(tx: Tx, flag: NewCase): Promise<Case> {
  const { subjectId, evidence: { rule, conversationId, ...text } = {}, score = 1 } = flag;
  const earlier = await findOpenCase(tx, subjectId, 'flag', { rule });
  if (!earlier) return insertCase(tx, flag);

  const evidence = addText(earlier.evidence, text);
  if (!evidence) return earlier;
  await keepConversation(tx, earlier, { ...text, conversationId });
  return changeCase(tx, earlier.id, { evidence, score: Math.max(earlier.score, score) });
}

function addReport(tx: Tx, earlier: Case, report: NewCase): Promise<Case> {
  const minor = isAboutMinor(report);
  const reason = report.evidence?.reason;
  return changeCase(tx, earlier.id, {
    kind: 'report',
    other_id: earlier.other_id ?? report.otherId,
    evidence: { ...earlier.evidence, reason: minor ? reason : (earlier.evidence.reason ?? reason) },
    suspends: earlier.suspends ?? report.suspends,
    score: 1,
    ...(minor && { suspected_minor: true, alert_at: earlier.alert_at ?? alertTime(tx) }),
  });
}

/** A bottle has one open case, so a report takes over its flag, from a shared case if need be. */
async function caseForReport(
  tx: Tx,
  subjectId: string,
  { bottleId, conversationId }: Evidence,
): Promise<Case | undefined> {
  const reported = await findOpenCase(tx, subjectId, 'report', { bottleId, conversationId });
  if (reported || !bottleId) return reported;

  const flags =
    (await findOpenCase(tx, subjectId, 'flag', { bottleId })) ??
    (await findOpenCase(tx, subjectId, 'flag', { laterTexts: [{ bottleId }] }));
  if (!flags || isDistress(flags)) return undefined;
  const texts = textsOf(flags.evidence);
  const others = texts.filter((text) => text.bottleId !== bottleId);
  if (others.length === 0) return flags;

  await changeCase(tx, flags.id, { evidence: withTexts(flags.evidence, others) });
  return insertCase(tx, {
    kind: 'flag',
    subjectId,
    suspectedMinor: flags.suspected_minor,
    evidence: { ...texts.find((text) => text.bottleId === bottleId), rule: flags.evidence.rule },
  });
}

function findOpenCase(
  { db }: Scope,
  subjectId: string,
  kind: CaseKind,
  about: Evidence,
): Promise<Case | undefined> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('subject_id', '=', subjectId)
    .where('state', '=', 'open')
    .where('kind', '=', kind)
    .where('evidence', '@>', about)
    .orderBy('urgency')
    .executeTakeFirst();
}

function isAboutMinor({ suspectedMinor, suspends }: NewCase): boolean {
  return suspectedMinor === true || suspends === 'age_check';
}

function alertTime({ now }: Scope): Date {
  return new Date(now.getTime() + ALERT_DELAY_MS);
}

/** What is still to be decided of a case that is being settled in part. */
type Remainder = Pick<Case, 'kind' | 'evidence' | 'suspected_minor' | 'suspends'>;

/** Opens a case for the remainder, with the same evidence and the same place in the queue. */
export async function openFollowUp(tx: Tx, settled: Case, remainder: Remainder): Promise<string> {
  const { subject_id, other_id, conversation_id, created_at, alert_at } = settled;
  // Reports that came while the case was escalated have opened one already.
  const { bottleId, conversationId } = settled.evidence;
  const newer =
    settled.state === 'escalated' &&
    (await findOpenCase(tx, subject_id, 'report', { bottleId, conversationId }));
  if (newer) return (await changeCase(tx, newer.id, {})).id;

  const { id } = await tx.db
    .insertInto('cases')
    .values({
      ...remainder,
      subject_id,
      other_id,
      conversation_id,
      created_at,
      alert_at: remainder.suspected_minor ? alert_at : null,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await copyEvidence(tx, settled.id, id);
  return id;
}

export function findCase({ db }: Scope, caseId: string): Promise<Case | undefined> {
  return db.selectFrom('cases').selectAll().where('id', '=', caseId).executeTakeFirst();
}

export async function readCase(scope: Scope, caseId: string): Promise<Case> {
  const found = await findCase(scope, caseId);
  if (!found) throw notFound();
  return found;
}

/** The open and escalated cases on any account that this person has had, most urgent first. */
export function unsettledCases({ db }: Scope, memberId: string): Promise<Case[]> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('subject_id', 'in', accountsOf(memberId))
    .where('state', 'in', UNSETTLED)
    .orderBy('urgency')
    .execute();
}

export async function settleCase(
  tx: Tx,
  caseId: string,
  state: 'actioned' | 'dismissed',
  note: string | null = null,
): Promise<void> {
  await changeCase(tx, caseId, { state, note, alert_at: null });
  await tx.db.deleteFrom('case_identities').where('case_id', '=', caseId).execute();
}

/** Puts a settled case back where it was before its decision, and gives it as it is now. */
export async function reopenCase(tx: Tx, { id, escalation }: Case): Promise<Case> {
  const state = escalation ? 'escalated' : 'open';
  const reopened = await changeCase(tx, id, { state, note: null });
  if (reopened.suspected_minor) await keepIdentity(tx, reopened);
  return reopened;
}

type Removed = Pick<Case, 'removed_bottles' | 'removed_bio'>;

export async function recordRemoved(tx: Tx, caseId: string, removed: Removed): Promise<void> {
  await changeCase(tx, caseId, removed);
}

export type AgeCheckChange = Partial<Pick<Case, 'state' | 'escalation' | 'note'>>;

/** Makes a case justify a suspension for an age check. */
export async function markAgeCheck(tx: Tx, found: Case, change: AgeCheckChange): Promise<void> {
  await changeCase(tx, found.id, {
    suspected_minor: true,
    suspends: 'age_check',
    alert_at: null,
    ...change,
  });
  await keepIdentity(tx, found);
}

/** Makes open pages of a case stale, after something was added to it in another table. */
export async function markChanged(tx: Tx, caseId: string): Promise<void> {
  await changeCase(tx, caseId, {});
}

/** Every change is counted, so that a page opened before it can't decide the case. */
function changeCase(
  { db }: Tx,
  caseId: string,
  change: Updateable<Tables['cases']>,
): Promise<Case> {
  return db
    .updateTable('cases')
    .set({ ...change, revision: sql`revision + 1` })
    .where('id', '=', caseId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Once any alert is due, takes all that wait, so that a burst makes one mail. */
export async function takeDueAlerts({ db, now }: Tx): Promise<Pick<Case, 'suspected_minor'>[]> {
  const { rows } = await sql<Pick<Case, 'suspected_minor'>>`
    update cases set alert_at = null
    where id = any(array(
      select id from cases
      where alert_at is not null and (select min(alert_at) from cases) <= ${now}
      order by alert_at for no key update
    ))
    returning suspected_minor`.execute(db);
  return rows;
}
