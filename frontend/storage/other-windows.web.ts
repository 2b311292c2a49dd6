/** Calls back with each value that another tab or window stores under this key. */
export function onWrittenElsewhere(
  key: string,
  listener: (value: string) => void,
  until: AbortSignal,
): void {
  window.addEventListener(
    'storage',
    (event) => {
      if (event.key === key && event.newValue !== null) listener(event.newValue);
    },
    { signal: until },
  );
}
