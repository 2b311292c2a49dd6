import { isWord } from '@bottle/protocol/contact-details-words';
import type { Verdict } from '@bottle/protocol/content';
import { ADULT_AGE } from '@bottle/protocol/limits';
import type { AgeStrength } from './languages/language';
import type { Setting } from './setting';
import { STOP, YEAR_FORM } from './spelling';
import type { Surroundings } from './surroundings';

/** A year of birth later than this allows is a baby's or a pet's. */
const YOUNGEST_WRITER = 8;

/** What a phrase about an age amounts to. A rejection suspends the writer, so any doubt is a flag. */
export function readAge(strength: AgeStrength, around: Surroundings, setting: Setting): Verdict {
  const isDuration = around.overlaps('duration') && !around.overlaps('origin');
  if (isDuration || around.overlaps('otherwise')) return 'allow';
  const verdict = READINGS[strength](around, setting);

  const born = around.words().find((word) => YEAR_FORM.test(word));
  const turns = born ? setting.year() - Number(born) : null;
  if (turns !== null && (turns > ADULT_AGE || turns < YOUNGEST_WRITER)) return 'allow';
  // Someone who turns 18 this year may have had their birthday.
  const doubted =
    turns === ADULT_AGE || around.earlierInSentence('retold') || around.inText('retracted');
  return verdict === 'reject' && doubted ? 'flag' : verdict;
}

const READINGS: Record<AgeStrength, (around: Surroundings, setting: Setting) => Verdict> = {
  stated: () => 'reject',
  hinted: () => 'flag',
  introduced(around, setting) {
    // After talk of children, "Léa, 15 ans." is a daughter, but "Léa, 15 ans, je cherche…" may not be.
    if (isAnothers(around) || (setting.isAboutOthers() && around.words().at(-1) === STOP))
      return 'allow';
    return around.inText('dependant') || setting.isAboutOthers() ? 'flag' : 'reject';
  },
  unowned: (around, setting) => (isAnothers(around) || setting.isAboutOthers() ? 'allow' : 'flag'),
  loose: (around, setting) =>
    setting.isReply() || around.earlierInSentence('retold') || isAnothers(around)
      ? 'allow'
      : 'flag',
  labelled(around, setting) {
    const label = around.words().at(-3) ?? '';
    return label.length < 4 || isWord(label) ? 'allow' : READINGS.loose(around, setting);
  },
  answered(around, setting) {
    const asked = setting.ageAsked();
    if (asked === 'no' || around.inText('grownUp')) return 'allow';
    return asked === 'plainly' && !around.overlaps('jesting') ? 'reject' : 'flag';
  },
};

/** An age without "I" may be that of a child, a pet or a whisky. */
function isAnothers(around: Surroundings): boolean {
  return (
    around.earlierInSentence('dependant') ||
    around.overlaps('dependant') ||
    around.inText('grownUp')
  );
}
