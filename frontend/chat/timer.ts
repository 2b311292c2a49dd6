export interface Timer {
  /** Replaces whatever was waiting. */
  set(milliseconds: number, action: () => unknown): void;
  clear(): void;
}

/** A timer for one thing at a time, which never fires once `lifetime` has ended. */
export function createTimer(lifetime: AbortSignal): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;

  function clear(): void {
    clearTimeout(handle);
    lifetime.removeEventListener('abort', clear);
  }

  function set(milliseconds: number, action: () => unknown): void {
    clear();
    if (lifetime.aborted) return;
    handle = setTimeout(action, milliseconds);
    lifetime.addEventListener('abort', clear);
  }

  return { set, clear };
}
