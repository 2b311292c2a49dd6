import type { VerificationStatus, VerificationSteps } from '@bottle/protocol/verification';
import { filePart } from './file-part';
import type { Http } from './http';

export const getVerification = (http: Http): Promise<VerificationStatus> =>
  http.get('/me/verification');

export const postConsent = (http: Http): Promise<VerificationSteps> =>
  http.post('/me/verification', { consent: true });

export async function putFrames(http: Http, uris: string[]): Promise<void> {
  const form = new FormData();
  for (const uri of uris) form.append('frames', await filePart(uri));
  await http.put('/me/verification', form);
}
