/** A phone has one window. */
export function onWrittenElsewhere(
  _key: string,
  _listener: (value: string) => void,
  _until: AbortSignal,
): void {}
