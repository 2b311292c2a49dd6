import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DATA_FOLDER =
  process.env.CONTENT_DATA ?? fileURLToPath(new URL('../../../.cache/content', import.meta.url));
export const DATA_LANGUAGES = ['fr', 'de', 'it', 'en', 'gsw'] as const;

export interface Row {
  text: string;
  lang: (typeof DATA_LANGUAGES)[number];
  label: 'abusive' | 'benign';
  source: string;
}

/** Everyday sentences and small talk, as opposed to harmless rows gathered for looking abusive. */
export function isOrdinary(row: Row): boolean {
  return row.label === 'benign' && /^(?:tatoeba|xpersona|informal)/.test(row.source);
}

export function hashOf(text: string): number {
  return createHash('sha256').update(text).digest().readUIntBE(0, 6);
}

/** The rows that `prepare.ts` wrote. */
export function readRows(part: 'training' | 'test'): Row[] {
  return JSON.parse(readFileSync(join(DATA_FOLDER, `${part}.json`), 'utf8'));
}
