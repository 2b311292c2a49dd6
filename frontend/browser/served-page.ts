// A phone shows its splash screen until the app has started.

export const tappedOnServedPage = (): 'create' | 'return' | null => null;

export function removeServedPage(): void {}
