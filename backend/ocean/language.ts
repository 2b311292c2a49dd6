import { LANGUAGES, type BottleLanguage, type Language } from '@bottle/protocol/languages';

// The detector scores each language from 0 to 1. These are added, so that a near tie goes to a
// language of the two countries, and among those to the author's own.
const HEAD_START = { offered: 0.08, authors: 0.03, swissGermanWord: 0.15 };

/** Under this score the text is unclear, as with emoji or a list of names. */
const CLEAR_FROM = 0.5;

/** The detector doesn't know Swiss German, and takes a short line of it for Swedish or Dutch. */
const SWISS_GERMAN_WORDS = new Set(
  `bärn bisch chasch chli chunnt chunsch chunt chöme dänk echli eifach gäll gärn gha grüezi
  gsi guete händ häsch hend hesch hoi hüt isch lueg machsch mues muess nöd nüt öppe öpper öppis
  scho tschou uf wott zäme ziit züri`.split(/\s+/),
);

/** The language that a text is written in, or that of its author's app where that is unclear. */
export async function detectLanguage(text: string, appLanguage: Language): Promise<BottleLanguage> {
  const words = new Set(text.toLowerCase().match(/\p{L}+/gu));
  const swissWords = [...words].filter((word) => SWISS_GERMAN_WORDS.has(word));
  if (swissWords.length > 1) return 'de';

  // Loaded at the first throw, since it takes about 0.2 s and 80 MB.
  const { eld } = await import('eld/extrasmall');
  const result = eld.detect(text);
  const scores = result.getScores();
  scores.de = (scores.de ?? 0) + swissWords.length * HEAD_START.swissGermanWord;

  const rank = (language: string): number =>
    (scores[language] ?? 0) +
    (LANGUAGES.includes(language as Language) ? HEAD_START.offered : 0) +
    (language === appLanguage ? HEAD_START.authors : 0);
  const mayBeForeign = result.isReliable() && swissWords.length === 0;
  const candidates = mayBeForeign ? [result.language, ...LANGUAGES] : LANGUAGES;
  const best = candidates.reduce((one, other) => (rank(other) > rank(one) ? other : one));
  return (scores[best] ?? 0) >= CLEAR_FROM ? (best as BottleLanguage) : appLanguage;
}
