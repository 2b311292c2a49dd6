import { lazyScreen } from './lazy-screen';

export const SignIn = lazyScreen(async () => (await import('./sign-in-screens')).SignInScreen);
export const SignInCode = lazyScreen(async () => (await import('./sign-in-screens')).CodeScreen);
export const PasskeyOffer = lazyScreen(
  async () => (await import('./sign-in-screens')).PasskeyOfferScreen,
);
export const AgeGate = lazyScreen(async () => (await import('./sign-in-screens')).AgeGateScreen);
export const Underage = lazyScreen(async () => (await import('./sign-in-screens')).UnderageScreen);
export const Sanction = lazyScreen(
  async () => (await import('../screens/sanction/sanction-screen')).SanctionScreen,
);
export const Verification = lazyScreen(
  async () => (await import('./profile-screens')).VerificationScreen,
);
export const ProfileSetup = lazyScreen(
  async () => (await import('./profile-screens')).ProfileSetupScreen,
);
export const EditProfile = lazyScreen(
  async () => (await import('./profile-screens')).EditProfileScreen,
);
export const Ocean = lazyScreen(async () => (await import('./core-screens')).OceanScreen);
export const FoundBottle = lazyScreen(
  async () => (await import('./core-screens')).FoundBottleScreen,
);
export const MyBottles = lazyScreen(async () => (await import('./core-screens')).MyBottlesScreen);
export const Conversation = lazyScreen(
  async () => (await import('./core-screens')).ConversationScreen,
);
export const History = lazyScreen(async () => (await import('./core-screens')).HistoryScreen);
export const Premium = lazyScreen(
  async () => (await import('../screens/premium/premium-screen')).PremiumScreen,
);
export const Settings = lazyScreen(
  async () => (await import('../screens/settings/settings-screen')).SettingsScreen,
);
export const Trust = lazyScreen(
  async () => (await import('../screens/settings/trust-screen')).TrustScreen,
);
export const Page = lazyScreen(
  async () => (await import('../screens/settings/page-screen')).PageScreen,
);

/** Fetches the screens that must open at once, and still open when the connection drops. */
export function preloadMemberScreens(): void {
  [Ocean, FoundBottle, MyBottles, Conversation, History, Settings, Premium, Trust, Page].forEach(
    (screen) => screen.preload(),
  );
}
