import type { SampleMembers } from '@bottle/protocol/local';
import { getSamples, postSampleMember, postSampleSession } from '../../api/samples';
import { server } from '../server';

export const { useBecomeSampleMutation, useSamplesQuery } = server.injectEndpoints({
  endpoints: (build) => ({
    samples: build.query<SampleMembers, void>({ query: () => getSamples }),

    /** Signs in as the sample member with this id, or as a new one. */
    becomeSample: build.mutation<null, string | null>({
      query:
        (id) =>
        async (http, { account }) => {
          const { token } = await (id ? postSampleSession(http, id) : postSampleMember(http));
          await account.begin(token, { sample: true });
        },
    }),
  }),
});
