import { sql, type Expression } from 'kysely';
import type { Tx } from '../context/transaction';
import type { Participant } from './sides';
import { tellSummary } from './views';

/**
 * Deletes the cards that meet a condition from one member's conversations. Whoever was shown one
 * gets the same event after a block as after a deletion, so they can't tell which it was.
 */
export async function removeCards(
  tx: Tx,
  memberId: string,
  condition: Expression<boolean> = sql`true`,
): Promise<void> {
  const { rows: viewers } = await sql<Participant>`
    delete from cards using conversations c
    where c.id = conversation_id and (user_a = ${memberId} or user_b = ${memberId}) and ${condition}
    returning c.id as "conversationId",
      case owner_id when user_a then user_b else user_a end as "memberId"`.execute(tx.db);
  for (const viewer of viewers) await tellSummary(tx, 'conversation.changed', viewer);
}

/** A banned member loses every card that they were shown. */
export function removeCardsShownTo(tx: Tx, memberId: string): Promise<void> {
  return removeCards(tx, memberId, sql`owner_id <> ${memberId}`);
}
