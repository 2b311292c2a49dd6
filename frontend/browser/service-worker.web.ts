import { useEffect } from 'react';

/** Leaves the network to the first screen, before the worker fetches the rest of the app. */
const HEAD_START_MS = 1000;

/** Browsers have none on plain http, except on localhost. */
const serviceWorkers = (): ServiceWorkerContainer | undefined => navigator.serviceWorker;

/** The worker, which `scripts/service-worker.ts` builds, keeps the app's files for a start offline. */
export function useServiceWorker(firstScreenShown: boolean): void {
  useEffect(() => {
    if (__DEV__ || !firstScreenShown) return;
    // The app works without it, and the next return tries again.
    const tryInstall = () => void install().catch(() => undefined);
    const timer = setTimeout(tryInstall, HEAD_START_MS);
    // An app on a home screen may live for weeks without the load that looks for a new version.
    document.addEventListener('visibilitychange', tryInstall);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', tryInstall);
    };
  }, [firstScreenShown]);
}

async function install(): Promise<void> {
  const registration = await serviceWorkers()?.register('/service-worker.js');
  if (registration?.active) await registration.update();
}

export async function removeServiceWorker(): Promise<void> {
  await (await serviceWorkers()?.getRegistration())?.unregister();
}
