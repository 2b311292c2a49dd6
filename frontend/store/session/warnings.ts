import type { UnreadWarnings } from '@bottle/protocol/reports';
import { getWarnings, postWarningRead } from '../../api/moderation';
import { server } from '../server';

export const { useWarningsQuery, useReadWarningMutation } = server.injectEndpoints({
  endpoints: (build) => ({
    warnings: build.query<UnreadWarnings, void>({ query: () => getWarnings, providesTags: ['Me'] }),
    readWarning: build.mutation<null, string>({
      query: (id) => (http) => postWarningRead(http, id),
    }),
  }),
});
