import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TabRoutes } from '../routes/routes';
import { AsleepWhenCovered } from './asleep-when-covered';
import { History, Ocean, Settings } from './screens';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement | null {
  // Under a screen that a link opened, the Ocean isn't drawn until the member goes back to it.
  const focused = useIsFocused();
  const [wanted, setWanted] = useState(focused);
  if (focused && !wanted) setWanted(true);
  if (!wanted) return null;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Ocean" component={Ocean} />
      <Tab.Screen
        name="History"
        component={History}
        layout={({ children }) => <AsleepWhenCovered>{children}</AsleepWhenCovered>}
      />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
