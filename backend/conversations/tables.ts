import type { Generated } from 'kysely';

export type CloseReason = 'left' | 'reported' | 'moderation';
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
