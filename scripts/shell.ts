import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo's tools from calling Expo's servers. */
export const EXPO_SETTINGS = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command from the project's root, in full view, and says whether it succeeded. */
export function run(command: string, variables: Record<string, string> = {}): boolean {
  const env = { ...process.env, ...variables };
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: 'inherit' }).status === 0;
}

export function findOnPath(program: string): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.map((folder) => join(folder, program)).find(existsSync);
}
