// The default reaches `npm start` from a simulator on the same machine.
const ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080').replace(/\/+$/, '');

export function serverUrl(path: string): string {
  return ORIGIN + path;
}
