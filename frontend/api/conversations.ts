import type {
  Conversation,
  ConversationPage,
  MessagePage,
  MessagesQuery,
  ReadRequest,
  RevealCard,
} from '@bottle/protocol/conversations';
import type { ReportAnswer, ReportPreview, ReportRequest } from '@bottle/protocol/reports';
import type { Http } from './http';

export const getConversations = (http: Http, cursor?: string): Promise<ConversationPage> =>
  http.get('/conversations', { query: { cursor } });

export const getConversation = (http: Http, id: string): Promise<Conversation> =>
  http.get(`/conversations/${id}`);

export const getMessages = (http: Http, id: string, query: MessagesQuery): Promise<MessagePage> =>
  http.get(`/conversations/${id}/messages`, { query });

export const postLeave = (http: Http, id: string): Promise<void> =>
  http.post(`/conversations/${id}/leave`);

export const postBlock = (http: Http, id: string): Promise<void> =>
  http.post(`/conversations/${id}/block`);

export const deleteConversation = (http: Http, id: string): Promise<void> =>
  http.delete(`/conversations/${id}`);

export const postRead = (http: Http, id: string, read: ReadRequest): Promise<void> =>
  http.post(`/conversations/${id}/read`, read);

export const getOwnCard = (http: Http): Promise<RevealCard> => http.get('/me/card');

export type ReportTarget = { conversationId: string } | { bottleId: string };

export const getReportPreview = (http: Http, query: ReportTarget): Promise<ReportPreview> =>
  http.get('/reports/preview', { query });

export const postReport = (http: Http, report: ReportRequest): Promise<ReportAnswer> =>
  http.post('/reports', report);
