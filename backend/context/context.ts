import type { Logger } from 'pino';
import type { Bus } from '../database/bus';
import type { Database } from '../database/tables';
import type { Clock } from '../platform/clock';
import type { Mail, Mailer } from '../platform/mailer';
import type { PushSender } from '../platform/push-sender';
import type { Secrets } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import type { HookHandlers } from './hooks';
import type { Tx } from './transaction';

/** Everything that a rule needs from the outside world. */
export interface Context {
  db: Database;
  clock: Clock;
  bus: Bus;
  mailer: Mailer;
  push: PushSender;
  secrets: Secrets;
  settings: Settings;
  log: Logger;
  hooks: HookHandlers[];
  mailComposers: Record<string, MailComposer>;
  warnings: Warnings;
  /** Aborted when the server begins to shut down, so that long background work ends early. */
  stopping: AbortSignal;
  /** Where members reach this server, without a trailing slash. */
  publicUrl(): string;
  /** Starts work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(name: string, work: (context: Context) => Promise<unknown>): void;
}

/** Writes a queued mail at the moment of sending. It runs again for each attempt. */
export type MailComposer = (context: Context, address: string) => Promise<ComposedMail>;

export interface ComposedMail {
  /** Null when there is no longer anything to say. */
  mail: Mail | null;
  /** Runs as the mail leaves the queue: sent, null, or refused for its address. */
  finish?(tx: Tx, wasSent: boolean): Promise<void>;
}

/** What this node has noticed about its set-up, for `bottle status`. */
export interface Warnings {
  /** While the clock is implausible: what it says, and how to confirm it. */
  clockJump: string | null;
  /** The latest caller whose `X-Forwarded-For` wasn't believed. */
  untrustedProxy: { address: string; at: Date } | null;
}
