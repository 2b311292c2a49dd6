import type { ReportAnswer, ReportRequest, UnreadWarnings } from '@bottle/protocol/reports';
import type { Http } from './http';

export const postReport = (http: Http, report: ReportRequest): Promise<ReportAnswer> =>
  http.post('/reports', report);

export const getWarnings = (http: Http): Promise<UnreadWarnings> => http.get('/me/warnings');

export const postWarningRead = (http: Http, id: string): Promise<void> =>
  http.post(`/me/warnings/${id}/read`);
