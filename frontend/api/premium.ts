import type { SubscriptionAnswer } from '@bottle/protocol/premium';
import type { Http } from './http';

export const getSubscription = (http: Http): Promise<SubscriptionAnswer> =>
  http.get('/me/subscription');

export const postReceipt = (http: Http, receipt: string): Promise<SubscriptionAnswer> =>
  http.post('/me/subscription', { receipt });
