import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PremiumReason = 'bottle_quota' | 'pickup_quota' | 'find_limit';

export type PageName = 'rules' | 'safety' | 'privacy' | 'terms' | 'contact';

export type SignInIntent = 'create' | 'return';

export type TabRoutes = {
  Ocean: undefined;
  History: undefined;
  Settings: undefined;
};

export type Routes = {
  /** `waiting`: a link led here, on its way to a screen that needs an account. */
  Welcome: { waiting: boolean } | undefined;
  SignIn: { intent: SignInIntent };
  SignInCode: { email: string; codeToken: string; intent?: SignInIntent };
  PasskeyOffer: undefined;
  Underage: undefined;
  Sanction: undefined;
  Starting: undefined;
  AgeGate: undefined;
  Verification: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FoundBottle: undefined;
  MyBottles: undefined;
  /** With no id: the active one, else the latest. */
  Conversation: { conversationId?: string } | undefined;
  Premium: { reason?: PremiumReason } | undefined;
  EditProfile: undefined;
  Account: undefined;
  ChangeAddress: { current: string };
  Trust: undefined;
  Licences: undefined;
  Page: { page: PageName };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // Types `useNavigation()` everywhere, as React Navigation's guide has it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
