import type { OwnPasskey } from '@bottle/protocol/sign-in';
import { deletePasskey, getPasskeys, postRenewal } from '../../api/account';
import { checkIfLost } from '../../api/lost-answer';
import {
  getPasskeyCount,
  postNewPasskey,
  postNewPasskeyChallenge,
  postPasskeyAssertion,
  postPasskeyChallenge,
} from '../../api/sign-in';
import { choosePasskey, createPasskey, type NoPasskey } from '../../passkeys/prompts';
import { server } from '../server';

export const {
  useAddPasskeyMutation,
  usePasskeysQuery,
  useRemovePasskeyMutation,
  useSignInWithPasskeyMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    passkeys: build.query<OwnPasskey[], void>({ query: () => getPasskeys, providesTags: ['Me'] }),

    /** For a member who is signed in already, this renews their session. */
    signInWithPasskey: build.mutation<NoPasskey | null, void>({
      query:
        () =>
        async (http, { account, getState }) => {
          const assertion = await choosePasskey(await postPasskeyChallenge(http));
          if (typeof assertion === 'string') return assertion;
          const { token } = await postPasskeyAssertion(http, assertion);
          return getState().session.token ? postRenewal(http, token) : account.begin(token);
        },
    }),

    addPasskey: build.mutation<NoPasskey | 'saved', void>({
      query: () => async (http) => {
        const options = await postNewPasskeyChallenge(http);
        const attestation = await createPasskey(options);
        if (typeof attestation === 'string') return attestation;

        const before = options.excludeCredentials?.length ?? 0;
        await checkIfLost(
          postNewPasskey(http, attestation),
          async () => (await getPasskeyCount(http)) > before,
        );
        return 'saved';
      },
      invalidatesTags: ['Me'],
    }),

    removePasskey: build.mutation<null, string>({
      query: (id) => (http) =>
        checkIfLost(deletePasskey(http, id), async () =>
          (await getPasskeys(http)).every((passkey) => passkey.id !== id),
        ),
      invalidatesTags: ['Me'],
    }),
  }),
});
