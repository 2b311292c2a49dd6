import { MESSAGES_TO_TAKE, SILENCE_HOURS } from '@bottle/protocol/limits';
import { hoursAfter } from '../platform/calendar';
import type { ConversationRow } from './sides';

export function hasTaken({ sent_a, sent_b }: ConversationRow): boolean {
  return sent_a >= MESSAGES_TO_TAKE && sent_b >= MESSAGES_TO_TAKE;
}

/** When silence closes a conversation, if it ever would. */
export function closesAt(row: ConversationRow): Date | null {
  if (row.state === 'closed' || row.revealed_at || hasTaken(row)) return null;
  return hoursAfter(row.turn_since, patience(row).close);
}

/** When the side that owes the next message is reminded, if it is still to be. */
export function remindsAt(row: ConversationRow): Date | null {
  const hasRead = row[`read_${row.turn}`] >= row.message_count;
  if (row.state === 'closed' || row.reminded || (hasRead && hasTaken(row))) return null;
  return hoursAfter(row.turn_since, patience(row).remind);
}

function patience({ sent_b }: ConversationRow): { remind: number; close: number } {
  return sent_b === 0 ? SILENCE_HOURS.finder : SILENCE_HOURS.reply;
}
