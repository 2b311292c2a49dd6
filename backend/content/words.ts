import { lookUp, vocabulary, type ListedWord } from './lexicon';
import type { Topic } from './languages/language';
import { createReader, type Spelled } from './reader';
import { PAUSE, STOP } from './spelling';

/** What a word adds to a passage's score in one language. See `features.ts`. */
export interface Weighed {
  topic: Topic | null;
  pairKey: number;
  plain: number;
  withGroup: number;
  withYou: number;
}

export interface Word extends Spelled, ListedWord {
  endsSentence: boolean;
  isPause: boolean;
  /** By language. The classifier fills it in on first use. */
  weighed: (Weighed | undefined)[];
}

/** A text's words, respelled and looked up, between two stops. */
export const readWords = createReader(vocabulary, ({ text, isLetter }): Word => {
  const { id, everydayIn, knownIn } = lookUp(text);
  return {
    text,
    isLetter,
    id,
    everydayIn,
    knownIn,
    endsSentence: text === STOP,
    isPause: text === PAUSE,
    weighed: [undefined, undefined, undefined, undefined],
  };
});
