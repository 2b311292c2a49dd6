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

export const { useAddPasskeyMutation, useSignInWithPasskeyMutation } = server.injectEndpoints({
  endpoints: (build) => ({
    signInWithPasskey: build.mutation<NoPasskey | null, void>({
      query:
        () =>
        async (http, { account }) => {
          const assertion = await choosePasskey(await postPasskeyChallenge(http));
          if (typeof assertion === 'string') return assertion;
          return account.begin((await postPasskeyAssertion(http, assertion)).token);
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
    }),
  }),
});
