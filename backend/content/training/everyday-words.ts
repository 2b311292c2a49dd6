import { LANGUAGES } from '@bottle/protocol/languages';
import { languageOf, topicOf } from '../lexicon';
import { readWords } from '../words';
import type { Row } from './public-rows';
import { commonWords } from './sources';

const WORDS_A_LANGUAGE = 30_000;
const ROWS_A_LANGUAGE = 20_000;
/** The greater the skew, the more the commonest words are favoured. */
const LIKE_SPEECH = { longest: 28, skew: 7 };
const RARER = { longest: 10, skew: 3 };

function isLoaded(word: string): boolean {
  const words = readWords(word);
  return words.some(
    ({ text, everydayIn }) =>
      !everydayIn && ![null, 'you', 'money', 'swearing'].includes(topicOf(text, languageOf(words))),
  );
}

/** Runs of everyday words, so that no word is suspect merely because only an abusive row held it. */
export function drawEverydayWords(random: () => number): Row[] {
  return LANGUAGES.flatMap((lang) => {
    const words = commonWords(lang)
      .slice(0, WORDS_A_LANGUAGE)
      .filter((word) => !isLoaded(word));
    const draw = (skew: number): string => words[Math.floor(random() ** skew * words.length)] ?? '';
    return Array.from({ length: ROWS_A_LANGUAGE }, (_, row): Row => {
      const { longest, skew } = row % 3 === 0 ? LIKE_SPEECH : RARER;
      const text = Array.from({ length: 1 + Math.floor(random() * longest) }, () =>
        draw(skew),
      ).join(' ');
      return { text, lang, label: 'benign', source: 'words' };
    });
  });
}
