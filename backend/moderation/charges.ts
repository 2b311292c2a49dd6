import { TRUST } from '@bottle/protocol/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Case } from '../cases/tables';
import type { Scope, Tx } from '../context/transaction';
import { accountsOf } from '../members/mailboxes';
import { chargedText } from '../trust/charged-text';
import { rewardClearedWeeks } from '../trust/clean-weeks';
import { caseKey, overturnKey } from '../trust/event-keys';
import { changeTrust, type TrustChange } from '../trust/score';

// What deciding a case does to its subject's trust. The form shows it before the decision applies it.

export type Charge = Omit<TrustChange, 'memberId'>;

/** What upholding a case costs. A bottle, a conversation or a flagged text is paid for once. */
export async function chargeFor(scope: Scope, found: Case): Promise<Charge | null> {
  const eventKey = caseKey(found.id);
  if (found.kind === 'report' && !(await wasUpheldBefore(scope, found))) {
    // It names no text, which would point to the reporter.
    return { delta: TRUST.confirmedReport, reason: 'confirmed_report', eventKey };
  }
  if (found.kind === 'flag' && (await hasUnchargedText(scope, found))) {
    const text = chargedText(found.evidence);
    return { delta: TRUST.rejection, reason: 'confirmed_flag', text, eventKey };
  }
  return null;
}

/** What clearing a case gives back: a rejection's cost, or what upholding the case once took. */
export async function refundFor({ db }: Scope, found: Case): Promise<Charge | null> {
  const { eventKey } = found.evidence;
  if (eventKey) {
    return {
      delta: -TRUST.rejection,
      reason: 'rejection_overturned',
      text: chargedText(found.evidence),
      eventKey: overturnKey(eventKey),
    };
  }
  const key = caseKey(found.id);
  const changes = await db
    .selectFrom('trust_changes')
    .select('delta')
    .where('user_id', 'in', accountsOf(found.subject_id))
    .where('event_key', 'in', [key, overturnKey(key)])
    .execute();
  const owed = -changes.reduce((sum, { delta }) => sum + delta, 0);
  return owed > 0 ? { delta: owed, reason: 'decision_reversed', eventKey: overturnKey(key) } : null;
}

/** True if there was something to give back. */
export async function refund(tx: Tx, found: Case, memberId: string): Promise<boolean> {
  const due = await refundFor(tx, found);
  if (!due || !(await changeTrust(tx, { ...due, memberId }))) return false;
  await rewardClearedWeeks(tx, memberId, due.eventKey);
  return true;
}

async function wasUpheldBefore(
  { db }: Scope,
  { id, subject_id, evidence }: Case,
): Promise<boolean> {
  const { conversationId, bottleId } = evidence;
  const upheld = await db
    .selectFrom('reports')
    .select('id')
    .where('target_id', '=', subject_id)
    .where(
      conversationId ? 'conversation_id' : 'bottle_id',
      '=',
      conversationId ?? bottleId ?? null,
    )
    .where('state', '=', 'actioned')
    .where('case_id', 'is distinct from', id)
    .executeTakeFirst();
  return upheld !== undefined;
}

async function hasUnchargedText({ db }: Scope, { id, subject_id }: Case): Promise<boolean> {
  const flaggedIn = (cases: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select lower(regexp_replace(text, '[[:space:]]+', ' ', 'g'))
    from cases, lateral (
      select evidence ->> 'text' as text
      union all select text from case_messages where case_id = cases.id and flagged
    ) as texts
    where ${cases}`;
  const upheld = sql`subject_id = ${subject_id} and kind = 'flag' and state = 'actioned' and id <> ${id}`;
  const { rows } =
    await sql`${flaggedIn(sql`id = ${id}`)} except ${flaggedIn(upheld)} limit 1`.execute(db);
  return rows.length > 0;
}
