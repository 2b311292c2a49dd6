/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { id, idParams } from '@bottle/protocol/fields';
import { readCase } from '../cases/cases';
import type { Context } from '../context/context';
import { reading, transact } from '../context/transaction';
import type { Api } from '../http/topic';
import { decideCase } from '../moderation/decisions';
import { downloadCase, viewCase } from './case-details';
import { decisionIn, formOf } from './forms';
import { readLog, readQueue } from './lists';
import { readMemberRecord } from './members';
import { CaseFile } from './pages/case-file';
import { CasePage } from './pages/case-page';
import type { Draft } from './pages/fields';
import { LogPage, QueuePage } from './pages/list-pages';
import { pageQuery } from './paging';
import { PATHS } from './paths';
import { draftAfter, sendPage } from './replies';

const queueQuery = pageQuery.extend({ decided: id.optional().catch(undefined) });

const TOO_LATE = 'This case was decided while you had it open. Your decision changed nothing.';

export function caseRoutes(app: Api, context: Context): void {
  for (const [path, state] of [
    [PATHS.queue, 'open'],
    [PATHS.escalated, 'escalated'],
  ] as const) {
    app.get(path, { schema: { querystring: queueQuery } }, async ({ viewer, query }, reply) => {
      const scope = reading(context);
      const queue = await readQueue(scope, state, query.page);
      const decided = query.decided ? await readMemberRecord(scope, query.decided) : undefined;
      return sendPage(reply, <QueuePage {...{ viewer, state, queue, decided }} />);
    });
  }

  app.get(PATHS.log, { schema: { querystring: pageQuery } }, async ({ viewer, query }, reply) =>
    sendPage(reply, <LogPage viewer={viewer} log={await readLog(reading(context), query.page)} />),
  );

  app.get(
    PATHS.case(':id'),
    { schema: { params: idParams, querystring: pageQuery } },
    async ({ viewer, params, query }, reply) => {
      const details = await transact(context, (tx) =>
        viewCase(tx, viewer.email, params.id, query.page),
      );
      return sendPage(reply, <CasePage viewer={viewer} details={details} />);
    },
  );

  app.post(PATHS.case(':id'), { schema: { params: idParams } }, async (request, reply) => {
    const { viewer, params } = request;
    let draft: Draft = { values: formOf(request), field: 'seen', message: TOO_LATE };
    try {
      const decision = decisionIn(draft.values, viewer.email);
      const { subject_id } = await readCase(reading(context), params.id);
      if (await transact(context, (tx) => decideCase(tx, params.id, decision))) {
        return reply.redirect(PATHS.decided(subject_id), 303);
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
      return sendPage(
        reply,
        <CaseFile
          contents={contents}
          moderator={viewer.email}
          service={context.publicUrl()}
          contactEmail={context.settings.contactEmail}
        />,
      );
    },
  );
}
