import type { HomeScreenSteps } from './home-screen';

/** Which instructions add the app to this browser's home screen. Null when it runs from there. */
export function homeScreenSteps(): HomeScreenSteps | null {
  if (matchMedia('(display-mode: standalone)').matches) return null;
  if ('standalone' in navigator) return navigator.standalone ? null : 'safari';
  return /iPhone|iPad/.test(navigator.userAgent) ? 'safari' : 'other';
}
