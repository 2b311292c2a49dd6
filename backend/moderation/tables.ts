import type { Country } from '@bottle/protocol/countries';
import type { ContentRule } from '@bottle/protocol/content';
import type { ReportReason } from '@bottle/protocol/reports';
import type { TrustReason } from '@bottle/protocol/trust';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export type CaseKind =
  'report' | 'flag' | 'rejection' | 'verification' | 'photo' | 'age' | 'low_trust';

export type CaseState = 'open' | 'escalated' | 'actioned' | 'dismissed';

/** The states in which a case keeps its evidence, and any suspension that it brought. */
export const UNSETTLED = ['open', 'escalated'] as const;

export type TextSource = 'bottle' | 'message' | 'bio' | 'name';

/** Each kind of case fills the fields that it has. */
export interface Evidence {
  reason?: ReportReason;
  source?: TextSource;
  text?: string;
  rule?: ContentRule;
  bottleId?: string;
  conversationId?: string;
  /** Names the trust change that a rejection caused. */
  eventKey?: string;
  /** What the face or photo check found. */
  finding?: string;
  estimatedAge?: number;
}

export interface Escalation {
  sentTo: string;
  /** `YYYY-MM-DD` */
  sentOn: string;
}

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

export interface ModerationTables {
  trust_changes: {
    id: Generated<number>;
    user_id: string;
    delta: number;
    score_after: number;
    reason: TrustReason;
    event_key: string;
    created_at: Date;
  };
  clean_week_progress: { only_row: Generated<boolean>; judged_until: Date };
  clean_weeks_due: { event_key: string; user_id: string };
  cases: {
    id: Generated<string>;
    kind: CaseKind;
    subject_id: string;
    other_id: string | null;
    suspected_minor: Generated<boolean>;
    score: Generated<number>;
    urgency: GeneratedAlways<number>;
    suspends: 'age_check' | 'low_trust' | null;
    evidence: Evidence;
    /** The conversation that a report reads in place, until it needs a copy. */
    conversation_id: string | null;
    state: Generated<CaseState>;
    note: string | null;
    escalation: Escalation | null;
    created_at: Date;
  };
  case_messages: {
    case_id: string;
    seq: number;
    by_subject: boolean;
    text: string;
    created_at: Date;
  };
  case_identities: {
    case_id: string;
    email: string | null;
    birth_date: string | null;
    country: Country | null;
    first_name: string | null;
    bio: string | null;
    social_links: string[] | null;
    photo: Buffer | null;
  };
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
  moderator_sessions: { token_hash: Buffer; email: string; expires_at: Date };
  moderation_log: {
    id: Generated<number>;
    moderator: string;
    action: LogAction;
    case_id: string | null;
    member_id: string;
    created_at: Date;
  };
}

export type Row<Table extends keyof ModerationTables> = Selectable<ModerationTables[Table]>;
export type Case = Row<'cases'>;
