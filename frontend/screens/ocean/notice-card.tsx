import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnreachable } from '../../api/failure';
import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { describeFailure } from '../../i18n/describe-failure';
import type { OceanNotice } from '../../store/ocean';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';

interface NoticeCardProps {
  notice: OceanNotice;
  canThrow: boolean;
  onClose: () => void;
}

export function NoticeCard({ notice, canThrow, onClose }: NoticeCardProps): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  const large = useLargeText();

  function explain(): { icon: IconName; title: string; advice?: string | false } {
    if (notice.code === 'empty') {
      return { icon: 'wind', title: t('empty.title'), advice: canThrow && t('empty.suggestion') };
    }
    const title = describeFailure(notice);
    if (isUnreachable(notice)) {
      return { icon: 'wifi-off', title, advice: t('common:checkConnection') };
    }
    return { icon: notice.retryAfterSeconds ? 'clock' : 'alert-circle', title };
  }
  const { icon, title, advice } = explain();

  return (
    <Card style={styles.card}>
      {!large && <Icon name={icon} colour="accent" />}
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.words, !large && styles.besideIcon]}
      >
        <Text variant="small" bold>
          {title}
        </Text>
        {advice && (
          <Text variant="small" colour="hint">
            {advice}
          </Text>
        )}
      </View>
      <IconButton icon="x" label={t('common:close')} colour="hint" onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  words: { flex: 1 },
  besideIcon: { marginLeft: SPACE.m },
});
