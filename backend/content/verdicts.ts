import type { Verdict } from '@bottle/protocol/content';
import { readAge } from './ages';
import { AGE_STRENGTHS, type AgeStrength, type Strength } from './languages/language';
import type { Rule } from './lexicon';
import type { Setting } from './setting';
import type { Surroundings } from './surroundings';

const WORDS_OF_A_JOKE = 4;

/** `excused` is an innocent use, whose words the classifier doesn't get to see either. */
export type Reading = Verdict | 'excused';

const ABOUT_AGE = new Set<Strength>(AGE_STRENGTHS);
const isAboutAge = (strength: Strength): strength is AgeStrength => ABOUT_AGE.has(strength);

/** What a rule's phrase amounts to where it stands. */
export function readingOf(
  { strength, concern, parts }: Rule,
  around: Surroundings,
  setting: Setting,
): Reading {
  if (isAboutAge(strength)) return readAge(strength, around, setting);
  if (around.overlaps('harmless')) return 'excused';

  const reading = READINGS[strength](around);
  if (reading === 'allow' || reading === 'excused') return reading;
  const teasing = concern === 'harassment' && asTeasing(around);
  if (teasing) return teasing;
  const doubted =
    around.precedes('denied') ||
    around.precedes('doubtful') ||
    around.overlaps('doubtful') ||
    (around.overlaps('herOrYou') && !setting.isPolite());
  // In "if you don't pay…", a denial next to one part is no doubt about the whole.
  return doubted && parts === 1 ? 'flag' : reading;
}

/** Affection takes back any insult that doesn't degrade. A silly name is rejected only when it stands bare. */
function asTeasing(around: Surroundings): Reading | null {
  if (around.near('degrading')) return null;
  const isSilly = around.overlaps('silly') && !around.near('vile');
  if (around.near('affection')) return isSilly ? 'excused' : 'flag';
  const isSoftened = isSilly && (isLight(around) || around.otherWords() >= WORDS_OF_A_JOKE);
  return isSoftened || around.near('warm') ? 'flag' : null;
}

const READINGS: Record<Exclude<Strength, AgeStrength>, (around: Surroundings) => Reading> = {
  reject: () => 'reject',
  flag: () => 'flag',
  earnest: (around) => (isLight(around) ? 'excused' : 'flag'),
  coarse: (around) => (isLight(around) || around.near('personal') ? 'allow' : 'flag'),
  unaddressed: (around) =>
    around.near('thirdParty') || around.near('personal') || isJoke(around) ? 'flag' : 'reject',
  alone: (around) => (around.otherWords() === 0 && !around.near('fond') ? 'reject' : 'allow'),
  rude: (around) => (around.near('fond') || isJoke(around) ? 'flag' : 'reject'),
  brutal(around) {
    const sporting = around.inSentence('playful') || around.follows('contest');
    return sporting && !isMeant(around) ? 'flag' : 'reject';
  },
  violent(around) {
    const playful = around.inSentence('playful');
    if (isMeant(around)) return playful && around.follows('complement') ? 'flag' : 'reject';
    if (playful) return 'excused';
    return around.follows('complement') || isLight(around) ? 'flag' : 'reject';
  },
  rough(around) {
    if (around.near('deadly') && !isLight(around)) return 'reject';
    if (isMeant(around)) return 'flag';
    return around.near('playful') ? 'excused' : 'allow';
  },
  veiled: (around) => (around.inSentence('playful') && !isMeant(around) ? 'excused' : 'flag'),
};

function isMeant(around: Surroundings): boolean {
  return around.near('deadly') || around.near('menacing');
}

/** "lol" alone doesn't excuse a real insult. The rest of the sentence has to show that it is a joke. */
function isJoke(around: Surroundings): boolean {
  return isLight(around) && around.otherWords() >= WORDS_OF_A_JOKE;
}

function isLight(around: Surroundings): boolean {
  return around.near('laugh') || around.near('fond') || around.near('playful');
}
