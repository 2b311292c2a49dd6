import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Providers } from '../components/providers';
import { navigationRef } from '../routes/navigation-ref';
import type { Routes } from '../routes/routes';
import { settle, startApp, type TestAppOptions } from './test-app';

const Stack = createNativeStackNavigator();

const DESTINATIONS: (keyof Routes)[] = [
  'Tabs',
  'SignIn',
  'SignInCode',
  'FoundBottle',
  'MyBottles',
  'Conversation',
  'Premium',
  'EditProfile',
  'Trust',
  'Page',
];

const Blank = () => null;

type Drawn = string | null | { type: string; children: Drawn[] | null };

/** Strings outside any `<Text>`, which a browser draws and a phone refuses. */
function bareStrings(nodes: Drawn[]): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node && node.type !== 'Text' ? bareStrings(node.children ?? []) : [];
  });
}

/** Renders one screen, pushed above `Tabs`, in a real navigator whose other screens are blank. */
export async function renderScreen<Props extends object>(
  Screen: ComponentType<Props>,
  { params, ...options }: TestAppOptions & { params?: object } = {},
) {
  const app = await startApp(options);
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };

  render(
    <Providers runtime={app}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Screen as ComponentType} />
          {DESTINATIONS.map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(settle);
  expect(bareStrings([screen.toJSON()].flat())).toEqual([]);
  return { ...app, currentRoute: () => navigationRef.getCurrentRoute() };
}
