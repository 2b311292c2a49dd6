/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { sql } from 'kysely';
import { renderToString } from 'preact-render-to-string';
import { readCase } from '../cases/cases';
import { caseMessages, type CaseMessage } from '../cases/evidence';
import type { Case } from '../cases/tables';
import type { Context } from '../context/context';
import { databaseScope, type Scope } from '../context/transaction';
import { notFound } from '../platform/errors';
import type { CaseFileContents } from './case-details';
import { CaseFile } from './pages/case-file';
import { Lines } from './pages/conversation';
import { renderPage } from './replies';

/** A part ends at whichever limit it reaches first. Any one message is smaller than a part. */
const PART = { messages: 250, bytes: 512 * 1024 };

/** Marks where the messages go in the page. Members' text is escaped, so it can't imitate this. */
const LINES_GO_HERE = <template id="lines" />;

/** A case file, piece by piece. No connection is held between two pieces, however slow the reader. */
export async function* caseFileParts(
  context: Context,
  contents: CaseFileContents,
  moderator: string,
): AsyncGenerator<string> {
  const { found, rejected } = contents;
  const [head = '', tail = ''] = renderPage(
    <CaseFile
      contents={contents}
      lines={LINES_GO_HERE}
      moderator={moderator}
      service={context.publicUrl()}
      contactEmail={context.settings.contactEmail}
    />,
  ).split(renderToString(LINES_GO_HERE));

  yield head;
  for (let after = -1; after < Infinity;) {
    const messages = await nextPart(databaseScope(context), found, after);
    const upTo = messages.at(-1)?.seq ?? Infinity;
    yield renderToString(<Lines {...{ found, messages, rejected, after, upTo }} />);
    after = upTo;
  }
  // If its words were erased meanwhile the download fails, so that a part isn't taken for the whole.
  const { evidence } = await readCase(databaseScope(context), found.id);
  if (evidence.conversationId !== found.evidence.conversationId) throw notFound();
  yield tail;
}

async function nextPart(scope: Scope, found: Case, after: number): Promise<CaseMessage[]> {
  const { rows } = await sql<CaseMessage>`
    select * from (
      select *, sum(octet_length(text)) over (order by seq) as bytes
      from ${caseMessages(scope, found, after).limit(PART.messages)} as next
    ) as weighed
    where bytes <= ${PART.bytes} order by seq`.execute(scope.db);
  return rows;
}
