import { StartupError } from '../platform/errors';
import type { Server } from './start';

/** Runs a server as the whole process: one line if it can't start, a clean stop on a signal. */
export async function runUntilStopped(start: () => Promise<Server>): Promise<void> {
  try {
    const server = await start();
    let stopping: Promise<void> | undefined;
    // Ctrl-C under npm delivers the signal twice.
    const stop = (): void => void (stopping ??= server.close().then(() => process.exit(0)));
    process.on('SIGINT', stop).on('SIGTERM', stop);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
