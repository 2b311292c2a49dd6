import type { Generated } from 'kysely';

export type TrustReason =
  | 'rejection'
  | 'rejection_overturned'
  | 'confirmed_report'
  | 'bad_faith_report'
  | 'clean_week'
  | 'reinstated';

export type CaseKind = 'report' | 'flag' | 'rejection' | 'verification' | 'photo' | 'age';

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
  cases: {
    id: Generated<string>;
    kind: CaseKind;
    subject_id: string;
    suspected_minor: Generated<boolean>;
    score: Generated<number>;
    evidence: object;
    state: Generated<string>;
    created_at: Date;
  };
}
