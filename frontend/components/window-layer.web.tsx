import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../theme/reduced-motion';
import type { BehindWindowsProps, WindowLayerProps } from './window-layer';

export function BehindWindows({ children }: BehindWindowsProps): ReactNode {
  return children;
}

/** In a browser, `Modal` is only an element that keeps the focus in and listens for Escape. */
export function WindowLayer({ title, covered, onClose, children }: WindowLayerProps): ReactElement {
  return (
    <Modal
      transparent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={covered ? styles.covered : styles.fill}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { display: 'none' } });
