import { memberCountry, type Whereabouts } from '@bottle/protocol/countries';
import type { CodeAnswer } from '@bottle/protocol/sign-in';
import { getCalendars, getLocales } from 'expo-localization';
import { postRenewal } from '../../api/account';
import { checkIfLost } from '../../api/lost-answer';
import { getConfig } from '../../api/session';
import {
  getPasskeyCount,
  postCodeConfirmation,
  postEmailCode,
  putBirthDate,
} from '../../api/sign-in';
import { createBilling } from '../../billing/billing';
import { i18n } from '../../i18n/i18n';
import { passkeysAvailable } from '../../passkeys/available';
import type { SignInIntent } from '../../routes/routes';
import { mePatched, refreshMe, selectConfig } from '../session/me';
import { server } from '../server';
import type { Tools } from '../services';
import { saveAwaitedCode } from './sign-in-code';

async function locate(tools: Tools): Promise<Whereabouts> {
  const { mode } = selectConfig(tools.getState()) ?? (await getConfig(tools.http));
  const [{ regionCode }] = getLocales();
  return {
    storeRegion: await createBilling(mode, tools).storeRegion(),
    // The app's language, for the e-mail, with the phone's region, for the country.
    locale: regionCode ? `${i18n.language}-${regionCode}` : i18n.language,
    timeZone: getCalendars()[0].timeZone ?? undefined,
  };
}

export const {
  useConfirmCodeMutation,
  useInCountryQuery,
  useRequestCodeMutation,
  useSaveBirthDateMutation,
} = server.injectEndpoints({
  endpoints: (build) => ({
    /** Whether Bottle is open in this phone's country. The server checks again. */
    inCountry: build.query<boolean, void>({
      query: () => async (_, tools) => memberCountry(await locate(tools)) !== null,
    }),

    requestCode: build.mutation<CodeAnswer, { email: string; intent: SignInIntent }>({
      query:
        ({ email, intent }) =>
        async (http, tools) => {
          const returning = intent === 'return' || undefined;
          const answer = await postEmailCode(http, { email, returning, ...(await locate(tools)) });
          await saveAwaitedCode(tools.storage, { email, intent, codeToken: answer.token });
          return answer;
        },
    }),

    /** For a member who is signed in already, this renews their session. */
    confirmCode: build.mutation<null, { codeToken: string; code: string; create: boolean }>({
      query:
        ({ codeToken, ...confirmation }) =>
        async (http, { account, getState }) => {
          const { token } = await postCodeConfirmation(http, codeToken, confirmation);
          if (getState().session.token) return postRenewal(http, token);
          // Passkeys sync between devices, and no system tells an app which ones it holds.
          const offerPasskey =
            passkeysAvailable() && (await getPasskeyCount(http, token).catch(() => null)) === 0;
          await account.begin(token, { offerPasskey });
        },
    }),

    /** Under 18 the server deletes the account, and its refusal ends the session. */
    saveBirthDate: build.mutation<null, { birthDate: string; underage: boolean }>({
      query:
        ({ birthDate, underage }) =>
        async (http, { account, dispatch }) => {
          await account.expectEnd(underage ? { underage } : null);
          await checkIfLost(putBirthDate(http, birthDate), async () => {
            const me = await dispatch(refreshMe());
            return me !== null && me.onboarding !== 'birth_date';
          });
          await account.expectEnd(null);
          dispatch(mePatched({ onboarding: 'verification' }));
        },
      // The date can be set only once, so a refusal may mean that an earlier try did land.
      invalidatesTags: (_, error) => (error?.code === 'invalid' ? ['Me'] : []),
    }),
  }),
});
