import { lazyScreen } from './lazy-screen';

const TAB = { warmsUp: true };

export const Account = lazyScreen((screens) => screens.AccountScreen);
export const AgeGate = lazyScreen((screens) => screens.AgeGateScreen);
export const ChangeAddress = lazyScreen((screens) => screens.ChangeAddressScreen);
export const Conversation = lazyScreen((screens) => screens.ConversationScreen);
export const EditProfile = lazyScreen((screens) => screens.EditProfileScreen);
export const FoundBottle = lazyScreen((screens) => screens.FoundBottleScreen);
export const History = lazyScreen((screens) => screens.HistoryScreen, TAB);
export const Licences = lazyScreen((screens) => screens.LicencesScreen);
export const MyBottles = lazyScreen((screens) => screens.MyBottlesScreen);
export const Ocean = lazyScreen((screens) => screens.OceanScreen, TAB);
export const PasskeyOffer = lazyScreen((screens) => screens.PasskeyOfferScreen);
export const Premium = lazyScreen((screens) => screens.PremiumScreen);
export const ProfileSetup = lazyScreen((screens) => screens.ProfileSetupScreen);
export const Sanction = lazyScreen((screens) => screens.SanctionScreen);
export const Settings = lazyScreen((screens) => screens.SettingsScreen, TAB);
export const Trust = lazyScreen((screens) => screens.TrustScreen);
export const Verification = lazyScreen((screens) => screens.VerificationScreen);
