import type { ContentRule } from '@bottle/protocol/content';
import type { ReportReason } from '@bottle/protocol/reports';
import type { Generated } from 'kysely';
import type { Row } from '../database/tables';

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
  'reverse',
  'refuse_appeal',
] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

export const MEMBER_ACTIONS = [
  'suspend',
  'ban',
  'reinstate',
  'refuse_appeal',
  'pass',
  'new_tries',
  'grant_premium',
  'change_address',
  'end_sessions',
] as const;
export type MemberAction = (typeof MEMBER_ACTIONS)[number];

/** Logged on a case that a decision elsewhere settled too. */
export const SETTLED_ALONG = ['settled_by_ban', 'settled_by_bad_faith'] as const;

export type LogAction =
  | CaseAction
  | MemberAction
  | (typeof SETTLED_ALONG)[number]
  | 'view_conversation'
  | 'view_face'
  | 'view_member'
  | 'download';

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
      suspended: Generated<boolean>;
      additions: Generated<number>;
      created_at: Date;
    };
    warnings: {
      id: Generated<string>;
      user_id: string;
      kind: Generated<'warning' | 'note'>;
      rule: ContentRule | null;
      note: string;
      /** The case whose decision brought it. */
      case_id: string | null;
      created_at: Date;
      read_at: Date | null;
    };
    moderation_log: {
      id: Generated<number>;
      moderator: string;
      action: LogAction;
      case_id: string | null;
      member_id: string;
      until: string | null;
      form_key: string | null;
      created_at: Date;
    };
  }
}

export type Report = Row<'reports'>;
export type LogLine = Row<'moderation_log'>;
