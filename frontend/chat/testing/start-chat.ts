import { selectSummary, selectThread } from '../../store/conversation/slice';
import { selectWaiting, selectWaitingCount } from '../../store/conversation/waiting';
import { appResumed } from '../../store/events';
import { settle, startApp } from '../../testing/test-app';
import { buildTimeline } from '../timeline';
import { CONVERSATION_ID, type createChatEmitter } from './chat-emitter';

/** The app without its screens, against the emitter. Stop its sessions and call again to restart. */
export async function startChat(chat: ReturnType<typeof createChatEmitter>) {
  const app = await startApp(chat.options);
  const { dispatch, getState } = app.store;
  const owner = app.services.conversations();
  const thread = () => selectThread(getState(), CONVERSATION_ID);

  return {
    ...app,
    owner,
    thread,
    summary: () => selectSummary(getState(), CONVERSATION_ID),
    banner: () => selectWaiting(getState()),
    badge: () => selectWaitingCount(getState()),
    async read(seq: number) {
      owner.markRead(CONVERSATION_ID, seq);
      await settle();
    },
    /** Each message as `text`, or as `text (delivery)`. */
    shown: () =>
      buildTimeline(thread().messages, getState().conversation.outbox).flatMap((row) =>
        row.kind !== 'message'
          ? []
          : row.delivery
            ? `${row.text} (${row.delivery.state})`
            : row.text,
      ),
    async send(...texts: string[]) {
      texts.forEach((text) => owner.write(CONVERSATION_ID, text));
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
