import type { RevealCard } from '@bottle/protocol/conversations';
import { sql } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import { ageAt } from '../platform/calendar';
import { notFound } from '../platform/errors';
import { readProfile } from '../profiles/profile';
import { visibleConversation, type Participant } from './sides';

/** The card that a partner would get if the reveal came now. */
export async function previewCard(scope: Scope, memberId: string): Promise<RevealCard> {
  const { firstName, bio, socialLinks, photoUrl } = await readProfile(scope, memberId);
  if (!photoUrl) throw notFound();
  return { firstName, age: await ageOf(scope, memberId), photoUrl, socialLinks, bio };
}

async function ageOf({ db, now }: Scope, memberId: string): Promise<number> {
  const { birthDate } = await db
    .selectFrom('users')
    .select((select) => select.ref('birth_date').$notNull().as('birthDate'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return ageAt(birthDate, now);
}

/** Copies a member's profile as it is now. Later edits don't reach the partner. */
export async function keepCard(tx: Tx, { conversationId, memberId }: Participant): Promise<void> {
  const age = await ageOf(tx, memberId);
  await sql`
    insert into cards (conversation_id, owner_id, first_name, age, bio, social_links, photo)
    select ${conversationId}, user_id, first_name, ${age}, bio, social_links, photo
    from profiles where user_id = ${memberId}`.execute(tx.db);
}

/** The cards that a member's partners showed them, by conversation. All must be the member's own. */
export async function cardsShownTo(
  { db }: Scope,
  memberId: string,
  conversationIds: string[],
): Promise<Map<string, RevealCard>> {
  if (conversationIds.length === 0) return new Map();
  const { rows } = await sql<Omit<RevealCard, 'photoUrl'> & { id: string }>`
    select conversation_id as id, first_name as "firstName", age, social_links as "socialLinks", bio
    from cards
    where conversation_id = any(${conversationIds}::uuid[]) and owner_id <> ${memberId}`.execute(
    db,
  );
  return new Map(
    rows.map(({ id, ...card }) => [id, { ...card, photoUrl: `/conversations/${id}/photo` }]),
  );
}

export async function readCardPhoto(scope: Scope, participant: Participant): Promise<Buffer> {
  const conversation = await visibleConversation(scope, participant);
  const { photo } = await scope.db
    .selectFrom('cards')
    .select('photo')
    .where('conversation_id', '=', conversation.id)
    .where('owner_id', '=', conversation[`user_${conversation.theirs}`])
    .executeTakeFirstOrThrow(notFound);
  return photo;
}
