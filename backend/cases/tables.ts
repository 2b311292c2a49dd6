import type { Concern, ContentRule } from '@bottle/protocol/content';
import type { Country } from '@bottle/protocol/countries';
import type { ReportReason } from '@bottle/protocol/reports';
import type { ChargedText } from '@bottle/protocol/trust';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Row } from '../database/tables';

/** `age` is a face estimated under 18, and `second_look` one that passed but seems under 23. */
export type CaseKind =
  'report' | 'flag' | 'rejection' | 'verification' | 'photo' | 'age' | 'second_look' | 'low_trust';

export type CaseState = 'open' | 'escalated' | 'actioned' | 'dismissed';

/** The states in which a case keeps its evidence, and any suspension that it brought. */
export const UNSETTLED = ['open', 'escalated'] as const;

export type TextSource = ChargedText['source'];

/** A text that a case is about. */
export interface CaseText {
  source?: TextSource;
  text?: string;
  bottleId?: string;
}

/** Each kind of case fills the fields that it has. */
export interface Evidence extends CaseText {
  /** The first report's, or `minor` if any gives that. */
  reason?: ReportReason;
  rule?: Concern;
  conversationId?: string;
  /** The member's further flags under the same rule. `textsOf` gives them with the first. */
  laterTexts?: CaseText[];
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

declare module '../database/tables' {
  interface Tables {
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
      /** What its decision took down, which reversing it puts back. */
      removed_bottles: Generated<string[]>;
      removed_bio: string | null;

      revision: Generated<number>;
      alert_at: Date | null;
      created_at: Date;
    };
    case_messages: {
      case_id: string;
      /** Set in a case of flags, which can hold lines of several conversations. */
      partner_id: string | null;
      seq: number;
      by_subject: boolean;
      flagged: Generated<boolean>;
      text: string;
      created_at: Date;
    };
    rejected_messages: {
      id: Generated<number>;
      sender_id: string;
      conversation_id: string;
      after_seq: number;
      text: string;
      rule: ContentRule;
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
  }
}

export type Case = Row<'cases'>;
