import type { RevealCard } from '@bottle/protocol/conversations';
import type { ReportAnswer, ReportPreview, ReportRequest } from '@bottle/protocol/reports';
import * as calls from '../../api/conversations';
import { toFailure } from '../../errors/failure';
import { checkIfLost } from '../../api/lost-answer';
import { deleteBottle } from '../../api/ocean';
import { requestReveal, type RevealRequest } from '../../chat/reveal-request';
import { OPENED_OR_CLOSED, server } from '../server';
import type { Tools } from '../services';
import { mePatched, selectMe } from '../session/me';
import { conversationEnded } from './slice';

interface Closing {
  id?: string | null;
  /** The member's own bottle, if it isn't to drift again. */
  keepOut?: string | null;
}

/** Leaving, blocking and reporting all end the conversation, once its bottle has been kept out. */
async function close<Answer>(
  { http, dispatch, getState, conversations }: Tools,
  { id, keepOut }: Closing,
  call: () => Promise<Answer>,
): Promise<Answer> {
  const keepBottleOut = async () => keepOut && deleteBottle(http, keepOut);
  await checkIfLost(keepBottleOut(), keepBottleOut);
  const answer = await call();
  if (!id) return answer;

  dispatch(conversationEnded(id));
  if (selectMe(getState())?.activeConversationId === id) {
    dispatch(mePatched({ activeConversationId: null }));
  }
  void conversations().refresh(id);
  return answer;
}

export const actionsApi = server.injectEndpoints({
  endpoints: (build) => ({
    ownCard: build.query<RevealCard, void>({
      query: () => calls.getOwnCard,
      providesTags: ['Me'],
      keepUnusedDataFor: 0,
    }),

    setReveal: build.mutation<null, RevealRequest>({
      query:
        (request) =>
        (_, { socket, conversations }) =>
          checkIfLost(requestReveal(socket, request), async () => {
            const now = await conversations().refresh(request.conversationId);
            const asWished =
              now?.state === 'active' && (now.reveal === 'waiting') === request.requested;
            return asWished || now?.reveal === 'revealed';
          }),
    }),

    leave: build.mutation<null, Closing & { id: string }>({
      query: (closing) => (http, tools) =>
        close(tools, closing, () =>
          checkIfLost(
            calls.postLeave(http, closing.id),
            async () => (await calls.getConversation(http, closing.id)).state === 'closed',
          ),
        ),
      invalidatesTags: OPENED_OR_CLOSED,
    }),

    block: build.mutation<null, Closing & { id: string }>({
      query: (closing) => (http, tools) => {
        const block = () => calls.postBlock(http, closing.id);
        return close(tools, closing, () => checkIfLost(block(), block));
      },
      invalidatesTags: OPENED_OR_CLOSED,
    }),

    reportPreview: build.query<ReportPreview, calls.ReportTarget>({
      query: (target) => (http) => calls.getReportPreview(http, target),
      keepUnusedDataFor: 0,
    }),

    report: build.mutation<ReportAnswer, Pick<Closing, 'keepOut'> & ReportRequest>({
      query:
        ({ keepOut, ...request }) =>
        (http, tools) => {
          const report = () => calls.postReport(http, request);
          return close(tools, { id: request.conversationId, keepOut }, () =>
            checkIfLost(report(), report),
          );
        },
      invalidatesTags: OPENED_OR_CLOSED,
    }),

    deleteConversation: build.mutation<null, string>({
      query:
        (id) =>
        async (http, { conversations }) => {
          const remove = () => calls.deleteConversation(http, id).catch(unlessGone);
          await checkIfLost(remove(), remove);
          conversations().forget(id);
        },
      invalidatesTags: ['History'],
    }),

    loadOlder: build.mutation<null, string>({
      query:
        (id) =>
        (_, { conversations }) =>
          conversations().loadOlder(id),
    }),
  }),
});

export const {
  useBlockMutation,
  useDeleteConversationMutation,
  useLeaveMutation,
  useLoadOlderMutation,
  useOwnCardQuery,
  useReportMutation,
  useReportPreviewQuery,
  useSetRevealMutation,
} = actionsApi;

function unlessGone(error: unknown): void {
  if (toFailure(error).code !== 'not_found') throw error;
}
