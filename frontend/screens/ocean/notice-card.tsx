import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';

/** Under this width the words need the icon's room. */
const NARROW = 360;

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message?: string;
  /** It answers something that the member has just done, so a screen reader says it at once. */
  urgent?: boolean;
  /** One or two links. */
  action?: ReactNode;
  onClose?: () => void;
}

export function NoticeCard(props: NoticeCardProps): ReactElement {
  const { icon, title, message, urgent = true, action, onClose } = props;
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < NARROW;
  const large = useLargeText();
  useAnnouncement(urgent ? [title, message].join('\n') : null);

  return (
    <Card style={styles.card}>
      {!large && !narrow && <Icon name={icon} size={20} colour="accent" />}
      <View style={styles.words}>
        <View accessible role={urgent ? 'alert' : undefined} aria-live="polite">
          <Text variant="small" bold style={onClose && styles.besideClose}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="small" colour="hint">
              {message}
            </Text>
          )}
        </View>
        {Boolean(action) && <View style={styles.action}>{action}</View>}
      </View>
      {onClose && (
        <IconButton
          icon="x"
          label={t('close')}
          colour="hint"
          style={styles.close}
          onPress={onClose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1 },
  besideClose: { marginRight: SPACE.xl },
  action: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.l,
    marginTop: -SPACE.s,
    marginBottom: -SPACE.m,
  },
  close: { position: 'absolute', top: 0, right: 0 },
});
