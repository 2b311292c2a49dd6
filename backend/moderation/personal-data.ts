import type { ModerationExport } from '@bottle/protocol/trust';
import type { Scope, Tx } from '../database/transaction';
import { copyReportedMessages } from './evidence';
import { UNSETTLED } from './tables';
import { listTrustChanges } from './trust';
import { listWarnings } from './warnings';

/**
 * Erases what moderation holds about a deleted member, except what an unsettled case needs.
 * Settling that case calls this again.
 */
export async function eraseModerationData(tx: Tx, memberId: string): Promise<void> {
  const { db } = tx;
  const settledAboutOthers = db
    .selectFrom('cases')
    .select('id')
    .where('state', 'not in', UNSETTLED)
    .where('other_id', '=', memberId);

  await db.deleteFrom('trust_changes').where('user_id', '=', memberId).execute();
  await db.deleteFrom('warnings').where('user_id', '=', memberId).execute();
  await db
    .deleteFrom('cases')
    .where('subject_id', '=', memberId)
    .where('state', 'not in', UNSETTLED)
    .execute();
  await copyReportedMessages(tx, settledAboutOthers);
  await db
    .deleteFrom('case_messages')
    .where('case_id', 'in', settledAboutOthers)
    .where('by_subject', '=', false)
    .execute();
  await db
    .deleteFrom('reports')
    .where('reporter_id', '=', memberId)
    .where((report) => report('case_id', 'is', null).or('case_id', 'in', settledAboutOthers))
    .execute();
  await db
    .updateTable('reports')
    .set({ text: '' })
    .where('target_id', '=', memberId)
    .where('case_id', 'is', null)
    .execute();
}

/** Reports against the member are left out: even their dates would point to who made them. */
export async function exportModerationData(
  scope: Scope,
  memberId: string,
): Promise<ModerationExport> {
  const reports = await scope.db
    .selectFrom('reports')
    .select(['reason', 'text', 'state', 'created_at'])
    .where('reporter_id', '=', memberId)
    .orderBy('created_at')
    .execute();
  const rejections = await scope.db
    .selectFrom('cases')
    .select(['evidence', 'created_at'])
    .where('subject_id', '=', memberId)
    .where('kind', '=', 'rejection')
    .orderBy('created_at')
    .execute();

  return {
    trustChanges: await listTrustChanges(scope, memberId),
    warnings: await listWarnings(scope, memberId, 'all'),
    reports: reports.map(({ created_at, ...report }) => ({
      ...report,
      createdAt: created_at.toISOString(),
    })),
    rejectedTexts: rejections.map(({ evidence: { text = '', rule = '' }, created_at }) => ({
      text,
      rule,
      createdAt: created_at.toISOString(),
    })),
  };
}
