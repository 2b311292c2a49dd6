import { z } from 'zod';
import { instant } from './fields';

const subscriptionState = z.enum(['active', 'grace', 'expired']);
export type SubscriptionState = z.infer<typeof subscriptionState>;

export const subscription = z.object({
  productId: z.string(),
  state: subscriptionState,
  expiresAt: instant,
  /** Null when Premium was given rather than bought. */
  receipt: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscription>;

export const subscriptionAnswer = z.object({ subscription: subscription.nullable() });
export type SubscriptionAnswer = z.infer<typeof subscriptionAnswer>;

export const receiptRequest = z.object({ receipt: z.string().trim().min(1).max(16_384) });

/** The `cause` that comes with `invalid` when a receipt is refused. */
export type ReceiptProblem = 'no_store' | 'unknown_receipt' | 'other_member';
