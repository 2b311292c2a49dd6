export interface PremiumTables {
  subscriptions: {
    user_id: string;
    product_id: string;
    state: 'active' | 'grace' | 'expired';
    expires_at: Date;
  };
}
