import type { Scope, Tx } from '../context/transaction';
import { accountsOf } from '../members/former-accounts';
import { notFound } from '../platform/errors';
import { keepConversation, keepIdentity } from './evidence';
import { UNSETTLED, type Case, type CaseKind, type Escalation, type Evidence } from './tables';

export interface NewCase {
  kind: CaseKind;
  subjectId: string;
  /** The reporter. A case about a conversation finds the partner by itself. */
  otherId?: string;
  evidence?: Evidence;
  suspectedMinor?: boolean;
  /** From 0 to 1: ranks cases of one kind. */
  score?: number;
}

/** Puts something in the moderators' queue, with what they will need to decide it. */
export async function openCase(tx: Tx, newCase: NewCase): Promise<string> {
  const opened = await tx.db
    .insertInto('cases')
    .values({
      kind: newCase.kind,
      subject_id: newCase.subjectId,
      other_id: newCase.otherId,
      evidence: newCase.evidence ?? {},
      suspected_minor: newCase.suspectedMinor,
      suspends: suspensionFor(newCase),
      score: newCase.score,
      created_at: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await keepConversation(tx, opened);
  if (opened.suspected_minor) await keepIdentity(tx, opened);
  return opened.id;
}

export function readCase({ db }: Scope, caseId: string): Promise<Case> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow(notFound);
}

/** The unsettled cases that justify a suspension, on any account that this person has had. */
export async function suspendingCases(
  scope: Scope,
  memberId: string,
): Promise<(Pick<Case, 'id' | 'kind'> & { suspends: NonNullable<Case['suspends']> })[]> {
  return scope.db
    .selectFrom('cases')
    .select(['id', 'kind', 'suspends'])
    .where('subject_id', 'in', await accountsOf(scope, memberId))
    .where('state', 'in', UNSETTLED)
    .where('suspends', 'is not', null)
    .$narrowType<{ suspends: NonNullable<Case['suspends']> }>()
    .orderBy('urgency')
    .execute();
}

export async function settleCase(
  { db }: Tx,
  caseId: string,
  state: 'actioned' | 'dismissed',
  note: string | null = null,
): Promise<void> {
  await db.updateTable('cases').set({ state, note }).where('id', '=', caseId).execute();
  await db.deleteFrom('case_identities').where('case_id', '=', caseId).execute();
}

export async function escalateCase(tx: Tx, found: Case, escalation: Escalation): Promise<void> {
  await tx.db
    .updateTable('cases')
    .set({ state: 'escalated', suspected_minor: true, suspends: 'age_check', escalation })
    .where('id', '=', found.id)
    .execute();
  await keepIdentity(tx, found);
}

/** A text that only hints at a minor goes to the top of the queue, but suspends nobody. */
function suspensionFor({ kind, evidence }: NewCase): Case['suspends'] {
  if (kind === 'age' || evidence?.reason === 'minor') return 'age_check';
  return kind === 'low_trust' ? 'low_trust' : null;
}
