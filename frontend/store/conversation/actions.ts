import type { Conversation, RevealCard } from '@bottle/protocol/conversations';
import type { ReportRequest } from '@bottle/protocol/reports';
import {
  deleteConversation,
  getConversation,
  getOwnCard,
  postLeave,
  postReport,
} from '../../api/conversations';
import { toFailure } from '../../api/failure';
import { checkIfLost } from '../../api/lost-answer';
import { deleteBottle } from '../../api/ocean';
import { requestReveal, type RevealRequest } from '../../chat/reveal-request';
import { afterClosing } from '../../chat/summary';
import { conversationDeleted, conversationEnded } from './slice';
import { changeSummary, refreshSummary } from './queries';
import type { Tools } from '../services';
import { mePatched, selectMe } from '../session/me';
import { OPENED_OR_CLOSED, server } from '../server';

interface Closing {
  /** The member's own bottle, if it isn't to drift again. */
  keepOut?: string | null;
}

export const actionsApi = server.injectEndpoints({
  endpoints: (build) => ({
    ownCard: build.query<RevealCard, void>({
      query: () => getOwnCard,
      providesTags: ['Me'],
      keepUnusedDataFor: 0,
    }),

    setReveal: build.mutation<null, RevealRequest>({
      query: (request) => async (_, tools) => {
        const isDone = ({ state, reveal }: Conversation) =>
          reveal === 'revealed' ||
          (state === 'active' && (reveal === 'waiting') === request.requested);
        await orAsk(requestReveal(tools.socket, request), request.conversationId, isDone, tools);
      },
    }),

    leave: build.mutation<null, Closing & { id: string }>({
      query:
        ({ id, keepOut }) =>
        async (_, tools) => {
          if (keepOut) await orRepeat(() => deleteBottle(tools.http, keepOut));
          await orAsk(postLeave(tools.http, id), id, ({ state }) => state === 'closed', tools);
          closedByMember(id, tools);
        },
      invalidatesTags: OPENED_OR_CLOSED,
    }),

    report: build.mutation<null, Closing & ReportRequest>({
      query:
        ({ keepOut, ...report }) =>
        async (_, tools) => {
          if (keepOut) await orRepeat(() => deleteBottle(tools.http, keepOut));
          await orRepeat(() => postReport(tools.http, report));
          if (report.conversationId) closedByMember(report.conversationId, tools);
        },
      invalidatesTags: OPENED_OR_CLOSED,
    }),

    deleteConversation: build.mutation<null, string>({
      query:
        (id) =>
        async (_, { http, dispatch }) => {
          await orRepeat(() => deleteConversation(http, id).catch(unlessGone));
          dispatch(conversationDeleted(id));
        },
    }),
  }),
});

export const {
  useDeleteConversationMutation,
  useLeaveMutation,
  useOwnCardQuery,
  useReportMutation,
  useSetRevealMutation,
} = actionsApi;

/** For a call that the server acts on once: repeating it gives the answer that was lost. */
function orRepeat(call: () => Promise<unknown>): Promise<unknown> {
  return checkIfLost(call(), call);
}

/** When the answer is lost, the conversation itself tells whether the server acted. */
async function orAsk(
  answer: Promise<void>,
  id: string,
  isDone: (summary: Conversation) => boolean,
  { http, dispatch }: Tools,
): Promise<void> {
  await checkIfLost(answer, async () => {
    const summary = await getConversation(http, id);
    dispatch(changeSummary(id, () => summary));
    // An event may have overtaken that answer.
    dispatch(refreshSummary(id));
    return isDone(summary);
  });
}

function unlessGone(error: unknown): void {
  if (toFailure(error).code !== 'not_found') throw error;
}

function closedByMember(id: string, { dispatch, getState }: Tools): void {
  dispatch(changeSummary(id, afterClosing));
  dispatch(conversationEnded(id));
  if (selectMe(getState())?.activeConversationId === id) {
    dispatch(mePatched({ activeConversationId: null }));
  }
}
