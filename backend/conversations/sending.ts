import { findContactDetails } from '@bottle/protocol/contact-details';
import { checkContent, type Judgement } from '../content/check';
import type { Context } from '../context/context';
import { reading, transact } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { chargeRejection, recordFlag, statesUnderage } from '../trust/screening';
import { storeMessages, type NewMessage } from './store-messages';

/** A message on its way in, with what can be said of it without the database. */
export interface CheckedMessage extends NewMessage {
  judgement: Judgement;
}

const UNIQUE_VIOLATION = '23505';

export function checkMessage(
  senderId: string,
  { conversationId, clientId, text }: Pick<NewMessage, 'conversationId' | 'clientId' | 'text'>,
): CheckedMessage {
  const judgement = checkContent(text);
  const contact = statesUnderage(judgement) ? null : findContactDetails(text);
  const breaksRules = judgement.verdict === 'reject';
  return { senderId, conversationId, clientId, text, contact, breaksRules, judgement };
}

/** Stores and answers, in one commit, messages of any members that the content check allowed. */
export async function sendAllowed(context: Context, messages: CheckedMessage[]): Promise<void> {
  await despiteRacingRepeat(() => storeMessages(reading(context), messages));
}

/** A flagged or rejected message may cost its sender their standing, so it has its own commit. */
export async function sendSuspect(context: Context, message: CheckedMessage): Promise<void> {
  const { senderId: authorId, conversationId, clientId, text, judgement } = message;
  if (judgement.rule === null) return;
  const { rule, score } = judgement;
  const finding = { authorId, source: 'message', conversationId, text, rule, score } as const;

  await despiteRacingRepeat(() =>
    transact(context, async (tx) => {
      await lockWithPartners(tx, [authorId]);
      const { stored, brokeRules } = await storeMessages(tx, [message]);
      if (stored > 0) await recordFlag(tx, finding);
      if (brokeRules === 0) return;

      const trustCost = await chargeRejection(tx, finding);
      const code = 'content_rejected';
      tx.tell(authorId, {
        type: 'message.rejected',
        conversationId,
        clientId,
        code,
        rule,
        trustCost,
      });
    }),
  );
}

/** A statement can't see a repeat that was stored while it waited for its lock. The next one can. */
async function despiteRacingRepeat(store: () => Promise<unknown>, triesLeft = 5): Promise<void> {
  try {
    await store();
  } catch (error) {
    if ((error as { code?: string }).code !== UNIQUE_VIOLATION || triesLeft === 1) throw error;
    await despiteRacingRepeat(store, triesLeft - 1);
  }
}
