import type { EarlierLine } from '@bottle/protocol/content';
import { zurichDay } from '../platform/calendar';
import { finder, type Meaning } from './lexicon';
import { readWords } from './words';

/** Only the end of an earlier line is read again, so that long ones don't multiply a message's cost. */
export const CHARACTERS_READ_BACK = 200;

/** What a text's words don't say. Few texts need it, so each answer is worked out when asked for. */
export class Setting {
  private cuesByLine: Set<Meaning>[] | undefined;

  constructor(
    private readonly text: string,
    private readonly now: Date,
    private readonly earlier: readonly EarlierLine[] = [],
  ) {}

  year(): number {
    return Number(zurichDay(this.now).day.slice(0, 4));
  }

  /** Only its capital tells the German for a polite "you" from "her" and "them". */
  isPolite(): boolean {
    return /[\p{L},] (?:Sie|Ihnen|Ihre?n?)\b|^Sie /u.test(this.text);
  }

  /** The talk is of children, pets or other things that have an age, or of some other number. */
  isAboutOthers(): boolean {
    const [last, before] = this.cues().toReversed();
    return [last?.has('asksNumber'), last?.has('dependant'), before?.has('dependant')].includes(
      true,
    );
  }

  /** Whether the partner's latest lines ask the writer's age, and the writer hasn't given it yet. */
  ageAsked(): 'plainly' | 'perhaps' | 'no' {
    const end = this.earlier.findLastIndex(({ mine }) => !mine) + 1;
    const start = this.earlier.slice(0, end).findLastIndex(({ mine }) => mine) + 1;
    if (this.earlier.slice(end).some(({ text }) => /\d/.test(text))) return 'no';

    const turn = this.cues().slice(start, end);
    const askedBack =
      this.cues()[start - 1]?.has('asksAge') && turn.some((cues) => cues.has('asksBack'));
    if (!askedBack && !turn.some((cues) => cues.has('asksAge'))) return 'no';
    const unclear = turn.some((cues) => cues.has('asksNumber') || cues.has('dependant'));
    return unclear ? 'perhaps' : 'plainly';
  }

  private cues(): Set<Meaning>[] {
    return (this.cuesByLine ??= this.earlier.map(({ text }) => {
      const found = finder.find(readWords(text.slice(-CHARACTERS_READ_BACK)));
      return new Set(found.map(({ meaning }) => meaning));
    }));
  }
}
