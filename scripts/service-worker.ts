import { APP_PATHS } from '@bottle/protocol/wire';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { NAMED_BY_CONTENT } from '../backend/server/web-app';

/**
 * The worker knows the files of this build and the app's addresses, and nothing else: the API, the
 * back office and the mails' pages pass it by, and it stores nothing of a member's.
 */
export async function writeServiceWorker(build: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(build, 'service-worker.js'),
    globDirectory: build,
    globPatterns: ['**/*.{html,js,woff2,ttf,ico,webmanifest}'],
    // The default would leave out the fonts, which Expo files under `assets/…/node_modules`.
    globIgnores: [],
    dontCacheBustURLsMatching: NAMED_BY_CONTENT,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [new RegExp(`^(${APP_PATHS.join('|')})(\\?|$)`)],
    // Otherwise a tab that is never closed would keep every other on the old version.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning may mean a script too large to cache, without which the app can't start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
