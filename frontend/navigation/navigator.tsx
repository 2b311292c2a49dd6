import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { tappedOnServedPage } from '../browser/served-page';
import { useServiceWorker } from '../browser/service-worker';
import { WarningWindow } from '../components/warning-window';
import { memberScreensAt, pagesAt, type Stack as Screens } from '../routes/addresses';
import { navigationRef } from '../routes/navigation-ref';
import type { Routes } from '../routes/routes';
import { UnderageScreen } from '../screens/age-gate/underage-screen';
import { PageScreen } from '../screens/settings/page-screen';
import { CodeScreen } from '../screens/sign-in/code-screen';
import { SignInScreen } from '../screens/sign-in/sign-in-screen';
import { StartingScreen } from '../screens/starting/starting-screen';
import { WelcomeScreen } from '../screens/welcome/welcome-screen';
import { useAppSelector } from '../store/hooks';
import { selectStage, type Stage } from '../store/session/stage';
import { useTheme } from '../theme/theme';
import { currentAddress, hasDestination, useAddress } from './address';
import { prefetchMemberScreens } from './lazy-screen';
import { PageTitle } from './page-title';
import * as screens from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();

const FIRST_SCREENS: Record<Stage, ReactElement<{ name: keyof Routes }>> = {
  signed_out: <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />,
  sanction: <Stack.Screen name="Sanction" component={screens.Sanction} />,
  underage: <Stack.Screen name="Underage" getComponent={() => UnderageScreen} />,
  starting: <Stack.Screen name="Starting" component={StartingScreen} />,
  birth_date: <Stack.Screen name="AgeGate" component={screens.AgeGate} />,
  passkey_offer: <Stack.Screen name="PasskeyOffer" component={screens.PasskeyOffer} />,
  verification: <Stack.Screen name="Verification" component={screens.Verification} />,
  profile: <Stack.Screen name="ProfileSetup" component={screens.ProfileSetup} />,
  complete: <Stack.Screen name="Tabs" component={Tabs} />,
};

const FURTHER_SCREENS: Partial<Record<Stage, ReactElement>> = {
  signed_out: (
    <>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen
        name="SignInCode"
        getComponent={() => CodeScreen}
        listeners={{ focus: prefetchMemberScreens }}
      />
    </>
  ),
  complete: (
    <>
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
      <Stack.Screen name="Account" component={screens.Account} />
      <Stack.Screen name="ChangeAddress" component={screens.ChangeAddress} />
      <Stack.Screen name="Trust" component={screens.Trust} />
      <Stack.Screen name="Licences" component={screens.Licences} />
    </>
  ),
};

function openingScreens(stage: Stage): Screens {
  const address = currentAddress();
  if (stage === 'signed_out') {
    const intent = tappedOnServedPage();
    const above = intent ? [{ name: 'SignIn', params: { intent } }] : pagesAt(address);
    return [{ name: 'Welcome', params: { waiting: hasDestination() } }, ...above];
  }
  const linked = stage === 'complete' ? memberScreensAt(address) : undefined;
  return linked ?? [{ name: FIRST_SCREENS[stage].props.name }, ...pagesAt(address)];
}

/** Each stage starts afresh, from the address. */
export function Navigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  useServiceWorker(stage !== 'starting');
  return <StageNavigator key={stage} stage={stage} />;
}

function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const { scheme, colours } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.ground } };
  }, [scheme, colours]);

  const [initialState] = useState(() => ({ routes: openingScreens(stage) }));
  useAddress(stage);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style="auto" />
      {Platform.OS === 'web' && <PageTitle />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {FIRST_SCREENS[stage]}
        {FURTHER_SCREENS[stage]}
        <Stack.Screen name="Page" getComponent={() => PageScreen} />
      </Stack.Navigator>
      {stage === 'complete' && <WarningWindow />}
    </NavigationContainer>
  );
}
