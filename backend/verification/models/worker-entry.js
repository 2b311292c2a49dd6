// A worker thread doesn't inherit its parent's TypeScript loader, so this file is JavaScript.
import { register } from 'tsx/esm/api';

const unregister = register({ tsconfig: false });
await import('./worker.ts');
await unregister();
