import { fitAboveKeyboard } from './keyboard';
import { installServiceWorker } from './service-worker';

export function setUpPage(): void {
  fitAboveKeyboard();
  if (!__DEV__) installServiceWorker();
}
