import { getConversation, postRead } from '../../api/conversations';
import { isAnswerLost, toFailure } from '../../api/failure';
import type { Http } from '../../api/http';
import { retryDelay } from '../../chat/backoff';
import { afterReading, milestoneOf, type ReadMark } from '../../chat/summary';
import { conversationRead, conversationRestored, readSent } from './slice';
import { changeSummary } from './queries';
import { selectConversation, selectThread } from './selectors';
import { isServerEvent } from '../events';
import type { AppDispatch, Listen, RootState } from '../store';

/** The messages up to `seq` have been on screen, with the app in front. */
export const markRead =
  (id: string, seq: number) =>
  (dispatch: AppDispatch, getState: () => RootState): void => {
    const conversation = selectConversation(getState(), id);
    if (!conversation) return;
    const { messageCount, unread } = conversation;
    const mark = {
      seq: Math.min(seq, messageCount),
      milestone: seq < messageCount ? null : milestoneOf(conversation),
    };
    const isNewMilestone =
      mark.milestone === 'closed' ||
      (mark.milestone && mark.milestone !== selectThread(getState(), id).milestoneSeen);
    if (isNewMilestone || mark.seq > messageCount - unread)
      dispatch(conversationRead({ id, mark }));
  };

/** Tells the server, one call at a time and until it has heard: else it mails what has been seen. */
export function readingListeners(listen: Listen): void {
  const sending = new Set<string>();

  listen({
    actionCreator: conversationRead,
    async effect({ payload: { id, late } }, { dispatch, getState, take, extra: { http } }) {
      if (sending.has(id)) return;
      sending.add(id);
      const unsent = () => selectThread(getState(), id).unsentRead;
      let failures = 0;

      for (let mark = unsent(); mark; mark = unsent()) {
        const sent = mark;
        try {
          const isWhole = await sendRead(http, id, sent, late === true || failures > 0);
          if (unsent() !== sent) continue;
          if (!isWhole) break;
          dispatch(changeSummary(id, (summary) => afterReading(summary, sent)));
          dispatch(readSent(id));
        } catch (error) {
          const failure = toFailure(error);
          if (!isAnswerLost(failure) && failure.code !== 'rate_limited') break;
          await take(isServerEvent('ready'), retryDelay(failures++));
        }
      }
      sending.delete(id);
    },
  });

  listen({
    actionCreator: conversationRestored,
    effect({ payload: { saved } }, { dispatch }) {
      const mark = saved?.thread.unsentRead;
      if (mark) dispatch(conversationRead({ id: saved.id, mark, late: true }));
    },
  });
}

/** A late one stops short of the end if a milestone has come since, which it would pass off as seen. */
async function sendRead(http: Http, id: string, mark: ReadMark, late: boolean): Promise<boolean> {
  const now = late ? await getConversation(http, id) : null;
  const milestone = now && mark.seq >= now.messageCount ? milestoneOf(now) : null;
  const seq = now && milestone && milestone !== mark.milestone ? now.messageCount - 1 : mark.seq;
  if (seq >= 0) await postRead(http, id, seq);
  return seq === mark.seq;
}
