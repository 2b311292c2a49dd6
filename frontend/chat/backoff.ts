const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** Half of each pause is random, so that a restarted server isn't met by everyone at once. */
export function retryDelay(failures: number): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return (ceiling / 2) * (1 + Math.random());
}
