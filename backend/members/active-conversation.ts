import type { Scope } from '../context/transaction';

export async function activeConversationId(
  { db }: Scope,
  memberId: string,
): Promise<string | null> {
  const active = await db
    .selectFrom('active_members')
    .select('conversation_id')
    .where('user_id', '=', memberId)
    .executeTakeFirst();
  return active?.conversation_id ?? null;
}
