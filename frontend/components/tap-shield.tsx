import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from './use-double-tap-guard';

/** Wraps what a tap has just opened, so that the second half of a double tap presses nothing in it. */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const [openedAt] = useState(() => performance.now());
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={() => performance.now() - openedAt < DOUBLE_TAP_MS}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
