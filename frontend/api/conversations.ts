import type {
  Conversation,
  ConversationPage,
  MessagePage,
  MessagesQuery,
} from '@bottle/protocol/conversations';
import type { Http } from './http';

export const getConversations = (http: Http, cursor?: string): Promise<ConversationPage> =>
  http.get('/conversations', { query: { cursor } });

export const getConversation = (http: Http, id: string): Promise<Conversation> =>
  http.get(`/conversations/${id}`);

export const getMessages = (http: Http, id: string, query: MessagesQuery): Promise<MessagePage> =>
  http.get(`/conversations/${id}/messages`, { query });

export const postLeave = (http: Http, id: string): Promise<void> =>
  http.post(`/conversations/${id}/leave`);

export const deleteConversation = (http: Http, id: string): Promise<void> =>
  http.delete(`/conversations/${id}`);
