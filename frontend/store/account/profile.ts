import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { checkIfLost } from '../../api/lost-answer';
import { getProfile, putPhoto, putProfile } from '../../api/profile';
import { server } from '../server';

/** The server can't tell a question that was skipped from one not yet asked, so the device does. */
const SETUP_STEP = 'profile-step';

const textsOf = ({ firstName, bio, socialLinks }: ProfileRequest): string =>
  JSON.stringify([firstName, bio, socialLinks]);

export const {
  useProfileQuery,
  useSaveProfileMutation,
  useSavePhotoMutation,
  useSetupStepQuery,
  useSaveSetupStepMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<OwnProfile, void>({ query: () => getProfile, providesTags: ['Me'] }),
    saveProfile: build.mutation<null, ProfileRequest>({
      query: (profile) => (http) =>
        checkIfLost(
          putProfile(http, profile),
          async () => textsOf(await getProfile(http)) === textsOf(profile),
        ),
      invalidatesTags: ['Me'],
    }),
    savePhoto: build.mutation<null, { uri: string; replaces: OwnProfile['photoUrl'] }>({
      query:
        ({ uri, replaces }) =>
        (http) =>
          checkIfLost(
            putPhoto(http, uri),
            async () => (await getProfile(http)).photoUrl !== replaces,
          ),
      // An accepted photo may end set-up, and a refused one may have gone to a moderator.
      invalidatesTags: ['Me'],
    }),
    setupStep: build.query<number | null, void>({
      query:
        () =>
        (_, { storage }) =>
          storage.get(SETUP_STEP),
    }),
    saveSetupStep: build.mutation<null, number>({
      query:
        (step) =>
        (_, { storage }) =>
          storage.set(SETUP_STEP, step),
    }),
  }),
});
