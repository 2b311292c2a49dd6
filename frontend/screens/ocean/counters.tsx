import type { Quota } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { useWait } from '../../components/time-left';
import { SPACE } from '../../theme/measures';
import { useCardRoom } from './use-card-room';

export function Counters({ quota }: { quota: Quota }): ReactElement {
  // A pickup is of no use once the day's finds are spent.
  const pickups = Math.min(quota.pickupsLeft, quota.findsLeft);
  return (
    <View style={styles.row}>
      <Counter name="bottles" left={quota.bottlesLeft} refillAt={quota.bottlesRefillAt} />
      <Counter name="pickups" left={pickups} refillAt={quota.pickupsRefillAt} />
    </View>
  );
}

interface CounterProps {
  name: 'bottles' | 'pickups';
  left: number;
  refillAt: string;
}

function Counter({ name, left, refillAt }: CounterProps): ReactElement {
  const { t } = useTranslation('ocean');
  // With large text the counters stack, where side by side they would break words.
  const flexBasis = 130 * useWindowDimensions().fontScale;
  const label = t(`counters.${name}`);
  const refill = t('counters.refill', { wait: useWait(refillAt, { short: true }) });
  const isShort = useCardRoom() === 1;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${left}. ${refill}`}
      style={[styles.counter, isShort && styles.low, { flexBasis }]}
    >
      <Text variant={isShort ? 'title' : 'heading'}>{left}</Text>
      <Text variant="caption" bold style={isShort ? styles.beside : styles.label}>
        {label}
      </Text>
      {!isShort && (
        <Text variant="caption" colour="hint">
          {refill}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  counter: { flexGrow: 1, paddingHorizontal: SPACE.m, paddingTop: SPACE.s, paddingBottom: 10 },
  low: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingBottom: SPACE.s,
  },
  beside: { flex: 1 },
  label: { flexGrow: 1, marginBottom: 2 },
});
