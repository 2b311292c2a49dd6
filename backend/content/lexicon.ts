// The four languages' words and phrases, compiled once.
import { CONTENT_RULES, type Concern } from '@bottle/protocol/content';
import { tone, YEAR } from './languages/common';
import { english } from './languages/english';
import { french } from './languages/french';
import { german } from './languages/german';
import { introductions } from './languages/introductions';
import { italian } from './languages/italian';
import {
  CUES,
  STRENGTHS,
  TOPICS,
  type Cue,
  type Language,
  type Phrases,
  type Strength,
  type Topic,
} from './languages/language';
import { parsePattern, singleWordsOf } from './notation';
import { createPhraseFinder } from './phrases';
import { YEAR_FORM, type Vocabulary } from './spelling';

/** A language's number is its index here. When a text's words don't decide, the first is taken. */
const LANGUAGES = [french, german, italian, english];
const EVERY_LANGUAGE = (1 << LANGUAGES.length) - 1;
/** People swear in other languages than the one they write in. */
const BORROWED: Topic[] = ['swearing', 'slur', 'insult'];

export interface Rule {
  strength: Strength;
  concern: Concern;
  /** Null for a phrase that the languages share. */
  language: number | null;
  /** How many patterns, joined by "&", must all be found. */
  parts: number;
}

export type Meaning = Cue | { rule: Rule; part: number };

export interface ListedWord {
  text: string;
  /** The number by which the phrase finder knows it. */
  id: number;
  /** One bit for each language in which it is an everyday word. */
  everydayIn: number;
  /** One bit for each language that lists it or, failing that, spells like it. */
  knownIn: number;
}

function patternsOf(
  phrases: Phrases,
  language: number | null,
): { pattern: string; meaning: Meaning }[] {
  const cues = CUES.flatMap((meaning) =>
    (phrases[meaning] ?? []).map((pattern) => ({ pattern, meaning })),
  );
  const rules = STRENGTHS.flatMap((strength) =>
    [...CONTENT_RULES, 'distress' as const].flatMap((concern) =>
      (phrases[strength]?.[concern] ?? []).flatMap((source) => {
        const patterns = source.split('&');
        const rule = { strength, concern, language, parts: patterns.length };
        return patterns.map((pattern, part) => ({ pattern, meaning: { rule, part } }));
      }),
    ),
  );
  return [...cues, ...rules];
}

export const finder = createPhraseFinder([
  ...[tone, introductions].flatMap((shared) => patternsOf(shared, null)),
  ...LANGUAGES.flatMap(({ phrases }, language) =>
    phrases.flatMap((each) => patternsOf(each, language)),
  ),
]);

const wordsOf = (list: string): string[] => singleWordsOf(parsePattern(list));

const everyday = LANGUAGES.map((language) => new Set(wordsOf(language.everyday)));
const topics = LANGUAGES.map(
  (language) =>
    new Map(
      TOPICS.toReversed().flatMap((topic) =>
        wordsOf(language.topics[topic]).map((word) => [word, topic] as const),
      ),
    ),
);

function languagesByWord(lists: { keys(): Iterable<string> }[]): Map<string, number> {
  const bits = new Map<string, number>();
  lists.forEach((list, language) => {
    for (const word of list.keys()) bits.set(word, (bits.get(word) ?? 0) | (1 << language));
  });
  return bits;
}

const everydayIn = languagesByWord(everyday);
const topicalIn = languagesByWord(topics);
const known = new Set([...finder.ids.keys(), ...topicalIn.keys(), ...everydayIn.keys()]);

export const vocabulary: Vocabulary = {
  has: (word) => known.has(word),
  endings: new Set([...known].flatMap((word) => Array.from(word, (_, at) => word.slice(at)))),
  masked: (['swearing', 'insult', 'slur', 'sex', 'violence'] as const).flatMap((topic) =>
    LANGUAGES.toReversed().flatMap((language) => wordsOf(language.topics[topic])),
  ),
};

function spelledAsIn(word: string): number {
  return LANGUAGES.reduce(
    (bits, { spelling }, language) => (spelling.test(word) ? bits | (1 << language) : bits),
    0,
  );
}

export function lookUp(text: string): ListedWord {
  const common = /^[a-z]/.test(text) ? (everydayIn.get(text) ?? 0) : EVERY_LANGUAGE;
  return {
    text,
    id: finder.ids.get(YEAR_FORM.test(text) ? YEAR : text) ?? 0,
    everydayIn: common,
    knownIn: common | (topicalIn.get(text) ?? 0) || spelledAsIn(text),
  };
}

/** What a word is about in a text of this language: "du" is nobody in French, nor "con" a fool in Italian. */
export function topicOf(word: string, language: number): Topic | null {
  if (!topicalIn.has(word)) return null;
  const own = topics[language]?.get(word);
  if (own || everyday[language]?.has(word)) return own ?? null;
  return BORROWED.find((topic) => topics.some((list) => list.get(word) === topic)) ?? null;
}

export function flagScoresOf(language: number): Language['flagFrom'] {
  return (LANGUAGES[language] ?? french).flagFrom;
}

/** The language that lists most of these words. */
export function languageOf(words: readonly ListedWord[], start = 0, end = words.length): number {
  let best = 0;
  let most = 0;
  for (let language = 0; language < LANGUAGES.length; language++) {
    let count = 0;
    for (let at = start; at < end; at++) count += ((words[at]?.knownIn ?? 0) >> language) & 1;
    if (count > most) {
      best = language;
      most = count;
    }
  }
  return best;
}
