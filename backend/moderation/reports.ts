import { REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import type { ReportRequest } from '@bottle/protocol/reports';
import { openCase } from '../cases/cases';
import { keepIdentity } from '../cases/evidence';
import type { Evidence } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { closeConversation } from '../conversations/closing';
import { ownConversation, type Participant } from '../conversations/sides';
import { isReportable } from '../conversations/views';
import { block } from '../members/blocks';
import { currentAccountOf } from '../members/former-accounts';
import { lockWithPartners } from '../members/locks';
import { sanction } from '../members/sanctions';
import { lockBottlesOf } from '../ocean/availability';
import { endHold, readFind } from '../ocean/holds';
import { Refusal } from '../platform/errors';

/** A conversation or a bottle that its reporter has been shown. */
interface Reportable {
  targetId: string;
  /** Ends the reporter's part in it, or refuses. Both members are locked by then. */
  leave(): Promise<{ evidence: Evidence; revealed?: boolean }>;
}

/** Files a report and gives its id, the first one's if this is a repeat. */
export async function fileReport(
  tx: Tx,
  reporterId: string,
  request: ReportRequest,
): Promise<string> {
  const { conversationId, bottleId, reason } = request;
  // Asked before anything else, because a bottle goes with its author's account.
  const earlier = await earlierReport(tx, reporterId, request);
  if (earlier) return earlier;

  const { targetId, leave } = conversationId
    ? await sharedConversation(tx, { conversationId, memberId: reporterId })
    : await foundBottle(tx, reporterId, bottleId ?? '');
  const accountId = await currentAccountOf(tx, targetId);
  await lockWithPartners(tx, [reporterId, targetId, accountId]);
  const racing = await earlierReport(tx, reporterId, request);
  if (racing) return racing;

  const { evidence, revealed } = await leave();
  const caseId = await openCase(tx, {
    kind: 'report',
    subjectId: targetId,
    otherId: reporterId,
    suspectedMinor: reason === 'minor',
    evidence: { ...evidence, reason },
  });
  if (revealed) await keepIdentity(tx, { id: caseId, subject_id: targetId, evidence });
  const { id } = await tx.db
    .insertInto('reports')
    .values({
      case_id: caseId,
      reporter_id: reporterId,
      target_id: targetId,
      conversation_id: conversationId,
      bottle_id: bottleId,
      reason,
      text: request.text ?? '',
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  if (request.block) await block(tx, reporterId, accountId);
  if (reason === 'minor') {
    await sanction(tx, accountId, 'suspended', {
      reason: 'age_check',
      note: null,
      automatic: true,
    });
  }
  return id;
}

async function earlierReport(
  { db }: Scope,
  reporterId: string,
  { conversationId, bottleId }: ReportRequest,
): Promise<string | undefined> {
  const report = await db
    .selectFrom('reports')
    .select('id')
    .where('reporter_id', '=', reporterId)
    .where(
      conversationId ? 'conversation_id' : 'bottle_id',
      '=',
      conversationId ?? bottleId ?? null,
    )
    .executeTakeFirst();
  return report?.id;
}

async function sharedConversation(tx: Tx, participant: Participant): Promise<Reportable> {
  const before = await ownConversation(tx, participant);
  return {
    targetId: before[`user_${before.theirs}`],
    async leave() {
      await closeConversation(tx, { ...participant, reason: 'reported' });
      const closed = await ownConversation(tx, participant);
      if (!isReportable(closed, tx.now)) {
        const message = `A conversation can be reported for ${REPORT_WINDOW_DAYS} days after it closes.`;
        throw new Refusal('not_found', message, { cause: 'too_late' });
      }
      return { evidence: { conversationId: closed.id }, revealed: closed.revealed_at !== null };
    },
  };
}

async function foundBottle(tx: Tx, finderId: string, bottleId: string): Promise<Reportable> {
  const { authorId, text } = await readFind(tx, { bottleId, finderId });
  return {
    targetId: authorId,
    async leave() {
      await lockBottlesOf(tx, [finderId, authorId]);
      await endHold(tx, { bottleId, finderId }, 'reported');
      // The finder's other devices are still showing it.
      tx.tell(finderId, { type: 'me.changed' });
      return { evidence: { source: 'bottle', text, bottleId } };
    },
  };
}
