import type { Context } from '../context/context';
import { databaseScope } from '../context/transaction';
import { minutesAfter } from '../platform/calendar';
import { hashToken, newToken } from '../platform/secrets';

/** One long shift. */
export const SESSION_MINUTES = 12 * 60;

export async function startModeratorSession(context: Context, email: string): Promise<string> {
  const { db, now } = databaseScope(context);
  const token = newToken();
  await db
    .insertInto('moderator_sessions')
    .values({ token_hash: hashToken(token), email, expires_at: minutesAfter(now, SESSION_MINUTES) })
    .execute();
  return token;
}

export function isModerator({ settings }: Context, email: string): boolean {
  return settings.moderatorEmails.includes(email);
}

/** The list is read at every request, so taking a moderator off it ends their session. */
export async function findModerator(context: Context, token: string): Promise<string | null> {
  const { db, now } = databaseScope(context);
  const session = await db
    .selectFrom('moderator_sessions')
    .select('email')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return session && isModerator(context, session.email) ? session.email : null;
}

export async function endModeratorSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('moderator_sessions').where('token_hash', '=', hashToken(token)).execute();
}

export async function dropModeratorSessions(context: Context): Promise<void> {
  const { db, now } = databaseScope(context);
  await db.deleteFrom('moderator_sessions').where('expires_at', '<=', now).execute();
}
