import { lazyScreen } from './lazy-screen';

export const SignIn = lazyScreen(
  async () => (await import('../screens/sign-in/sign-in-screen')).SignInScreen,
);
export const AgeGate = lazyScreen(
  async () => (await import('../screens/age-gate/age-gate-screen')).AgeGateScreen,
);
export const Underage = lazyScreen(
  async () => (await import('../screens/age-gate/underage-screen')).UnderageScreen,
);
export const Sanction = lazyScreen(
  async () => (await import('../screens/sanction/sanction-screen')).SanctionScreen,
);
export const Verification = lazyScreen(
  async () => (await import('../screens/verification/verification-screen')).VerificationScreen,
);
export const ProfileSetup = lazyScreen(
  async () => (await import('../screens/profile/profile-setup-screen')).ProfileSetupScreen,
);
export const EditProfile = lazyScreen(
  async () => (await import('../screens/profile/edit-profile-screen')).EditProfileScreen,
);
export const Ocean = lazyScreen(
  async () => (await import('../screens/ocean/ocean-screen')).OceanScreen,
);
export const FoundBottle = lazyScreen(
  async () => (await import('../screens/found-bottle/found-bottle-screen')).FoundBottleScreen,
);
export const MyBottles = lazyScreen(
  async () => (await import('../screens/my-bottles/my-bottles-screen')).MyBottlesScreen,
);
export const Conversation = lazyScreen(
  async () => (await import('../screens/conversation/conversation-screen')).ConversationScreen,
);
export const History = lazyScreen(
  async () => (await import('../screens/history/history-screen')).HistoryScreen,
);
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
  [Ocean, FoundBottle, MyBottles, Conversation, History, Settings, Premium].forEach((screen) =>
    screen.preload(),
  );
}
