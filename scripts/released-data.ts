// Rewrites the upgrade tests' fixture, by using every feature of the released version:
//   npx tsx scripts/released-data.ts
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { recordRelease } from '../backend/server/testing/record-release';
import { FIXTURE } from '../backend/server/testing/released-data';
import { baselineFolder } from '../bench/baseline';

writeFileSync(FIXTURE, gzipSync(JSON.stringify(await recordRelease(baselineFolder()))));
