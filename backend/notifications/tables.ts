import type { DevicePlatform } from '@bottle/protocol/preferences';
import type { Generated } from 'kysely';

export interface NotificationTables {
  devices: {
    push_token: string;
    user_id: string;
    session_id: string;
    platform: DevicePlatform;
    created_at: Date;
  };
  mail_queue: {
    id: Generated<number>;
    recipient: string;
    subject: string;
    text: string;
    headers: Record<string, string>;
    attempts: Generated<number>;
    due_at: Date;
    claimed_until: Date | null;
  };
}
