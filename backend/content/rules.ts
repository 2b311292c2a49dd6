import { CONTENT_RULES, type ContentRule } from '@bottle/protocol/content';
import { SUM } from './languages/common';
import { english } from './languages/english';
import { french } from './languages/french';
import { german } from './languages/german';
import { italian } from './languages/italian';
import { TOPICS, type Language, type Topic } from './languages/language';
import { parsePattern, singleWordsOf } from './notation';
import { createPhraseFinder, type Found } from './phrases';
import { STOP, type Vocabulary } from './spelling';

const LANGUAGES: Language[] = [english, french, german, italian];

interface Rule {
  verdict: 'reject' | 'flag';
  rule: ContentRule;
  /** How many patterns, joined by "&", must all be found. */
  parts: number;
}

const CONTEXTS = ['doubtful', 'harmless', 'personal', 'collective'] as const;

const AGE_CONTEXTS = ['otherwise', 'retold', 'retracted'] as const;

type Context = (typeof CONTEXTS | typeof AGE_CONTEXTS)[number];
type Meaning = Context | { rule: Rule; part: number };

export interface Findings {
  reject: ContentRule | null;
  flag: ContentRule | null;
  /** The writer speaks of themselves. */
  personal: boolean;
  /** A whole group is spoken of. */
  collective: boolean;
  /** A phrase that breaks a rule was denied, quoted, joked about or part of an idiom. */
  doubtful: boolean;
}

function phrasesOf(language: Language): { pattern: string; meaning: Meaning }[] {
  const contexts = CONTEXTS.flatMap((meaning) =>
    language[meaning].map((pattern) => ({ pattern, meaning })),
  );
  const ages = AGE_CONTEXTS.flatMap((meaning) =>
    language.age[meaning].map((pattern) => ({ pattern, meaning })),
  );
  const byVerdict = {
    reject: { ...language.reject, minor: language.age.stated },
    flag: { ...language.flag, minor: language.age.hinted },
  };
  const rules = (['reject', 'flag'] as const).flatMap((verdict) =>
    CONTENT_RULES.flatMap((name) =>
      (byVerdict[verdict][name] ?? []).flatMap((source) => {
        const patterns = source.split(' & ');
        const rule = { verdict, rule: name, parts: patterns.length };
        return patterns.map((pattern, part) => ({ pattern, meaning: { rule, part } }));
      }),
    ),
  );
  return [...contexts, ...ages, ...rules];
}

const finder = createPhraseFinder(LANGUAGES.flatMap(phrasesOf));

const wordsAbout = (topic: Topic): string[] =>
  LANGUAGES.flatMap(({ topics }) => singleWordsOf(parsePattern(topics[topic])));

const topicByWord = new Map(
  TOPICS.toReversed().flatMap((topic) => wordsAbout(topic).map((word) => [word, topic] as const)),
);

export const vocabulary: Vocabulary = {
  has: (word) => finder.ids.has(word) || topicByWord.has(word),
  masked: (['swearing', 'insult', 'slur', 'sex', 'violence'] as const).flatMap(wordsAbout),
};

const TWENTY_OR_MORE = /^(?:[2-9]\d|[1-9]\d{2,}|\d{1,3}(?:[.,']\d{3})+)$/;

/** The number by which `applyRules` knows a word. */
export function idOf(word: string): number {
  return finder.ids.get(TWENTY_OR_MORE.test(word) ? SUM : word) ?? 0;
}

export function topicOf(word: string): Topic | null {
  return topicByWord.get(word) ?? null;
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

export function applyRules(words: readonly { id: number }[]): Findings {
  const found = finder.find(words);
  const findings: Findings = {
    reject: null,
    flag: null,
    personal: false,
    collective: false,
    doubtful: false,
  };
  let opensRule = false;
  for (const { meaning } of found) {
    findings.personal ||= meaning === 'personal';
    findings.collective ||= meaning === 'collective';
    opensRule ||= typeof meaning === 'object' && meaning.part === 0;
  }
  if (!opensRule) return findings;

  const harmless = coveredBy('harmless', found, 0);
  const doubtful = coveredBy('doubtful', found, 1);
  const otherwise = coveredBy('otherwise', found, 0);
  const isHedged = (at: number): boolean =>
    found.some(
      ({ meaning, start, end }) =>
        meaning === 'retracted' ||
        (meaning === 'retold' &&
          start < at &&
          !words.slice(end, at + 1).some(({ id }) => id === idOf(STOP))),
    );
  // One bit for each part of a rule that was found, and for each that was found beyond doubt.
  const progress = new Map<Rule, { seen: number; sure: number }>();
  for (const { meaning, start, end } of found) {
    if (typeof meaning === 'string') continue;
    const alone = meaning.rule.parts === 1;
    const isAge = meaning.rule.rule === 'minor';
    const excused = touches(isAge ? otherwise : harmless, start, end);
    const doubted = isAge ? isHedged(start) : alone && (excused || touches(doubtful, start, end));
    findings.doubtful ||= doubted;
    if (excused) continue;

    const parts = progress.get(meaning.rule) ?? { seen: 0, sure: 0 };
    parts.seen |= 1 << meaning.part;
    if (!doubted) parts.sure |= 1 << meaning.part;
    progress.set(meaning.rule, parts);
  }

  for (const [{ verdict, rule, parts }, { seen, sure }] of progress) {
    const all = (1 << parts) - 1;
    if (verdict === 'reject' && sure === all) findings.reject = graver(findings.reject, rule);
    else if (seen === all) findings.flag = graver(findings.flag, rule);
  }
  return findings;
}

/** The positions of the words in a kind of context, and of `reach` words after it. */
function coveredBy(context: Context, found: Found<Meaning>[], reach: number): Set<number> {
  const positions = new Set<number>();
  for (const { meaning, start, end } of found) {
    if (meaning === context) for (let at = start; at < end + reach; at++) positions.add(at);
  }
  return positions;
}

function touches(positions: Set<number>, start: number, end: number): boolean {
  for (let at = start; at < end; at++) if (positions.has(at)) return true;
  return false;
}
