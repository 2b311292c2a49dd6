import type { Verdict } from '@bottle/protocol/content';
import { readSections } from './examples';
import { isOrdinary, readPublicRows, type Row } from './public-rows';

export interface TestSet {
  name: string;
  texts: string[];
}

const CHAT_SETS = {
  plain: 'plain threats and slurs',
  abusive: 'other abuse',
  tricky: 'tricky harmless lines',
  self: 'self-descriptions',
  everyday: 'everyday chat and bottles',
};

/** Model-labelled dating chat. The classifier trains on neither set; the tests pin `tuning`. */
export function readChat(set: 'tuning' | 'test', section: keyof typeof CHAT_SETS): string[] {
  return readSections(new URL(`./chat-${set}.txt`, import.meta.url))
    .filter(({ heading }) => heading === section)
    .map(({ line }) => line);
}

export function chatTestSets(): TestSet[] {
  return (Object.keys(CHAT_SETS) as (keyof typeof CHAT_SETS)[]).map((section) => ({
    name: `chat: ${CHAT_SETS[section]}`,
    texts: readChat('test', section),
  }));
}

export function publicTestSets(folder: string): TestSet[] {
  const kindOf = (row: Row): string =>
    row.label === 'abusive' ? 'abuse' : isOrdinary(row) ? 'ordinary' : 'look-alikes';
  const sets = new Map<string, string[]>();
  for (const row of readPublicRows(folder).heldOut) {
    const names = [`${kindOf(row)}: ${row.lang}`];
    if (row.label === 'abusive') names.push(`source: ${row.source.replace(/\/.*/, '')}`);
    for (const name of names) {
      if (!sets.has(name)) sets.set(name, []);
      sets.get(name)?.push(row.text);
    }
  }
  return Array.from(sets, ([name, texts]) => ({ name, texts })).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
}

/** The percentage of texts that get one of these verdicts. */
export function share(given: Verdict[], ...wanted: Verdict[]): number {
  return (100 * given.filter((verdict) => wanted.includes(verdict)).length) / given.length;
}
