import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottleArt } from '../sea/bottle-art';
import { SPACE } from '../theme/measures';
import { Text } from './text';

export function Wordmark({ color }: { color: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bottle}>
        <BottleArt height={36} />
      </View>
      <Text variant="heading" style={{ color }}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.m },
  bottle: { transform: [{ rotate: '22deg' }] },
});
