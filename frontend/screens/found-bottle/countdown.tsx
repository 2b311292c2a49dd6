import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../components/text';
import { useCountdown } from '../../components/time-left';

export function Countdown({ until, ...look }: { until: string } & TextProps): ReactElement {
  const { t } = useTranslation('ocean');
  return (
    <Text role="timer" variant="small" {...look}>
      {t('found.countdown')}{' '}
      <Text variant="small" bold colour={look.colour} style={styles.digits}>
        {useCountdown(until)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
