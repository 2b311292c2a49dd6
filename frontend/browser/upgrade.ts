/** A phone's bundle holds every script, so none can go missing. */
export function reloadIfUpgraded(failure: unknown): Promise<never> {
  return Promise.reject(failure);
}
