import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Column } from './column';
import { KeyboardAvoider } from './keyboard-avoider';
import { NewsSign } from './news-sign';

interface ScreenProps {
  children: ReactNode;
  /** A `TopBar`. */
  header?: ReactNode;
  /** The main actions. They stay in view above the keyboard. */
  footer?: ReactNode;
  /** Fills the window behind everything, as the sea does. */
  backdrop?: ReactNode;
  /** Turn off for a screen that brings its own list, which then gets the window's full width. */
  scrolls?: boolean;
  /** Turn off for the current conversation's own screen. */
  showsNews?: boolean;
  /** The style of the scrolling column. */
  style?: StyleProp<ViewStyle>;
}

const EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];
const EDGES_ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

export function Screen({
  children,
  header,
  footer,
  backdrop,
  scrolls = true,
  showsNews = true,
  style,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  // The tab bar has a badge instead, and the crash screen has nowhere to lead.
  const hasSign = use(NavigationContext) !== undefined && !aboveTabs && showsNews;

  return (
    <View style={styles.screen}>
      {backdrop}
      <SafeAreaView edges={aboveTabs ? EDGES_ABOVE_TABS : EDGES} style={styles.fill}>
        <KeyboardAvoider style={styles.fill}>
          {header}
          {hasSign && <NewsSign />}
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
              <Column style={[styles.content, style]}>{children}</Column>
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {Boolean(footer) && <Column style={styles.footer}>{footer}</Column>}
        </KeyboardAvoider>
      </SafeAreaView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.l, paddingVertical: SPACE.m },
  footer: { gap: SPACE.m, paddingTop: SPACE.s, paddingBottom: SPACE.l },
}));
