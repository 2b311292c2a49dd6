import { BOTTLE_LENGTH, DRIFT_DAYS, TRUST } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import type { CheckedText } from '@bottle/protocol/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { useWait } from '../../../components/time-left';
import { SPACE } from '../../../theme/measures';

const { max } = BOTTLE_LENGTH;

/** Says how much is missing or over, and otherwise what will become of the bottle. */
export function LengthLine({ checked, me }: { checked: CheckedText; me: Me }): ReactElement {
  const { length, missing, problem } = checked;
  const { t } = useTranslation(['ocean', 'common']);
  const wait = useWait(me.quota.bottlesRefillAt);
  const colour = length > max ? 'danger' : 'hint';

  function advice(): string {
    if (problem === 'too_short') return t('write.missing', { count: missing });
    if (length > max) return t('write.over', { count: length - max });
    if (me.quota.bottlesLeft === 0) return t('write.nextBottle', { wait });
    if (me.trustScore < TRUST.hiddenBelow) return t('write.hidden');
    return t(me.activeConversationId ? 'write.waits' : 'write.drifts', { days: DRIFT_DAYS });
  }

  return (
    <View style={styles.line}>
      <Text variant="small" colour={colour} style={styles.advice}>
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
