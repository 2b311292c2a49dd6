import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Scope, Tx } from '../context/transaction';
import type { Row, Tables } from '../database/tables';
import type { Case, Evidence } from './tables';

export type CaseMessage = Omit<Row<'case_messages'>, 'case_id' | 'partner_id'>;

/** Nobody asked a moderator to read a flagged conversation, so they get only its latest lines. */
const CONTEXT_MESSAGES = 20;

const IDENTITY = sql`email, birth_date, country, first_name, bio, social_links, photo`;

/**
 * Copies a conversation's bottle and latest lines to a case. A report needs every line, and has
 * closed the conversation, so it reads them in place instead.
 */
export async function keepConversation(
  tx: Tx,
  { id: caseId, subject_id: subjectId, kind }: Case,
  { conversationId, text }: Evidence,
): Promise<void> {
  if (!conversationId) return;
  const inPlace = kind === 'report';
  const isFlag = kind === 'flag';

  await sql`
    with talk as (
      select *, case when user_a = ${subjectId} then user_b else user_a end as partner_id
      from conversations where id = ${conversationId}
    ),
    linked as (
      update cases set other_id = coalesce(other_id, partner_id),
        conversation_id = case when ${inPlace} then talk.id end
      from talk where cases.id = ${caseId}
    ),
    lines as (
      select 0 as seq, b.author_id as sender_id, b.text, b.created_at
      from talk join bottles b on b.id = talk.bottle_id
      union all (
        select seq, sender_id, text, created_at
        from messages where conversation_id = ${conversationId}
        order by seq desc limit ${inPlace ? 0 : CONTEXT_MESSAGES}
      )
    )
    insert into case_messages (case_id, partner_id, seq, by_subject, flagged, text, created_at)
    select ${caseId}::uuid, case when ${isFlag} then partner_id end, seq, sender_id = ${subjectId},
      -- A flagged text that was refused isn't among the lines.
      ${isFlag} and seq = message_count and sender_id = ${subjectId} and lines.text = ${text ?? ''},
      lines.text, lines.created_at
    from lines, talk
    on conflict do nothing`.execute(tx.db);
}

/** The lines around a case's flags: a list for each conversation, all oldest first. */
export async function flaggedConversations(
  { db }: Scope,
  caseId: string,
): Promise<CaseMessage[][]> {
  const lines = await db
    .selectFrom('case_messages')
    .selectAll()
    .where('case_id', '=', caseId)
    .where('partner_id', 'is not', null)
    .orderBy(sql`max(created_at) over (partition by partner_id)`)
    .orderBy('seq')
    .execute();
  const partners = new Set(lines.map(({ partner_id }) => partner_id));
  return [...partners].map((id) => lines.filter(({ partner_id }) => partner_id === id));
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

/** Gives these cases their own copy of the reported conversation, before some of it is erased. */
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
 * The conversation of a report or a rejection: latest line first, or with `after` the lines past
 * that one, oldest first. It is one statement, so no line shows twice if it is being copied.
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
    .where('partner_id', 'is', null)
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
