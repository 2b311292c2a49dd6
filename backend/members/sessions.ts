import { SESSION_IDLE_DAYS } from '@bottle/protocol/limits';
import type { OnboardingStep } from '@bottle/protocol/me';
import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { daysAfter, HOUR_MS } from '../platform/calendar';
import { hashToken, newToken } from '../platform/secrets';
import type { MemberStatus, StoredSanction } from './tables';
import { dropAbandonedDrafts } from './users';

/** Who is calling. */
export interface Caller {
  id: string;
  sessionId: string;
  status: MemberStatus;
  sanction: StoredSanction | null;
  onboarding: OnboardingStep;
  awaited: boolean;
}

export async function startSession({ db, now }: Scope, memberId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ user_id: memberId, token_hash: hashToken(token), created_at: now, last_used_at: now })
    .execute();
  return token;
}

export async function endSession(tx: Tx, { id, sessionId }: Caller): Promise<void> {
  await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  tx.disconnect(id, sessionId);
  await dropAbandonedDrafts(tx, [id]);
}

/** Ends a member's sessions and their sockets, all of them or all but one. Gives their number. */
export async function endSessions(tx: Tx, memberId: string, exceptId?: string): Promise<number> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('user_id', '=', memberId)
    .where('id', 'is distinct from', exceptId ?? null)
    .returning('id')
    .execute();
  for (const { id } of ended) tx.disconnect(memberId, id);
  return ended.length;
}

/** The callers behind those of these tokens that are still good. */
export async function findCallers(
  { db, now }: Scope,
  tokens: string[],
): Promise<Map<string | undefined, Caller>> {
  const { rows } = await sql<Caller & { lastUsedAt: Date; place: number }>`
    select u.id, s.id as "sessionId", u.status, u.sanction, u.awaited,
      s.last_used_at as "lastUsedAt", place,
      case
        when u.birth_date is null then 'birth_date'
        when u.verification <> 'passed' then 'verification'
        when p.first_name is null or p.photo is null then 'profile'
        else 'complete'
      end as onboarding
    from unnest(${tokens.map(hashToken)}::bytea[]) with ordinality as asked (token_hash, place)
    join sessions s using (token_hash)
    join users u on u.id = s.user_id
    left join profiles p on p.user_id = u.id
    where s.last_used_at > ${idleCutoff(now)}`.execute(db);

  // Hourly is precise enough for a limit in days, and needn't wait for the disk or for a lock.
  const stale = rows.filter(({ lastUsedAt }) => now.getTime() - lastUsedAt.getTime() > HOUR_MS);
  if (stale.length > 0) {
    await sql`
      update sessions set last_used_at = ${now}
      where id = any(array(
        select id from sessions where id = any(${stale.map((row) => row.sessionId)}::uuid[])
        for no key update skip locked
      ))
      returning set_config('synchronous_commit', 'off', true)`.execute(db);
  }
  return new Map(rows.map((row) => [tokens[row.place - 1], row]));
}

/** Those of these sessions that haven't ended, and whose member hasn't been shut out. */
export async function activeSessionsAmong({ db }: Scope, ids: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select s.id from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}::uuid[]) and u.status = 'active'`.execute(db);
  return new Set(rows.map(({ id }) => id));
}

export async function dropIdleSessions(tx: Tx): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('last_used_at', '<=', idleCutoff(tx.now))
    .returning(['id', 'user_id'])
    .execute();
  for (const { id, user_id } of ended) tx.disconnect(user_id, id);
  await dropAbandonedDrafts(
    tx,
    ended.map(({ user_id }) => user_id),
  );
}

function idleCutoff(now: Date): Date {
  return daysAfter(now, -SESSION_IDLE_DAYS);
}
