import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CARD_EDGE, SPACE } from '../theme/measures';
import { useReducedMotion } from '../theme/reduced-motion';
import { themedStyles } from '../theme/theme';
import { KeyboardAvoider } from './keyboard-avoider';
import { Text } from './text';

interface WindowProps {
  title: string;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
  /** Called by Escape, the back button and a tap outside. Leave it out to insist on an answer. */
  onClose?: () => void;
}

/** A themed dialog. It is open for as long as it is rendered. */
export function Window({ title, children, actions, onClose }: WindowProps): ReactElement {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoider style={styles.scrim}>
        <SafeAreaView style={styles.stage}>
          {/* It takes the first focus itself, or a second Enter would press its first button unread. */}
          <View tabIndex={-1} style={styles.window} onAccessibilityEscape={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    </Modal>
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
