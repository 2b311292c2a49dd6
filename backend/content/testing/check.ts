import { checkContent } from '../check';
import { parseSample, readChat } from '../training/quality';

export const NOW = new Date('2027-01-10T12:00:00Z');
export const TUNING = readChat('tuning');

/** Judges a line in the notation of `parseSample`. */
export function check(line, now = NOW) {
  const { text, earlier } = parseSample(line);
  return checkContent(text, now, earlier);
}

/** The lines whose judgement isn't right. */
export const misjudged = (lines, isRight) => lines.filter((line) => !isRight(check(line)));
