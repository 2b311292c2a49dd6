import type { ChargedText, TrustReason } from '@bottle/protocol/trust';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    trust_changes: {
      id: Generated<number>;
      user_id: string;
      delta: number;
      score_after: number;
      reason: TrustReason;
      text: ChargedText | null;
      event_key: string;
      created_at: Date;
    };
    clean_week_progress: { only_row: Generated<boolean>; judged_until: Date };
    clean_weeks_due: { event_key: string; user_id: string };
  }
}
