import { receiptRequest, subscriptionAnswer } from '@bottle/protocol/premium';
import { databaseScope, transact } from '../context/transaction';
import type { Topic } from '../http/topic';
import { personalData } from './personal-data';
import { redeemReceipt } from './receipts';
import { ageSubscriptions, readSubscription } from './subscriptions';

export const premium: Topic = {
  routes(api, context) {
    api.get(
      '/me/subscription',
      { schema: { summary: "The caller's subscription", response: { 200: subscriptionAnswer } } },
      async ({ caller }) => ({
        subscription: await readSubscription(databaseScope(context), caller.id),
      }),
    );

    api.post(
      '/me/subscription',
      {
        schema: {
          summary: 'Submit a receipt, after buying or to restore',
          body: receiptRequest,
          response: { 200: subscriptionAnswer },
        },
      },
      ({ caller, body }) =>
        transact(context, async (tx) => {
          await redeemReceipt(tx, caller.id, body.receipt);
          return { subscription: await readSubscription(tx, caller.id) };
        }),
    );
  },
  jobs: { ageSubscriptions: (context) => transact(context, ageSubscriptions) },
  personalData,
};
