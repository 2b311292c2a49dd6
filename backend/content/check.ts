import type { ContentRule } from '@bottle/protocol/content';
import { classify, weigh, type WeighedWord } from './classifier';
import type { Topic } from './languages/language';
import { createReader } from './reader';
import { applyRules, idOf, vocabulary } from './rules';

/** The score runs from 0 to 1 and ranks the flags in the moderators' queue. */
export type Judgement =
  | { verdict: 'allow'; rule: null; score: number }
  | { verdict: 'flag' | 'reject'; rule: ContentRule; score: number };

interface Word extends WeighedWord {
  text: string;
  id: number;
}

const FLAG_FROM = 0.35;
const REJECT_FROM = 0.82;
/** Only a suspected minor scores 1, so nothing comes before one in the queue. */
const HIGHEST_SCORE = 0.99;
/** A word or two may be a name, an oath or an identity, so only a rule can reject them. */
const FEWEST_WORDS_TO_REJECT = 3;

/** The classifier only says how abusive a text is. The first of its topics here names the rule. */
const RULE_BY_TOPIC: [Topic, ContentRule][] = [
  ['slur', 'hate'],
  ['group', 'hate'],
  ['violence', 'threat'],
  ['sex', 'sexual'],
  ['insult', 'harassment'],
  ['money', 'scam'],
];

const read = createReader<Word>(vocabulary, (text) => {
  const { topic, pairKey, endsSentence, plain, withGroup, withYou } = weigh(text);
  return { text, id: idOf(text), topic, pairKey, endsSentence, plain, withGroup, withYou };
});

/** Judges a bottle, a message, a name or a bio. When unsure, it flags. */
export function checkContent(text: string): Judgement {
  const words = read(text);
  const { reject, flag, personal, doubtful } = applyRules(words);
  if (reject) return { verdict: 'reject', rule: reject, score: HIGHEST_SCORE };
  if (flag === 'minor') return { verdict: 'flag', rule: flag, score: 1 };

  const score = Math.min(classify(words), HIGHEST_SCORE);
  if (score < FLAG_FROM && !flag) return { verdict: 'allow', rule: null, score };

  const rule = flag ?? RULE_BY_TOPIC.find(([topic]) => mentions(words, topic))?.[1] ?? 'harassment';
  if (score >= REJECT_FROM && !personal && !doubtful && hasTarget(words)) {
    return { verdict: 'reject', rule, score };
  }
  return { verdict: 'flag', rule, score: Math.max(score, FLAG_FROM) };
}

function mentions(words: Word[], topic: Topic): boolean {
  return words.some((word) => word.topic === topic);
}

/** Swearing at the weather is aimed at nobody. */
function hasTarget(words: Word[]): boolean {
  return (
    words.filter((word) => !word.endsSentence).length >= FEWEST_WORDS_TO_REJECT &&
    (['you', 'group', 'slur', 'insult'] as const).some((topic) => mentions(words, topic))
  );
}
