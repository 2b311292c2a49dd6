import { sql, type Updateable } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Tables } from '../database/tables';
import { accountsOf } from '../members/mailboxes';
import { notFound } from '../platform/errors';
import { copyEvidence, keepConversation, keepIdentity } from './evidence';
import { UNSETTLED, type Case, type CaseKind, type Evidence } from './tables';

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
 * Puts something in the moderators' queue, with what they will need to decide it, or adds it to the
 * open case on the same matter. The subject must be locked.
 */
export async function openCase(tx: Tx, newCase: NewCase): Promise<string> {
  const { kind, subjectId, otherId, evidence = {}, suspends, score } = newCase;
  const alertAt = new Date(tx.now.getTime() + ALERT_DELAY_MS);
  const minor = newCase.suspectedMinor || suspends === 'age_check';
  const earlier = await openCaseOnSameMatter(tx, newCase);

  const opened = earlier
    ? await changeCase(tx, earlier.id, {
        kind,
        other_id: earlier.other_id ?? otherId,
        evidence: {
          ...earlier.evidence,
          reason: minor ? evidence.reason : (earlier.evidence.reason ?? evidence.reason),
        },
        suspends: earlier.suspends ?? suspends,
        score: Math.max(earlier.score, score ?? 1),
        ...(minor && { suspected_minor: true, alert_at: earlier.alert_at ?? alertAt }),
      })
    : await tx.db
        .insertInto('cases')
        .values({
          kind,
          subject_id: subjectId,
          other_id: otherId,
          evidence,
          suspends,
          score,
          ...(minor && { suspected_minor: true, alert_at: alertAt }),
          created_at: tx.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();

  if (!earlier || kind === 'flag') await keepConversation(tx, opened);
  if (opened.suspected_minor) await keepIdentity(tx, opened);
  return opened.id;
}

/** Reports and a flag share a bottle's case. In a conversation reports share one, and flags one a rule. */
async function openCaseOnSameMatter(
  { db }: Scope,
  { kind, subjectId, evidence = {} }: NewCase,
): Promise<Case | undefined> {
  const { bottleId, conversationId, rule } = evidence;
  if ((kind !== 'report' && kind !== 'flag') || !(bottleId ?? conversationId)) return undefined;
  return db
    .selectFrom('cases')
    .selectAll()
    .where('subject_id', '=', subjectId)
    .where('state', '=', 'open')
    .where('kind', 'in', bottleId ? ['report', 'flag'] : [kind])
    .where('evidence', '@>', bottleId ? { bottleId } : { conversationId, rule })
    .orderBy('urgency')
    .executeTakeFirst();
}

/** An open case, with the same evidence, for the reports that settling this one left undecided. */
export async function openFollowUp(
  tx: Tx,
  settled: Case,
  reason: Evidence['reason'],
): Promise<string> {
  const { kind, subject_id, other_id, conversation_id, evidence, created_at } = settled;
  const earlier = await openCaseOnSameMatter(tx, { kind, subjectId: subject_id, evidence });
  if (earlier && earlier.id !== settled.id) return (await changeCase(tx, earlier.id, {})).id;

  const { id } = await tx.db
    .insertInto('cases')
    .values({
      kind,
      subject_id,
      other_id,
      conversation_id,
      evidence: { ...evidence, reason },
      created_at,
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

/** Once any alert is due, takes all that wait, so that a burst makes one mail. Gives their number. */
export async function takeDueAlerts({ db, now }: Tx): Promise<number> {
  const { rows } = await sql`
    update cases set alert_at = null
    where id = any(array(
      select id from cases
      where alert_at is not null and (select min(alert_at) from cases) <= ${now}
      order by alert_at for no key update
    ))
    returning id`.execute(db);
  return rows.length;
}
