import imports from 'eslint-plugin-import';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const NOT_SOURCE = /^(\..*|node_modules|testing|assets|public|dist|ios|android)$/;

const BOUNDARIES = [
  {
    target: ['backend', 'protocol'],
    from: 'frontend',
    message: 'Only the app may import frontend/. What both halves need goes in protocol/.',
  },
  {
    target: ['frontend', 'protocol'],
    from: 'backend',
    message: 'Only the server may import backend/. What both halves need goes in protocol/.',
  },
  {
    target: 'frontend/screens',
    from: 'frontend/api',
    message: 'A screen reaches the server through store/.',
  },
];

/**
 * Lets each folder import only those after it in its half's `floors.json`.
 *
 * @param {'backend' | 'frontend'} half
 */
function floorsOf(half) {
  const base = join(ROOT, half);
  const order = Object.values(JSON.parse(readFileSync(join(base, 'floors.json'), 'utf8'))).flat();
  const stray = readdirSync(base, { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && !NOT_SOURCE.test(entry.name) && !order.includes(entry.name),
  );
  if (stray) throw new Error(`Give ${half}/${stray.name} its place in ${half}/floors.json.`);

  return order.map((folder, place) => ({
    target: join(base, folder),
    from: base,
    except: [...order.slice(place), 'assets', 'node_modules'],
    message: `Imports run down the list in ${half}/floors.json. Move the code, or use a hook.`,
  }));
}

/**
 * The lint rules that keep imports running one way.
 *
 * @type {import('eslint').Linter.Config}
 */
export const oneWayImports = {
  files: ['{backend,frontend,protocol}/**/*.{ts,tsx}'],
  // The same object that Expo's config registers, since ESLint refuses a second one.
  plugins: imports.flatConfigs.recommended.plugins,
  settings: {
    // Following links makes `@bottle/backend/...` count as `backend/...`.
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'], preserveSymlinks: false } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: ROOT, zones: [...BOUNDARIES, ...floorsOf('backend'), ...floorsOf('frontend')] },
    ],
  },
};
