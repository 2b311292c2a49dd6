import { CUES, type Cue } from './languages/language';
import type { ListedWord, Meaning } from './lexicon';
import type { Found } from './phrases';
import { LAUGH, PAUSE, STOP } from './spelling';

/** Words, on either side. A game in one paragraph doesn't excuse a threat in the next. */
const NEAR = 14;

const BITS = Object.fromEntries(CUES.map((cue, at) => [cue, 1 << at])) as Record<Cue, number>;

const isSaid = ({ text }: ListedWord): boolean => text !== LAUGH && /^\w/.test(text);

/** A text's words, with the cues on each and in the whole as bits. */
export interface CuedText {
  words: readonly ListedWord[];
  cuesAt: number[];
  cues: number;
  /** How many words it has, laughs and emoji aside. Counted when first needed. */
  said?: number;
}

export function markCues(words: readonly ListedWord[], found: readonly Found<Meaning>[]): CuedText {
  const cuesAt = words.map(() => 0);
  let cues = 0;
  for (const { meaning, start, end } of found) {
    if (typeof meaning !== 'string') continue;
    cues |= BITS[meaning];
    for (let at = start; at < end; at++) cuesAt[at] = (cuesAt[at] ?? 0) | BITS[meaning];
  }
  return { words, cuesAt, cues };
}

/** Where the cues stand, seen from the phrase that runs from `start` up to `end`. */
export class Surroundings {
  constructor(
    private readonly text: CuedText,
    private readonly start: number,
    private readonly end: number,
  ) {}

  /** The phrase's own words, without commas. */
  words(): string[] {
    const own = this.text.words.slice(this.start, this.end);
    return own.map(({ text }) => text).filter((text) => text !== PAUSE);
  }

  /** Laughs and emoji aside, how many words the rest of the text has. */
  otherWords(): number {
    const { words } = this.text;
    this.text.said ??= words.filter(isSaid).length;
    return this.text.said - words.slice(this.start, this.end).filter(isSaid).length;
  }

  overlaps(cue: Cue): boolean {
    return this.between(cue, this.start, this.end);
  }

  /** Ends right before the phrase, unless that opens with a stop or a comma. */
  precedes(cue: Cue): boolean {
    const first = this.text.words[this.start]?.text ?? '';
    return this.between(cue, this.start - 1, this.start) && /^\w/.test(first);
  }

  follows(cue: Cue): boolean {
    return this.between(cue, this.end, this.end + 1);
  }

  earlierInSentence(cue: Cue): boolean {
    return this.inText(cue) && this.between(cue, this.stopFrom(this.start, -1), this.start + 1);
  }

  inSentence(cue: Cue): boolean {
    return (
      this.inText(cue) &&
      this.between(cue, this.stopFrom(this.start, -1), this.stopFrom(this.end - 1, 1))
    );
  }

  near(cue: Cue): boolean {
    return this.between(cue, this.start - NEAR, this.end + NEAR);
  }

  inText(cue: Cue): boolean {
    return (this.text.cues & BITS[cue]) !== 0;
  }

  private between(cue: Cue, start: number, end: number): boolean {
    const { cuesAt, cues } = this.text;
    const bit = cues & BITS[cue];
    for (let at = Math.max(0, start); bit && at < Math.min(end, cuesAt.length); at++) {
      if ((cuesAt[at] ?? 0) & bit) return true;
    }
    return false;
  }

  private stopFrom(from: number, step: 1 | -1): number {
    let at = from;
    while (Math.abs(at - from) < NEAR && (this.text.words[at]?.text ?? STOP) !== STOP) at += step;
    return at;
  }
}
