// Stands in for the models. A task's number of frames says how it ends.
import { parentPort, threadId } from 'node:worker_threads';

parentPort.on('message', ({ frames }) => {
  if (frames.length === 1) throw new Error('crashed');
  if (frames.length === 2) process.exit(1);
  while (frames.length === 3);
  parentPort.postMessage(threadId);
});
