import type { TrustEntry } from '@bottle/protocol/trust';
import { readCase } from '../cases/cases';
import { caseMessages, keepIdentity, type CaseMessage } from '../cases/evidence';
import type { Case } from '../cases/tables';
import type { Tx } from '../context/transaction';
import type { Row } from '../database/tables';
import { actionsOn } from '../moderation/actions';
import { logAction } from '../moderation/log';
import type { LogAction } from '../moderation/tables';
import { notFound } from '../platform/errors';
import { readTrust } from '../trust/score';
import { readCasePictures, type CasePicture } from '../verification/case-pictures';
import { readLog, type LogLine } from './lists';
import { emailOf, readMemberRecord, type MemberRecord } from './members';
import { readPage, type Paged } from './paging';

const MESSAGES_A_PAGE = 200;
const EVERY_MESSAGE = 2 ** 31;

/** A case with everything needed to decide it. */
export interface CaseDetails {
  found: Case;
  report?: Row<'reports'>;
  subject: MemberRecord;
  reporter?: MemberRecord;
  identity?: Row<'case_identities'>;
  pictures: CasePicture[];
  /** Pages count back from the latest message, and each reads oldest first. */
  messages: Paged<CaseMessage>;
  /** What led to a suspension for low trust. */
  trustChanges?: TrustEntry[];
  log: LogLine[];
  now: Date;
}

export interface CaseFileContents extends CaseDetails {
  otherEmail: string | null;
}

// These two are the only ways to a conversation or a face, and both log before they show.

export async function viewCase(
  tx: Tx,
  moderator: string,
  caseId: string,
  page: number,
): Promise<CaseDetails> {
  const found = await readCase(tx, caseId);
  return assemble(tx, { moderator, found, page, size: MESSAGES_A_PAGE });
}

export async function downloadCase(
  tx: Tx,
  moderator: string,
  caseId: string,
): Promise<CaseFileContents> {
  const found = await readCase(tx, caseId);
  if (found.state !== 'escalated' && !actionsOn(found).includes('escalate')) throw notFound();

  await keepIdentity(tx, found);
  await logAction(tx, { moderator, action: 'download', caseId, memberId: found.subject_id });
  return {
    ...(await assemble(tx, { moderator, found, page: 1, size: EVERY_MESSAGE })),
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
  const pictures = await readCasePictures(tx, caseId);
  const identity = await db
    .selectFrom('case_identities')
    .selectAll()
    .where('case_id', '=', caseId)
    .executeTakeFirst();
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('case_id', '=', caseId)
    .executeTakeFirst();

  const seen = (action: LogAction): Promise<void> =>
    logAction(tx, { moderator, action, caseId, memberId });
  if (messages.items.length > 0) await seen('view_conversation');
  if (pictures.length > 0 || identity?.photo) await seen('view_face');

  return {
    found,
    report,
    subject: await readMemberRecord(tx, memberId),
    reporter: report && (await readMemberRecord(tx, report.reporter_id)),
    identity,
    pictures,
    messages: { ...messages, items: messages.items.toReversed() },
    trustChanges: found.kind === 'low_trust' ? (await readTrust(tx, memberId)).changes : undefined,
    log: (await readLog(tx, 1, { caseId })).items,
    now: tx.now,
  };
}
