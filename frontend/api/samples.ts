import type { SampleMembers } from '@bottle/protocol/local';
import type { TokenAnswer } from '@bottle/protocol/me';
import type { Http } from './http';

export const getSamples = (http: Http): Promise<SampleMembers> => http.get('/local/samples');

export const postSampleSession = (http: Http, id: string): Promise<TokenAnswer> =>
  http.post(`/local/samples/${id}/session`);

export const postSampleMember = (http: Http): Promise<TokenAnswer> =>
  http.post('/local/members', { sample: true });
