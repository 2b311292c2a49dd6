import type { ServerConfig } from '@bottle/protocol/me';
import type { Http } from '../api/http';
import { localBilling } from './local-billing';

export type Mode = ServerConfig['mode'];

export interface Product {
  id: string;
  /** For one month, as the store words it. */
  price: string;
}

/** A store's proof of purchase. It counts for nothing until the server has accepted its receipt. */
export interface Entitlement {
  productId: string;
  receipt: string;
}

/** What an adapter for an app store's billing has to offer. A store's failure is thrown. */
export interface Billing {
  /** The store account's country, such as `CH`, or null when no store can say. */
  storeRegion(): Promise<string | null>;
  getProducts(): Promise<Product[]>;
  /** Null when the buyer cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** The latest purchase that the store remembers, even after a reinstall. */
  restore(): Promise<Entitlement | null>;
  /** The purchase that is still running, if any. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** Production, until it has a store adapter: nothing is for sale. */
const noStore: Billing = {
  storeRegion: async () => null,
  getProducts: async () => [],
  purchase: async () => null,
  restore: async () => null,
  currentEntitlement: async () => null,
};

export const hasStore = (mode: Mode | undefined): boolean => mode === 'local';

export function createBilling(mode: Mode, { http }: { http: Http }): Billing {
  return hasStore(mode) ? localBilling(http) : noStore;
}
