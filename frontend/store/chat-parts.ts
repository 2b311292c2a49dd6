import { conversationSlice } from './conversation';
import { conversationListeners } from './conversation-listeners';
import { outboxListeners } from './outbox-listeners';
import { readingListeners } from './reading';
import { backgroundListeners } from './resume';

export const chatParts = {
  reducers: { conversation: conversationSlice.reducer },
  listeners: [conversationListeners, outboxListeners, readingListeners, backgroundListeners],
};
