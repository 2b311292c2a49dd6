import anyAscii from 'any-ascii';
import type { ContentRule } from '@bottle/protocol/content';

/** The score runs from 0 to 1 and ranks the flags in the moderators' queue. */
export type Judgement =
  | { verdict: 'allow'; rule: null; score: number }
  | { verdict: 'flag' | 'reject'; rule: ContentRule; score: number };

const THREAT =
  /\b(?:i(?: will|'ll| am going to|'m going to) kill you|je vais te tuer|ich bringe? dich um|ti ammazzo)\b/;
const INSULT = /\b(?:sale pute|you (?:stupid )?(?:bitch|whore)|du schlampe|sei una troia)\b/;
const MINOR = /\b(?:i am|i'm|j'ai|ich bin|ho) 1[0-7] (?:years old|ans|jahre|anni)\b/;

export function checkContent(text: string): Judgement {
  const plain = anyAscii(text).toLowerCase();
  if (THREAT.test(plain)) return { verdict: 'reject', rule: 'threat', score: 0.99 };
  if (INSULT.test(plain)) return { verdict: 'reject', rule: 'harassment', score: 0.99 };
  if (MINOR.test(plain)) return { verdict: 'flag', rule: 'minor', score: 1 };
  return { verdict: 'allow', rule: null, score: 0 };
}
