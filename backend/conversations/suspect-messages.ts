import type { Tx } from '../context/transaction';
import { Refusal } from '../platform/errors';
import { submitTexts, type Screening } from '../trust/screening';
import { storeMessages, type NewMessage } from './store-messages';

/**
 * Stores or refuses a message that the content check flagged or rejected, with its case and its
 * cost, and answers it. False if it was deferred.
 */
export async function submitSuspect(
  tx: Tx,
  message: NewMessage,
  screening: Screening,
): Promise<boolean> {
  const { senderId, conversationId, clientId } = message;
  const sent = tx.db
    .selectFrom('messages')
    .select('seq')
    .where('conversation_id', '=', conversationId)
    .where('sender_id', '=', senderId)
    .limit(1);
  // A repeat was judged when it first came. Today's lines could give it a meaning that it never had.
  if (await sent.where('client_id', '=', clientId).executeTakeFirst()) {
    return (await storeMessages(tx, [message]))[0] !== 'deferred';
  }

  const { help } = screening;
  const result = await submitTexts(tx, [screening], async ({ contact, breaksRules, ...ruling }) => {
    const caution = ruling.caution && !(await sent.where('caution', '=', true).executeTakeFirst());
    const [outcome] = await storeMessages(tx, [
      { ...message, contact, breaksRules, caution, help },
    ]);
    if (outcome === 'content_rejected') return { fate: 'refused' };
    return { fate: typeof outcome === 'number' ? 'stored' : 'skipped', answer: outcome };
  });
  if (result instanceof Refusal) {
    const { code, details } = result;
    tx.tell(senderId, { type: 'message.rejected', conversationId, clientId, code, ...details });
  }
  return result !== 'deferred';
}
