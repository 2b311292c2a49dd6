/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { id, idParams } from '@bottle/protocol/fields';
import { Readable } from 'node:stream';
import type { Context } from '../context/context';
import { reading, transact } from '../context/transaction';
import type { Api } from '../http/topic';
import { decideCase } from '../moderation/decisions';
import { statusLines } from '../status/lines';
import { downloadCase, viewCase } from './case-details';
import { caseFileParts } from './case-file-parts';
import { caseDecisionIn, formOf } from './forms';
import { nextCaseId, readLog, readQueue } from './lists';
import { readMemberRecord, type MemberRecord } from './members';
import { CasePage } from './pages/case-page';
import type { Draft } from './pages/fields';
import { LogPage, QueuePage } from './pages/list-pages';
import { pageQuery } from './paging';
import { PATHS } from './paths';
import { draftAfter, HTML, sendPage } from './replies';

const queueQuery = pageQuery.extend({ decided: id.optional().catch(undefined) });

const TOO_LATE =
  'This case was decided, or more was added to it, while you had it open. Your decision changed nothing.';

export function caseRoutes(app: Api, context: Context): void {
  const recordOf = async (memberId?: string): Promise<MemberRecord | undefined> =>
    memberId ? readMemberRecord(reading(context), memberId) : undefined;

  for (const [path, state] of [
    [PATHS.queue, 'open'],
    [PATHS.escalated, 'escalated'],
  ] as const) {
    app.get(path, { schema: { querystring: queueQuery } }, async ({ viewer, query }, reply) => {
      const scope = reading(context);
      const queue = await readQueue(scope, state, query.page);
      const status = state === 'open' ? await statusLines(scope) : undefined;
      const decided = await recordOf(query.decided);
      return sendPage(reply, <QueuePage {...{ viewer, state, queue, status, decided }} />);
    });
  }

  app.get(PATHS.log, { schema: { querystring: pageQuery } }, async ({ viewer, query }, reply) =>
    sendPage(reply, <LogPage viewer={viewer} log={await readLog(reading(context), query.page)} />),
  );

  app.get(
    PATHS.case(':id'),
    { schema: { params: idParams, querystring: queueQuery } },
    async ({ viewer, params, query }, reply) => {
      const details = await transact(context, (tx) =>
        viewCase(tx, viewer.email, params.id, query.page),
      );
      const decided = await recordOf(query.decided);
      return sendPage(reply, <CasePage {...{ viewer, details, decided }} />);
    },
  );

  app.post(PATHS.case(':id'), { schema: { params: idParams } }, async (request, reply) => {
    const { viewer, params } = request;
    let draft: Draft = { values: formOf(request), field: 'seen', message: TOO_LATE };
    try {
      const decision = caseDecisionIn(request, context);
      const subjectId = await transact(context, (tx) => decideCase(tx, params.id, decision));
      if (subjectId) {
        const nextId = await nextCaseId(reading(context));
        const next = nextId ? PATHS.case(nextId) : PATHS.queue;
        return reply.redirect(PATHS.decided(next, subjectId), 303);
      }
      reply.code(409);
    } catch (error) {
      draft = draftAfter(error, reply, 'action');
    }
    const details = await transact(context, (tx) => viewCase(tx, viewer.email, params.id, 1));
    return sendPage(reply, <CasePage viewer={viewer} details={details} draft={draft} />);
  });

  app.get(
    PATHS.caseFile(':id'),
    { schema: { params: idParams } },
    async ({ viewer, params }, reply) => {
      const contents = await transact(context, (tx) => downloadCase(tx, viewer.email, params.id));
      reply.header('content-disposition', `attachment; filename="bottle-case-${params.id}.html"`);
      const parts = caseFileParts(context, contents, viewer.email);
      return reply.type(HTML).send(Readable.from(parts, { objectMode: false }));
    },
  );
}
