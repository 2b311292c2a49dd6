/** A browser holds pictures and exports in memory only. */
export function clearCache(): void {}
