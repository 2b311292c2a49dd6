import type { Language } from '@bottle/protocol/languages';
import type { DevicePlatform, Preferences } from '@bottle/protocol/preferences';
import type { TrustRecord } from '@bottle/protocol/trust';
import { createSlice } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import { deleteDevice, getPreferences, getTrust, putDevice, putPreferences } from '../api/settings';
import { i18n } from '../i18n/i18n';
import { pushFor, type Push } from '../push/push';
import { selectConfig } from './me';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

const SENT_LANGUAGE = 'sent-language';

export const loadPreferences: AppThunk<Preferences> = createThunk(
  'settings/loadPreferences',
  (_, { extra }) => getPreferences(extra.http),
);

export const switchMail: AppThunk<void, boolean> = createThunk(
  'settings/switchMail',
  (mail, { extra }) => putPreferences(extra.http, { mail }),
);

export const switchPush: AppThunk<'on' | 'off' | 'refused', boolean> = createThunk(
  'settings/switchPush',
  async (wanted, { getState, extra }) => {
    if (!wanted) {
      await deleteDevice(extra.http);
      return 'off';
    }
    const pushToken = await selectPush(getState())?.register();
    if (!pushToken) return 'refused';
    await putDevice(extra.http, { pushToken, platform: Platform.OS as DevicePlatform });
    return 'on';
  },
);

/** Mail and pushes follow the app's language, so the server hears of each change. */
export const shareLanguage: AppThunk = createThunk(
  'settings/shareLanguage',
  async (_, { extra }) => {
    const language = i18n.language as Language;
    if ((await extra.storage.get(SENT_LANGUAGE)) === language) return;
    await putPreferences(extra.http, { language });
    await extra.storage.set(SENT_LANGUAGE, language);
  },
);

export const loadTrust: AppThunk<TrustRecord> = createThunk('settings/loadTrust', (_, { extra }) =>
  getTrust(extra.http),
);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: null as Preferences | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadPreferences.fulfilled, (_, { payload }) => payload)
      .addCase(switchMail.fulfilled, (preferences, { meta }) => {
        if (preferences) preferences.mail = meta.arg;
      })
      .addCase(switchPush.fulfilled, (preferences, { payload }) => {
        if (preferences) preferences.push = payload === 'on';
      }),
});

export const selectPreferences = (state: RootState): Preferences | null => state.settings;

export const selectPush = (state: RootState): Push | null => pushFor(selectConfig(state)?.mode);
