import type { Sanction } from '@bottle/protocol/errors';
import type { Http } from '../api/http';
import type { ServerClock } from '../api/server-clock';
import type { ChatSocket } from '../chat/socket';
import type { MemberStorage } from '../storage/storage';
import type { ConversationOwner } from './conversation/owner';
import type { SignOuts } from './session/sign-outs';
import type { AppDispatch, RootState } from './store';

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

/** Each call replaces the store, its services and the whole component tree. */
export interface Account {
  begin(token: string, options?: SignInOptions): Promise<void>;
  /** Takes up the session that a sanction interrupted. */
  resume(options: SignInOptions): Promise<void>;
  /** Forgets a session that the server has ended. */
  end(notice?: SignOutNotice): Promise<void>;
  /** Notes why the server is about to end it, which explains its next refusal even after a restart. */
  expectEnd(notice: SignOutNotice | null): Promise<void>;
  /** Forgets the session at once, and ends it on the server as soon as that can be reached. */
  signOut(): Promise<void>;
}

/** What thunks get as `extra`. Only `clock` and `signOuts` outlast a session. */
export interface Services {
  http: Http;
  socket: ChatSocket;
  storage: MemberStorage;
  clock: ServerClock;
  account: Account;
  signOuts: SignOuts;
  /** A function, because the owner is made after the store that it publishes to. */
  conversations(): ConversationOwner;
  /** Aborts when the session ends: the moment to clear timers and subscriptions. */
  lifetime: AbortSignal;
}

/** What endpoints and the code that follows a topic work with. */
export interface Tools extends Services {
  dispatch: AppDispatch;
  getState(): RootState;
}
