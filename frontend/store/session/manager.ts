import type { Failure } from '../../errors/failure';
import { createHttp, type Fetch } from '../../api/http';
import { createServerClock } from '../../api/server-clock';
import { createSocket } from '../../chat/socket';
import type { Transport } from '../../chat/transport';
import { describeFailure } from '../../i18n/describe-failure';
import { i18n } from '../../i18n/i18n';
import { clearCache } from '../../pictures/clear-cache';
import { createMemberStorage } from '../../storage/storage';
import { forgetToken, onRetiredElsewhere, readToken, saveToken } from '../../storage/token';
import { followAccount } from '../account/follow';
import { followHistory } from '../conversation/history';
import { ConversationOwner } from '../conversation/owner';
import { followOcean } from '../ocean/follow';
import { stayConnected } from './connection';
import { followMe, meApi, selectConfig } from './me';
import type { SignInOptions, SignOutNotice, Services, Suspension } from '../services';
import { sanctionChanged, signedOutSession } from './slice';
import { createSignOuts } from './sign-outs';
import { createStore, type AppStore } from '../store';

/** The app as one session sees it. Being signed out is a session too. */
export interface Runtime {
  id: number;
  store: AppStore;
  services: Services;
}

export interface SessionManager {
  current(): Runtime;
  subscribe(listener: () => void): () => void;
  stop(): void;
}

interface Network {
  fetch: Fetch;
  transport: Transport;
}

interface Opening extends SignInOptions, SignOutNotice {
  token: string | null;
  /** With a sanction, `token` serves only to read why, to export and to delete. */
  sanction?: Suspension;
}

const EXPECTED_END = 'expectedEnd';

/** Resumes the saved session, and builds a new runtime whenever the account changes. */
export async function startSessions({ fetch, transport }: Network): Promise<SessionManager> {
  const clock = createServerClock();
  const client = { fetch, clock, language: () => i18n.language };
  const app = new AbortController();
  const signOuts = createSignOuts(
    createHttp({ ...client, token: null, onRefused() {} }),
    app.signal,
  );
  const listeners = new Set<() => void>();
  let runtime: Runtime | undefined;
  let lifetime: AbortController;

  function open({
    token,
    sanction,
    toast,
    underage = false,
    offerPasskey = false,
  }: Opening): Runtime {
    clearCache();
    lifetime = new AbortController();
    const { signal } = lifetime;
    const sessionToken = sanction ? null : token;
    const storage = createMemberStorage(token);
    const socket = createSocket(transport, sessionToken);

    async function replace(next: Opening): Promise<void> {
      if (signal.aborted) return;
      lifetime.abort();
      // The app moves on even if the disk refuses: a stale token is only refused again.
      await Promise.allSettled([
        storage.erase(),
        token && token !== next.token && forgetToken(token),
      ]);
      if (next.token) {
        await saveToken(next.token, { thisWindowOnly: next.sample === true }).catch(console.error);
      }
      runtime = open(next);
      listeners.forEach((listener) => listener());
    }

    async function onRefused(failure: Failure): Promise<void> {
      const latest = sanctionIn(failure);
      // In place, so that an export or a deletion under way on the sanction screen goes on.
      if (latest && sanction) return void store.dispatch(sanctionChanged(latest));
      if (latest) return replace({ token, sanction: latest });
      if (failure.code === 'underage') return replace({ token: null, underage: true });

      const expected = await storage.get<SignOutNotice>(EXPECTED_END).catch(() => null);
      return services.account.end(expected ?? { toast: describeFailure(failure) });
    }

    async function signOut(): Promise<void> {
      if (token) await signOuts.add(token);
      await replace({ token: null });
    }

    const services: Services = {
      clock,
      socket,
      storage,
      lifetime: signal,
      signOuts,
      conversations: () => conversations,
      http: createHttp({ ...client, token, onRefused: (failure) => void onRefused(failure) }),
      account: {
        begin: (next, options) => replace({ ...options, token: next }),
        resume: (options) => replace({ ...options, token }),
        end: (notice) => replace({ ...notice, token: null }),
        // A full disk must not keep a member from leaving.
        expectEnd: (notice) => storage.set(EXPECTED_END, notice).catch(console.error),
        signOut,
      },
    };

    const config = runtime && selectConfig(runtime.store.getState());
    const store = createStore(services, {
      session: {
        ...signedOutSession,
        token: sessionToken,
        sanction: sanction ?? null,
        underage,
        offerPasskey,
      },
      toast: toast ? { message: toast } : null,
    });

    signal.addEventListener('abort', socket.stop);
    // Offline, the server can't tell this window that another has signed out.
    if (token) onRetiredElsewhere(token, () => void replace({ token: null }), signal);
    if (config)
      store.dispatch(
        meApi.util.upsertQueryEntries([{ endpointName: 'config', arg: undefined, value: config }]),
      );
    void store.dispatch(meApi.endpoints.config.initiate());
    const tools = { ...services, dispatch: store.dispatch, getState: store.getState };
    const conversations = new ConversationOwner(tools);
    stayConnected(tools);
    if (sessionToken) {
      [followMe, followOcean, followAccount, followHistory].forEach((follow) => follow(tools));
      void conversations.start();
      socket.wake();
    }

    return { id: (runtime?.id ?? 0) + 1, store, services };
  }

  // A keychain that can't be read, as after a restore on another phone, means signing in again.
  const first = open({ token: await readToken().catch(() => null) });
  runtime = first;
  void signOuts.send();

  return {
    current: () => runtime ?? first,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stop() {
      lifetime.abort();
      app.abort();
    },
  };
}

function sanctionIn({ code, sanction }: Failure): Suspension | null {
  return sanction && (code === 'suspended' || code === 'banned')
    ? { ...sanction, status: code }
    : null;
}
