import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TapShieldProps } from './tap-shield';
import { DOUBLE_TAP_MS } from './use-double-tap-guard';

/** A browser clicks whatever lies on top, so here the shield is a pane. The keyboard isn't held up. */
export function TapShield({ children, step = '' }: TapShieldProps): ReactElement {
  const [loweredFor, setLoweredFor] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setLoweredFor(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return (
    <>
      {children}
      {loweredFor !== step && <View style={StyleSheet.absoluteFill} />}
    </>
  );
}
