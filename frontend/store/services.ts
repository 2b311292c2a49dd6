import type { Sanction } from '@bottle/protocol/errors';
import type { Http } from '../api/http';
import type { ServerClock } from '../api/server-clock';
import type { ChatSocket } from '../chat/socket';
import type { KeyValueStorage } from '../storage/storage';

export interface Suspension extends Sanction {
  status: 'suspended' | 'banned';
}

/** What the signed-out app has to explain about the session that just ended. */
export interface SignOutNotice {
  toast?: string;
  underage?: boolean;
}

export interface SignInOptions {
  sample?: boolean;
  offerPasskey?: boolean;
}

/** Either call replaces the store, its services and the whole component tree. */
export interface Account {
  begin(token: string, arrival?: SignInOptions): Promise<void>;
  /** Forgets the session on this device, without telling the server. */
  end(farewell?: SignOutNotice): Promise<void>;
}

/** What thunks and listeners get as `extra`. All of it but the clock belongs to one session. */
export interface Services {
  http: Http;
  socket: ChatSocket;
  storage: KeyValueStorage;
  clock: ServerClock;
  account: Account;
  /** Aborts when the session ends: the moment to clear timers and subscriptions. */
  lifetime: AbortSignal;
}
