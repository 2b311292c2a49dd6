import { SILENCE_HOURS, UNANSWERED_DAYS, UNDER_WAY_MESSAGES } from '@bottle/protocol/limits';
import { max } from 'date-fns/max';
import { daysAfter, hoursAfter } from '../platform/calendar';
import type { ConversationRow } from './sides';

export function bothHaveWrittenEnough({ sent_a, sent_b }: ConversationRow): boolean {
  return Math.min(sent_a, sent_b) >= UNDER_WAY_MESSAGES;
}

export function isUnderWay(row: ConversationRow): boolean {
  return row.revealed_at !== null || bothHaveWrittenEnough(row);
}

/** When silence closes a conversation, if it ever would. After an outage, never before `notBefore`. */
export function closesAt(row: ConversationRow, notBefore: Date | null): Date | null {
  if (row.state === 'closed' || isUnderWay(row)) return null;
  return latest(hoursAfter(row.turn_since, silenceHours(row).close), notBefore);
}

/** When the side that owes the next message is reminded, if it is still to be. */
export function remindsAt(row: ConversationRow): Date | null {
  const hasRead = row[`read_${row.turn}`] >= row.message_count;
  if (row.state === 'closed' || row.reminded || (hasRead && isUnderWay(row))) return null;
  return hoursAfter(latest(row.turn_since, row.remind_from), silenceHours(row).remind);
}

/**
 * When the side that waits for an answer is offered Leave, in one that won't close by itself. The
 * other's request to reveal, or the reveal, starts the wait again.
 */
export function offersLeaveAt(row: ConversationRow): Date | null {
  if (row.state === 'closed' || !isUnderWay(row)) return null;
  return daysAfter(latest(row.turn_since, row.turn_asked_at, row.revealed_at), UNANSWERED_DAYS);
}

function latest(...instants: [Date, ...(Date | null)[]]): Date {
  return max(instants.filter((instant) => instant !== null));
}

function silenceHours({ sent_b }: ConversationRow): { remind: number; close: number } {
  return sent_b === 0 ? SILENCE_HOURS.finder : SILENCE_HOURS.reply;
}
