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
      state: Generated<BottleState>;
      anchored: Generated<boolean>;
      hidden: Generated<boolean>;
      held_by: string | null;
      held_until: Date | null;
      kept_out: Generated<boolean>;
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
      reported: Generated<boolean>;
      found_at: Date;
      expires_at: Date | null;
    };
    watches: {
      user_id: string;
      active: Generated<boolean>;
      next_call_at: Date;
      missed_calls: Generated<number>;
    };
    quotas: {
      user_id: string;
      month: string;
      bottles_used: Generated<number>;
      pickups_day: string | null;
      pickups_used: Generated<number>;
      finds_used: Generated<number>;
    };
  }
}
