import { fitAboveKeyboard } from './keyboard';

export function launch(runApp: () => void): void {
  fitAboveKeyboard();
  // While the script itself is on the stack, the first stack trace makes V8 parse all of it again.
  queueMicrotask(runApp);
}
