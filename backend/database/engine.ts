import type { Dialect } from 'kysely';

export interface Listener {
  onPayload(payload: string): void;
  /** The link to the database broke: notifications are being missed until `onRestored`. */
  onLost(): void;
  onRestored(): void;
}

/** What differs between the embedded database and PostgreSQL. The SQL doesn't. */
export interface Engine {
  dialect: Dialect;
  /** Connections of its own without time limits, where `dialect` has such limits. */
  migrationDialect?: Dialect;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Releases what Kysely's own `destroy` doesn't. */
  close(): Promise<void>;
}
