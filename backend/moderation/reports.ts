import { MAX_TEXT_BYTES, REPORT_WINDOW_DAYS } from '@bottle/protocol/limits';
import type { ReportRequest } from '@bottle/protocol/reports';
import { openCase } from '../cases/cases';
import { keepIdentity } from '../cases/evidence';
import type { Scope, Tx } from '../context/transaction';
import { closeConversation } from '../conversations/closing';
import { block } from '../members/blocks';
import { accountsOf, lockMailboxes } from '../members/mailboxes';
import { suspendForAgeCheck } from '../members/sanctions';
import { setBottleHidden } from '../ocean/availability';
import { zurichDay } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { invalidField } from './actions';
import { readReportable } from './reportable';
import type { Report } from './tables';

/** Anyone can find many bottles, so one member's reports of them suspend only so many authors. */
const SUSPENSIONS_A_DAY = 3;

/** Files a report and gives its id, the first one's if it repeats a reason. */
export async function fileReport(
  tx: Tx,
  reporterId: string,
  request: ReportRequest,
): Promise<string> {
  // A repeat is looked for first, because a bottle goes with its author's account.
  const targetId =
    (await earlierReport(tx, reporterId, request))?.target_id ??
    (await readReportable(tx, reporterId, request)).targetId;
  await lockMailboxes(tx, [reporterId, targetId]);

  const earlier = await earlierReport(tx, reporterId, request);
  if (earlier) await addWords(tx, earlier, request.text ?? '');
  const id = earlier?.id ?? (await fileNewReport(tx, reporterId, request));
  if (request.block) await blockAndLeave(tx, reporterId, targetId);
  return id;
}

async function fileNewReport(tx: Tx, reporterId: string, request: ReportRequest): Promise<string> {
  const { conversationId, bottleId, reason } = request;
  const { targetId, evidence, inTime, revealed, leave } = await readReportable(
    tx,
    reporterId,
    request,
  );
  if (!inTime) {
    const message = `This could be reported for ${REPORT_WINDOW_DAYS} days, and they are over.`;
    throw new Refusal('not_found', message, { cause: 'too_late' });
  }
  await leave();

  const suspectedMinor = reason === 'minor';
  const suspended =
    suspectedMinor && (!bottleId || (await maySuspendAuthor(tx, reporterId, targetId)));
  const caseId = await openCase(tx, {
    kind: 'report',
    subjectId: targetId,
    otherId: reporterId,
    suspectedMinor,
    suspends: suspended ? 'age_check' : null,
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
      suspended,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  if (suspended) await suspendForAgeCheck(tx, targetId);
  else if (suspectedMinor && bottleId) await setBottleHidden(tx, bottleId, true);
  return id;
}

function earlierReport(
  { db }: Scope,
  reporterId: string,
  { conversationId, bottleId, reason }: ReportRequest,
): Promise<Report | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('reporter_id', '=', reporterId)
    .where(
      conversationId ? 'conversation_id' : 'bottle_id',
      '=',
      conversationId ?? bottleId ?? null,
    )
    .where('reason', '=', reason)
    .executeTakeFirst();
}

/** A repeat opens no case, but whatever it says that is new is kept with the first. */
async function addWords({ db }: Tx, { id, text }: Report, words: string): Promise<void> {
  if (text.includes(words)) return;
  if (text.length > MAX_TEXT_BYTES) throw invalidField('text', 'This report has no room for more.');
  await db
    .updateTable('reports')
    .set({ text: `${text}\n\n${words}`.trim() })
    .where('id', '=', id)
    .execute();
}

async function maySuspendAuthor(
  { db, now }: Scope,
  reporterId: string,
  authorId: string,
): Promise<boolean> {
  const earlier = await db
    .selectFrom('reports')
    .select(['target_id', 'bad_faith'])
    .where('reporter_id', 'in', accountsOf(reporterId))
    .where((report) =>
      report('bad_faith', '=', true).or(
        report('suspended', '=', true)
          .and('bottle_id', 'is not', null)
          .and('created_at', '>=', zurichDay(now).start),
      ),
    )
    .execute();
  const authors = new Set([authorId, ...earlier.map(({ target_id }) => target_id)]);
  return authors.size <= SUSPENSIONS_A_DAY && !earlier.some(({ bad_faith }) => bad_faith);
}

/** The two may be talking again by now, over another bottle or under another account. */
async function blockAndLeave(tx: Tx, memberId: string, targetId: string): Promise<void> {
  const talking = await tx.db
    .selectFrom('active_members')
    .select('conversation_id as conversationId')
    .where('user_id', '=', memberId)
    .where('partner_id', 'in', accountsOf(targetId))
    .executeTakeFirst();
  if (talking) await closeConversation(tx, { ...talking, memberId, reason: 'reported' });
  await block(tx, memberId, targetId);
}
