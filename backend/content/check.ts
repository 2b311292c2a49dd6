import type { ContentRule } from '@bottle/protocol/content';
import { classify, weigh } from './classifier';
import type { Topic } from './languages/language';
import { createReader } from './reader';
import { applyRules, idOf, vocabulary, type Findings } from './rules';

/** The score runs from 0 to 1 and ranks the flags in the moderators' queue. */
export type Judgement =
  | { verdict: 'allow'; rule: null; score: number }
  | { verdict: 'flag' | 'reject'; rule: ContentRule; score: number };

const FLAG_FROM = 0.27;
/** Identity words raise the score by themselves, and people shouldn't be queued for theirs. */
const FLAG_PERSONAL_FROM = 0.7;
const RULE_FLAG_SCORE = 0.6;
/** Only a suspected minor scores 1, so nothing comes before one in the queue. */
const HIGHEST_SCORE = 0.99;
const NEVER = Infinity;

/** The classifier only says how abusive a text is. The first of its topics here names the rule. */
const RULE_BY_TOPIC: [Topic, ContentRule][] = [
  ['slur', 'hate'],
  ['group', 'hate'],
  ['violence', 'threat'],
  ['sex', 'sexual'],
  ['insult', 'harassment'],
  ['money', 'scam'],
];

const read = createReader(vocabulary, ({ text, isLetter }) => {
  const { topic, pairKey, endsSentence, plain, withGroup, withYou } = weigh(text);
  return {
    text,
    isLetter,
    id: idOf(text),
    topic,
    pairKey,
    endsSentence,
    plain,
    withGroup,
    withYou,
  };
});

/** Judges a bottle, a message, a name or a bio. When unsure, it flags. */
export function checkContent(text: string): Judgement {
  const words = read(text);
  const findings = applyRules(words);
  if (findings.reject === 'minor') return { verdict: 'reject', rule: 'minor', score: 1 };
  if (findings.reject) return { verdict: 'reject', rule: findings.reject, score: HIGHEST_SCORE };
  if (findings.flag === 'minor') return { verdict: 'flag', rule: 'minor', score: 1 };

  const score = Math.min(classify(words), HIGHEST_SCORE);
  const suspect = score >= (findings.personal ? FLAG_PERSONAL_FROM : FLAG_FROM);
  if (!suspect && !findings.flag) return { verdict: 'allow', rule: null, score };

  const topics = new Set(words.map(({ topic }) => topic));
  const rule =
    findings.flag ?? RULE_BY_TOPIC.find(([topic]) => topics.has(topic))?.[1] ?? 'harassment';
  const length = words.filter(({ endsSentence }) => !endsSentence).length;
  if (score >= scoreToReject(length, topics, findings)) return { verdict: 'reject', rule, score };
  return { verdict: 'flag', rule, score: findings.flag ? Math.max(score, RULE_FLAG_SCORE) : score };
}

/** The less plainly harsh words are meant for someone, the surer the classifier must be. */
function scoreToReject(length: number, topics: Set<Topic | null>, findings: Findings): number {
  // A word or two may be a name, an oath or an identity, so only a rule can reject them.
  if (length < 3 || findings.personal || findings.doubtful) return NEVER;
  // In a long letter, the harsh words and their target may be sentences apart.
  if (length > 40)
    return topics.has('insult') || topics.has('slur') || findings.collective ? 0.92 : NEVER;
  if (findings.collective) return 0.7;
  if (topics.has('laughter')) return NEVER;

  const insulting = topics.has('insult') || topics.has('slur');
  const harsh = insulting || topics.has('violence') || topics.has('sex');
  if (harsh && (topics.has('you') || topics.has('group'))) return 0.8;
  if (insulting) return 0.9;
  return length >= 10 && !topics.has('swearing') ? 0.85 : NEVER;
}
