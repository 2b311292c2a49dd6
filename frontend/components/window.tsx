import { NavigationContext } from '@react-navigation/native';
import { use, type ContextType, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CARD_EDGE, SPACE } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { KeyboardAvoider } from './keyboard-avoider';
import { TapShield } from './tap-shield';
import { Text } from './text';
import { useBackHandler } from './use-back-handler';
import { useHostedWindow } from './window-host';

interface WindowProps {
  title: string;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
  /** Called by Escape, the back button and a tap outside. Leave it out to insist on an answer. */
  onClose?: () => void;
}

/** A themed dialog. It is open for as long as it is rendered. */
export function Window(props: WindowProps): null {
  const { title, onClose } = props;
  const navigation = use(NavigationContext);
  useHostedWindow({
    title,
    onClose,
    children: <HostedWindow {...props} navigation={navigation} />,
  });
  return null;
}

interface HostedWindowProps extends WindowProps {
  /** That of the screen which opened it, since the host is outside every screen. */
  navigation: ContextType<typeof NavigationContext>;
}

function HostedWindow({
  title,
  children,
  actions,
  onClose,
  navigation,
}: HostedWindowProps): ReactElement {
  const styles = useStyles();
  useBackHandler(true, () => onClose?.());

  return (
    <NavigationContext value={navigation}>
      <TapShield step={title}>
        <KeyboardAvoider style={styles.scrim}>
          <SafeAreaView style={styles.stage}>
            {/* It takes the first focus itself, or a second Enter would press its first button unread. */}
            <View tabIndex={-1} style={styles.window}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <Text role="heading" variant="title" centred style={styles.title}>
                  {title}
                </Text>
                {children}
              </ScrollView>
              {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
            </View>
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={styles.outside}
            />
          </SafeAreaView>
        </KeyboardAvoider>
      </TapShield>
    </NavigationContext>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.l },
  outside: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  window: {
    ...CARD_EDGE,
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: SPACE.m,
    paddingVertical: SPACE.gutter,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
  },
  title: { marginBottom: SPACE.xs },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  actions: { gap: SPACE.s, paddingHorizontal: SPACE.gutter },
}));
