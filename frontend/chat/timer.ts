export interface Timer {
  /** Replaces whatever was waiting. */
  set(milliseconds: number, action: () => unknown): void;
  clear(): void;
}

/** A timer for one thing at a time, which never fires once `lifetime` has ended. */
export function createTimer(lifetime: AbortSignal): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;
  const clear = (): void => clearTimeout(handle);
  lifetime.addEventListener('abort', clear);

  return {
    set(milliseconds, action) {
      clear();
      if (!lifetime.aborted) handle = setTimeout(action, milliseconds);
    },
    clear,
  };
}
