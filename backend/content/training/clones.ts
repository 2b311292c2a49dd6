// Reads files from clones of public repositories, as they were at one commit.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';
import { DATA_FOLDER } from './public-rows';

/** `address` is "owner/name@commit:path". The clone may be bare. */
function bytesOf(address: string): Buffer {
  const [, owner, name, object = ''] = /^(.+?)\/(.+?)@(.+)$/.exec(address) ?? [];
  const clone = join(DATA_FOLDER, 'clones', `${owner}+${name}`);
  if (!existsSync(clone)) {
    throw new Error(`First run: git clone --bare https://github.com/${owner}/${name} ${clone}`);
  }
  return execFileSync('git', ['-C', clone, 'show', object], { maxBuffer: Infinity });
}

export const textOf = (address: string): string => bytesOf(address).toString();

export async function unzip(address: string, entry: string): Promise<string> {
  const file = (await JSZip.loadAsync(bytesOf(address))).file(entry);
  if (!file) throw new Error(`${address} has no ${entry}`);
  return file.async('string');
}

export const csv = (text: string): Record<string, string>[] =>
  parse(text, { columns: true, bom: true, relax_column_count: true, relax_quotes: true });

export const lines = (text: string): string[] => text.trim().split(/\r?\n/);

export const tsv = (text: string): string[][] => lines(text).map((line) => line.split('\t'));

/** The first group of each match. */
export const matches = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), ([, group = '']) => group);
