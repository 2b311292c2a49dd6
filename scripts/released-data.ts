// Records the upgrade tests' fixture for the last release, by using every feature of it:
//   npx tsx scripts/released-data.ts
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { recordRelease } from '../backend/server/testing/record-release';
import { fixtureOf } from '../backend/server/testing/released-data';
import { BASELINE, baselineFolder } from '../bench/baseline';

const recorded = await recordRelease(baselineFolder());
writeFileSync(fixtureOf(BASELINE), gzipSync(JSON.stringify(recorded)));
