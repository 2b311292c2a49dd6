import { fitAboveKeyboard } from './keyboard';
import { installServiceWorker } from './service-worker';

export function launch(runApp: () => void): void {
  fitAboveKeyboard();
  if (!__DEV__) installServiceWorker();
  // While the script itself is on the stack, the first stack trace makes V8 parse all of it again.
  queueMicrotask(runApp);
}
