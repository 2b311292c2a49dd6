import type { Concern, ContentRule } from '@bottle/protocol/content';
import { finder, languageOf, type ListedWord, type Meaning, type Rule } from './lexicon';
import type { Found } from './phrases';
import type { Setting } from './setting';
import { STOP } from './spelling';
import { markCues, Surroundings } from './surroundings';
import { readingOf } from './verdicts';

export interface Findings {
  /** The gravest rule that the text surely breaks. */
  reject: ContentRule | null;
  /** What a moderator should look at, gravest first. */
  flags: Concern[];
  /** The writer speaks of themselves. */
  personal: boolean;
  /** A whole group is spoken of. */
  collective: boolean;
  /** A phrase that could have been rejected was denied, quoted, joked about or innocent. */
  doubtful: boolean;
  /** It holds a piece of an age or of a request, which earlier lines may complete. */
  partial: boolean;
  /** The stretches of words that only look harsh. */
  excused: { start: number; end: number }[];
}

export const GRAVEST_FIRST: Concern[] = [
  'minor',
  'distress',
  'sextortion',
  'threat',
  'self_harm',
  'hate',
  'paid_sex',
  'sexual',
  'scam',
  'harassment',
];

export function applyRules(words: readonly ListedWord[], setting: Setting): Findings {
  const found = finder.find(words);
  const findings: Findings = {
    reject: null,
    flags: [],
    personal: false,
    collective: false,
    doubtful: false,
    partial: false,
    excused: [],
  };
  let opensRule = false;
  for (const phrase of found) {
    const { meaning } = phrase;
    if (typeof meaning === 'object') opensRule ||= meaning.part === 0;
    else if (meaning === 'personal' || meaning === 'collective') findings[meaning] = true;
    // A piece that opens a sentence only continues an earlier line if it opens the text.
    else if (meaning === 'partial')
      findings.partial ||= phrase.start === 0 || words[phrase.start]?.text !== STOP;
    else if (meaning === 'affection') findings.doubtful = true;
    else if (meaning === 'harmless') findings.excused.push(phrase);
  }
  if (opensRule) weighPhrases(words, found, findings, setting);
  return findings;
}

function weighPhrases(
  words: readonly ListedWord[],
  found: Found<Meaning>[],
  findings: Findings,
  setting: Setting,
): void {
  const language = languageOf(words);
  const cued = markCues(words, found);
  // One bit for each part of a rule that was found, and for each that was found beyond doubt.
  const progress = new Map<Rule, { seen: number; sure: number }>();

  for (const phrase of found) {
    const { meaning, start, end } = phrase;
    if (typeof meaning === 'string') continue;
    const { rule, part } = meaning;
    const parts = progress.get(rule) ?? { seen: 0, sure: 0 };
    if (parts.sure & (1 << part)) continue;
    // Members mix languages, so another one's phrase counts, unless its words are ordinary here.
    // An age is then only doubtful: "im 16." is also German for "in the 16th".
    const misread =
      rule.language !== null &&
      rule.language !== language &&
      rule.parts === 1 &&
      words.slice(start, end).every(({ everydayIn }) => everydayIn & (1 << language));
    const around = new Surroundings(cued, start, end);
    const isUnsure = misread && around.otherWords() > 0;
    if (isUnsure && rule.concern !== 'minor') continue;

    const reading = readingOf(rule, around, setting);
    findings.doubtful ||=
      rule.parts === 1 &&
      rule.concern !== 'minor' &&
      !['flag', 'coarse', 'veiled', 'alone'].includes(rule.strength) &&
      reading !== 'reject';
    if (reading === 'excused') findings.excused.push(phrase);
    if (reading === 'excused' || reading === 'allow') continue;

    parts.seen |= 1 << part;
    if (reading === 'reject' && !isUnsure) parts.sure |= 1 << part;
    progress.set(rule, parts);
  }

  const rejected = new Set<Concern>();
  const flagged = new Set<Concern>();
  for (const [{ concern, parts }, { seen, sure }] of progress) {
    const all = (1 << parts) - 1;
    if (seen === all) (sure === all ? rejected : flagged).add(concern);
  }
  findings.reject =
    GRAVEST_FIRST.filter((each) => each !== 'distress').find((rule) => rejected.has(rule)) ?? null;
  findings.flags = GRAVEST_FIRST.filter((concern) => flagged.has(concern));
}
