import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetFrame } from './sheet-frame';

const AFTER_FIRST_DRAW_MS = 500;

/**
 * The first sheet costs twice as much as the next, because on the web its libraries run only as
 * they are used. So once the Ocean is drawn, an empty one is opened out of sight.
 */
export function WarmUp(): ReactElement | null {
  const [opening, setOpening] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setOpening(true)), AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!opening) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <SheetFrame height={100} onOpened={() => setOpening(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, bottom: 0, right: '100%', width: '100%', opacity: 0 },
});
