import { messageWritten } from '../../store/conversation/slice';
import { selectConversation, selectThread } from '../../store/conversation/selectors';
import { selectWaiting, selectWaitingCount } from '../../store/conversation/waiting';
import { appResumed } from '../../store/events';
import { markRead } from '../../store/conversation/reading';
import { settle, startApp } from '../../testing/test-app';
import { buildTimeline } from '../timeline';
import { CONVERSATION_ID, type createChatEmitter } from './chat-emitter';

/** The app without its screens, against the emitter. Stop its sessions and call again to restart. */
export async function startChat(chat: ReturnType<typeof createChatEmitter>) {
  const app = await startApp(chat.options);
  const { dispatch, getState } = app.store;
  const thread = () => selectThread(getState(), CONVERSATION_ID);

  return {
    ...app,
    thread,
    summary: () => selectConversation(getState(), CONVERSATION_ID),
    banner: () => selectWaiting(getState()),
    badge: () => selectWaitingCount(getState()),
    async read(seq: number) {
      dispatch(markRead(CONVERSATION_ID, seq));
      await settle();
    },
    /** Each message as `text`, or as `text (delivery)`. */
    shown: () =>
      buildTimeline(thread().messages, getState().conversation.outbox).flatMap((row) =>
        row.kind === 'day' ? [] : row.delivery ? `${row.text} (${row.delivery.state})` : row.text,
      ),
    async send(...texts: string[]) {
      texts.forEach((text) => dispatch(messageWritten({ conversationId: CONVERSATION_ID, text })));
      await settle();
    },
    async resume() {
      dispatch(appResumed());
      await settle();
    },
  };
}

/** Under fake timers. */
export async function pass(milliseconds: number) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await settle();
}
