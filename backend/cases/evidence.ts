import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Tables } from '../database/tables';
import type { Row } from '../database/tables';
import type { Case } from './tables';

export type CaseMessage = Omit<Row<'case_messages'>, 'case_id'>;

/** Nobody asked a moderator to read a flagged conversation, so they get only its latest lines. */
const CONTEXT_MESSAGES = 20;

const IDENTITY = sql`email, birth_date, country, first_name, bio, social_links, photo`;

/**
 * Copies the bottle and the latest lines of the conversation that a case is about, if any. A report
 * needs every line, and has closed the conversation, so it reads them in place instead.
 */
export async function keepConversation(tx: Tx, opened: Case): Promise<void> {
  const { id: caseId, subject_id: subjectId, evidence } = opened;
  if (!evidence.conversationId) return;
  const inPlace = opened.kind === 'report';

  await sql`
    with talk as (select * from conversations where id = ${evidence.conversationId}),
    linked as (
      update cases set other_id = case when user_a = subject_id then user_b else user_a end,
        conversation_id = case when ${inPlace} then talk.id end
      from talk where cases.id = ${caseId}
    )
    insert into case_messages (case_id, seq, by_subject, flagged, text, created_at)
    select ${caseId}::uuid, 0, b.author_id = ${subjectId}, false, b.text, b.created_at
    from talk join bottles b on b.id = talk.bottle_id
    union all (
      select ${caseId}::uuid, seq, sender_id = ${subjectId},
        ${opened.kind === 'flag'} and seq = (select message_count from talk), text, created_at
      from messages where conversation_id = ${evidence.conversationId}
      order by seq desc limit ${inPlace ? 0 : CONTEXT_MESSAGES}
    )
    on conflict do nothing`.execute(tx.db);
}

export async function copyEvidence({ db }: Tx, fromId: string, toId: string): Promise<void> {
  await sql`
    with lines as (
      insert into case_messages (case_id, seq, by_subject, flagged, text, created_at)
      select ${toId}::uuid, seq, by_subject, flagged, text, created_at
      from case_messages where case_id = ${fromId}
    )
    insert into case_identities (case_id, ${IDENTITY})
    select ${toId}::uuid, ${IDENTITY} from case_identities where case_id = ${fromId}`.execute(db);
}

/** Gives these cases their own copy of what they read in place, before some of it is erased. */
export async function copyReportedMessages(
  { db }: Tx,
  caseIds: Expression<{ id: string }>,
): Promise<void> {
  await sql`
    with copying as (
      update cases set conversation_id = null
      where id in ${caseIds} and conversation_id is not null
      returning id, subject_id, (evidence ->> 'conversationId')::uuid as conversation_id
    )
    insert into case_messages (case_id, seq, by_subject, text, created_at)
    select copying.id, seq, sender_id = subject_id, text, created_at
    from copying join messages using (conversation_id)`.execute(db);
}

/**
 * A case's conversation: latest line first, or with `after` the lines past that one, oldest first.
 * It is one statement, so a copy can't double a line.
 */
export function caseMessages(
  { db }: Scope,
  { id, subject_id }: Case,
  after?: number,
): SelectQueryBuilder<Tables, 'case_messages', CaseMessage> {
  const order = after === undefined ? 'desc' : 'asc';
  const conversationId = db.selectFrom('cases').select('conversation_id').where('id', '=', id);
  const inPlace = db
    .selectFrom('messages')
    .select(['seq', sql<boolean>`sender_id = ${subject_id}`.as('by_subject')])
    .select([sql<boolean>`false`.as('flagged'), 'text', 'created_at'])
    .where('conversation_id', '=', conversationId)
    .where('seq', '>', after ?? -1)
    // Without its own order, the planner sorts every message to show one page.
    .orderBy('seq', order);
  return db
    .selectFrom('case_messages')
    .select(['seq', 'by_subject', 'flagged', 'text', 'created_at'])
    .where('case_id', '=', id)
    .where('seq', '>', after ?? -1)
    .unionAll(db.selectFrom(inPlace.as('in_place')).selectAll())
    .orderBy('seq', order);
}

/** Copies who the subject is. After a reveal that is the card their partner saw, not today's profile. */
export async function keepIdentity(
  tx: Tx,
  { id, subject_id, evidence }: Pick<Case, 'id' | 'subject_id' | 'evidence'>,
): Promise<void> {
  await sql`
    insert into case_identities (case_id, ${IDENTITY})
    select ${id}::uuid, u.email, u.birth_date, u.country,
      coalesce(c.first_name, p.first_name), coalesce(c.bio, p.bio),
      coalesce(c.social_links, p.social_links), coalesce(c.photo, p.photo)
    from users u
    left join profiles p on p.user_id = u.id
    left join cards c on c.owner_id = u.id and c.conversation_id = ${evidence.conversationId ?? null}
    where u.id = ${subject_id} and u.status <> 'deleted'
    on conflict do nothing`.execute(tx.db);
}
