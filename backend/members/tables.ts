import type { Country } from '@bottle/protocol/countries';
import type { Sanction } from '@bottle/protocol/errors';
import type { Language } from '@bottle/protocol/languages';
import type { VerificationState } from '@bottle/protocol/me';
import type { Generated } from 'kysely';

export type MemberStatus = 'active' | 'suspended' | 'banned' | 'deleted';

export interface StoredSanction extends Omit<Sanction, 'appealTo'> {
  /** The case whose decision brought it, so that reversing that decision ends it. */
  caseId?: string;
}

export type StandingStatus = Exclude<MemberStatus, 'deleted'>;

export interface KeptQuota {
  month: string;
  bottles_used: number;
  pickups_day: string | null;
  pickups_used: number;
  finds_used: number;
  refund_day?: string | null;
}

declare module '../database/tables' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string | null;
      mailbox_id: Generated<string>;
      birth_date: string | null;
      country: Country | null;
      language: Generated<Language>;
      verification: Generated<VerificationState>;
      retake: string | null;
      face_declined: Generated<boolean>;
      trust_score: number;
      status: Generated<MemberStatus>;
      sanction: StoredSanction | null;
      age_check_since: Date | null;
      mail_notifications: Generated<boolean>;
      absent: Generated<boolean>;
      /** Their next signed-in call runs the `memberReturned` hook. */
      awaiting_return: Generated<boolean>;
      is_sample: Generated<boolean>;
      created_at: Date;
      deleted_at: Date | null;
    };
    sessions: {
      id: Generated<string>;
      user_id: string;
      token_hash: Buffer;
      created_at: Date;
      last_used_at: Date;
    };
    standings: {
      address_hash: string;
      /** Any account of the person who left this mailbox. */
      user_id: string;
      status: StandingStatus;
      sanction: StoredSanction | null;
      quota: KeptQuota | null;
      face_declined: boolean;
      /** When the account was deleted, or changed its address. */
      left_at: Date;
      check_at: Date | null;
    };
    blocks: {
      blocker_id: string;
      blocked_id: string;
      /** Null for one that the upgrade from version 0.1 inferred from a report. */
      created_at: Date | null;
    };
  }
}
