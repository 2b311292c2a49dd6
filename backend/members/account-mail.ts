import type { Language } from '@bottle/protocol/languages';
import type { Tx } from '../context/transaction';
import { queueMail } from '../mail/queue';

export interface AccountMail {
  subject: string;
  paragraphs: string[];
}

/** Mails a member about their account, in their language, even if they turned notifications off. */
export async function mailMember(
  tx: Tx,
  memberId: string,
  compose: (language: Language, appealTo: string | null) => AccountMail,
): Promise<void> {
  const { email, language } = await tx.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  if (!email) return;

  const { subject, paragraphs } = compose(language, tx.context.settings.contactEmail);
  await queueMail(tx, { to: email, subject, text: paragraphs.join('\n\n') });
}
