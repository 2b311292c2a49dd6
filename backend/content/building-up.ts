import type { Concern, EarlierLine } from '@bottle/protocol/content';
import { applyRules, GRAVEST_FIRST, type Findings } from './rules';
import { CHARACTERS_READ_BACK, type Setting } from './setting';
import { readWords } from './words';

/** Other phrases would arise by chance where two messages meet. */
const BUILT_UP: Concern[] = ['minor', 'scam', 'sextortion'];

/** Adds what a message completes: "j'ai", then "15 ans", or a sad story, then a sum. */
export function withEarlierLines(
  findings: Findings,
  text: string,
  earlier: readonly EarlierLine[],
  setting: Setting,
): Findings {
  const own = earlier.filter(({ mine }) => mine).map((line) => line.text);
  if (own.length === 0) return findings;
  const before = own.join('\n').slice(-2 * CHARACTERS_READ_BACK);
  const joined = applyRules(
    readWords(`${before}\n${text.slice(0, CHARACTERS_READ_BACK)}`),
    setting,
  );
  if (!BUILT_UP.some((concern) => raises(joined, concern))) return findings;

  const known = applyRules(readWords(before), setting);
  // Pieces of an age are joined only if the partner wrote nothing between them.
  const added = BUILT_UP.filter(
    (concern) =>
      raises(joined, concern) &&
      !raises(known, concern) &&
      (concern !== 'minor' || earlier.at(-1)?.mine),
  );
  return {
    ...findings,
    reject: added.includes('minor') && joined.reject === 'minor' ? 'minor' : findings.reject,
    flags: GRAVEST_FIRST.filter((each) => findings.flags.includes(each) || added.includes(each)),
  };
}

function raises({ reject, flags }: Findings, concern: Concern): boolean {
  return reject === concern || flags.includes(concern);
}
