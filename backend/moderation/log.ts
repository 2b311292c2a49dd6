import { STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import { sql } from 'kysely';
import { UNSETTLED, type Case } from '../cases/tables';
import type { Scope } from '../context/transaction';
import { accountsOf } from '../members/mailboxes';
import type { Standing } from '../members/standing';
import { CLEARING } from './actions';
import {
  CASE_ACTIONS,
  MEMBER_ACTIONS,
  SETTLED_ALONG,
  type LogAction,
  type LogLine,
} from './tables';

/** In SQL: the case of the row `line` of the log hasn't been reversed or cleared since. */
const STILL_STANDS = sql<boolean>`not exists (
  select from moderation_log later
  where later.case_id = line.case_id and later.id > line.id
    and later.action = any(${['reverse', ...CLEARING]}::text[])
)`;

interface LogEntry {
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

/** The latest decision on a case, or about any of a person's accounts. It outlives the case. */
export function latestDecision(
  { db }: Scope,
  about: { caseId: string } | { memberId: string },
  actions: readonly LogAction[] = [...CASE_ACTIONS, ...MEMBER_ACTIONS, ...SETTLED_ALONG],
): Promise<LogLine | undefined> {
  return db
    .selectFrom('moderation_log')
    .selectAll()
    .where((line) =>
      'caseId' in about
        ? line('case_id', '=', about.caseId)
        : line('member_id', 'in', accountsOf(about.memberId)),
    )
    .where('action', 'in', actions)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * The other cases that a ban or a ruling of bad faith settled, unless they have been decided again.
 * Their lines in the log bear the same moderator and instant as the decision's.
 */
export function casesSettledBy({ db }: Scope, decision: LogLine): Promise<Case[]> {
  return db
    .selectFrom('moderation_log as line')
    .innerJoin('cases', 'cases.id', 'line.case_id')
    .selectAll('cases')
    .where('cases.state', 'not in', UNSETTLED)
    .where('line.created_at', '=', decision.created_at)
    .where('line.moderator', '=', decision.moderator)
    .where(
      'line.action',
      '=',
      decision.action === 'ban' ? 'settled_by_ban' : 'settled_by_bad_faith',
    )
    .where(STILL_STANDS)
    .execute();
}

/** The suspension or ban that the log still holds against a person, if any. A ban comes first. */
export async function loggedSanction(
  scope: Scope,
  memberId: string,
): Promise<Standing | undefined> {
  const { rows } = await sql<{ action: LogAction; caseId: string | null; note: string | null }>`
    select action, case_id as "caseId", note
    from moderation_log line left join cases on cases.id = case_id
    where member_id in ${accountsOf(memberId)} and action in ('suspend', 'ban')
      and ${STILL_STANDS}
      -- A suspension lapsed if its member deleted the account, and stayed away for long enough.
      and (action = 'ban' or exists (
        select from users former, users current where former.id = member_id and current.id = ${memberId}
          and (former.deleted_at is null
            or current.created_at < former.deleted_at + ${sql.lit(STANDING_KEPT_DAYS)} * interval '1 day')
      ))
      and not exists (
        select from moderation_log
        where member_id in ${accountsOf(memberId)} and id > line.id
          and action = 'reinstate' and case_id is null
      )
    order by action = 'ban' desc, line.id desc
    limit 1`.execute(scope.db);
  if (!rows[0]) return undefined;

  const { action, caseId, note } = rows[0];
  return {
    status: action === 'ban' ? 'banned' : 'suspended',
    sanction: { reason: 'rules', note, automatic: false, caseId: caseId ?? undefined },
  };
}
