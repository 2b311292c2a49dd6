import type { VerificationStatus, VerificationSteps } from '@bottle/protocol/verification';
import { checkIfLost } from '../../api/lost-answer';
import { getMe } from '../../api/session';
import { getVerification, postConsent, putFrames } from '../../api/verification';
import { server } from '../server';

export const { useVerificationQuery, useBeginAttemptMutation, useSendFramesMutation } =
  server.injectEndpoints({
    endpoints: (build) => ({
      verification: build.query<VerificationStatus, void>({
        query: () => getVerification,
        providesTags: ['Me'],
        // Each attempt changes it, whether or not the socket says so.
        keepUnusedDataFor: 0,
      }),
      beginAttempt: build.mutation<VerificationSteps, void>({ query: () => postConsent }),
      sendFrames: build.mutation<null, string[]>({
        query: (uris) => (http) =>
          checkIfLost(putFrames(http, uris), async () =>
            ['pending', 'passed', 'review'].includes((await getMe(http)).verification),
          ),
        invalidatesTags: (_, error) => (error ? ['Me'] : []),
      }),
    }),
  });
