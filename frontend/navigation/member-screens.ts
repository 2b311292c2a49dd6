// One download on the web, for every screen that needs an account. Split further, the libraries that
// they share would be moved into the bundler's common file, which Welcome has to wait for.
export { AccountScreen } from '../screens/account/account-screen';
export { ChangeAddressScreen } from '../screens/account/change-address-screen';
export { AgeGateScreen } from '../screens/age-gate/age-gate-screen';
export { ConversationScreen } from '../screens/conversation/conversation-screen';
export { FoundBottleScreen } from '../screens/found-bottle/found-bottle-screen';
export { HistoryScreen } from '../screens/history/history-screen';
export { MyBottlesScreen } from '../screens/my-bottles/my-bottles-screen';
export { OceanScreen } from '../screens/ocean/ocean-screen';
export { PasskeyOfferScreen } from '../screens/passkey-offer/passkey-offer-screen';
export { PremiumScreen } from '../screens/premium/premium-screen';
export { EditProfileScreen } from '../screens/profile/edit-profile-screen';
export { ProfileSetupScreen } from '../screens/profile/profile-setup-screen';
export { SanctionScreen } from '../screens/sanction/sanction-screen';
export { LicencesScreen } from '../screens/settings/licences-screen';
export { SettingsScreen } from '../screens/settings/settings-screen';
export { TrustScreen } from '../screens/settings/trust-screen';
export { VerificationScreen } from '../screens/verification/verification-screen';
export { warmUp } from './warm-up';
