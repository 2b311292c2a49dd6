/** A phone has no page to set up. */
export function launch(runApp: () => void): void {
  runApp();
}
