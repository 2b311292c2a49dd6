// `npm test`. The steps run side by side, and each one's output is printed when it ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { skipping } from '../backend/testing/skipping';
import { ensureBrowser, hasWebKit } from './browser';
import { ROOT } from './shell';

const BUILD = 'npm run --silent build';

const STEPS = {
  lint: 'eslint . --max-warnings 0 && prettier --check . --log-level warn',
  types: 'tsc && tsc -p frontend',
  build: BUILD,
  package: 'tsx scripts/check-package.ts',
  server: 'vitest run',
  app: 'npm exec --workspace frontend -- jest',
  browser: `${BUILD} && playwright test --project chromium`,
  webkit: `${BUILD} && xvfb-run -a playwright test --project webkit --output test-results/webkit`,
};
type Step = keyof typeof STEPS;

/**
 * The steps of a lane run in turn. Those that need the web build come after it, and those that use
 * one core come early, so that no core is idle at the end.
 */
const LANES: Step[][] = [
  ['build', 'package', 'webkit', 'browser'],
  ['types', 'lint', 'app', 'server'],
];

const names = Object.keys(STEPS);
const wanted = process.argv.length > 2 ? process.argv.slice(2) : names;
const unknown = wanted.find((name) => !names.includes(name));
if (unknown) {
  console.error(`"${unknown}" isn't a step. Choose among: ${names.join(', ')}.`);
  process.exit(2);
}

const SKIPPED = join(ROOT, '.cache/skipped-tests.txt');
mkdirSync(join(ROOT, '.cache'), { recursive: true });
writeFileSync(SKIPPED, '');
process.env.SKIPPED_TESTS_FILE = SKIPPED;
// With Node's default, the compilers and test runners spend much of their time collecting garbage.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const failed: Step[] = [];

async function runStep(step: Step): Promise<void> {
  const start = performance.now();
  console.log(`Started ${step}.`);
  const child = spawn(`(${STEPS[step]}) 2>&1`, { cwd: ROOT, shell: true, stdio: 'pipe' });
  const [output, [code]] = await Promise.all([child.stdout.toArray(), once(child, 'close')]);
  const seconds = Math.round((performance.now() - start) / 1000);
  console.log(`\n=== ${step}: ${code === 0 ? 'passed' : 'FAILED'} in ${seconds} s ===`);
  console.log(Buffer.concat(output).toString());
  if (code !== 0) failed.push(step);
}

function canRun(step: Step): boolean {
  if (step === 'browser') ensureBrowser();
  // CI installs WebKit, so there its absence is a failure.
  const lacksWebKit = step === 'webkit' && !hasWebKit() && !process.env.CI;
  return !skipping(lacksWebKit, "WebKit's test, which needs Debian's webkit2gtk-driver and xvfb");
}

const others = names.filter((name) => !wanted.includes(name));
skipping(others.length > 0, `the steps that weren't asked for (${others.join(', ')})`);

const lanes = LANES.map((lane) => lane.filter((step) => wanted.includes(step) && canRun(step)));
await Promise.all(
  lanes.map(async (lane) => {
    for (const step of lane) await runStep(step);
  }),
);

const skipped = [...new Set(readFileSync(SKIPPED, 'utf8').split('\n').filter(Boolean))];
console.log(
  failed.length === 0 ? 'Everything that ran passed.' : `Failed: ${failed.join(', ')}.`,
  skipped.length === 0 ? 'Nothing was skipped.' : `Skipped: ${skipped.join('; ')}.`,
);
process.exitCode = failed.length === 0 ? 0 : 1;
