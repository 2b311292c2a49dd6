import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { InputRoot } from '../../components/input-root';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useAnnouncement } from '../../components/use-announcement';

/** Takes the whole app's place, so it needs neither the store nor navigation. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <InputRoot style={styles.root}>
      <Screen>
        <EmptyState icon="life-buoy" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={onRestart} />
        </EmptyState>
      </Screen>
    </InputRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
