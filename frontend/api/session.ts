import type { Me, ServerConfig } from '@bottle/protocol/me';
import type { Http } from './http';

export const getConfig = (http: Http): Promise<ServerConfig> => http.get('/config');

export const getMe = (http: Http): Promise<Me> => http.get('/me');

export const postSignOut = (http: Http, token: string): Promise<void> =>
  http.post('/auth/sign-out', undefined, { token });
