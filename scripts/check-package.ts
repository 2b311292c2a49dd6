// Runs the packed tarball outside the checkout. Its dependencies are linked from the checkout and
// not downloaded, so the check needs no network, and still fails on one that isn't declared.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { httpClient, newMember } from '../backend/testing/client';
import { launch, spawnServer } from '../backend/testing/process';
import manifest from '../package.json' with { type: 'json' };
import { ROOT, run } from './shell';

const NOT_SHIPPED = /\.test\.tsx?$|\/(testing|training)\//;
const OTHERS_CODE = /^node_modules\/(?!@bottle\/)/;
const PAGES = ['/', '/moderation/sign-in', '/moderation/montserrat-400.woff2'];

const folder = mkdtempSync(join(tmpdir(), 'bottle-package-'));
const installed = join(folder, 'node_modules', manifest.name);
const bottle = join(installed, manifest.bin.bottle);

function install(): void {
  assert(run(`npm pack --silent --pack-destination "${folder}"`), 'npm pack failed');
  const tarball = join(folder, `${manifest.name}-${manifest.version}.tgz`);
  mkdirSync(installed, { recursive: true });
  execFileSync('tar', ['-xzf', tarball, '-C', installed, '--strip-components=1']);

  const files = readdirSync(installed, { recursive: true, encoding: 'utf8' });
  const strays = files.filter((path) => NOT_SHIPPED.test(path) && !OTHERS_CODE.test(path));
  assert.deepEqual(strays, []);

  for (const name of Object.keys(manifest.dependencies)) {
    if (manifest.bundleDependencies.includes(name)) continue;
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link);
  }
}

async function checkLocalMode(): Promise<void> {
  const server = await spawnServer({}, [bottle], folder);
  try {
    for (const path of PAGES) await httpClient(server.url).ok('GET', path);
    await (await newMember(server.url)).throw();
  } finally {
    assert.equal(await server.stop(), 0, server.output());
  }
}

/** It reads its settings only once all of its code has loaded. */
async function checkProductionLoads(): Promise<void> {
  const attempt = launch([bottle, 'serve'], {}, folder);
  await attempt.exitCode;
  assert.match(attempt.output(), /SECRET_KEY is missing/);
}

try {
  install();
  await checkLocalMode();
  await checkProductionLoads();
  console.log('The package runs.');
} finally {
  rmSync(folder, { recursive: true });
}
