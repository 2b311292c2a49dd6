import type { Language } from '@bottle/protocol/languages';
import { SCREEN_PATHS } from '@bottle/protocol/wire';
import type { ComposedMail, Context } from '../context/context';
import { transact } from '../context/transaction';
import type { Mail } from '../platform/mailer';
import { checkOutgoing, deleteNotices, type Outgoing } from './outgoing';
import { NOTICE_KINDS } from './tables';
import { unsubscribeLink } from './unsubscribe-link';
import { WORDS } from './words';

interface Recipient {
  id: string;
  email: string;
  language: Language;
}

export function screenOf({ kind, conversationId, isEarlier }: Outgoing): string {
  if (conversationId) return isEarlier ? SCREEN_PATHS.history : SCREEN_PATHS.conversation;
  return kind === 'bottle_expired' ? SCREEN_PATHS.myBottles : SCREEN_PATHS.ocean;
}

/** A mail's subject, and a push's whole text. */
export function titleOf({ kind, wording }: Outgoing, language: Language): string {
  return WORDS[language][wording ?? kind].title;
}

/**
 * The mail for all that waits for a member and is true at this moment, or null if none should go.
 * Call it for each attempt, and `finish` once there will be no further one.
 */
export async function composeNoticeMail(
  context: Context,
  member: Recipient,
): Promise<Required<ComposedMail>> {
  const notices = await transact(context, async (tx) => {
    const waiting = await checkOutgoing(tx, member.id, 'mail');
    return waiting.some(({ dueAt }) => dueAt <= tx.now) ? waiting : [];
  });
  const isWanted = await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', member.id)
    .where('status', '=', 'active')
    .where('mail_notifications', '=', true)
    .executeTakeFirst();
  return {
    mail: isWanted ? writeMail(context, member, notices) : null,
    finish: async (tx) => void (await deleteNotices(tx, notices)),
  };
}

/** A paragraph for each screen, with its link. Nothing is said twice. */
function writeMail(context: Context, member: Recipient, notices: Outgoing[]): Mail | null {
  const { language } = member;
  const rank = ({ kind, isEarlier }: Outgoing): number =>
    NOTICE_KINDS.indexOf(kind) + (isEarlier ? NOTICE_KINDS.length : 0);
  const ranked = notices.toSorted((a, b) => rank(a) - rank(b));
  if (!ranked[0]) return null;

  const said = new Set<string>();
  const paragraphs = [...new Set(ranked.map(screenOf))].flatMap((path) => {
    const here = ranked.filter((notice) => screenOf(notice) === path);
    const sentences = [...sentencesOf(here, language)].filter((sentence) => !said.has(sentence));
    for (const sentence of sentences) said.add(sentence);
    return sentences.length > 0 ? [...sentences, context.publicUrl() + path].join('\n') : [];
  });
  const link = unsubscribeLink(context, member.id);
  return {
    to: member.email,
    subject: titleOf(ranked[0], language),
    text: [...paragraphs, `${WORDS[language].optOut}\n${link}\n`].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

function sentencesOf(notices: Outgoing[], language: Language): Set<string> {
  const words = WORDS[language];
  return new Set([
    ...notices.map(({ kind, wording }) => words[wording ?? kind].body),
    ...notices.flatMap(({ deadline }) => (deadline ? words.deadline(deadline) : [])),
    ...notices.flatMap(({ remarks }) => remarks.map((remark) => words[remark])),
  ]);
}
