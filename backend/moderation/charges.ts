import { TRUST } from '@bottle/protocol/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Case } from '../cases/tables';
import type { Scope } from '../context/transaction';
import { chargedText } from '../trust/charged-text';
import { caseKey, overturnKey } from '../trust/event-keys';
import type { TrustChange } from '../trust/score';

// What deciding a case does to its subject's trust. The form shows it before the decision applies it.

export type Charge = Omit<TrustChange, 'memberId'>;

/** What upholding a case costs. A bottle, a conversation or a flagged text is paid for once. */
export async function chargeFor(scope: Scope, found: Case): Promise<Charge | null> {
  const eventKey = caseKey(found.id);
  if (found.kind === 'report' && !(await wasUpheldBefore(scope, found))) {
    const bottle = await reportedBottle(scope, found);
    // Someone who writes of ending their life is never penalised for it.
    if (bottle?.help) return null;
    const delta = TRUST.confirmedReport - (bottle?.flagUpheld ? TRUST.rejection : 0);
    // The entry quotes no text, since that would show the member who reported them.
    return { delta, reason: 'confirmed_report', eventKey };
  }
  if (found.kind === 'flag' && (await hasUnchargedText(scope, found))) {
    const text = chargedText(found.evidence);
    return { delta: TRUST.rejection, reason: 'confirmed_flag', text, eventKey };
  }
  return null;
}

/** What overturning a rejection gives back. A stated age cost nothing. */
export function refundFor({ evidence }: Case): Charge | null {
  if (!evidence.eventKey) return null;
  return {
    delta: -TRUST.rejection,
    reason: 'rejection_overturned',
    text: chargedText(evidence),
    eventKey: overturnKey(evidence.eventKey),
  };
}

async function reportedBottle(
  { db }: Scope,
  { subject_id, evidence: { bottleId } }: Case,
): Promise<{ help: boolean; flagUpheld: boolean } | undefined> {
  const { rows } = await sql<{ help: boolean; flagUpheld: boolean }>`
    select help, exists (
      select from cases
      where subject_id = ${subject_id} and kind = 'flag' and state = 'actioned'
        and bottles.id = any(removed_bottles)
    ) as "flagUpheld"
    from bottles where id = ${bottleId ?? null}`.execute(db);
  return rows[0];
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
      union all select later ->> 'text' from jsonb_array_elements(evidence -> 'laterTexts') as later
      union all select text from case_messages where case_id = cases.id and flagged
    ) as texts
    where ${cases}`;
  const upheld = sql`subject_id = ${subject_id} and kind = 'flag' and state = 'actioned' and id <> ${id}`;
  const { rows } =
    await sql`${flaggedIn(sql`id = ${id}`)} except ${flaggedIn(upheld)} limit 1`.execute(db);
  return rows.length > 0;
}
