import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { checkIfLost } from '../../api/lost-answer';
import { getProfile, putPhoto, putProfile } from '../../api/profile';
import { server } from '../server';
import type { AppThunk } from '../store';

/** What the server can't know: which questions were skipped, and what is typed but not yet saved. */
export interface SetupProgress {
  step: number | null;
  typed: ProfileRequest | null;
}

const SETUP_STEP = 'profile-step';
const SETUP_DRAFT = 'profile-draft';

const textsOf = ({ firstName, bio, socialLinks }: ProfileRequest): string =>
  JSON.stringify([firstName, bio, socialLinks]);

export const {
  useProfileQuery,
  useSaveProfileMutation,
  useSavePhotoMutation,
  useSetupProgressQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<OwnProfile, void>({ query: () => getProfile, providesTags: ['Me'] }),
    /** `help`: the bio speaks of ending one's life. Only the saved profile says so. */
    saveProfile: build.mutation<{ help: boolean }, ProfileRequest>({
      query: (profile) => async (http) => {
        await checkIfLost(
          putProfile(http, profile),
          async () => textsOf(await getProfile(http)) === textsOf(profile),
        );
        const saved = profile.bio === '' ? null : await getProfile(http).catch(() => null);
        return { help: saved?.help ?? false };
      },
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
    setupProgress: build.query<SetupProgress, void>({
      query:
        () =>
        async (_, { storage }) => ({
          step: await storage.get(SETUP_STEP),
          typed: await storage.get(SETUP_DRAFT),
        }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const saveSetupProgress =
  ({ step, typed }: SetupProgress): AppThunk =>
  async (_dispatch, _getState, { storage }) => {
    await Promise.all([storage.set(SETUP_STEP, step), storage.set(SETUP_DRAFT, typed)]).catch(
      console.error,
    );
  };
