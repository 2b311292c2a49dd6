import type { Conversation } from '@bottle/protocol/conversations';
import type { ServerEvent } from '@bottle/protocol/socket';
import { createSelector } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { getConversation, postRead } from '../../api/conversations';
import { isAnswerLost, toFailure, type Failure } from '../../errors/failure';
import { retryDelay } from '../../chat/backoff';
import { catchUp, olderPage } from '../../chat/catch-up';
import { createOutbox, type Outbox } from '../../chat/outbox';
import { fromSaved, toSaved } from '../../chat/saved-thread';
import { afterEvent } from '../../chat/summary';
import { lacksFirstUnread, lastUnbrokenSeq, type Thread } from '../../chat/thread';
import { createTimer, type Timer } from '../../chat/timer';
import { appResumed } from '../events';
import { saveOnDevice } from '../save-on-device';
import type { Tools } from '../services';
import { selectMe } from '../session/me';
import type { RootState } from '../store';
import { onAction, onChange } from '../watch';
import { selectNewest } from './history';
import {
  conversationSlice,
  selectCurrentId,
  selectDraft,
  selectSummary,
  selectThread,
} from './slice';

const { actions } = conversationSlice;

/** A catch-up on its way, with the events that have overtaken its answer. */
interface Fetch {
  id: string;
  heard: ServerEvent[];
}

const selectSaved = createSelector(
  [
    selectCurrentId,
    (state: RootState) => selectSummary(state, selectCurrentId(state)),
    (state: RootState) => selectThread(state, selectCurrentId(state)),
  ],
  (id, summary, thread) => (id ? toSaved(id, summary, thread) : null),
);

/** The active conversation, or else one that opened and closed while this device was away. */
function selectIdToFollow(state: RootState): string | null {
  const newest = selectNewest(state);
  const unseen = newest?.news === 'closed' && newest.id !== state.conversation.endedId;
  return selectMe(state)?.activeConversationId ?? (unseen ? newest.id : null);
}

/**
 * Keeps the current conversation, and any other that is on screen, in step with the server: its
 * summary, its messages, what has been read and what has yet to be sent. Screens read the slice.
 */
export class ConversationOwner {
  private readonly tools: Tools;
  private readonly outbox: Outbox;
  private readonly retry: Timer;
  private readonly onScreen: string[] = [];
  private readonly sendingReads = new Set<string>();
  /** Oldest first. */
  private fetches: Fetch[] = [];
  private failures = 0;

  constructor(tools: Tools) {
    this.tools = tools;
    this.retry = createTimer(tools.lifetime);
    this.outbox = createOutbox({
      ...tools,
      newestSeq: (id) => this.summary(id)?.messageCount ?? 0,
      onChange: (entries) => tools.dispatch(actions.outboxChanged(entries)),
    });
  }

  async start(): Promise<void> {
    const { tools } = this;
    const { dispatch, getState } = tools;
    void saveOnDevice(tools, 'conversation-draft', {
      select: (state) => state.conversation.draft,
      restore: (draft) => dispatch(actions.draftChanged(getState().conversation.draft ?? draft)),
    });
    await saveOnDevice(tools, 'conversation', {
      select: selectSaved,
      restore: (saved) => saved && dispatch(actions.conversationRestored(fromSaved(saved))),
    });

    const follow = (id: string | null) => id && dispatch(actions.conversationFollowed(id));
    follow(selectIdToFollow(getState()));
    onChange(tools, selectIdToFollow, follow);
    onChange(tools, selectCurrentId, (id) => id && this.refresh(id));
    onAction(tools, appResumed.match, () => this.refreshAll());
    tools.socket.onEvent((event) => this.receive(event));
    await this.refreshAll();
  }

  /** Follows a conversation for as long as a screen shows it. Call the result when it no longer does. */
  show(id: string): () => void {
    this.onScreen.push(id);
    if (!this.isFetching(id)) void this.refresh(id, { checkMessages: true });
    return () => void this.onScreen.splice(this.onScreen.indexOf(id), 1);
  }

  write(conversationId: string, text: string): void {
    const writtenAt = new Date(this.tools.clock.now()).toISOString();
    this.tools.dispatch(actions.draftChanged(null));
    this.outbox.add({ conversationId, text, clientId: randomUUID(), writtenAt });
  }

  /** Takes a refused message out of the outbox. */
  discard(clientId: string): void {
    this.outbox.remove((entry) => entry.clientId === clientId);
  }

  /** Puts a refused message back in the input, ahead of anything typed since. */
  takeBack(conversationId: string, clientId: string, refused: string): void {
    const typed = selectDraft(this.tools.getState(), conversationId);
    const text = typed ? `${refused}\n${typed}` : refused;
    this.tools.dispatch(actions.draftChanged({ conversationId, text }));
    this.discard(clientId);
  }

  /** The messages up to `seqOnScreen` have been on screen, with the app in front. */
  markRead(id: string, seqOnScreen: number): void {
    const [summary, thread] = [this.summary(id), this.thread(id)];
    if (!summary || lacksFirstUnread(thread, summary)) return;
    // A deleted account's messages are erased, so the last one may be short of the end.
    const atEnd = seqOnScreen >= (thread.messages.at(-1)?.seq ?? 0);
    // The messages can be a moment ahead of the summary, whose read position stops at its own count.
    const known = Math.min(lastUnbrokenSeq(thread), summary.messageCount);
    const seq = Math.min(atEnd ? Infinity : seqOnScreen, known);
    const news = seq >= summary.messageCount ? summary.news : null;
    if (seq <= summary.readSeq && !news) return;

    const mark = { seq, news: news ?? thread.unsentRead?.news ?? null };
    this.tools.dispatch(actions.readChanged({ id, mark }));
    void this.sendRead(id);
  }

  async loadOlder(id: string): Promise<void> {
    const page = await olderPage(this.tools.http, id, this.thread(id));
    this.tools.dispatch(actions.caughtUp({ id, page }));
  }

  /** Drops a conversation that has left the member's History. */
  forget(id: string): void {
    this.tools.dispatch(actions.conversationDeleted(id));
    this.outbox.remove((entry) => entry.conversationId === id);
  }

  /** Fetches the summary, and the messages too if any may be missing. Null if that fails. */
  async refresh(id: string, { checkMessages = false } = {}): Promise<Conversation | null> {
    const { http, dispatch } = this.tools;
    const fetch: Fetch = { id, heard: [] };
    this.fetches.push(fetch);
    try {
      const mustCheck = checkMessages || this.thread(id).checkedSeq === null;
      let [answer, page] = await Promise.all([
        getConversation(http, id),
        mustCheck ? catchUp(http, id, this.thread(id)) : null,
      ]);
      if (!page && this.isBehind(id, fetch.heard.reduce(afterEvent, answer))) {
        page = await catchUp(http, id, this.thread(id));
      }
      if (page && answer.state === 'closed') page = { ...page, checkedSeq: answer.messageCount };
      if (!this.finish(fetch)) return this.summary(id);

      const summary = fetch.heard.reduce(afterEvent, answer);
      dispatch(actions.caughtUp({ id, summary, page }));
      // A message that the server lists has arrived, even if its acknowledgement never did.
      const arrived = new Set(page?.messages.map(({ clientId }) => clientId));
      this.outbox.remove(({ clientId }) => arrived.has(clientId));

      while (lacksFirstUnread(this.thread(id), summary)) await this.loadOlder(id);
      if (fetch.heard.some((event) => this.needsRefresh(id, event))) void this.refresh(id);
      return summary;
    } catch (error) {
      this.fetches = this.fetches.filter((other) => other !== fetch);
      const failure = toFailure(error);
      if (failure.code === 'not_found') this.forget(id);
      else if (!this.isFetching(id)) dispatch(actions.catchUpFailed({ id, failure }));
      this.retryIfLost(failure);
      return null;
    }
  }

  private receive(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'bottles.changed') return void this.refreshAll();
    if (!('conversationId' in event) || !event.conversationId) return;

    const id = event.conversationId;
    this.fetches.forEach((fetch) => fetch.id === id && fetch.heard.push(event));
    this.tools.dispatch(actions.eventReceived({ ...event, conversationId: id }));
    if (!this.isFetching(id) && this.needsRefresh(id, event)) void this.refresh(id);
  }

  /** Until a conversation is under way, each message moves a deadline that only the server knows. */
  private needsRefresh(id: string, event: ServerEvent): boolean {
    const summary = this.summary(id);
    return 'messageCount' in event && (!summary?.underWay || this.isBehind(id, summary));
  }

  private async refreshAll(): Promise<void> {
    const { currentId, threads } = this.tools.getState().conversation;
    const followed = new Set(currentId ? [currentId, ...this.onScreen] : this.onScreen);
    const outcomes = await Promise.all([
      ...[...followed].map((id) => this.refresh(id, { checkMessages: this.onScreen.includes(id) })),
      ...Object.keys(threads).map((id) => this.sendRead(id)),
    ]);
    if (outcomes.every(Boolean)) this.failures = 0;
  }

  /** Tells the server, one call at a time and until it has heard: else it mails what has been seen. */
  private async sendRead(id: string): Promise<boolean> {
    const { http, dispatch } = this.tools;
    const unsent = () => this.thread(id).unsentRead;
    if (this.sendingReads.has(id)) return true;
    this.sendingReads.add(id);
    try {
      for (let mark = unsent(); mark; mark = unsent()) {
        await postRead(http, id, mark);
        if (unsent() === mark) dispatch(actions.readChanged({ id, mark: null }));
      }
      return true;
    } catch (error) {
      this.retryIfLost(toFailure(error));
      return false;
    } finally {
      this.sendingReads.delete(id);
    }
  }

  private retryIfLost(failure: Failure): void {
    if (!isAnswerLost(failure) && failure.code !== 'rate_limited') return;
    this.retry.set(retryDelay(this.failures++), () => this.refreshAll());
  }

  /** Ends a fetch and those before it. False if a later one has answered first. */
  private finish(fetch: Fetch): boolean {
    const place = this.fetches.indexOf(fetch);
    this.fetches = this.fetches.filter(({ id }, index) => id !== fetch.id || index > place);
    return place >= 0;
  }

  private isFetching(id: string): boolean {
    return this.fetches.some((fetch) => fetch.id === id);
  }

  private isBehind(id: string, { messageCount }: Conversation): boolean {
    const thread = this.thread(id);
    return thread.checkedSeq === null || lastUnbrokenSeq(thread) !== messageCount;
  }

  private summary(id: string): Conversation | null {
    return selectSummary(this.tools.getState(), id);
  }

  private thread(id: string): Thread {
    return selectThread(this.tools.getState(), id);
  }
}
