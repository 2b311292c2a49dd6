import { REQUEST_TIMEOUT_MS } from '@bottle/protocol/limits';
import { removeServiceWorker } from './service-worker';

const RELOADED_AT = 'bottle.reloadedAt';
/** If a reload didn't help, another at once would only start a loop. */
const PAUSE_MS = 20_000;

/**
 * For a script that failed to load. If the server answers all the same, it has been upgraded since
 * this tab opened, and the tab starts the new version. Otherwise the failure stands.
 */
export async function reloadIfUpgraded(failure: unknown): Promise<never> {
  if (Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < PAUSE_MS) throw failure;
  const health = await fetch('/health', { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!health.ok) throw failure;

  // It might serve the old version again. The new one installs its own.
  await removeServiceWorker();
  sessionStorage.setItem(RELOADED_AT, String(Date.now()));
  location.reload();
  return new Promise(() => undefined);
}
