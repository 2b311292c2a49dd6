import type { Whereabouts } from '@bottle/protocol/countries';
import type { TokenAnswer } from '@bottle/protocol/me';
import type { CodeAnswer, PasskeyList, SignInConfirmation } from '@bottle/protocol/sign-in';
import type * as Passkeys from 'react-native-passkeys';
import type { Http } from './http';

export type CreationOptions = Parameters<typeof Passkeys.create>[0];
export type RequestOptions = Parameters<typeof Passkeys.get>[0];

export const postEmailCode = (
  http: Http,
  body: Whereabouts & { email: string; returning?: boolean },
): Promise<CodeAnswer> => http.post('/auth/email-code', body);

export const postCodeConfirmation = (
  http: Http,
  token: string,
  body: SignInConfirmation,
): Promise<TokenAnswer> => http.post('/auth/email-code/confirm', body, { token });

export const postPasskeyChallenge = (http: Http): Promise<RequestOptions> =>
  http.post('/auth/passkey/options');

/** Sent without the session's token, which the refusal of an unknown passkey would otherwise end. */
export const postPasskeyAssertion = (http: Http, assertion: object): Promise<TokenAnswer> =>
  http.post('/auth/passkey/verify', assertion, { token: '' });

export const getPasskeyCount = async (http: Http, token?: string): Promise<number> =>
  (await http.get<PasskeyList>('/me/passkeys', { token })).count;

export const postNewPasskeyChallenge = (http: Http): Promise<CreationOptions> =>
  http.post('/me/passkeys/options');

export const postNewPasskey = (http: Http, attestation: object): Promise<void> =>
  http.post('/me/passkeys', attestation);

export const putBirthDate = (http: Http, birthDate: string): Promise<void> =>
  http.put('/me/birth-date', { birthDate });
