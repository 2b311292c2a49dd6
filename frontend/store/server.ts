import type { ServerEvent } from '@bottle/protocol/socket';
import type { SerializedError } from '@reduxjs/toolkit';
import {
  createApi,
  type ApiEndpointQuery,
  type BaseQueryFn,
  type EndpointDefinitions,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '../errors/failure';
import type { Http } from '../api/http';
import type { Services, Tools } from './services';

/** What an endpoint's `query` gives: a call from `api/`, or a function that makes several. */
type Call = (http: Http, tools: Tools) => Promise<unknown>;

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (
  call,
  { extra, dispatch, getState },
) => {
  const tools = { ...(extra as Services), dispatch, getState } as Tools;
  try {
    return { data: (await call(tools.http, tools)) ?? null };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

export const TAGS = [
  /** Whatever `me.changed` may stand for: the member, their profile, trust, warnings and plan. */
  'Me',
  'Config',
  'Ocean',
  'OwnBottles',
  'History',
  'Preferences',
] as const;
export type Tag = (typeof TAGS)[number];

/** What a conversation's opening or closing makes stale. */
export const OPENED_OR_CLOSED: Tag[] = ['Me', 'Ocean', 'OwnBottles', 'History'];

/** What each event of the socket makes stale. */
export const STALE_AFTER: Partial<Record<ServerEvent['type'], Tag[]>> = {
  // No event tells of preferences, so a reconnection has missed nothing about them.
  ready: TAGS.filter((tag) => tag !== 'Preferences'),
  'me.changed': ['Me'],
  'hold.lost': ['Me', 'Ocean'],
  'bottles.changed': ['Me', 'OwnBottles'],
  'conversation.opened': OPENED_OR_CLOSED,
  'conversation.closed': OPENED_OR_CLOSED,
  'conversation.changed': ['History'],
};

/** The one cache of what the server knows. Each topic injects its own endpoints. */
export const server = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: TAGS,
  // By default, one request that hangs would hold back every other's refetch.
  invalidationBehavior: 'immediately',
  // A store lasts only as long as its session.
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});

/** An endpoint that takes no argument. */
export type Query<Answer> = ApiEndpointQuery<
  QueryDefinition<void, typeof baseQuery, Tag, Answer, 'server'>,
  EndpointDefinitions
>;

/** Narrows the `error` of a query or a mutation. A request that was aborted hasn't failed. */
export function failureOf(error: Failure | SerializedError | undefined): Failure | null {
  return error?.code ? (error as Failure) : null;
}
