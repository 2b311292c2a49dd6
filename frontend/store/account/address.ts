import { getAddress, postAddress, postAddressCode, postSignOutOthers } from '../../api/account';
import { checkIfLost } from '../../api/lost-answer';
import { server } from '../server';

export const {
  useAddressQuery,
  useAskForAddressCodeMutation,
  useConfirmAddressMutation,
  useSignOutOthersMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    address: build.query<string, void>({ query: () => getAddress, providesTags: ['Me'] }),
    askForAddressCode: build.mutation<null, string>({
      query: (email) => (http) => postAddress(http, email),
    }),
    confirmAddress: build.mutation<null, { email: string; code: string }>({
      query:
        ({ email, code }) =>
        (http) =>
          checkIfLost(postAddressCode(http, code), async () => (await getAddress(http)) === email),
      invalidatesTags: ['Me'],
    }),
    signOutOthers: build.mutation<null, void>({
      query: () => (http) => checkIfLost(postSignOutOthers(http), () => postSignOutOthers(http)),
    }),
  }),
});
