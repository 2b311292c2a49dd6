import type { OwnProfile, ProfileRequest } from '@bottle/protocol/profile';
import { createSlice } from '@reduxjs/toolkit';
import { getProfile, putPhoto, putProfile } from '../api/profile';
import { refreshMe } from './me';
import type { RootState } from './store';
import { createThunk, type AppThunk } from './thunk';

interface ProfileState {
  own: OwnProfile | null;
}

export const loadProfile: AppThunk<OwnProfile> = createThunk('profile/load', (_, { extra }) =>
  getProfile(extra.http),
);

export const saveProfile: AppThunk<void, ProfileRequest> = createThunk(
  'profile/save',
  (profile, { extra }) => putProfile(extra.http, profile),
);

/** An accepted photo may end set-up, and a refused one may have gone to a moderator. */
export const sendPhoto: AppThunk<void, string> = createThunk(
  'profile/sendPhoto',
  (uri, { dispatch, extra }) =>
    putPhoto(extra.http, uri).finally(() =>
      Promise.all([dispatch(loadProfile()), dispatch(refreshMe())]),
    ),
);

export const profileSlice = createSlice({
  name: 'profile',
  initialState: { own: null } as ProfileState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadProfile.fulfilled, (state, { payload }) => {
        state.own = payload;
      })
      .addCase(saveProfile.fulfilled, (state, { meta }) => {
        if (state.own) Object.assign(state.own, meta.arg);
      }),
});

export const selectProfile = (state: RootState): OwnProfile | null => state.profile.own;
