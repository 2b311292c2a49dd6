import type { ContentRule } from '@bottle/protocol/content';
import type { ReportReason } from '@bottle/protocol/reports';
import type { Generated } from 'kysely';

export const CASE_ACTIONS = [
  'dismiss',
  'bad_faith',
  'confirm',
  'warn',
  'suspend',
  'ban',
  'reinstate',
  'pass',
  'fail',
  'escalate',
] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

export type LogAction = CaseAction | 'view_conversation' | 'view_face' | 'view_member' | 'download';

declare module '../database/tables' {
  interface Tables {
    reports: {
      id: Generated<string>;
      case_id: string | null;
      reporter_id: string;
      target_id: string;
      conversation_id: string | null;
      bottle_id: string | null;
      reason: ReportReason;
      text: string;
      state: Generated<'open' | 'actioned' | 'dismissed'>;
      bad_faith: Generated<boolean>;
      created_at: Date;
    };
    warnings: {
      id: Generated<string>;
      user_id: string;
      rule: ContentRule | null;
      note: string;
      created_at: Date;
      read_at: Date | null;
    };
    moderation_log: {
      id: Generated<number>;
      moderator: string;
      action: LogAction;
      case_id: string | null;
      member_id: string;
      created_at: Date;
    };
  }
}
