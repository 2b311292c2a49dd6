import { sql } from 'kysely';
import type { Tx } from '../database/transaction';
import type { Case } from './tables';

/** Nobody asked a moderator to read a flagged conversation, so they get only its latest lines. */
const CONTEXT_MESSAGES = 20;

/** Copies the conversation that a case is about, if any: all of it for a report. */
export async function keepConversation(tx: Tx, opened: Case): Promise<void> {
  const { id: caseId, subject_id: subjectId, evidence } = opened;
  if (!evidence.conversationId) return;
  const whole = opened.kind === 'report';

  await sql`
    with talk as (select * from conversations where id = ${evidence.conversationId}),
    partner as (
      update cases set other_id = case when user_a = subject_id then user_b else user_a end
      from talk where cases.id = ${caseId}
    )
    insert into case_messages (case_id, seq, by_subject, text, created_at)
    select ${caseId}::uuid, 0, b.author_id = ${subjectId}, b.text, b.created_at
    from talk join bottles b on b.id = talk.bottle_id
    union all (
      select ${caseId}::uuid, seq, sender_id = ${subjectId}, text, created_at
      from messages where conversation_id = ${evidence.conversationId}
      order by seq desc limit ${whole ? null : CONTEXT_MESSAGES}
    )`.execute(tx.db);
}

/** Copies who the subject is. After a reveal that is the card their partner saw, not today's profile. */
export async function keepIdentity(
  tx: Tx,
  { id, subject_id, evidence }: Pick<Case, 'id' | 'subject_id' | 'evidence'>,
): Promise<void> {
  await sql`
    insert into case_identities
      (case_id, email, birth_date, country, first_name, bio, social_links, photo)
    select ${id}::uuid, u.email, u.birth_date, u.country,
      coalesce(c.first_name, p.first_name), coalesce(c.bio, p.bio),
      coalesce(c.social_links, p.social_links), coalesce(c.photo, p.photo)
    from users u
    left join profiles p on p.user_id = u.id
    left join cards c on c.owner_id = u.id and c.conversation_id = ${evidence.conversationId ?? null}
    where u.id = ${subject_id} and u.status <> 'deleted'
    on conflict do nothing`.execute(tx.db);
}
