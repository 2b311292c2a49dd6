import type { Scope, Tx } from '../database/transaction';
import { notFound } from '../server/errors';
import { keepConversation, keepIdentity } from './evidence';
import type { Case, CaseKind, Evidence } from './tables';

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

/** A text that only hints at a minor goes to the top of the queue, but suspends nobody. */
function suspensionFor({ kind, evidence }: NewCase): Case['suspends'] {
  if (kind === 'age' || evidence?.reason === 'minor') return 'age_check';
  return kind === 'low_trust' ? 'low_trust' : null;
}
