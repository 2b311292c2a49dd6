import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { fold } from '../spelling';

export const DATA_FOLDER =
  process.env.CONTENT_DATA ?? fileURLToPath(new URL('../../../.cache/content', import.meta.url));
export const DATA_LANGUAGES = ['fr', 'de', 'it', 'en', 'gsw'] as const;

const rowSchema = z.object({
  text: z.string(),
  lang: z.enum(DATA_LANGUAGES),
  label: z.enum(['abusive', 'benign']),
  source: z.string(),
});

export type Row = z.infer<typeof rowSchema>;

const FOLDS = 6;
const TEMPLATED = /^(?:hatecheck|gahd)/;
const WIDEST_SLOT = 3;

/** Everyday sentences and small talk, as opposed to harmless rows gathered for looking abusive. */
export function isOrdinary(row: Row): boolean {
  return row.label === 'benign' && /^(?:tatoeba|xpersona|informal)/.test(row.source);
}

export function readLines(...path: string[]): string[] {
  return readFileSync(join(...path), 'utf8')
    .trim()
    .split('\n');
}

/** Reads the labelled rows. A sixth is held out, and so is all Swiss German, of which there is little. */
export function readPublicRows(folder: string): { training: Row[]; heldOut: Row[] } {
  const rows = DATA_LANGUAGES.flatMap((language) =>
    readLines(folder, `${language}.jsonl`).map((line) => rowSchema.parse(JSON.parse(line))),
  );
  const familyOf = findFamilies(rows);
  const isHeldOut = (row: Row): boolean =>
    row.lang === 'gsw' ||
    createHash('sha256').update(familyOf(row).text).digest().readUInt32BE() % FOLDS === 0;
  return { training: rows.filter((row) => !isHeldOut(row)), heldOut: rows.filter(isHeldOut) };
}

/** Whole sources, each a file of lines named `<language>.<source>.txt`. */
export function readSources(folder: string, part: 'training' | 'test' | 'test-abuse'): Row[] {
  return readdirSync(join(folder, part))
    .sort()
    .flatMap((file) => {
      const [lang, source] = file.split('.');
      const label = part === 'test-abuse' ? 'abusive' : 'benign';
      return readLines(folder, part, file).map((text) =>
        rowSchema.parse({ text, lang, label, source: `informal/${source}` }),
      );
    });
}

/** Rows made from one template differ in one slot. They form a family that is never split. */
function findFamilies(rows: Row[]): (row: Row) => Row {
  const parents = new Map<Row, Row>();
  const firstWithFrame = new Map<string, Row>();
  function familyOf(row: Row): Row {
    let head = row;
    for (let parent = parents.get(head); parent; parent = parents.get(head)) head = parent;
    return head;
  }

  for (const row of rows) {
    for (const frame of framesOf(row)) {
      const head = familyOf(firstWithFrame.get(frame) ?? row);
      const own = familyOf(row);
      if (head !== own) parents.set(own, head);
      firstWithFrame.set(frame, head);
    }
  }
  return familyOf;
}

/** The row's words and, in a templated source, each way of leaving a slot open in them. */
function framesOf({ text, source }: Row): string[] {
  const words = fold(text).match(/[a-z\d]+/g) ?? [];
  const frames = [words.join(' ')];
  if (!TEMPLATED.test(source)) return frames;

  for (let width = 1; width <= WIDEST_SLOT && width < words.length / 2; width++) {
    for (let at = 0; at + width <= words.length; at++) {
      frames.push(words.toSpliced(at, width, '_').join(' '));
    }
  }
  return frames;
}
