import { SESSION_IDLE_DAYS } from '@bottle/protocol/limits';
import type { OnboardingStep } from '@bottle/protocol/me';
import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { forgetDeadAddress } from '../mail/dead-addresses';
import { daysAfter, HOUR_MS, minutesAfter } from '../platform/calendar';
import { Refusal } from '../platform/errors';
import { hashToken, newToken } from '../platform/secrets';
import type { MemberStatus, StoredSanction } from './tables';
import { dropAbandonedDrafts } from './users';

const RECENT_SIGN_IN_MINUTES = 10;

/** Who is calling. */
export interface Caller {
  id: string;
  sessionId: string;
  status: MemberStatus;
  sanction: StoredSanction | null;
  onboarding: OnboardingStep;
  awaitingReturn: boolean;
}

export async function startSession({ db, now }: Scope, memberId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ user_id: memberId, token_hash: hashToken(token), created_at: now, last_used_at: now })
    .execute();
  await forgetDeadAddress({ db, now }, memberId);
  return token;
}

/** For a change that someone who has only picked up the member's phone must not make. */
export async function requireRecentSignIn({ db, now }: Scope, caller: Caller): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caller.sessionId)
    .where('created_at', '>', minutesAfter(now, -RECENT_SIGN_IN_MINUTES))
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_again', 'Sign in again first.'));
}

/** Spends a newer session to mark the caller's as just signed in, so it keeps its sockets and device. */
export async function renewSession(tx: Tx, caller: Caller, newerToken: string): Promise<void> {
  const newer = await tx.db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashToken(newerToken))
    .where('user_id', '=', caller.id)
    .where('id', '<>', caller.sessionId)
    .returning(['id', 'created_at'])
    .executeTakeFirstOrThrow(
      () => new Refusal('invalid', 'token: is not another session of yours', { field: 'token' }),
    );
  tx.disconnect(caller.id, newer.id);
  await tx.db
    .updateTable('sessions')
    .set({ created_at: newer.created_at })
    .where('id', '=', caller.sessionId)
    .execute();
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
    select u.id, s.id as "sessionId", u.status, u.sanction, u.awaiting_return as "awaitingReturn",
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
