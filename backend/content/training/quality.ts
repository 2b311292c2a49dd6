import { basename } from 'node:path';
import type { Verdict } from '@bottle/protocol/content';
import { readSections } from './examples';
import { isOrdinary, readPublicRows, readSources, type Row } from './public-rows';

export interface TestSet {
  name: string;
  texts: string[];
}

const CHAT_SETS = {
  plain: 'plain threats and slurs',
  insults: 'insults, alone or with a laugh',
  abusive: 'other abuse',
  flirting: 'flirting and games in violent words',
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
  return (Object.keys(CHAT_SETS) as (keyof typeof CHAT_SETS)[])
    .map((section) => ({
      name: `chat: ${CHAT_SETS[section]}`,
      texts: readChat('test', section),
    }))
    .filter(({ texts }) => texts.length > 0);
}

export function publicTestSets(folder: string): TestSet[] {
  const sets = new Map<string, string[]>();
  function add(name: string, { text }: Row): void {
    if (!sets.has(name)) sets.set(name, []);
    sets.get(name)?.push(text);
  }
  for (const row of readPublicRows(folder).heldOut) {
    if (row.label === 'abusive') add(`abuse, held-out rows: ${row.lang}`, row);
  }
  for (const row of [...readSources(folder, 'test'), ...readSources(folder, 'test-abuse')]) {
    add(`${isOrdinary(row) ? 'harmless' : 'abuse'}: ${row.lang}, ${basename(row.source)}`, row);
  }
  return Array.from(sets, ([name, texts]) => ({ name, texts })).sort((a, b) =>
    a.name.localeCompare(b.name),
  );
}

/** The percentage of texts that get one of these verdicts. */
export function share(given: Verdict[], ...wanted: Verdict[]): number {
  return (100 * given.filter((verdict) => wanted.includes(verdict)).length) / given.length;
}
