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

export async function findCaller({ db, now }: Scope, token: string): Promise<Caller | null> {
  const { rows } = await sql<Caller & { lastUsedAt: Date }>`
    select u.id, s.id as "sessionId", u.status, u.sanction, u.awaited,
      s.last_used_at as "lastUsedAt",
      case
        when u.birth_date is null then 'birth_date'
        when u.verification <> 'passed' then 'verification'
        when p.first_name is null or p.photo is null then 'profile'
        else 'complete'
      end as onboarding
    from sessions s
    join users u on u.id = s.user_id
    left join profiles p on p.user_id = u.id
    where s.token_hash = ${hashToken(token)} and s.last_used_at > ${idleCutoff(now)}`.execute(db);
  if (!rows[0]) return null;

  const { lastUsedAt, ...caller } = rows[0];
  // Hourly is precise enough for a limit in days, and spares a write on every call.
  if (now.getTime() - lastUsedAt.getTime() > HOUR_MS) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return caller;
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
