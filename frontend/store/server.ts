import type { SerializedError } from '@reduxjs/toolkit';
import {
  createApi,
  type ApiEndpointQuery,
  type BaseQueryFn,
  type EndpointDefinitions,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '../api/failure';
import type { Http } from '../api/http';
import type { Services } from './services';

/** What an endpoint's `query` gives: a call from `api/`. */
type Call = (http: Http, services: Services) => Promise<unknown>;

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, { extra }) => {
  const services = extra as Services;
  try {
    return { data: (await call(services.http, services)) ?? null };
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
  'Conversation',
  'History',
  'Preferences',
] as const;
export type Tag = (typeof TAGS)[number];

/** What a conversation's opening or closing makes stale. */
export const OPENED_OR_CLOSED: Tag[] = ['Me', 'Ocean', 'OwnBottles', 'Conversation', 'History'];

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
