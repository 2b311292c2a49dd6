import type { ServerConfig } from '@bottle/protocol/me';
import type { Services } from '../store/services';

export interface Billing {
  /** The store account's country, such as `CH`, or null when no store can say. */
  storeRegion(): Promise<string | null>;
}

export function createBilling(mode: ServerConfig['mode'], _services: Services): Billing {
  return { storeRegion: async () => (mode === 'local' ? 'CH' : null) };
}
