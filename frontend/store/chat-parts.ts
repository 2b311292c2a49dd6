import { conversationSlice } from './conversation';
import { conversationListeners } from './conversation-listeners';
import { historySlice } from './history';

export const chatParts = {
  reducers: { conversation: conversationSlice.reducer, history: historySlice.reducer },
  listeners: [conversationListeners],
};
