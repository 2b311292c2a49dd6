/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { idParams } from '@bottle/protocol/fields';
import type { Context } from '../context/context';
import { transact } from '../context/transaction';
import type { Api } from '../http/topic';
import { accountsAt } from '../members/former-accounts';
import { decideMember } from '../moderation/member-decisions';
import { Refusal } from '../platform/errors';
import { addressIn, formOf, memberDecisionIn } from './forms';
import { viewMember } from './members';
import type { Draft } from './pages/fields';
import { MemberPage, SearchPage } from './pages/member-pages';
import { PATHS } from './paths';
import { draftAfter, sendPage } from './replies';

const TOO_LATE =
  'Something else was decided about this member while you had this page open. Your decision changed nothing.';

export function memberRoutes(app: Api, context: Context): void {
  app.get(PATHS.members, ({ viewer }, reply) => sendPage(reply, <SearchPage viewer={viewer} />));

  // A POST, so that the address stays out of browser histories and proxy logs.
  app.post(PATHS.members, async (request, reply) => {
    try {
      const email = addressIn(formOf(request));
      const [memberId] = await transact(context, (tx) => accountsAt(tx, email));
      if (!memberId) throw new Refusal('invalid', 'No member has that address.');
      return reply.redirect(PATHS.member(memberId), 303);
    } catch (error) {
      const draft = draftAfter(error, reply, 'email');
      return sendPage(reply, <SearchPage viewer={request.viewer} draft={draft} />);
    }
  });

  app.get(
    PATHS.member(':id'),
    { schema: { params: idParams } },
    async ({ viewer, params }, reply) => {
      const file = await transact(context, (tx) => viewMember(tx, viewer.email, params.id));
      return sendPage(reply, <MemberPage viewer={viewer} file={file} />);
    },
  );

  app.post(PATHS.member(':id'), { schema: { params: idParams } }, async (request, reply) => {
    const { viewer, params } = request;
    let draft: Draft = { values: formOf(request), field: 'action', message: TOO_LATE };
    try {
      const decision = memberDecisionIn(request, context);
      if (await transact(context, (tx) => decideMember(tx, params.id, decision))) {
        return reply.redirect(PATHS.decided(PATHS.queue, params.id), 303);
      }
      reply.code(409);
    } catch (error) {
      draft = draftAfter(error, reply, 'action');
    }
    const file = await transact(context, (tx) => viewMember(tx, viewer.email, params.id));
    return sendPage(reply, <MemberPage viewer={viewer} file={file} draft={draft} />);
  });
}
