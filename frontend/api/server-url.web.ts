/** The server that served the app is the one it talks to. */
export function serverUrl(path: string): string {
  return window.location.origin + path;
}
