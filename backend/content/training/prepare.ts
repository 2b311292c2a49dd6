// Turns the cloned public sources into the rows that training and the benchmark read.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_FOLDER, hashOf, type Row } from './public-rows';
import { TRAINING, type Source } from './sources';
import { TESTS } from './test-sources';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const NOT_WORDS = /https?:\S+|\b(?:rt )?@\w+:?|@\w+:?|\|LBR\||\\n|\[[A-Z]+\]|<[A-Z#][^>]*>/gi;
/** Abuse that speaks of children is kept out of the data altogether. */
const CHILDREN =
  /\b(?:child|kids?\b|teen|minor|enfant|mineur|gamin|kind(?:er|es)?\b|minderj|bambin|ragazzin|p[aäeé]{1,2}do)/i;

function tidy(text: string): string {
  return text
    .replace(/&(#?)(\w+);/g, (_, numeric: string, name: string) =>
      numeric ? String.fromCodePoint(Number(`0${name}`)) : (ENTITIES[name] ?? ' '),
    )
    .replace(NOT_WORDS, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

async function rowsOf({ name, lang, read, most }: Source): Promise<Row[]> {
  const rows = new Map<number, Row>();
  for (const [raw = '', abusive] of await read()) {
    const text = tidy(raw);
    if (abusive === undefined || text === '' || (abusive && CHILDREN.test(text))) continue;
    rows.set(hashOf(text), { text, lang, label: abusive ? 'abusive' : 'benign', source: name });
  }
  // In the order of their hashes, which drops repeats and makes the sample the same every time.
  return [...rows]
    .sort(([a], [b]) => a - b)
    .slice(0, most)
    .map(([, row]) => row);
}

for (const [part, sources] of Object.entries({ training: TRAINING, test: TESTS })) {
  const rows: Row[] = [];
  for (const source of sources) {
    const own = await rowsOf(source);
    console.log(`${part}: ${source.name}, ${source.lang}: ${own.length} rows`);
    rows.push(...own);
  }
  writeFileSync(join(DATA_FOLDER, `${part}.json`), JSON.stringify(rows));
}
