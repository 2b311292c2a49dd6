import type { SubscriptionState } from '@bottle/protocol/premium';

declare module '../database/tables' {
  interface Tables {
    subscriptions: {
      user_id: string;
      product_id: string;
      state: SubscriptionState;
      expires_at: Date;
      receipt: string | null;
    };
    receipts: { receipt: string; user_id: string; product_id: string; redeemed_at: Date };
  }
}
