// A phone has the app's files already.

export function useServiceWorker(_firstScreenShown: boolean): void {}
