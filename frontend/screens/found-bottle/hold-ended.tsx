import { HOLD_MINUTES } from '@bottle/protocol/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import type { HoldEnding } from './use-hold-ending';

const ICONS = { lapsed: 'clock', gone: 'wind', busy: 'message-circle' } as const;

interface HoldEndedProps {
  ending: HoldEnding;
  backdrop: ReactElement;
  onLeave: () => void;
}

export function HoldEnded({ ending, backdrop, onLeave }: HoldEndedProps): ReactElement {
  const { t } = useTranslation('ocean');
  const label = t(ending === 'busy' ? 'banner.open' : 'found.leave');

  return (
    <Screen
      backdrop={backdrop}
      style={styles.centred}
      footer={<Button label={label} variant="white" onPress={onLeave} />}
    >
      <Card role="alert" aria-live="polite" style={styles.card}>
        <EmptyState
          icon={ICONS[ending]}
          title={t(`found.${ending}.title`)}
          message={t(`found.${ending}.message`, { minutes: HOLD_MINUTES })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  card: { paddingHorizontal: 0 },
});
