import { ERROR_STATUS, type ErrorCode, type ErrorDetails } from '@bottle/protocol/errors';
import type { Fetch } from '../api/http';

export interface Call {
  /** Such as `POST /bottles`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  token: string | null;
}

/** A JSON answer, undefined for 204, a `Response`, or a function that gives one of those. */
export type Answer = object | undefined | ((call: Call) => unknown);

export function refusal(code: ErrorCode, details: ErrorDetails = {}, headers = {}) {
  const body = JSON.stringify({ error: { code, message: code, ...details } });
  return () => new Response(body, { status: ERROR_STATUS[code], headers });
}

export function offline(): never {
  throw new TypeError('Network request failed');
}

/** Answers the real HTTP client from `routes`, which a test may change as it goes. */
export function createFakeServer(routes: Record<string, Answer>) {
  const calls: Call[] = [];

  const fetch: Fetch = async (address, { method, body, headers }) => {
    const url = new URL(address);
    const call = {
      route: `${method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      token: new Headers(headers).get('authorization')?.replace('Bearer ', '') ?? null,
    };
    calls.push(call);

    const route = call.route in routes ? routes[call.route] : refusal('not_found');
    const answer = typeof route === 'function' ? await route(call) : route;
    if (answer instanceof Response) return answer;
    return answer === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(answer));
  };

  return {
    routes,
    fetch,
    callsTo: (route: string) => calls.filter((call) => call.route === route),
  };
}
