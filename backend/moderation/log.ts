import type { Scope } from '../context/transaction';
import type { LogAction } from './tables';

export interface LogEntry {
  moderator: string;
  action: LogAction;
  memberId: string;
  caseId?: string;
}

export async function logAction({ db, now }: Scope, entry: LogEntry): Promise<void> {
  const { moderator, action, memberId, caseId } = entry;
  await db
    .insertInto('moderation_log')
    .values({ moderator, action, member_id: memberId, case_id: caseId, created_at: now })
    .execute();
}
