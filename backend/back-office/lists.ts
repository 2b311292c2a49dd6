import type { Case } from '../cases/tables';
import type { Scope } from '../context/transaction';
import type { Row } from '../database/tables';
import { readPage, type Paged } from './paging';

const PAGE_SIZE = 50;

export type QueueState = 'open' | 'escalated';

export interface Queue extends Paged<Case> {
  total: number;
}

/** Suspected minors first. Within one urgency, the surest finding, then the longest wait. */
export async function readQueue({ db }: Scope, state: QueueState, page: number): Promise<Queue> {
  const waiting = db.selectFrom('cases').where('state', '=', state);
  const { total } = await waiting
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const ordered = waiting
    .selectAll()
    .orderBy('urgency')
    .orderBy('score', 'desc')
    .orderBy('created_at')
    .orderBy('id');
  return { ...(await readPage(ordered, page, PAGE_SIZE)), total };
}

export type LogLine = Row<'moderation_log'>;

/** Newest first: the whole log, or the part about one case or one person's accounts. */
export function readLog(
  { db }: Scope,
  page: number,
  about: { caseId?: string; memberIds?: string[] } = {},
): Promise<Paged<LogLine>> {
  let lines = db.selectFrom('moderation_log').selectAll().orderBy('id', 'desc');
  if (about.caseId) lines = lines.where('case_id', '=', about.caseId);
  if (about.memberIds) lines = lines.where('member_id', 'in', about.memberIds);
  return readPage(lines, page, PAGE_SIZE);
}
