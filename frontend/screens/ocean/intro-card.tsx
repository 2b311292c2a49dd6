import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';

const LINES = [
  { line: 'throw', icon: 'edit-3' },
  { line: 'find', icon: 'message-circle' },
  { line: 'reveal', icon: 'eye' },
] as const;

export function IntroCard({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('ocean');
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text role="heading" bold style={styles.title}>
          {t('intro.title')}
        </Text>
        <LinkButton label={t('intro.dismiss')} onPress={onDismiss} />
      </View>
      <View style={styles.lines}>
        {LINES.map(({ line, icon }) => (
          <View key={line} style={styles.row}>
            <Icon name={icon} size={16} colour="accent" />
            <Text variant="small" style={styles.words}>
              {t(`intro.${line}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexGrow: 1, flexShrink: 1 },
  lines: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
