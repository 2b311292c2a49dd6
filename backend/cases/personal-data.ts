import { sql } from 'kysely';
import type { PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { CREATED_AT } from '../database/instants';
import { copyReportedMessages } from './evidence';
import { UNSETTLED } from './tables';

/** Erases all but what an unsettled case needs. Settling that case calls this again. */
export async function eraseSettledCases(tx: Tx, memberId: string): Promise<void> {
  const { db } = tx;
  const settled = db.selectFrom('cases').select('id').where('state', 'not in', UNSETTLED);
  const aboutOthers = settled.where('other_id', '=', memberId);

  await db
    .deleteFrom('cases')
    .where('id', 'in', settled.where('subject_id', '=', memberId))
    .execute();
  await sql`
    delete from rejected_messages rejected
    where sender_id = ${memberId} and not exists (
      select from cases
      where subject_id = sender_id and evidence ->> 'conversationId' = rejected.conversation_id::text
    )`.execute(db);
  await copyReportedMessages(tx, aboutOthers);
  const theirLines = db.deleteFrom('case_messages').where('by_subject', '=', false);
  await theirLines.where('partner_id', 'is', null).where('case_id', 'in', aboutOthers).execute();
  await theirLines.where('partner_id', '=', memberId).where('case_id', 'in', settled).execute();
}

export const personalData: PersonalData = {
  tables: {
    cases: 'kept',
    case_messages: 'kept',
    case_identities: 'kept',
    rejected_messages: 'kept',
  },

  async export({ db }, { id }) {
    const rejections = await db
      .selectFrom('cases')
      .select(['evidence', CREATED_AT])
      .where('subject_id', '=', id)
      .where('kind', '=', 'rejection')
      .orderBy('created_at')
      .execute();
    return {
      rejectedTexts: rejections.map(({ evidence: { text = '', rule = '' }, createdAt }) => ({
        text,
        rule,
        createdAt,
      })),
    };
  },

  erase: eraseSettledCases,

  // This runs before the conversations are purged, so the messages are still there to copy.
  purge: (tx, memberId) =>
    copyReportedMessages(
      tx,
      tx.db
        .selectFrom('cases')
        .select('id')
        .where((where) => where('subject_id', '=', memberId).or('other_id', '=', memberId)),
    ),
};
