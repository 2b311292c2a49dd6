import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAnnouncement } from '../../components/use-announcement';
import { useEndingWords, type HoldEnding } from './hold-ending';

interface HoldEndedProps {
  ending: HoldEnding;
  backdrop: ReactElement;
  onReport: () => void;
  onLeave: () => void;
}

export function HoldEnded({ ending, backdrop, onReport, onLeave }: HoldEndedProps): ReactElement {
  const { t } = useTranslation('ocean');
  const words = useEndingWords(ending);
  useAnnouncement(`${words.title}\n${words.message}`);
  const label = t(ending === 'busy' ? 'banner.open' : 'found.leave');

  return (
    <Screen
      backdrop={backdrop}
      style={styles.centred}
      footer={<Button label={label} variant="white" onPress={onLeave} />}
    >
      <Card role="alert" aria-live="polite" style={styles.card}>
        <EmptyState {...words} />
        <LinkButton label={t('found.report')} onPress={onReport} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  card: { paddingHorizontal: 0 },
});
