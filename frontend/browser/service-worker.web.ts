import { useEffect } from 'react';

/** Leaves the network to the first screen, before the worker fetches the rest of the app. */
const HEAD_START_MS = 1000;

/** The worker, which `scripts/service-worker.ts` builds, keeps the app's files for a start offline. */
export function useServiceWorker(firstScreenShown: boolean): void {
  useEffect(() => {
    if (__DEV__ || !firstScreenShown) return;
    // The app works without it, and the next return tries again.
    const tryInstall = () => void install().catch(() => undefined);
    const timer = setTimeout(tryInstall, HEAD_START_MS);
    // An installed app may run for weeks without a page load, which is when browsers look for updates.
    document.addEventListener('visibilitychange', tryInstall);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', tryInstall);
    };
  }, [firstScreenShown]);
}

async function install(): Promise<void> {
  // Browsers have no service workers on plain http, except on localhost.
  const registration = await navigator.serviceWorker?.register('/service-worker.js');
  if (registration?.active) await registration.update();
}
