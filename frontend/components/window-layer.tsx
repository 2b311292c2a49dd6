import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './use-announcement';

export interface BehindWindowsProps {
  /** A newer window lies over this. */
  covered: boolean;
  children: ReactNode;
}

export interface WindowLayerProps extends BehindWindowsProps {
  title: string;
  onClose?: () => void;
}

export function BehindWindows({ covered, children }: BehindWindowsProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={covered} style={styles.fill}>
      {children}
    </View>
  );
}

/**
 * A plain view over the app. A `Modal` is a view controller on iOS, which refuses to present one
 * while another is shown or still leaving, and React Native never tries again.
 */
export function WindowLayer({ title, covered, onClose, children }: WindowLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(covered ? null : title);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!covered}
      accessibilityViewIsModal={!covered}
      onAccessibilityEscape={onClose}
      style={covered ? styles.covered : StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { display: 'none' } });
