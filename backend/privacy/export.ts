import { memberExport } from '@bottle/protocol/export';
import { Readable } from 'node:stream';
import type { ExportParts, PersonalData } from '../context/personal-data';
import type { Scope } from '../context/transaction';
import type { Caller } from '../members/sessions';

const conversation = memberExport.shape.conversations.element;

/** Each piece is cut down to its schema's fields, so that nothing else can slip out. */
const PIECES = {
  member: memberExport.omit({ conversations: true }),
  conversation: conversation.omit({ messages: true }),
  messages: conversation.shape.messages,
};

/**
 * Everything held about a member, and of other members only what this one was shown, as JSON.
 * Conversations are read only as fast as the stream is, with no connection held in between.
 */
export async function exportMember(
  scope: Scope,
  owners: PersonalData[],
  caller: Caller,
): Promise<Readable> {
  const parts = [];
  for (const owner of owners) parts.push(await owner.export?.(scope, caller));
  const whole: ExportParts = Object.assign({ exportedAt: scope.now.toISOString() }, ...parts);
  return Readable.from(writeJson(whole), { objectMode: false });
}

async function* writeJson(whole: ExportParts): AsyncGenerator<string> {
  yield openList(PIECES.member.parse(whole), 'conversations');
  let comma = '';
  for await (const { messagePages, ...fields } of whole.conversations) {
    yield comma + openList(PIECES.conversation.parse(fields), 'messages');
    yield* writeMessages(messagePages);
    yield ']}';
    comma = ',';
  }
  yield ']}';
}

async function* writeMessages(pages: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let comma = '';
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield comma + JSON.stringify(PIECES.messages.parse(page)).slice(1, -1);
    comma = ',';
  }
}

/** An object's JSON with one more field, a list, which is left open. */
function openList(fields: object, name: string): string {
  return JSON.stringify({ ...fields, [name]: [] }).slice(0, -']}'.length);
}
