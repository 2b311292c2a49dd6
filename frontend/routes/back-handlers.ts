// The browser's stand-in for Android's `BackHandler`.
const handlers: (() => void)[] = [];
const watchers = new Set<() => void>();

/** The last one is on top. */
export const backHandlers: readonly (() => void)[] = handlers;

export function addBackHandler(onBack: () => void): () => void {
  handlers.push(onBack);
  watchers.forEach((watcher) => watcher());
  return () => {
    handlers.splice(handlers.indexOf(onBack), 1);
    watchers.forEach((watcher) => watcher());
  };
}

export function watchBackHandlers(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}
