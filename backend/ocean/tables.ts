import type { BottleLanguage } from '@bottle/protocol/languages';
import type { RemovalReason } from '@bottle/protocol/ocean';
import type { Generated } from 'kysely';

export type BottleState = 'drifting' | 'held' | 'opened' | 'expired' | 'removed';

/** `held` also stands for a hold that lapsed. `lost` is one that ended through no fault of the finder. */
export type FindOutcome = 'held' | 'returned' | 'opened' | 'lost' | 'reported';

declare module '../database/tables' {
  interface Tables {
    bottles: {
      id: Generated<string>;
      slot: Generated<number>;
      author_id: string;
      client_id: string;
      text: string;
      language: Generated<BottleLanguage | 'und'>;
      caution: Generated<boolean>;
      help: Generated<boolean>;
      state: Generated<BottleState>;
      anchored: Generated<boolean>;
      hidden: Generated<boolean>;
      held_by: string | null;
      held_until: Date | null;
      kept_out: Generated<boolean>;
      spent: Generated<boolean>;
      returned_at: Generated<Date[]>;
      removed_for: RemovalReason | null;
      refunded: Generated<boolean>;
      announce_at: Generated<Date>;
      times_found: Generated<number>;
      created_at: Date;
      expires_at: Date;
    };
    finds: {
      finder_id: string;
      bottle_id: string;
      outcome: FindOutcome;
      thrown_back: Generated<boolean>;
      unreadable: Generated<boolean>;
      reported: Generated<boolean>;
      found_at: Date;
      expires_at: Date | null;
    };
    watches: {
      user_id: string;
      active: Generated<boolean>;
      next_call_at: Date;
      missed_calls: Generated<number>;
      called_for: string | null;
    };
    skipped_languages: { user_id: string; language: BottleLanguage };
    quotas: {
      user_id: string;
      month: string;
      bottles_used: Generated<number>;
      pickups_day: string | null;
      pickups_used: Generated<number>;
      finds_used: Generated<number>;
      refund_day: string | null;
    };
  }
}
