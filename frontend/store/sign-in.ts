import { memberCountry, type Whereabouts } from '@bottle/protocol/countries';
import { getCalendars, getLocales } from 'expo-localization';
import { getConfig } from '../api/session';
import {
  postCodeConfirmation,
  postEmailCode,
  postNewPasskey,
  postNewPasskeyChallenge,
  postPasskeyAssertion,
  postPasskeyChallenge,
  putBirthDate,
} from '../api/sign-in';
import { createBilling } from '../billing/billing';
import { i18n } from '../i18n/i18n';
import { passkeysAvailable } from '../passkeys/available';
import { choosePasskey, createPasskey } from '../passkeys/prompts';
import { mePatched, refreshMe, selectConfig } from './me';
import type { Services } from './services';
import { passkeyOfferClosed } from './session';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';
import { toastShown } from './toast';

async function locate(state: RootState, services: Services): Promise<Whereabouts> {
  const { mode } = selectConfig(state) ?? (await getConfig(services.http));
  const [{ regionCode }] = getLocales();
  return {
    storeRegion: await createBilling(mode, services).storeRegion(),
    // The app's language, for the e-mail, with the phone's region, for the country.
    locale: regionCode ? `${i18n.language}-${regionCode}` : i18n.language,
    timeZone: getCalendars()[0].timeZone ?? undefined,
  };
}

/** Whether Bottle is open in this phone's country. The server checks again. */
export const checkCountry: AppThunk<boolean> = createThunk(
  'signIn/checkCountry',
  async (_, { getState, extra }) => memberCountry(await locate(getState(), extra)) !== null,
);

/** Gives the token that the code must be confirmed with. */
export const requestCode: AppThunk<string, string> = createThunk(
  'signIn/requestCode',
  async (email, { getState, extra }) => {
    const whereabouts = await locate(getState(), extra);
    return (await postEmailCode(extra.http, { email, ...whereabouts })).token;
  },
);

export const confirmCode: AppThunk<void, { codeToken: string; code: string }> = createThunk(
  'signIn/confirmCode',
  async ({ codeToken, code }, { extra }) => {
    const { token } = await postCodeConfirmation(extra.http, codeToken, code);
    await extra.account.begin(token, { offerPasskey: passkeysAvailable() });
  },
);

/** False when the member came back from the system's prompt without a passkey. */
export const signInWithPasskey: AppThunk<boolean> = createThunk(
  'signIn/withPasskey',
  async (_, { extra: { http, account } }) => {
    const assertion = await choosePasskey(await postPasskeyChallenge(http));
    if (!assertion) return false;
    await account.begin((await postPasskeyAssertion(http, assertion)).token);
    return true;
  },
);

/** False when the system's prompt made no passkey. */
export const addPasskey: AppThunk<boolean> = createThunk(
  'signIn/addPasskey',
  async (_, { dispatch, extra: { http } }) => {
    const attestation = await createPasskey(await postNewPasskeyChallenge(http));
    if (!attestation) return false;
    await postNewPasskey(http, attestation);
    dispatch(passkeyOfferClosed());
    dispatch(toastShown(i18n.t('signIn:offer.saved')));
    return true;
  },
);

/** Under 18 the server deletes the account, and its refusal ends the session. */
export const saveBirthDate: AppThunk<void, string> = createThunk(
  'signIn/saveBirthDate',
  async (birthDate, { dispatch, extra }) => {
    try {
      await putBirthDate(extra.http, birthDate);
    } catch (error) {
      // The date can be set only once, so a try whose answer was lost may have been the one.
      void dispatch(refreshMe());
      throw error;
    }
    dispatch(mePatched({ onboarding: 'verification' }));
  },
);
