import type { Language } from '@bottle/protocol/languages';
import { sql } from 'kysely';
import type { Tx } from '../context/transaction';
import { queueMail } from '../mail/queue';
import type { Push } from '../platform/push-sender';
import { connectedAmong } from '../realtime/presence';
import { unsubscribeLink } from './unsubscribe-link';
import { WORDS } from './words';

export interface Notice {
  memberId: string;
  kind: 'bottle_answered' | 'message' | 'reveal_asked';
  conversationId: string;
}

/** Reaches, by push or e-mail, those of these members who have no open socket. */
export async function notifyAway(tx: Tx, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const connected = await connectedAmong(tx, [...new Set(notices.map((one) => one.memberId))]);
  const missed = notices.filter(({ memberId }) => !connected.has(memberId));
  if (missed.length === 0) return;

  for (const { memberId, kind } of missed) {
    if (kind === 'bottle_answered') await mailAuthor(tx, memberId);
  }
  await pushToDevices(tx, missed);
}

async function mailAuthor(tx: Tx, authorId: string): Promise<void> {
  const author = await tx.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', authorId)
    .where('mail_notifications', '=', true)
    .executeTakeFirst();
  if (!author?.email) return;

  const { subject, body, optOut } = WORDS[author.language].answered;
  const link = unsubscribeLink(tx.context, authorId);
  await queueMail(tx, {
    to: author.email,
    subject,
    text: `${body}\n${tx.context.publicUrl()}\n\n${optOut}\n${link}\n`,
    headers: {
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

type Target = Omit<Push, 'body'> & { kind: Notice['kind']; language: Language };

/** A burst of messages in one batch makes one push. */
async function pushToDevices(tx: Tx, notices: Notice[]): Promise<void> {
  const { rows } = await sql<Target>`
    select distinct d.push_token as token, d.platform, u.language, n.kind, n."conversationId"
    from jsonb_to_recordset(${JSON.stringify(notices)}::text::jsonb)
      as n ("memberId" uuid, kind text, "conversationId" uuid)
    join devices d on d.user_id = n."memberId"
    join users u on u.id = d.user_id`.execute(tx.db);

  for (const { kind, language, ...target } of rows) {
    const body = WORDS[language].push[kind];
    tx.afterCommit(() =>
      tx.context.inBackground('push', ({ push }) => push.send({ ...target, body })),
    );
  }
}
