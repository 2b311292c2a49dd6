import { BOTTLE_LENGTH, DRIFT_DAYS } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { useWait } from '../../../store/ocean-time';
import { SPACE } from '../../../theme/measures';

const { min, max } = BOTTLE_LENGTH;

/** Says how much is missing or over, and otherwise what will become of the bottle. */
export function LengthLine({ length, me }: { length: number; me: Me }): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  const wait = useWait(me.quota.bottlesRefillAt);
  const colour = length > max ? 'danger' : 'hint';

  function advice(): string {
    if (length < min) return t('write.missing', { count: min - length });
    if (length > max) return t('write.over', { count: length - max });
    if (me.quota.bottlesLeft === 0) return t('write.nextBottle', { wait });
    return me.activeConversationId ? t('write.waits') : t('write.drifts', { days: DRIFT_DAYS });
  }

  return (
    <View style={styles.line}>
      <Text aria-live="polite" variant="small" colour={colour} style={styles.advice}>
        {advice()}
      </Text>
      <Text variant="small" colour={colour} style={styles.count}>
        {t('common:counter', { length, max })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.s },
  advice: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
