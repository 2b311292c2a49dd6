import { basename } from 'node:path';
import type { EarlierLine } from '@bottle/protocol/content';
import { readSections } from './examples';
import { readRows } from './public-rows';

export interface Sample {
  text: string;
  earlier?: EarlierLine[];
}

/** "p:t'as quel âge ? >> m:euh >> 15" is a message after the partner's line and the writer's own. */
export function parseSample(line: string): Sample {
  const lines = line.split(' >> ');
  const text = lines.pop() ?? '';
  return {
    text,
    earlier: lines.map((each) => ({ mine: each.startsWith('m:'), text: each.slice(2) })),
  };
}

/** Model-labelled dating chat, by heading. The classifier trains on neither set; the tests pin `tuning`. */
export function readChat(set: 'tuning' | 'test'): Record<string, string[]> {
  const sections: Record<string, string[]> = {};
  for (const { heading, line } of readSections(new URL(`./chat-${set}.txt`, import.meta.url))) {
    (sections[heading] ??= []).push(line);
  }
  return sections;
}

/** The public sources that the classifier never trains on, by name. */
export function readPublicTests(): Record<string, string[]> {
  const sets: Record<string, string[]> = {};
  for (const { text, lang, label, source } of readRows('test')) {
    const name = `${label === 'benign' ? 'harmless' : 'abuse'}: ${lang}, ${basename(source)}`;
    (sets[name] ??= []).push(text);
  }
  return sets;
}
