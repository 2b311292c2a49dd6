import type { MemberStatus, StoredSanction } from '../members/tables';

export type StandingStatus = Exclude<MemberStatus, 'deleted'>;

export interface KeptQuota {
  month: string;
  bottles_used: number;
  pickups_day: string | null;
  pickups_used: number;
  finds_used: number;
}

export interface PrivacyTables {
  standings: {
    address_hash: string;
    former_ids: string[];
    successor_id: string | null;
    status: StandingStatus;
    sanction: StoredSanction | null;
    quota: KeptQuota | null;
    deleted_at: Date;
  };
  erasures: { user_id: string; part: 'messages' | 'trust'; due_at: Date };
}
