import type { Licence, Licences } from '@bottle/protocol/wire';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './shell';

/** Expo and React Native depend on their own build tools, of which nothing goes into the app. */
const BUILD_TOOLS =
  /^@expo\/(cli|config|metro|metro-config|fingerprint|.*-(utils|plugins?|provider|config))$|^@react-native\/(.*-plugin|codegen)$|^@(types|jest)\/|^@babel\/(?!runtime)|^(babel|metro|jest|hermes)-|^(expo-modules-autolinking|react-devtools-core|yargs|commander)$/;

interface Manifest {
  name: string;
  license?: string;
  homepage?: string;
  dependencies?: Record<string, string>;
}

const readJson = <Value>(path: string): Value => JSON.parse(readFileSync(path, 'utf8'));

/** Finds a package as Node does, whatever its `exports` hide. */
function folderOf(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (dirname(from) === from) throw new Error(`${name} isn't installed.`);
  return folderOf(name, dirname(from));
}

/** Every library that the app depends on, on any platform, with its licence's own text. */
function libraries(): Licence[] {
  const found = new Map<string, Licence>();
  const folders = new Set([join(ROOT, 'frontend')]);

  // A set's loop also visits what is added during it.
  for (const folder of folders) {
    const {
      name,
      license,
      homepage,
      dependencies = {},
    } = readJson<Manifest>(join(folder, 'package.json'));
    for (const dependency of Object.keys(dependencies)) {
      if (!BUILD_TOOLS.test(dependency)) folders.add(folderOf(dependency, folder));
    }
    if (name.startsWith('@bottle/')) continue;

    const texts = readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
      .map((entry) => readFileSync(join(folder, entry.name), 'utf8').trim());
    const text = texts.join('\n\n') || homepage || `https://www.npmjs.com/package/${name}`;
    // The files are wrapped for a terminal, which is wider than a phone.
    const unwrapped = text.replace(/(?<=\S)[ \r]*\n *(?=\S)/g, ' ');
    found.set(name, { name, licence: license ?? '', text: unwrapped });
  }
  return [...found.values()].sort((one, other) => one.name.localeCompare(other.name));
}

/** The public data from which the content check's weights and word filter are derived. */
function dataSets(): Licence[] {
  const credits = join(ROOT, 'backend/content/credits.json');
  return readJson<{ name: string; licence: string; url: string }[]>(credits).map(
    ({ name, licence, url }) => ({ name, licence, text: url }),
  );
}

export const listLicences = (): Licences => ({ libraries: libraries(), data: dataSets() });
