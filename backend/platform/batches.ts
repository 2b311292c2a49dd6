import { setImmediate } from 'node:timers/promises';

/** Bounds how long one batch holds its locks. */
const FULL_BATCH = 500;

interface Batch<Item, Result> {
  items: Item[];
  written: Promise<Result>;
}

/**
 * Group commit. One batch is written at a time, and the next is whatever arrived meanwhile, so a
 * lone item waits for no timer. Items that are handed in together stay in one batch, and each
 * caller gets the result of the whole batch.
 */
export function inBatches<Item, Result>(
  write: (items: Item[]) => Promise<Result>,
): (items: Item[]) => Promise<Result> {
  let open: Batch<Item, Result> | undefined;
  let latest: Promise<unknown> | undefined;

  function startBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    // When idle, wait one turn of the event loop, so that items which arrived together join.
    const written = (latest ?? setImmediate()).then(() => {
      if (open?.items === items) open = undefined;
      return write(items);
    });
    const finish = (): void => {
      if (latest === finished) latest = undefined;
    };
    const finished = (latest = written.then(finish, finish));
    return { items, written };
  }

  return (items) => {
    if (!open || open.items.length >= FULL_BATCH) open = startBatch();
    open.items.push(...items);
    return open.written;
  };
}
