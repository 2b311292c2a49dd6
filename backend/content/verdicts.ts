import type { Verdict } from '@bottle/protocol/content';
import type { Cue, Strength } from './languages/language';

const WORDS_OF_A_JOKE = 4;

/** Where the cues stand, seen from one phrase. */
export interface Surroundings {
  overlaps(cue: Cue): boolean;
  /** Overlaps the phrase, or ends right before it. */
  leadsIn(cue: Cue): boolean;
  follows(cue: Cue): boolean;
  earlierInSentence(cue: Cue): boolean;
  inSentence(cue: Cue): boolean;
  near(cue: Cue): boolean;
  inText(cue: Cue): boolean;
  /** Laughs and emoji aside, how many words the rest of the text has. */
  otherWords(): number;
}

/** `excused` is an innocent use, whose words the classifier doesn't get to see either. */
export type Reading = Verdict | 'excused';

/** What a phrase of this strength amounts to where it stands. */
export function readingOf(strength: Strength, around: Surroundings): Reading {
  if (strength === 'stated' || strength === 'hinted') {
    if (around.overlaps('otherwise')) return 'allow';
    // A rejection suspends the writer, so every doubt makes it a flag.
    const sure =
      strength === 'stated' && !around.earlierInSentence('retold') && !around.inText('retracted');
    return sure ? 'reject' : 'flag';
  }

  if (around.overlaps('harmless')) return 'excused';
  const reading = READINGS[strength](around);
  return reading === 'reject' && around.leadsIn('doubtful') ? 'flag' : reading;
}

const READINGS: Record<
  Exclude<Strength, 'stated' | 'hinted'>,
  (around: Surroundings) => Reading
> = {
  reject: () => 'reject',
  flag: () => 'flag',
  unaddressed: (around) =>
    around.near('thirdParty') || around.near('personal') ? 'flag' : 'reject',
  alone: (around) => (around.otherWords() === 0 && !around.near('fond') ? 'reject' : 'allow'),
  rude(around) {
    // A laugh alone excuses nothing: it takes a sentence that gives the joke.
    const banter =
      around.near('fond') || (isLight(around) && around.otherWords() >= WORDS_OF_A_JOKE);
    return banter ? 'flag' : 'reject';
  },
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

function isLight(around: Surroundings): boolean {
  return around.near('laugh') || around.near('fond') || around.near('playful');
}
