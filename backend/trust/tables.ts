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
      /** The case whose decision caused it. */
      case_id: string | null;
      /** That decision was reversed. The change stays in the history, and counts for nothing. */
      reversed: Generated<boolean>;
      created_at: Date;
    };
    clean_week_progress: { only_row: Generated<boolean>; judged_until: Date };
    clean_weeks_due: { event_key: string; user_id: string };
  }
}
