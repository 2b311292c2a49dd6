import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readLines(...path: string[]): string[] {
  return readFileSync(join(...path), 'utf8')
    .trim()
    .split('\n');
}

/** A language's words with how often each occurs in subtitles, commonest first. */
export function readWordCounts(
  folder: string,
  language: string,
): { word: string; count: number }[] {
  return readLines(folder, 'words', `${language}.txt`).map((line) => {
    const [word = '', count] = line.split(' ');
    return { word, count: Number(count) };
  });
}
