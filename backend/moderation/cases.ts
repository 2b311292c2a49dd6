import type { Tx } from '../database/transaction';
import type { CaseKind } from './tables';

export interface NewCase {
  kind: CaseKind;
  subjectId: string;
  evidence?: object;
  suspectedMinor?: boolean;
  /** From 0 to 1: ranks cases of one kind. */
  score?: number;
}

/** Puts something in the moderators' queue. */
export async function openCase(tx: Tx, newCase: NewCase): Promise<string> {
  const { id } = await tx.db
    .insertInto('cases')
    .values({
      kind: newCase.kind,
      subject_id: newCase.subjectId,
      evidence: newCase.evidence ?? {},
      suspected_minor: newCase.suspectedMinor,
      score: newCase.score,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
