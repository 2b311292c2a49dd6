import { exitWith, StartupError } from '../platform/errors';
import type { Server } from './start';

/** Leaves time to close after the 8 seconds that requests under way are given. */
const STOP_SECONDS = 12;

/** Runs a command as the whole process. What the operator can mend is told in one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    exitWith(error.message);
  }
}

export function stopOnSignal(server: Server): void {
  async function stop(): Promise<void> {
    const late = `Stopped with work unfinished after ${STOP_SECONDS} s. Check the database and the mail server.`;
    setTimeout(() => exitWith(late), STOP_SECONDS * 1000);
    await server.close();
    process.exit(0);
  }

  let stopping: Promise<void> | undefined;
  // Ctrl-C under npm delivers the signal twice.
  const stopOnce = (): void => void (stopping ??= stop());
  process.on('SIGINT', stopOnce).on('SIGTERM', stopOnce);
}
