import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../components/column';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import type { TabRoutes } from '../routes/routes';
import { selectHistoryCount, selectWaitingCount } from '../store/conversation/waiting';
import { useAppSelector } from '../store/hooks';
import { TAB_TEXT_SCALE } from '../theme/large-text';
import { CONTROL_HEIGHT, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { TabBadge } from './tab-badge';
import { TabIcon } from './tab-icon';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = {
    Ocean: useAppSelector(selectWaitingCount),
    History: useAppSelector(selectHistoryCount),
    Settings: 0,
  };

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <Column role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = route.name as keyof TabRoutes;
          const current = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={current}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(tab);
              }}
            >
              <TabIcon tab={tab} filled={current} />
              <Text
                variant="caption"
                bold={current}
                maxFontSizeMultiplier={TAB_TEXT_SCALE}
                numberOfLines={1}
              >
                {t(`tabs.${tab}`)}
              </Text>
              {waiting[tab] > 0 && <TabBadge count={waiting[tab]} />}
            </Touchable>
          );
        })}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { backgroundColor: colours.ground, borderTopWidth: 1, borderColor: colours.line },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.xs,
  },
}));
