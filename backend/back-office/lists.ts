import type { SelectQueryBuilder } from 'kysely';
import type { Case } from '../cases/tables';
import type { Scope } from '../context/transaction';
import type { Tables } from '../database/tables';
import { accountsOf } from '../members/mailboxes';
import type { LogLine } from '../moderation/tables';
import { readPage, type Paged } from './paging';

const PAGE_SIZE = 50;

export type QueueState = 'open' | 'escalated';

export interface Queue extends Paged<Case> {
  total: number;
}

export async function readQueue(scope: Scope, state: QueueState, page: number): Promise<Queue> {
  const { total } = await scope.db
    .selectFrom('cases')
    .where('state', '=', state)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { ...(await readPage(byHarm(scope, state), page, PAGE_SIZE)), total };
}

/** By `urgency`, a generated column. Within one, the surest finding, then the longest wait. */
export function byHarm(
  { db }: Scope,
  state: QueueState,
): SelectQueryBuilder<Tables, 'cases', Case> {
  return db
    .selectFrom('cases')
    .where('state', '=', state)
    .selectAll()
    .orderBy('urgency')
    .orderBy('score', 'desc')
    .orderBy('created_at')
    .orderBy('id');
}

/** Newest first: the whole log, or the part about one case or one person's accounts. */
export function readLog(
  { db }: Scope,
  page: number,
  about: { caseId?: string; memberId?: string } = {},
): Promise<Paged<LogLine>> {
  let lines = db.selectFrom('moderation_log').selectAll().orderBy('id', 'desc');
  if (about.caseId) lines = lines.where('case_id', '=', about.caseId);
  if (about.memberId) lines = lines.where('member_id', 'in', accountsOf(about.memberId));
  return readPage(lines, page, PAGE_SIZE);
}
