import type { UnreadWarnings } from '@bottle/protocol/reports';
import type { Http } from './http';

export const getWarnings = (http: Http): Promise<UnreadWarnings> => http.get('/me/warnings');

export const postWarningRead = (http: Http, id: string): Promise<void> =>
  http.post(`/me/warnings/${id}/read`);
