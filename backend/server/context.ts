import type { Logger } from 'pino';
import type { Database } from '../database/tables';
import type { Mailer } from '../notifications/mailer';
import type { PushSender } from '../notifications/push-sender';
import type { Bus } from '../realtime/bus';
import type { Clock } from './clock';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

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
  /** Where members reach this server, without a trailing slash. */
  publicUrl(): string;
  /** Starts work that outlives its request. A failure is logged, and shutdown waits for it. */
  inBackground(name: string, work: (context: Context) => Promise<unknown>): void;
}
