import { setImmediate } from 'node:timers/promises';

/** Bounds how long one batch holds its locks. */
const FULL_BATCH = 1000;

interface Batch<Item> {
  items: Item[];
  written: Promise<void>;
}

/**
 * Group commit. One batch is written at a time, and the next is whatever arrived meanwhile, so a
 * lone item waits for no timer. Items that are handed in together succeed or fail together.
 */
export function inBatches<Item>(
  write: (items: Item[]) => Promise<unknown>,
): (items: Item[]) => Promise<void> {
  let open: Batch<Item> | undefined;
  let previous: Promise<unknown> = Promise.resolve();

  function startBatch(): Batch<Item> {
    const items: Item[] = [];
    const written = previous.then(async () => {
      // Lets the frames that have already reached other sockets join in.
      await setImmediate();
      if (open?.items === items) open = undefined;
      await write(items);
    });
    previous = written.catch(() => {});
    return { items, written };
  }

  return (items) => {
    if (!open || open.items.length >= FULL_BATCH) open = startBatch();
    open.items.push(...items);
    return open.written;
  };
}
