import type { Tx } from '../context/transaction';
import { queueMail } from '../mail/queue';
import { describeStanding } from './sanction-words';
import type { Standing } from './standing';

/** Tells a member of a sanction or its end, even if they turned notifications off. */
export async function mailSanction(tx: Tx, memberId: string, standing: Standing): Promise<void> {
  const { email, language } = await tx.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (!email) return;

  const { contactEmail } = tx.context.settings;
  const { subject, paragraphs } = describeStanding(standing, language, contactEmail);
  await queueMail(tx, { to: email, subject, text: paragraphs.join('\n\n') });
}
