/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { id, idParams } from '@bottle/protocol/fields';
import type { FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import type { Context } from '../context/context';
import { databaseScope, transact } from '../context/transaction';
import type { Api } from '../http/topic';
import { decideCase } from '../moderation/decisions';
import { statusLines } from '../status/lines';
import { downloadCase, viewCase } from './case-details';
import { caseFileParts } from './case-file-parts';
import { caseDecisionIn, formOf } from './forms';
import { COOKIES } from './gate';
import { readLog, readQueue } from './lists';
import { readMemberRecord, type MemberRecord } from './members';
import { casesOpenWithColleagues, markCaseOpen, takeNextCase } from './open-cases';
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
    memberId ? readMemberRecord(databaseScope(context), memberId) : undefined;

  const sessionOf = (request: FastifyRequest): string => request.cookies[COOKIES.session] ?? '';

  async function nextPage(request: FastifyRequest): Promise<string> {
    const caseId = await transact(context, (tx) => takeNextCase(tx, sessionOf(request)));
    return caseId ? PATHS.case(caseId) : PATHS.queue;
  }

  const showCase = (request: FastifyRequest, caseId: string, page = 1) =>
    transact(context, async (tx) => {
      const details = await viewCase(tx, request.viewer.email, caseId, page);
      await markCaseOpen(tx, sessionOf(request), caseId);
      const colleague = (await casesOpenWithColleagues(tx, sessionOf(request))).get(caseId);
      return { viewer: request.viewer, details, colleague };
    });

  for (const [path, state] of [
    [PATHS.queue, 'open'],
    [PATHS.escalated, 'escalated'],
  ] as const) {
    app.get(path, { schema: { querystring: queueQuery } }, async (request, reply) => {
      const { viewer, query } = request;
      const scope = databaseScope(context);
      const queue = await readQueue(scope, state, query.page);
      const status = state === 'open' ? await statusLines(scope) : undefined;
      const decided = await recordOf(query.decided);
      const openWith = await casesOpenWithColleagues(scope, sessionOf(request));
      return sendPage(
        reply,
        <QueuePage {...{ viewer, state, queue, status, decided, openWith }} />,
      );
    });
  }

  app.get(PATHS.next, async (request, reply) => reply.redirect(await nextPage(request), 303));

  app.get(PATHS.log, { schema: { querystring: pageQuery } }, async ({ viewer, query }, reply) =>
    sendPage(
      reply,
      <LogPage viewer={viewer} log={await readLog(databaseScope(context), query.page)} />,
    ),
  );

  app.get(
    PATHS.case(':id'),
    { schema: { params: idParams, querystring: queueQuery } },
    async (request, reply) => {
      const shown = await showCase(request, request.params.id, request.query.page);
      return sendPage(
        reply,
        <CasePage {...shown} decided={await recordOf(request.query.decided)} />,
      );
    },
  );

  app.post(PATHS.case(':id'), { schema: { params: idParams } }, async (request, reply) => {
    const caseId = request.params.id;
    let draft: Draft = { values: formOf(request), field: 'seen', message: TOO_LATE };
    try {
      const decision = caseDecisionIn(request, context);
      const subjectId = await transact(context, (tx) => decideCase(tx, caseId, decision));
      if (subjectId) {
        // A reversed case is waiting to be decided again.
        const next = decision.action === 'reverse' ? PATHS.case(caseId) : await nextPage(request);
        return reply.redirect(PATHS.decided(next, subjectId), 303);
      }
      reply.code(409);
    } catch (error) {
      draft = draftAfter(error, reply, 'action');
    }
    return sendPage(reply, <CasePage {...await showCase(request, caseId)} draft={draft} />);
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
