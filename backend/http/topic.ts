import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context, MailComposer } from '../context/context';
import type { HookHandlers } from '../context/hooks';
import type { PersonalData } from '../context/personal-data';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Runs on every node, so it must be safe to run twice, late or side by side. */
export type Job = (context: Context) => Promise<unknown>;

/** What one folder adds to the server. Each part gets a Fastify scope of its own. */
export interface Topic {
  /** JSON routes, behind the bearer token unless their `config.access` says otherwise. */
  routes?(api: Api, context: Context): void | Promise<void>;
  /** Routes that do their own access control, such as HTML pages and the socket. */
  unguarded?(app: Api, context: Context): void | Promise<void>;
  /** Every minute. */
  jobs?: Record<string, Job>;
  /** Every five seconds. */
  frequentJobs?: Record<string, Job>;
  hooks?: HookHandlers;
  /** By the name that `queueComposedMail` is given. */
  mailComposers?: Record<string, MailComposer>;
  personalData?: PersonalData;
}
