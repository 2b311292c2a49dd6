// Under `npm install --global <git URL>`, npm hands `--global` down to the install that prepares
// its temporary clone. That links the clone where the package belongs, so npm unpacks the package
// into the clone, and then deletes both. This puts an empty folder back in the link's place.
// That is in time only because npm unpacks a package with `bundleDependencies` before any other.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const here = process.cwd();
const isNpmsClone = here.includes(join('_cacache', 'tmp', 'git-clone'));

if (isNpmsClone && process.env.npm_config_global === 'true') {
  const place = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), 'bottle');
  if (existsSync(place) && realpathSync(place) === here) {
    unlinkSync(place);
    mkdirSync(place);
  }
}
