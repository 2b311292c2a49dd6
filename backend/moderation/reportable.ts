import { REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import type { ReportRequest } from '@bottle/protocol/reports';
import type { Evidence } from '../cases/tables';
import type { Tx } from '../context/transaction';
import { closeConversation } from '../conversations/closing';
import { conversationOpenedFrom } from '../conversations/opening';
import { ownConversation, type Participant } from '../conversations/sides';
import { isReportable } from '../conversations/views';
import { lockBottlesOf } from '../ocean/availability';
import { markReported, readFind, type Hold } from '../ocean/holds';
import { daysAfter } from '../platform/calendar';

/** A conversation or a bottle that its reporter has been shown. */
interface Reportable {
  targetId: string;
  evidence: Evidence;
  inTime: boolean;
  revealed?: boolean;
  /** Ends the reporter's part in it, if they still have one. Both members must be locked. */
  leave(): Promise<void>;
}

export function readReportable(
  tx: Tx,
  reporterId: string,
  { conversationId, bottleId }: ReportRequest,
): Promise<Reportable> {
  return conversationId
    ? sharedConversation(tx, { conversationId, memberId: reporterId })
    : foundBottle(tx, { bottleId: bottleId ?? '', finderId: reporterId });
}

async function sharedConversation(tx: Tx, participant: Participant): Promise<Reportable> {
  const row = await ownConversation(tx, participant);
  return {
    targetId: row[`user_${row.theirs}`],
    evidence: { conversationId: row.id },
    inTime: isReportable(row, tx.now),
    revealed: row.revealed_at !== null,
    leave: () => closeConversation(tx, { ...participant, reason: 'reported' }),
  };
}

async function foundBottle(tx: Tx, hold: Hold): Promise<Reportable> {
  const { bottleId, finderId } = hold;
  const { authorId, text, foundAt } = await readFind(tx, hold);
  return {
    targetId: authorId,
    evidence: { source: 'bottle', text, bottleId },
    inTime: tx.now < daysAfter(foundAt, REPORT_WINDOW_DAYS),
    async leave() {
      const conversationId = await conversationOpenedFrom(tx, { bottleId, finderId });
      if (conversationId)
        await closeConversation(tx, { conversationId, memberId: finderId, reason: 'reported' });
      await lockBottlesOf(tx, [finderId, authorId]);
      await markReported(tx, hold);
    },
  };
}
