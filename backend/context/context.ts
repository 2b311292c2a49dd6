import type { Logger } from 'pino';
import type { Bus } from '../database/bus';
import type { Database } from '../database/tables';
import type { Clock } from '../platform/clock';
import type { Mailer } from '../platform/mailer';
import type { PushSender } from '../platform/push-sender';
import type { Secrets } from '../platform/secrets';
import type { Settings } from '../platform/settings';
import type { HookHandlers } from './hooks';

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
  /** Where members reach this server, without a trailing slash. */
  publicUrl(): string;
  /** Starts work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(name: string, work: (context: Context) => Promise<unknown>): void;
}
