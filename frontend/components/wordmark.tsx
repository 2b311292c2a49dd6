import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BottleArt } from '../sea/bottle-art';

export function Wordmark({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bottle}>
        <BottleArt height={34} />
      </View>
      <Text allowFontScaling={false} style={[styles.name, { color }]}>
        Bottle
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  bottle: { transform: [{ rotate: '22deg' }] },
  name: { fontSize: 22, fontWeight: '800' },
});
