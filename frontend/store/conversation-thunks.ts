import type { Message, MessagesQuery } from '@bottle/protocol/conversations';
import { MESSAGE_PAGE } from '@bottle/protocol/limits';
import { randomUUID } from 'expo-crypto';
import { getConversation, getMessages, postLeave } from '../api/conversations';
import { toFailure } from '../api/failure';
import type { Http } from '../api/http';
import { requestReveal, type RevealWish } from '../chat/reveal-request';
import { lastUnbrokenSeq, newestSeq } from '../chat/thread';
import {
  conversationDeleted,
  conversationEnded,
  messageWritten,
  pageReceived,
  refreshFailed,
  refreshStarted,
  summaryReceived,
  type Draft,
} from './conversation';
import { selectThread } from './conversation-selectors';
import type { AppDispatch } from './store';
import { createThunk, type AppThunk } from './thunk';

async function loadPage(
  dispatch: AppDispatch,
  http: Http,
  id: string,
  query: MessagesQuery,
): Promise<Message[]> {
  const { messages } = await getMessages(http, id, query);
  dispatch(pageReceived({ id, query, messages }));
  return messages;
}

/** The catch-up: the state, the counter and the reveal, then every message that was missed. */
export const refreshConversation: AppThunk<void, string> = createThunk(
  'conversation/refresh',
  async (id, { dispatch, getState, extra: { http } }) => {
    const thread = () => selectThread(getState(), id);
    dispatch(refreshStarted(id));
    const { revision } = thread();
    // Whatever raises the revision is followed by a refresh of its own.
    const overtaken = () => thread().revision !== revision;

    try {
      const summary = await getConversation(http, id);
      if (overtaken()) return;
      dispatch(summaryReceived(summary));
      if (!thread().loaded) await loadPage(dispatch, http, id, {});

      let after = lastUnbrokenSeq(thread());
      while (after < newestSeq(thread()) && !overtaken()) {
        const last = (await loadPage(dispatch, http, id, { after }))[MESSAGE_PAGE - 1];
        if (!last) break;
        after = last.seq;
      }
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === 'not_found') dispatch(conversationDeleted(id));
      else if (!overtaken()) dispatch(refreshFailed({ id, failure }));
    }
  },
);

export const loadOlderMessages: AppThunk<void, string> = createThunk(
  'conversation/loadOlder',
  async (id, { dispatch, getState, extra }) => {
    const before = selectThread(getState(), id).messages[0]?.seq;
    await loadPage(dispatch, extra.http, id, { before });
  },
);

export const sendMessage: AppThunk<void, Draft> = createThunk(
  'conversation/send',
  (draft, { dispatch, extra }) => {
    const writtenAt = new Date(extra.clock.now()).toISOString();
    dispatch(messageWritten({ ...draft, clientId: randomUUID(), writtenAt }));
  },
);

export const setReveal: AppThunk<void, RevealWish> = createThunk(
  'conversation/setReveal',
  (wish, { extra }) => requestReveal(extra.socket, wish),
);

export const leaveConversation: AppThunk<void, string> = createThunk(
  'conversation/leave',
  async (id, { dispatch, extra }) => {
    await postLeave(extra.http, id);
    dispatch(conversationEnded(id));
  },
);
