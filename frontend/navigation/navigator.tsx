import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { WarningWindow } from '../components/warning-window';
import { navigationRef } from '../routes/navigation-ref';
import type { Routes } from '../routes/routes';
import { StartingScreen } from '../screens/starting/starting-screen';
import { WelcomeScreen } from '../screens/welcome/welcome-screen';
import { useAppSelector } from '../store/hooks';
import { selectStage, type Stage } from '../store/stage';
import { useTheme } from '../theme/theme';
import * as screens from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

const STAGES: Record<Stage, ReactElement> = {
  signed_out: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={screens.SignIn} />
      <Stack.Screen name="SignInCode" component={screens.SignInCode} />
    </>
  ),
  sanction: <Stack.Screen name="Sanction" component={screens.Sanction} />,
  underage: <Stack.Screen name="Underage" component={screens.Underage} />,
  starting: <Stack.Screen name="Starting" component={StartingScreen} />,
  birth_date: <Stack.Screen name="AgeGate" component={screens.AgeGate} />,
  passkey_offer: <Stack.Screen name="PasskeyOffer" component={screens.PasskeyOffer} />,
  verification: <Stack.Screen name="Verification" component={screens.Verification} />,
  profile: <Stack.Screen name="ProfileSetup" component={screens.ProfileSetup} />,
  complete: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="FoundBottle"
        component={screens.FoundBottle}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="MyBottles" component={screens.MyBottles} />
      <Stack.Screen name="Conversation" component={screens.Conversation} />
      <Stack.Screen
        name="Premium"
        component={screens.Premium}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="EditProfile" component={screens.EditProfile} />
      <Stack.Screen name="Trust" component={screens.Trust} />
    </>
  ),
};

/** Screens have no addresses, yet each gets a history entry, so the browser's Back button works. */
const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

export function Navigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  const { scheme, colours } = useTheme();

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.ground } };
  }, [scheme, colours]);

  useEffect(() => {
    // Most starts end on the Ocean, so its download doesn't wait for the server's word.
    if (stage === 'starting' || stage === 'complete') screens.preloadMemberScreens();
  }, [stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {STAGES[stage]}
        <Stack.Screen name="Page" component={screens.Page} navigationKey={stage} />
      </Stack.Navigator>
      {stage === 'complete' && <WarningWindow />}
    </NavigationContainer>
  );
}
