import type { Language } from '@bottle/protocol/languages';
import { SCREEN_PATHS } from '@bottle/protocol/wire';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { Mail } from '../platform/mailer';
import { NOTICE_KINDS, type NoticeKind } from './tables';
import { unsubscribeLink } from './unsubscribe-link';
import { WORDS } from './words';

/** All that a mail or a push knows of a notice, and so all that it could give away. */
export interface Subject {
  kind: NoticeKind;
  /** It is about an earlier conversation than the one that the member is in. */
  superseded: boolean;
}

/** In SQL, over `notices`. */
export const SUPERSEDED = sql<boolean>`exists (
  select from active_members active
  where active.user_id = notices.user_id and active.conversation_id <> notices.conversation_id
)`;

export function screenOf({ kind, superseded }: Subject): string {
  if (kind === 'bottle_adrift') return SCREEN_PATHS.ocean;
  if (kind === 'bottle_expired') return SCREEN_PATHS.myBottles;
  return superseded ? SCREEN_PATHS.history : SCREEN_PATHS.conversation;
}

/** One mail for all that waits: a paragraph for each screen, with its link. */
export function composeMail(
  context: Context,
  member: { id: string; email: string; language: Language },
  notices: Subject[],
): Mail {
  const words = WORDS[member.language];
  const rank = ({ kind, superseded }: Subject): number =>
    NOTICE_KINDS.indexOf(kind) + (superseded ? NOTICE_KINDS.length : 0);
  const ranked = notices.toSorted((a, b) => rank(a) - rank(b));

  const paragraphs = [...new Set(ranked.map(screenOf))].map((path) => {
    const here = ranked.filter((notice) => screenOf(notice) === path);
    const lines = new Set(here.map(({ kind }) => words[kind].body));
    return [...lines, context.publicUrl() + path].join('\n');
  });
  const link = unsubscribeLink(context, member.id);
  return {
    to: member.email,
    subject: words[ranked[0]?.kind ?? 'message'].title,
    text: [...paragraphs, `${words.optOut}\n${link}\n`].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
