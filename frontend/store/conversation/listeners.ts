import { createSelector } from '@reduxjs/toolkit';
import { readSavedThread, saveThread, type SavedThread } from '../../chat/saved-thread';
import { afterEvent } from '../../chat/summary';
import { lastUnbrokenSeq } from '../../chat/thread';
import {
  conversationDeleted,
  conversationEnded,
  conversationFollowed,
  conversationRestored,
  type Draft,
} from './slice';
import { changeSummary, conversationApi, refreshSummary, selectSummary } from './queries';
import { selectCurrentId, selectThread } from './selectors';
import { isServerEvent, sessionStarted } from '../events';
import { historyApi, refreshHistory, removeListed, selectListed, updateListed } from './history';
import { selectMe } from '../session/me';
import { retryWhenLost } from './retry';
import type { Listen, RootState } from '../store';
import { threadApi } from './thread';

const SAVED_DRAFT = 'conversation-draft';

const { conversation } = conversationApi.endpoints;
const { history } = historyApi.endpoints;
const { catchUp } = threadApi.endpoints;

const opens = isServerEvent('conversation.opened');
const changesSummary = isServerEvent(
  'message.accepted',
  'message.received',
  'conversation.read',
  'reveal.state',
  'partner.left',
  'conversation.closed',
);

export function conversationListeners(listen: Listen): void {
  keepOnDevice(listen);
  followCurrent(listen);
  keepUpToDate(listen);
  for (const query of [conversation, catchUp, history]) {
    retryWhenLost(listen, query, (dispatch) =>
      dispatch(historyApi.util.invalidateTags(['Conversation', 'History'])),
    );
  }
}

const selectSaved: (state: RootState) => SavedThread | null = createSelector(
  [
    selectCurrentId,
    (state: RootState) => selectSummary(state, selectCurrentId(state) ?? ''),
    (state: RootState) => selectThread(state, selectCurrentId(state) ?? ''),
  ],
  (id, summary, thread) => (id ? { id, summary, thread } : null),
);

/** The current conversation and the draft are there after a restart, with or without a connection. */
function keepOnDevice(listen: Listen): void {
  listen({
    actionCreator: sessionStarted,
    async effect(_, { dispatch, extra: { storage } }) {
      const [saved, draft] = await Promise.all([
        readSavedThread(storage).catch(() => null),
        storage.get<Draft>(SAVED_DRAFT).catch(() => null),
      ]);
      if (saved?.summary) {
        dispatch(
          conversationApi.util.upsertQueryEntries([
            { endpointName: 'conversation', arg: saved.id, value: saved.summary },
          ]),
        );
      }
      dispatch(conversationRestored({ saved, draft }));
    },
  });

  listen({
    predicate: (_, state, before) =>
      before.conversation.restored && selectSaved(before) !== selectSaved(state),
    effect: (_, { getState, extra }) => saveThread(extra.storage, selectSaved(getState())),
  });

  listen({
    predicate: (_, state, before) => state.conversation.draft !== before.conversation.draft,
    effect: (_, { getState, extra }) =>
      extra.storage.set(SAVED_DRAFT, getState().conversation.draft),
  });
}

/** The active conversation, or else one that opened and closed while this device was away. */
function selectIdToFollow(state: RootState): string | null {
  const latest = selectListed(state)?.[0];
  const unseen = latest?.closingUnseen && latest.id !== state.conversation.endedId;
  return selectMe(state)?.activeConversationId ?? (unseen ? latest.id : null);
}

const isMember = (state: RootState): boolean => selectMe(state)?.onboarding === 'complete';

const selectFollowedId = (state: RootState): string | null =>
  state.conversation.restored ? selectCurrentId(state) : null;

/** Subscribes on behalf of every screen, so that what waits is known everywhere. */
function followCurrent(listen: Listen): void {
  let subscription: { unsubscribe(): void } | null = null;

  listen({
    predicate: (_, state, before) => isMember(state) && !isMember(before),
    effect: (_, { dispatch }) => void dispatch(history.initiate()),
  });

  listen({
    predicate: (_, state, before) => selectIdToFollow(before) !== selectIdToFollow(state),
    effect(_, { dispatch, getState }) {
      const id = selectIdToFollow(getState());
      if (id) dispatch(conversationFollowed(id));
    },
  });

  listen({
    matcher: opens,
    effect: ({ payload }, { dispatch }) =>
      void dispatch(conversationFollowed(payload.conversationId)),
  });

  listen({
    predicate: (_, state, before) => selectFollowedId(state) !== selectFollowedId(before),
    effect(_, { dispatch, getState }) {
      const id = selectFollowedId(getState());
      if (subscription) void dispatch(refreshHistory());
      subscription?.unsubscribe();
      subscription = id ? dispatch(conversation.initiate(id, { forceRefetch: true })) : null;
    },
  });
}

function keepUpToDate(listen: Listen): void {
  listen({
    matcher: changesSummary,
    effect({ payload: event }, { dispatch, getState }) {
      const id = event.conversationId;
      dispatch(changeSummary(id, (summary) => afterEvent(summary, event)));
      // Only the server knows whether it has taken now, and when silence would close it.
      const movesStakes = 'message' in event || ('reveal' in event && event.reveal === 'revealed');
      if (movesStakes && !selectSummary(getState(), id)?.taken) dispatch(refreshSummary(id));
    },
  });

  listen({
    matcher: conversation.matchFulfilled,
    effect({ payload: { id } }, { dispatch, getState }) {
      const summary = selectSummary(getState(), id);
      const thread = selectThread(getState(), id);
      if (!summary) return;
      dispatch(updateListed(summary));
      const closedByMember = summary.closedAt && !summary.partnerLeft && !summary.closedForSilence;
      if (closedByMember && id === selectCurrentId(getState())) dispatch(conversationEnded(id));
      if (thread.checkedSeq === null || lastUnbrokenSeq(thread) !== summary.messageCount) {
        dispatch(threadApi.util.prefetch('catchUp', id, { force: true }));
      }
    },
  });

  listen({
    matcher: conversation.matchRejected,
    effect({ payload, meta }, { dispatch }) {
      if (payload?.code === 'not_found') dispatch(conversationDeleted(meta.arg.originalArgs));
    },
  });

  listen({
    actionCreator: conversationDeleted,
    effect: ({ payload: id }, { dispatch }) => dispatch(removeListed(id)),
  });
}
