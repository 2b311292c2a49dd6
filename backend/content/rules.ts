import type { ContentRule } from '@bottle/protocol/content';
import { finder, languageOf, type ListedWord, type Meaning, type Rule } from './lexicon';
import type { Found } from './phrases';
import { surroundingsIn } from './surroundings';
import { readingOf } from './verdicts';

export interface Findings {
  reject: ContentRule | null;
  flag: ContentRule | null;
  /** The writer speaks of themselves. */
  personal: boolean;
  /** A whole group is spoken of. */
  collective: boolean;
  /** A phrase that could have been rejected was denied, quoted, joked about or innocent. */
  doubtful: boolean;
  /** The stretches of words that only look harsh. */
  excused: { start: number; end: number }[];
}

/** When a text breaks several rules, the earliest here is the one named. */
const GRAVEST_FIRST: ContentRule[] = [
  'minor',
  'sextortion',
  'threat',
  'self_harm',
  'hate',
  'paid_sex',
  'sexual',
  'scam',
  'harassment',
];

const graver = (known: ContentRule | null, rule: ContentRule): ContentRule =>
  known !== null && GRAVEST_FIRST.indexOf(known) < GRAVEST_FIRST.indexOf(rule) ? known : rule;

export function applyRules(words: readonly ListedWord[]): Findings {
  const found = finder.find(words);
  const findings: Findings = {
    reject: null,
    flag: null,
    personal: false,
    collective: false,
    doubtful: false,
    excused: [],
  };
  let opensRule = false;
  for (const phrase of found) {
    const { meaning } = phrase;
    if (typeof meaning === 'object') opensRule ||= meaning.part === 0;
    else if (meaning === 'personal' || meaning === 'collective') findings[meaning] = true;
    else if (meaning === 'harmless') findings.excused.push(phrase);
  }
  if (opensRule) weighPhrases(words, found, findings);
  return findings;
}

function weighPhrases(
  words: readonly ListedWord[],
  found: Found<Meaning>[],
  findings: Findings,
): void {
  const language = languageOf(words);
  const surroundingsOf = surroundingsIn(words, found);
  // One bit for each part of a rule that was found, and for each that was found beyond doubt.
  const progress = new Map<Rule, { seen: number; sure: number }>();

  for (const phrase of found) {
    const { meaning, start, end } = phrase;
    if (typeof meaning === 'string') continue;
    const { rule, part } = meaning;
    // Members mix languages, so another one's phrase counts, unless its words are ordinary here.
    const misread =
      rule.language !== language &&
      rule.parts === 1 &&
      words.slice(start, end).every(({ everydayIn }) => everydayIn & (1 << language));
    const around = surroundingsOf(start, end);
    if (misread && around.otherWords() > 0) continue;

    const reading = readingOf(rule.strength, around);
    findings.doubtful ||=
      rule.parts === 1 &&
      !['flag', 'veiled', 'alone'].includes(rule.strength) &&
      reading !== 'reject';
    if (reading === 'excused') findings.excused.push(phrase);
    if (reading === 'excused' || reading === 'allow') continue;

    const parts = progress.get(rule) ?? { seen: 0, sure: 0 };
    parts.seen |= 1 << part;
    // In "if you don't pay…", a denial next to one part is no doubt about the whole.
    if (rule.parts === 1 ? reading === 'reject' : rule.strength === 'reject')
      parts.sure |= 1 << part;
    progress.set(rule, parts);
  }

  for (const [{ rule, parts }, { seen, sure }] of progress) {
    const all = (1 << parts) - 1;
    if (sure === all) findings.reject = graver(findings.reject, rule);
    else if (seen === all) findings.flag = graver(findings.flag, rule);
  }
}
