import type { Concern, ContentRule, EarlierLine } from '@bottle/protocol/content';
import { withEarlierLines } from './building-up';
import { classify } from './classifier';
import type { Topic } from './languages/language';
import { flagScoresOf, languageOf, topicOf } from './lexicon';
import { applyRules, type Findings } from './rules';
import { Setting } from './setting';
import { readWords, type Word } from './words';

export type Judgement = (
  | { verdict: 'allow'; rule: null }
  | { verdict: 'flag'; rule: Concern }
  | { verdict: 'reject'; rule: ContentRule }
) & {
  /** From 0 to 1. It ranks the flags in the moderators' queue. */
  score: number;
  /** Other concerns that the text raises, and that each call for something of their own. */
  also?: Concern[];
};

const NEVER_HIDDEN: Concern[] = ['minor', 'distress', 'scam'];
/** Slurs and talk of a whole group are rare in harmless chat, so a faint suspicion is enough. */
const FLAG_HATE_FROM = 0.08;
/** For people speaking of themselves, whose identity words raise the score, and for a few mild words. */
const FLAG_UNLIKELY_FROM = 0.7;
const RULE_FLAG_SCORE = 0.6;
/** Only a suspected minor scores 1, so nothing comes before one in the queue. */
const HIGHEST_SCORE = 0.99;
/** Lengths in words, with stops and commas. */
const FEW_WORDS = 5;
const ONE_SENTENCE = 18;
const SHORT_TEXT = 32;
const NEVER = Infinity;

/** The classifier only says how abusive a text is. The first of its topics here names the rule. */
const RULE_BY_TOPIC: [Topic, ContentRule][] = [
  ['slur', 'hate'],
  ['group', 'hate'],
  ['violence', 'threat'],
  ['sex', 'sexual'],
  ['insult', 'harassment'],
  ['contempt', 'harassment'],
  ['money', 'scam'],
];

const HOSTILE: Topic[] = ['slur', 'insult', 'violence', 'contempt'];
const HARSH: Topic[] = [...HOSTILE, 'group', 'sex', 'swearing'];

/** Judges a bottle, or a message with the lines before it, oldest first. When unsure, it flags. */
export function checkContent(
  text: string,
  now: Date,
  earlier: readonly EarlierLine[] = [],
): Judgement {
  const words = readWords(text);
  const setting = new Setting(text, now, earlier);
  const findings = applyRules(words, setting);
  return judge(
    words,
    findings.partial ? withEarlierLines(findings, text, earlier, setting) : findings,
  );
}

/** A bio is about its writer, whether or not it says "I". */
export function checkBio(text: string, now: Date): Judgement {
  const words = readWords(text);
  const findings = applyRules(words, new Setting(text, now));
  return judge(words, { ...findings, personal: findings.personal || !findings.collective });
}

/** The judgement that needs no classifier, if the rules give one. */
export function judgeByRules({ reject, flags: [flag] }: Findings): Judgement | null {
  if (reject)
    return { verdict: 'reject', rule: reject, score: reject === 'minor' ? 1 : HIGHEST_SCORE };
  if (flag === 'minor') return { verdict: 'flag', rule: flag, score: 1 };
  return flag === 'distress' ? { verdict: 'flag', rule: flag, score: HIGHEST_SCORE } : null;
}

function judge(words: Word[], findings: Findings): Judgement {
  const judgement =
    judgeByRules(findings) ?? judgeByScore(withoutExcused(words, findings), findings);
  const also = findings.flags.filter(
    (flag) => flag !== judgement.rule && NEVER_HIDDEN.includes(flag),
  );
  return also.length > 0 ? { ...judgement, also } : judgement;
}

function judgeByScore(words: Word[], findings: Findings): Judgement {
  const flag = findings.flags.find((concern) => concern !== 'distress');
  const score = Math.min(classify(words), HIGHEST_SCORE);
  if (score < FLAG_HATE_FROM && !flag) return { verdict: 'allow', rule: null, score };

  const language = languageOf(words);
  const topics = words.map(({ text }) => topicOf(text, language));
  if (score < scoreToFlag(topics, language, findings) && !flag)
    return { verdict: 'allow', rule: null, score };

  const rule = flag ?? RULE_BY_TOPIC.find(([topic]) => topics.includes(topic))?.[1] ?? 'harassment';
  if (score >= scoreToReject(topics, findings)) return { verdict: 'reject', rule, score };
  return { verdict: 'flag', rule, score: flag ? Math.max(score, RULE_FLAG_SCORE) : score };
}

function withoutExcused(words: Word[], { excused }: Findings): Word[] {
  if (excused.length === 0) return words;
  const hidden = words.map(() => false);
  for (const { start, end } of excused) hidden.fill(true, start, end);
  return words.filter((word, at) => word.endsSentence || !hidden[at]);
}

function scoreToFlag(
  topics: (Topic | null)[],
  language: number,
  { personal, collective }: Findings,
): number {
  if (personal) return FLAG_UNLIKELY_FROM;
  if (collective || topics.includes('slur')) return FLAG_HATE_FROM;
  const { harsh, mild } = flagScoresOf(language);
  if (HARSH.some((topic) => topics.includes(topic))) return harsh;
  return topics.length <= FEW_WORDS ? FLAG_UNLIKELY_FROM : mild;
}

/** The classifier can't tell flirting from menace, so it rejects only contempt that has a target. */
function scoreToReject(topics: (Topic | null)[], findings: Findings): number {
  if (findings.personal || findings.doubtful) return NEVER;
  // In a long letter, the harsh words and their target may be sentences apart.
  const short = topics.length <= SHORT_TEXT;
  if (findings.collective) {
    if (HOSTILE.some((topic) => topics.includes(topic)))
      return topics.length <= ONE_SENTENCE ? 0.7 : 0.95;
    return topics.length <= ONE_SENTENCE ? 0.96 : NEVER;
  }
  const aimed = topics.includes('you') || topics.includes('group');
  if (topics.includes('slur') && short) return aimed ? 0.9 : NEVER;
  // One such word may be a pig on a farm, or a fatty sauce.
  return aimed &&
    topics.length <= ONE_SENTENCE &&
    topics.filter((topic) => topic === 'insult').length > 1
    ? 0.9
    : NEVER;
}
