import { moderationSlice } from './moderation';
import { moderationListeners } from './moderation-listeners';
import { premiumSlice } from './premium';
import { premiumListeners } from './premium-listeners';
import { profileSlice } from './profile';
import { profileListeners } from './profile-listeners';
import { settingsSlice } from './settings';
import { settingsListeners } from './settings-listeners';
import { verificationSlice } from './verification';
import { verificationListeners } from './verification-listeners';

export const settingsParts = {
  reducers: {
    verification: verificationSlice.reducer,
    profile: profileSlice.reducer,
    moderation: moderationSlice.reducer,
    premium: premiumSlice.reducer,
    settings: settingsSlice.reducer,
  },
  listeners: [
    verificationListeners,
    profileListeners,
    moderationListeners,
    premiumListeners,
    settingsListeners,
  ],
};
