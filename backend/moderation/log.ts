import type { Scope } from '../context/transaction';
import type { Row } from '../database/tables';
import { CASE_ACTIONS, MEMBER_ACTIONS, type LogAction } from './tables';

export interface LogEntry {
  moderator: string;
  action: LogAction;
  memberId: string;
  caseId?: string;
  /** The last day of Premium that was granted. */
  until?: string;
  /** The same for a form that is sent twice. */
  formKey?: string;
}

export async function logAction({ db, now }: Scope, entry: LogEntry): Promise<void> {
  const { moderator, action, memberId, caseId, until, formKey } = entry;
  await db
    .insertInto('moderation_log')
    .values({
      moderator,
      action,
      member_id: memberId,
      case_id: caseId,
      until,
      form_key: formKey,
      created_at: now,
    })
    .execute();
}

/** The latest decision on a case or about a member. It outlives the case. */
export function latestDecision(
  { db }: Scope,
  about: 'case_id' | 'member_id',
  id: string,
): Promise<Row<'moderation_log'> | undefined> {
  return db
    .selectFrom('moderation_log')
    .selectAll()
    .where(about, '=', id)
    .where('action', 'in', [...CASE_ACTIONS, ...MEMBER_ACTIONS])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
