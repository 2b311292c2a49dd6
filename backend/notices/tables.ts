import type { DevicePlatform } from '@bottle/protocol/preferences';

declare module '../database/tables' {
  interface Tables {
    devices: {
      push_token: string;
      user_id: string;
      session_id: string;
      platform: DevicePlatform;
      created_at: Date;
    };
  }
}
