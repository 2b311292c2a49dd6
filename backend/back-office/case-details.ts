import type { TrustEntry } from '@bottle/protocol/trust';
import { readCase } from '../cases/cases';
import {
  caseMessages,
  flaggedConversations,
  keepIdentity,
  type CaseMessage,
} from '../cases/evidence';
import { rejectedMessagesOf, type RejectedMessage } from '../cases/rejected-messages';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { actionsOn } from '../moderation/actions';
import { openReportsBy, reportersOf, reportsOf } from '../moderation/case-reports';
import { chargeFor, type Charge } from '../moderation/charges';
import { logAction } from '../moderation/log';
import type { LogAction, LogLine, Report } from '../moderation/tables';
import { removableBottleOf } from '../moderation/take-down';
import { notFound } from '../platform/errors';
import { readTrust, trustChangedBy } from '../trust/score';
import { readCasePictures, type CasePicture } from '../verification/case-pictures';
import { readLog } from './lists';
import { emailOf, readMemberRecord, type MemberRecord } from './members';
import { readPage, type Paged } from './paging';

const MESSAGES_A_PAGE = 200;

/** A case with everything needed to decide it. */
export interface CaseDetails {
  found: Case;
  reports: Report[];
  subject: MemberRecord;
  /** By the account that made the report. */
  reporters: Map<string, MemberRecord>;
  identity?: Row<'case_identities'>;
  pictures: CasePicture[];
  /** Pages count back from the latest message, and each reads oldest first. */
  messages: Paged<CaseMessage>;
  rejected: RejectedMessage[];
  /** The lines around a case's flags, by conversation. */
  flagged: CaseMessage[][];
  /** How many open reports its reporters have in other cases. */
  otherReports: number;
  /** What its decision did to each account's trust. */
  trustChanged: Map<string, number>;
  /** What upholding the case would cost the member. */
  charge: Charge | null;

  /** The member wrote the reported conversation's bottle, which could drift again. */
  canRemoveBottle: boolean;
  /** What led to a suspension for low trust. */
  trustChanges?: TrustEntry[];
  log: LogLine[];
  now: Date;
}

export interface CaseFileContents extends CaseDetails {
  otherEmail: string | null;
}

// A moderator sees a conversation or a face only through these two functions, which log it first.

export async function viewCase(
  tx: Tx,
  moderator: string,
  caseId: string,
  page: number,
): Promise<CaseDetails> {
  const found = await readCase(tx, caseId);
  return assemble(tx, { moderator, found, page, size: MESSAGES_A_PAGE });
}

/** Holds only the last message: `caseFileParts` reads them all, a few at a time. */
export async function downloadCase(
  tx: Tx,
  moderator: string,
  caseId: string,
): Promise<CaseFileContents> {
  const found = await readCase(tx, caseId);
  if (found.state !== 'escalated' && !actionsOn(found).includes('escalate')) throw notFound();

  await keepIdentity(tx, found);
  await logAction(tx, { moderator, action: 'download', caseId, memberId: found.subject_id });
  const details = await assemble(tx, { moderator, found, page: 1, size: 1 });
  return {
    ...details,
    messages: { ...details.messages, hasMore: false },
    otherEmail: found.other_id && (await emailOf(tx, found.other_id)),
  };
}

interface Viewing {
  moderator: string;
  found: Case;
  page: number;
  size: number;
}

async function assemble(tx: Tx, { moderator, found, page, size }: Viewing): Promise<CaseDetails> {
  const { db } = tx;
  const { id: caseId, subject_id: memberId } = found;
  const messages = await readPage(caseMessages(tx, found), page, size);
  const rejected = await rejectedMessagesOf(tx, found);
  const flagged = await flaggedConversations(tx, caseId);
  const pictures = await readCasePictures(tx, caseId);
  const identity = await db
    .selectFrom('case_identities')
    .selectAll()
    .where('case_id', '=', caseId)
    .executeTakeFirst();
  const reports = await reportsOf(tx, caseId);
  const reporters = new Map<string, MemberRecord>();
  for (const id of reportersOf(reports)) reporters.set(id, await readMemberRecord(tx, id));

  const seen = (action: LogAction): Promise<void> =>
    logAction(tx, { moderator, action, caseId, memberId });
  if (messages.items.length + rejected.length + flagged.length > 0) await seen('view_conversation');
  if (pictures.length > 0 || identity?.photo) await seen('view_face');

  return {
    found,
    reports,
    subject: await readMemberRecord(tx, memberId),
    reporters,
    identity,
    pictures,
    messages: { ...messages, items: messages.items.toReversed() },
    rejected,
    flagged,
    otherReports: (await openReportsBy(tx, reportersOf(reports))).filter(
      ({ case_id }) => case_id !== caseId,
    ).length,
    trustChanged: await trustChangedBy(tx, caseId),
    charge: await chargeFor(tx, found),

    canRemoveBottle: (await removableBottleOf(tx, found)) !== undefined,
    trustChanges: found.kind === 'low_trust' ? (await readTrust(tx, memberId)).changes : undefined,
    log: (await readLog(tx, 1, { caseId })).items,
    now: tx.now,
  };
}
