import imports from 'eslint-plugin-import';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const NOT_SOURCE = /^(\..*|node_modules|testing|assets|public|dist|ios|android)$/;

/**
 * The lint rule that lets a folder import only those after it in its half's `floors.json`.
 *
 * @param {'backend' | 'frontend'} half
 * @returns {import('eslint').Linter.Config}
 */
export function floorsOf(half) {
  const base = join(ROOT, half);
  const order = Object.values(JSON.parse(readFileSync(join(base, 'floors.json'), 'utf8'))).flat();
  const stray = readdirSync(base, { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && !NOT_SOURCE.test(entry.name) && !order.includes(entry.name),
  );
  if (stray) throw new Error(`Give ${half}/${stray.name} its place in ${half}/floors.json.`);

  const zones = order.map((folder, place) => ({
    target: join(base, folder),
    from: base,
    except: [...order.slice(place), 'assets', 'node_modules'],
    message: `Imports run down the list in ${half}/floors.json. Move the code, or use a hook.`,
  }));
  return {
    files: [`${half}/**/*.{ts,tsx}`],
    // The very object that Expo's config registers, since ESLint refuses a second one.
    plugins: imports.flatConfigs.recommended.plugins,
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  };
}
