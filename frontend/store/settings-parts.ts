import { settingsListeners } from './settings-listeners';

export const settingsParts = { reducers: {}, listeners: [settingsListeners] };
