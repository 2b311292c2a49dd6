import { REQUEST_TIMEOUT_MS } from '@bottle/protocol/limits';

const RELOADED_AT = 'bottle.reloadedAt';
/** If a reload didn't help, another at once would only start a loop. */
const PAUSE_MS = 20_000;

/**
 * Call it when a script fails to load. If the server still answers, it has been upgraded since
 * this tab opened, and the tab starts the new version. Otherwise the failure stands.
 */
export async function reloadIfUpgraded(failure: unknown): Promise<never> {
  if (Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < PAUSE_MS) throw failure;
  const health = await fetch('/health', { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!health.ok) throw failure;

  // The service worker might serve the old version again. The new version installs its own.
  await (await navigator.serviceWorker?.getRegistration())?.unregister();
  sessionStorage.setItem(RELOADED_AT, String(Date.now()));
  location.reload();
  return new Promise(() => undefined);
}
