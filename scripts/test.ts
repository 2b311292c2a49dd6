import { ensureBrowser, hasWebKit } from './browser';
import { findPostgres, startPostgres } from './postgres';
import { run } from './shell';

/** The API tests, on PostgreSQL as well wherever it is installed. */
async function serverTests(): Promise<boolean> {
  if (process.env.TEST_DATABASE_URL) return run('vitest run');
  if (!findPostgres()) {
    console.log("PostgreSQL isn't installed, so its tests are skipped. PGlite's still run.");
    return run('vitest run');
  }

  const cluster = await startPostgres();
  const passed = run('vitest run', { TEST_DATABASE_URL: cluster.url });
  await cluster.stop();
  return passed;
}

function webKitTests(): boolean {
  if (hasWebKit())
    return run('npm run --silent build') && run('xvfb-run -a playwright test --project webkit');
  console.log("WebKit's tests need Debian's webkit2gtk-driver and xvfb, so they didn't run.");
  return !process.env.CI;
}

const STEPS: Record<string, () => boolean | Promise<boolean>> = {
  lint: () => run('eslint . --max-warnings 0') && run('prettier --check . --log-level warn'),
  types: () => run('tsc') && run('tsc -p frontend'),
  build: () => run('npm run --silent build'),
  package: () => run('tsx scripts/check-package.ts'),
  server: serverTests,
  app: () => run('npm exec --workspace frontend -- jest'),
  browser: () =>
    ensureBrowser() && run('npm run --silent build') && run('playwright test --project chromium'),
  webkit: webKitTests,
};

const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !(name in STEPS));
if (unknown) {
  console.error(`"${unknown}" isn't a step. Choose among: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const failed: string[] = [];
for (const [name, step] of Object.entries(STEPS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  console.log(`\n=== ${name} ===`);
  if (!(await step())) failed.push(name);
}
console.log(failed.length === 0 ? '\nEvery step passed.' : `\nFailed: ${failed.join(', ')}.`);
process.exitCode = failed.length === 0 ? 0 : 1;
