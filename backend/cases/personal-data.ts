import { sql } from 'kysely';
import type { PersonalData } from '../context/personal-data';
import type { Tx } from '../context/transaction';
import { CREATED_AT } from '../database/instants';
import { isForgotten } from '../members/forgotten';
import { copyReportedMessages } from './evidence';
import { UNSETTLED } from './tables';

/**
 * Erases all but what an unsettled case needs. Settling that case calls this again. For as long as
 * the member's trust is remembered, a settled case stays without its words, so it can be reversed.
 */
export async function eraseSettledCases(tx: Tx, memberId: string): Promise<void> {
  const { db, now } = tx;
  const settled = db.selectFrom('cases').select('id').where('state', 'not in', UNSETTLED);
  const aboutOthers = settled.where('other_id', '=', memberId);
  const own = settled.where('subject_id', '=', memberId);

  await sql`
    with lines as (delete from case_messages where case_id in ${own})
    update cases
    set evidence = evidence - 'text' - 'laterTexts' - 'conversationId',
      note = null, conversation_id = null,
      removed_bottles = '{}', removed_bio = null
    where id in ${own}`.execute(db);
  await sql`
    delete from cases where id in ${own}
      and (kind not in ('report', 'flag', 'rejection', 'low_trust') or ${isForgotten(memberId, now)})
  `.execute(db);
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
