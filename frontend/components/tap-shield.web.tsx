import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from './use-double-tap-guard';

/** A browser clicks whatever lies on top, so here the shield is a pane. The keyboard isn't held up. */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {children}
      {up && <View style={StyleSheet.absoluteFill} />}
    </>
  );
}
