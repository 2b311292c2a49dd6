import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from './use-double-tap-guard';

export interface TapShieldProps {
  children: ReactNode;
  /** Raises the shield again when it changes, as when a window turns into another. */
  step?: string;
}

/** Wraps what a tap has just opened, so that the second half of a double tap presses nothing in it. */
export function TapShield({ children, step }: TapShieldProps): ReactElement {
  const openedAt = useRef(0);
  useLayoutEffect(() => {
    openedAt.current = performance.now();
  }, [step]);

  const isUp = () => performance.now() - openedAt.current < DOUBLE_TAP_MS;
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={isUp}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
