import type { OwnAddress, OwnPasskey, PasskeyList } from '@bottle/protocol/sign-in';
import type { Http } from './http';

export const getAddress = async (http: Http): Promise<string> =>
  (await http.get<OwnAddress>('/me/email')).email;

export const postAddress = (http: Http, email: string): Promise<void> =>
  http.post('/me/email', { email });

export const postAddressCode = (http: Http, code: string): Promise<void> =>
  http.post('/me/email/confirm', { code });

/** Spends a new session's token, so that the current session counts as just signed in. */
export const postRenewal = (http: Http, token: string): Promise<void> =>
  http.post('/auth/renew', { token });

export const postSignOutOthers = (http: Http): Promise<void> => http.post('/auth/sign-out-others');

export const getPasskeys = async (http: Http): Promise<OwnPasskey[]> =>
  (await http.get<PasskeyList>('/me/passkeys')).passkeys;

export const deletePasskey = (http: Http, id: string): Promise<void> =>
  http.delete(`/me/passkeys/${id}`);
