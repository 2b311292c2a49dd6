import type { ExportedConversation, MemberExport } from '@bottle/protocol/export';
import type { Tables } from '../database/tables';
import type { Scope, Tx } from './transaction';

/**
 * What deleting an account does to a table. An `erased` one no longer names the member. A `kept` one
 * does for a time, which docs/privacy.md states. An `impersonal` one never did.
 */
export type Retention = 'erased' | 'kept' | 'impersonal';

export interface PagedConversation extends Omit<ExportedConversation, 'messages'> {
  messagePages: AsyncIterable<ExportedConversation['messages']>;
}

/** A member's export. Conversations have no bound on their size, so they are read bit by bit. */
export interface ExportParts extends Omit<MemberExport, 'conversations'> {
  conversations: AsyncIterable<PagedConversation>;
}

/** A topic's tables, and how it exports and deletes what they hold of a member. */
export interface PersonalData {
  /** Every table that the topic owns. A test fails if one is missing, or another topic writes it. */
  tables: Partial<Record<keyof Tables, Retention>>;
  export?(scope: Scope, member: { id: string; sessionId: string }): Promise<Partial<ExportParts>>;
  /** What goes with the account. It runs again later, in case a request wrote more meanwhile. */
  erase?(tx: Tx, memberId: string): Promise<void>;
  /** What goes with the account, but is stored under its address. */
  eraseAddress?(tx: Tx, email: string): Promise<void>;
  /** What goes once the member's messages can no longer be reported. */
  purge?(tx: Tx, memberId: string): Promise<void>;
}

type TableByMember = {
  [Table in keyof Tables]: Tables[Table] extends { user_id: unknown } ? Table : never;
}[keyof Tables];

export async function deleteRowsOf(
  { db }: Tx,
  memberId: string,
  ...tables: TableByMember[]
): Promise<void> {
  for (const table of tables) await db.deleteFrom(table).where('user_id', '=', memberId).execute();
}
