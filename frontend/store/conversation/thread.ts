import { catchUp, olderPage } from '../../chat/catch-up';
import { pageReceived } from './slice';
import { selectThread } from './selectors';
import { inSteps } from '../in-steps';
import { server } from '../server';

const intoThread = (fetchPage: typeof catchUp) =>
  inSteps(async (id: string, { http, getState, dispatch }) => {
    dispatch(pageReceived({ id, ...(await fetchPage(http, id, selectThread(getState(), id))) }));
  });

/** The cache decides when to ask, and knows how it went. The messages themselves join the thread. */
export const threadApi = server.injectEndpoints({
  endpoints: (build) => ({
    catchUp: build.query<null, string>({
      queryFn: intoThread(catchUp),
      providesTags: ['Conversation'],
    }),
    loadOlder: build.mutation<null, string>({ queryFn: intoThread(olderPage) }),
  }),
});

export const { useCatchUpQuery, useLoadOlderMutation } = threadApi;
