import type { DevicePlatform } from '@bottle/protocol/preferences';
import type { Generated } from 'kysely';

export type NoticeChannel = 'push' | 'mail';

/** In order of importance: a mail takes its subject from the first that it holds. */
export const NOTICE_KINDS = [
  'reopened',
  'closed',
  'closed_for_silence',
  'revealed',
  'bottle_answered',
  'reveal_asked',
  'message',
  'reminder',
  'unanswered',
  'new_bottle',
  'bottle_adrift',
  'bottle_expired',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

declare module '../database/tables' {
  interface Tables {
    notices: {
      id: Generated<number>;
      user_id: string;
      channel: NoticeChannel;
      kind: NoticeKind;
      conversation_id: string | null;
      after_seq: number | null;
      due_at: Date | null;
    };
    notice_mailings: {
      user_id: string;
      sent_at: Date | null;
    };
    devices: {
      push_token: string;
      user_id: string;
      session_id: string;
      platform: DevicePlatform;
      created_at: Date;
    };
  }
}
