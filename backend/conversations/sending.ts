import type { ErrorCode, ErrorDetails } from '@bottle/protocol/errors';
import { randomUUID } from 'node:crypto';
import { checkContent, type Judgement } from '../content/check';
import type { Context } from '../context/context';
import { transact, type Tx } from '../context/transaction';
import { lockWithPartners } from '../members/locks';
import { notifyAway, type Notice } from '../notices/notify';
import type { Refusal } from '../platform/errors';
import { chargeRejection, contactRefusal, recordFlag } from '../trust/screening';
import { appendMessages, findStored, lockThreads, sendingKey, type Thread } from './message-log';
import { acceptance, arrival, type MessageRow } from './messages';

interface Draft {
  conversationId: string;
  clientId: string;
  text: string;
}

/** A message on its way in, with what can be said of it without the database. */
export interface Letter extends Draft {
  senderId: string;
  contactDetails: Refusal | null;
  judgement: Judgement;
}

/** Only a `stored` or `broke_rules` letter was really said to someone, and concerns moderators. */
type Outcome = 'stored' | 'repeat' | 'refused' | 'broke_rules';

export function screen(senderId: string, { conversationId, clientId, text }: Draft): Letter {
  const contactDetails = contactRefusal(text);
  return {
    senderId,
    conversationId,
    clientId,
    text,
    contactDetails,
    judgement: checkContent(text),
  };
}

/** Stores and answers, in one commit, letters of any members that the content check allowed. */
export async function sendAllowed(context: Context, letters: Letter[]): Promise<void> {
  await transact(context, (tx) => post(tx, letters));
}

/** A flagged or rejected letter may cost its sender their standing, so it has a commit of its own. */
export async function sendSuspect(context: Context, letter: Letter): Promise<void> {
  const { senderId: authorId, conversationId, text, judgement } = letter;
  if (judgement.rule === null) return;
  const { rule, score } = judgement;
  const finding = { authorId, source: 'message', conversationId, text, rule, score } as const;
  await transact(context, async (tx) => {
    await lockWithPartners(tx, [authorId]);
    const [outcome] = await post(tx, [letter]);
    if (outcome === 'stored') await recordFlag(tx, finding);
    // After the answer, which a suspension would otherwise cut off.
    if (outcome === 'broke_rules') await chargeRejection(tx, finding);
  });
}

async function post(tx: Tx, letters: Letter[]): Promise<Outcome[]> {
  const threads = await lockThreads(tx, letters);
  const stored = await findStored(tx, letters);
  const added: MessageRow[] = [];
  const notices = new Map<string, Notice>();

  const outcomes = letters.map((letter): Outcome => {
    const { senderId, conversationId } = letter;
    const thread = threads.get(conversationId);
    if (!thread || (thread.user_a !== senderId && thread.user_b !== senderId)) {
      return refuse(tx, letter, 'not_found');
    }
    const key = sendingKey(conversationId, senderId, letter.clientId);
    const earlier = stored.get(key);
    if (earlier) {
      tx.tell(senderId, acceptance(earlier, thread.message_count));
      return 'repeat';
    }
    const refused = applyRules(tx, letter, thread);
    if (refused) return refused;

    const row = nextMessage(tx, letter, thread);
    stored.set(key, row);
    added.push(row);
    tx.tell(senderId, acceptance(row, row.seq));

    const partnerId = thread.user_a === senderId ? thread.user_b : thread.user_a;
    tx.tell(partnerId, arrival(row, partnerId));
    notices.set(partnerId, { memberId: partnerId, kind: 'message', conversationId });
    return 'stored';
  });

  if (added.length > 0) {
    await appendMessages(tx, added);
    await notifyAway(tx, [...notices.values()]);
  }
  return outcomes;
}

/** Refuses a new letter if a rule stands in its way. */
function applyRules(tx: Tx, letter: Letter, thread: Thread): Outcome | null {
  const { contactDetails, judgement } = letter;
  if (!thread.active) return refuse(tx, letter, 'conversation_closed');
  if (contactDetails && !thread.revealed) {
    return refuse(tx, letter, contactDetails.code, contactDetails.details);
  }
  if (judgement.verdict !== 'reject') return null;
  refuse(tx, letter, 'content_rejected', { rule: judgement.rule });
  return 'broke_rules';
}

function nextMessage(tx: Tx, letter: Letter, thread: Thread): MessageRow {
  thread.message_count += 1;
  return {
    id: randomUUID(),
    conversation_id: thread.id,
    seq: thread.message_count,
    sender_id: letter.senderId,
    client_id: letter.clientId,
    text: letter.text,
    created_at: tx.now,
  };
}

function refuse(tx: Tx, letter: Letter, code: ErrorCode, details?: ErrorDetails): 'refused' {
  const { senderId, conversationId, clientId } = letter;
  tx.tell(senderId, { type: 'message.rejected', conversationId, clientId, code, ...details });
  return 'refused';
}
