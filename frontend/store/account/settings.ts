import type { DevicePlatform, Preferences } from '@bottle/protocol/preferences';
import type { TrustRecord } from '@bottle/protocol/trust';
import type { Licences } from '@bottle/protocol/wire';
import { Platform } from 'react-native';
import { checkIfLost } from '../../api/lost-answer';
import {
  deleteDevice,
  getLicences,
  getPreferences,
  getTrust,
  putDevice,
  putPreferences,
} from '../../api/settings';
import type { Mode } from '../../billing/billing';
import { pushFor } from '../../push/push';
import { server } from '../server';

export const settingsApi = server.injectEndpoints({
  endpoints: (build) => ({
    preferences: build.query<Preferences, void>({
      query: () => getPreferences,
      providesTags: ['Preferences'],
    }),
    switchMail: build.mutation<null, boolean>({
      query: (mail) => (http) =>
        checkIfLost(
          putPreferences(http, { mail }),
          async () => (await getPreferences(http)).mail === mail,
        ),
      invalidatesTags: ['Preferences'],
    }),
    switchPush: build.mutation<'refused' | null, { mode: Mode | undefined; wanted: boolean }>({
      query:
        ({ mode, wanted }) =>
        async (http) => {
          const pushToken = wanted && (await pushFor(mode)?.register());
          if (wanted && !pushToken) return 'refused';
          const platform = Platform.OS as DevicePlatform;
          return checkIfLost(
            pushToken ? putDevice(http, { pushToken, platform }) : deleteDevice(http),
            async () => (await getPreferences(http)).push === wanted,
          );
        },
      invalidatesTags: ['Preferences'],
    }),
    trust: build.query<TrustRecord, void>({ query: () => getTrust, providesTags: ['Me'] }),
    licences: build.query<Licences, void>({ query: () => getLicences }),
  }),
});

export const {
  useLicencesQuery,
  usePreferencesQuery,
  useSwitchMailMutation,
  useSwitchPushMutation,
  useTrustQuery,
} = settingsApi;
