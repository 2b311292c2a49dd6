import { judgeByRules, type Judgement } from './check';
import { applyRules } from './rules';
import { Setting } from './setting';
import { readWords } from './words';

/** First names, and parts of them, that are also slurs or insults. */
const REAL_NAMES = new Set(
  'kike paki hoe coon dyke mongo checca bimbo jugo fagot hure gogol wog'.split(' '),
);
/** No name holds these, even run together with other words. */
const OBSCENE =
  /fuck|hitler|salope|connard|connasse|encule|schlampe|fotze|hurensohn|arschloch|wichser|puttana|vaffanculo|nigger|faggot|asshole|bitch|whore|big(?:dick|cock)|(?:sale|grosse)(?:pute|bite)/;
const OBSCENE_ALONE =
  /^(?:penis|vagina|pussy|cock|sexe?|porno?|shit|merde|merda|scheisse|cazzo|tits|boobs)$/;

/**
 * Judges a first name. The classifier knows sentences, and finds foreign names suspicious, so only
 * listed words and phrases count.
 */
export function checkName(name: string, now: Date): Judgement {
  const parts = readWords(name)
    .map(({ text }) => text)
    .filter((part) => !REAL_NAMES.has(part));
  for (const text of [parts.join(' '), ...parts]) {
    const judgement = judgeByRules(applyRules(readWords(text), new Setting(text, now)));
    if (judgement) return judgement;
  }
  return parts.some((part) => OBSCENE.test(part) || OBSCENE_ALONE.test(part))
    ? { verdict: 'reject', rule: 'harassment', score: 0.99 }
    : { verdict: 'allow', rule: null, score: 0 };
}
