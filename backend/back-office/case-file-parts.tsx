/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { renderToString } from 'preact-render-to-string';
import { readCase } from '../cases/cases';
import { caseMessages } from '../cases/evidence';
import type { Context } from '../context/context';
import { reading } from '../context/transaction';
import type { CaseFileContents } from './case-details';
import { CaseFile } from './pages/case-file';
import { Lines } from './pages/conversation';
import { renderPage } from './replies';

const MESSAGES_A_PART = 20;

/** Members' text is escaped, so it can't hold this. */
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
    const messages = await caseMessages(reading(context), found, after)
      .limit(MESSAGES_A_PART)
      .execute();
    const upTo = messages[MESSAGES_A_PART - 1]?.seq ?? Infinity;
    yield renderToString(<Lines {...{ found, messages, rejected, after, upTo }} />);
    after = upTo;
  }
  // If the case was erased meanwhile the download fails, rather than pass for the whole.
  await readCase(reading(context), found.id);
  yield tail;
}
