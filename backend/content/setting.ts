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

  isReply(): boolean {
    return this.earlier.length > 0;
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

  /** Whether the partner has asked the writer's age, and the writer hasn't given it yet. */
  ageAsked(): 'plainly' | 'perhaps' | 'no' {
    const { earlier } = this;
    const cues = this.cues();
    const asksBack = (at: number): boolean | undefined =>
      cues[at]?.has('asksBack') &&
      cues.some((each, line) => line < at && earlier[line]?.mine && each.has('asksAge'));
    const asked = earlier.findLastIndex(
      ({ mine }, at) => !mine && (cues[at]?.has('asksAge') || asksBack(at)),
    );
    const since = earlier.slice(asked);
    if (asked === -1 || since.some(({ mine, text }) => mine && /\d/.test(text))) return 'no';

    const movedOn = since.some(({ mine }, at) => !mine && since[at - 1]?.mine);
    const unclear = cues
      .slice(asked)
      .some((each) => each.has('asksNumber') || each.has('dependant'));
    return movedOn || unclear ? 'perhaps' : 'plainly';
  }

  private cues(): Set<Meaning>[] {
    return (this.cuesByLine ??= this.earlier.map(({ text }) => {
      const found = finder.find(readWords(text.slice(-CHARACTERS_READ_BACK)));
      return new Set(found.map(({ meaning }) => meaning));
    }));
  }
}
