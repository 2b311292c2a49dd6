import type { News } from '@bottle/protocol/conversations';
import type { Generated } from 'kysely';

export type CloseReason = 'left' | 'reported' | 'moderation' | 'silence';
/** A wrote the bottle, and B found it. */
export type Side = 'a' | 'b';
type RevealFlag = 'none' | 'requested';

declare module '../database/tables' {
  interface Tables {
    conversations: {
      id: Generated<string>;
      bottle_id: string | null;
      user_a: string;
      user_b: string;
      alias_a: string;
      alias_b: string;
      state: Generated<'active' | 'closed'>;
      closed_by: string | null;
      close_reason: CloseReason | null;
      closed_at: Date | null;
      reveal_a: Generated<RevealFlag>;
      reveal_b: Generated<RevealFlag>;
      revealed_at: Date | null;
      asked_a: Generated<boolean>;
      asked_b: Generated<boolean>;
      hidden_a: Generated<boolean>;
      hidden_b: Generated<boolean>;
      message_count: Generated<number>;
      sent_a: Generated<number>;
      sent_b: Generated<number>;
      read_a: Generated<number>;
      read_b: Generated<number>;
      news_a: News | null;
      news_b: News | null;
      blocked_a: Generated<boolean>;
      blocked_b: Generated<boolean>;
      /** The side that owes the next message, the first one that waits for it, and since when. */
      turn: Generated<Side>;
      turn_seq: Generated<number>;
      turn_since: Generated<Date>;
      turn_asked_at: Date | null;
      remind_from: Date | null;
      unanswered_told_seq: Generated<number>;
      reminded: Generated<boolean>;
      /** The latest message that has a row in `notices`, and the time of the first that hasn't. */
      noticed_seq: Generated<number>;
      notice_from: Date | null;
      /** When the job next has to look at this conversation. */
      check_at: Date | null;
      created_at: Date;
    };
    active_members: { user_id: string; conversation_id: string; partner_id: string };
    messages: {
      id: Generated<string>;
      conversation_id: string;
      seq: number;
      sender_id: string;
      client_id: string;
      text: string;
      caution: true | null;
      help: true | null;
      created_at: Date;
    };
    cards: {
      conversation_id: string;
      owner_id: string;
      first_name: string;
      age: number;
      bio: string;
      social_links: string[];
      photo: Buffer;
    };
  }
}
