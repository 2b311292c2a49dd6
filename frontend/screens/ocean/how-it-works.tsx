import { DRIFT_DAYS } from '@bottle/protocol/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { LinkButton } from '../../components/link-button';
import { Row } from '../../components/row';
import { Text } from '../../components/text';
import { Window } from '../../components/window';

const LINES = [
  { line: 'throw', icon: 'edit-3' },
  { line: 'find', icon: 'message-circle' },
  { line: 'reveal', icon: 'eye' },
  { line: 'again', icon: 'refresh-cw' },
] as const;

/** On the Ocean, until it is dismissed. */
export function HowItWorksCard({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('ocean');
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text role="heading" bold style={styles.title}>
          {t('intro.title')}
        </Text>
        <LinkButton label={t('intro.dismiss')} onPress={onDismiss} />
      </View>
      <Steps count={3} />
    </Card>
  );
}

/** In Settings, where there is room for the second chance too. */
export function HowItWorksRow({ divided }: { divided?: boolean }): ReactElement {
  const { t } = useTranslation('ocean');
  const [shown, setShown] = useState(false);
  const close = () => setShown(false);
  return (
    <>
      <Row
        divided={divided}
        icon="help-circle"
        label={t('intro.title')}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Window
          title={t('intro.title')}
          onClose={close}
          actions={<Button label={t('intro.dismiss')} onPress={close} />}
        >
          <Steps count={LINES.length} />
        </Window>
      )}
    </>
  );
}

function Steps({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('ocean');
  return (
    <View style={styles.lines}>
      {LINES.slice(0, count).map(({ line, icon }) => (
        <View key={line} style={styles.row}>
          <Icon name={icon} size={16} colour="accent" />
          <Text variant="small" style={styles.words}>
            {t(`intro.${line}`, { days: DRIFT_DAYS })}
          </Text>
        </View>
      ))}
    </View>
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
