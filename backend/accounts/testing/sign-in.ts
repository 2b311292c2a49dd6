import { httpClient } from '../../testing/client';

export function askForCode(url: string, email: string, more = {}) {
  return httpClient(url).post('/auth/email-code', {
    email,
    locale: 'fr-CH',
    storeRegion: 'CH',
    ...more,
  });
}

/** Asks for a code and reads it from the local mailbox. */
export async function pendingSignIn(url: string, email: string, more = {}, mailedTo = email) {
  const { token } = (await askForCode(url, email, more)).body;
  const { mail } = await httpClient(url).ok(
    'GET',
    `/local/mail?to=${encodeURIComponent(mailedTo)}`,
  );
  const code = mail
    .findLast(({ subject }: { subject: string }) => /^\d{6}/.test(subject))
    .subject.slice(0, 6);
  const confirm = (typed = code, options = {}) =>
    httpClient(url, token).post('/auth/email-code/confirm', { code: typed, ...options });
  return { token, code, confirm };
}

export async function signIn(url: string, email: string, more = {}, mailedTo = email) {
  const { token } = (await (await pendingSignIn(url, email, more, mailedTo)).confirm()).body;
  return { ...httpClient(url, token), token };
}
