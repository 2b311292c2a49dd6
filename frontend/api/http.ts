import { ERROR_STATUS, type ErrorBody } from '@bottle/protocol/errors';
import { REQUEST_TIMEOUT_MS } from '@bottle/protocol/limits';
import { SERVER_TIME_HEADER } from '@bottle/protocol/wire';
import { RequestError, type Failure } from '../errors/failure';
import type { ServerClock } from './server-clock';
import { serverUrl } from './server-url';

export interface RequestOptions {
  query?: Record<string, string | number | undefined>;
  /** Sent in place of the session's token. Its refusal doesn't end the session. */
  token?: string;
}

/** A body is sent as JSON, or as multipart when it is `FormData`. Failures throw `RequestError`. */
export interface Http {
  get<Answer>(path: string, options?: RequestOptions): Promise<Answer>;
  post<Answer = void>(path: string, body?: object, options?: RequestOptions): Promise<Answer>;
  put<Answer = void>(path: string, body?: object, options?: RequestOptions): Promise<Answer>;
  delete<Answer = void>(path: string, options?: RequestOptions): Promise<Answer>;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface HttpSettings {
  fetch: Fetch;
  clock: ServerClock;
  token: string | null;
  language: () => string;
  /** The server no longer accepts the session's token. */
  onRefused: (failure: Failure) => void;
}

const ENDS_SESSION: Failure['code'][] = ['unauthenticated', 'suspended', 'banned', 'underage'];

export function bearer(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

export function createHttp({ fetch, clock, token, language, onRefused }: HttpSettings): Http {
  /** The time-out covers the body too: a link can stall after the headers. */
  async function exchange(url: string, init: RequestInit): Promise<[Response, unknown]> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal: abort.signal });
      clock.sync(response.headers.get(SERVER_TIME_HEADER) ?? '');
      const answer = parseJson(await response.text());
      if (isCut(response, answer)) throw new Error('The connection broke during the answer.');
      return [response, answer];
    } catch {
      throw new RequestError({ code: abort.signal.aborted ? 'timeout' : 'offline' });
    } finally {
      clearTimeout(timer);
    }
  }

  async function request<Answer>(
    method: string,
    path: string,
    body?: object,
    options: RequestOptions = {},
  ): Promise<Answer> {
    const sentToken = options.token ?? token;
    const isJson = body !== undefined && !(body instanceof FormData);
    const [response, answer] = await exchange(serverUrl(path) + queryString(options.query), {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'accept-language': language(),
        ...(isJson && { 'content-type': 'application/json' }),
        ...(sentToken && bearer(sentToken)),
      },
    });

    if (response.ok && answer !== NOT_JSON) return answer as Answer;

    const failure = readFailure(response, answer);
    if (token && sentToken === token && ENDS_SESSION.includes(failure.code)) onRefused(failure);
    throw new RequestError(failure);
  }

  return {
    get: (path, options) => request('GET', path, undefined, options),
    post: (path, body, options) => request('POST', path, body, options),
    put: (path, body, options) => request('PUT', path, body, options),
    delete: (path, options) => request('DELETE', path, undefined, options),
  };
}

function queryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

const NO_CONTENT = 204;
const NOT_JSON = Symbol('not JSON');

function parseJson(text: string): unknown {
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    return NOT_JSON;
  }
}

/** On Android, Expo's `fetch` gives what it has read of a body when the connection breaks. */
function isCut(response: Response, answer: unknown): boolean {
  if (response.status === NO_CONTENT) return false;
  const isJson = response.headers.get('content-type')?.includes('json') ?? false;
  return answer === undefined ? response.ok || isJson : isJson && answer === NOT_JSON;
}

function readFailure(response: Response, answer: unknown): Failure {
  const error = (answer as Partial<ErrorBody> | undefined)?.error;
  // A proxy or a captive portal answers in its own words, which must never end a session.
  if (!error?.code || !(error.code in ERROR_STATUS)) {
    return { code: response.status === ERROR_STATUS.too_large ? 'too_large' : 'unavailable' };
  }

  const { message: _inEnglish, ...failure } = error;
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  return retryAfterSeconds > 0 ? { ...failure, retryAfterSeconds } : failure;
}
