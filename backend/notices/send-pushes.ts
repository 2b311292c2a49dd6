import type { Language } from '@bottle/protocol/languages';
import { sql } from 'kysely';
import type { Context } from '../context/context';
import type { Push } from '../platform/push-sender';
import { screenOf, SUPERSEDED, type Subject } from './compose';
import { WORDS } from './words';

type Target = Subject & Omit<Push, 'body' | 'path'> & { language: Language };

/** A push is tried once, by the node that deletes its row. If it fails, the mail still follows. */
export async function sendPushes(context: Context): Promise<void> {
  const { rows } = await sql<Target>`
    with due as (
      delete from notices where id = any(array(
        select id from notices where channel = 'push' and due_at <= ${context.clock.now()}
        for update skip locked
      ))
      returning user_id, kind, conversation_id, due_at, ${SUPERSEDED} as superseded
    )
    select push_token as token, platform, language, kind, superseded,
      conversation_id as "conversationId"
    from due join devices using (user_id) join users on users.id = user_id and status = 'active'
    order by due_at`.execute(context.db);

  for (const target of rows) {
    const { token, platform, conversationId, language, kind } = target;
    const content = { body: WORDS[language][kind].title, path: screenOf(target) };
    context.inBackground('push', ({ push }) =>
      push.send({ token, platform, conversationId, ...content }),
    );
  }
}
