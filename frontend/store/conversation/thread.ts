import { catchUp, olderPage } from '../../chat/catch-up';
import { pageReceived } from './slice';
import { selectThread } from './selectors';
import type { Http } from '../../api/http';
import type { Tools } from '../services';
import { server } from '../server';

const intoThread =
  (fetchPage: typeof catchUp) =>
  (id: string) =>
  async (http: Http, { getState, dispatch }: Tools) => {
    dispatch(pageReceived({ id, ...(await fetchPage(http, id, selectThread(getState(), id))) }));
  };

/** The cache decides when to ask, and knows how it went. The messages themselves join the thread. */
export const threadApi = server.injectEndpoints({
  endpoints: (build) => ({
    catchUp: build.query<null, string>({
      query: intoThread(catchUp),
      providesTags: ['Conversation'],
    }),
    loadOlder: build.mutation<null, string>({ query: intoThread(olderPage) }),
  }),
});

export const { useCatchUpQuery, useLoadOlderMutation } = threadApi;
