import { PHOTO_SIDE } from '@bottle/protocol/picture-sizes';
import { ownProfile, profileRequest } from '@bottle/protocol/profile';
import { databaseScope } from '../context/transaction';
import type { Topic } from '../http/topic';
import { notFound } from '../platform/errors';
import { pictureReader } from '../verification/uploads';
import { personalData } from './personal-data';
import { changePhoto, dropPhotoReviews, readPhoto } from './photo';
import { readOwnProfile, saveProfile } from './profile';

const config = { access: 'joining' } as const;

export const profiles: Topic = {
  async routes(api, context) {
    const form = { field: 'photo', count: 1, side: PHOTO_SIDE, waitsForModels: true };
    const readUpload = await pictureReader(api, context, form);

    api.get(
      '/me/profile',
      { config, schema: { summary: "The caller's own profile", response: { 200: ownProfile } } },
      ({ caller }) => readOwnProfile(databaseScope(context), caller.id),
    );

    api.put(
      '/me/profile',
      { config, schema: { summary: 'Set the first name, bio and links', body: profileRequest } },
      async ({ caller, body }, reply) => {
        await saveProfile(context, caller, body);
        return reply.code(204).send();
      },
    );

    api.get(
      '/me/photo',
      { config, schema: { summary: "The caller's own photo", produces: ['image/jpeg'] } },
      async ({ caller }, reply) => {
        const photo = await readPhoto(databaseScope(context), caller.id);
        if (!photo) throw notFound();
        return reply.type('image/jpeg').send(photo);
      },
    );

    api.put(
      '/me/photo',
      {
        config,
        schema: {
          summary: 'Set the photo from one `photo` file that shows the verified face',
          consumes: ['multipart/form-data'],
        },
      },
      async (request, reply) => {
        const [photo] = await readUpload(request);
        await changePhoto(context, request.caller, photo);
        return reply.code(204).send();
      },
    );
  },
  hooks: { keyReplaced: dropPhotoReviews },
  personalData,
};
