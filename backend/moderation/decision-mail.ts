import type { Tx } from '../context/transaction';
import { mailMember } from '../members/account-mail';
import { noteAndAppeal } from '../members/sanction-words';
import { DECISION_WORDS, type DecisionMail } from './decision-words';

const OPEN_TO_APPEAL: DecisionMail[] = [
  'report_dismissed',
  'report_bad_faith',
  'face_failed',
  'photo_failed',
  'bottle_removed',
];

/** Tells a member of a moderator's decision, with the moderator's own words if there are any. */
export function mailDecision(
  tx: Tx,
  memberId: string,
  mail: DecisionMail,
  note = '',
): Promise<void> {
  return mailMember(tx, memberId, (language, contactEmail) => {
    const [subject, body] = DECISION_WORDS[language][mail];
    const appealTo = OPEN_TO_APPEAL.includes(mail) ? contactEmail : null;
    return { subject, paragraphs: [body, ...noteAndAppeal(language, note, appealTo)] };
  });
}
