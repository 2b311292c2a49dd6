/** Test messages only show inside the app, for which a phone needs no permission. */
export async function askPermission(): Promise<boolean> {
  return true;
}
