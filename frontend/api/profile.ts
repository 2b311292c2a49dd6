import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { filePart } from './file-part';
import type { Http } from './http';

export const getProfile = (http: Http): Promise<OwnProfile> => http.get('/me/profile');

export const putProfile = (http: Http, profile: ProfileRequest): Promise<void> =>
  http.put('/me/profile', profile);

export async function putPhoto(http: Http, uri: string): Promise<void> {
  const form = new FormData();
  form.append('photo', await filePart(uri));
  await http.put('/me/photo', form);
}
