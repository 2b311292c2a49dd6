import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { deviceStorage } from '../storage/storage';
import { SPACE } from '../theme/measures';
import { Card } from './card';
import { IconButton } from './icon-button';
import { Text } from './text';

const SHOWN = 'homeScreenHintShown';

type Steps = 'safari' | 'other';

async function stepsToShow(): Promise<Steps | null> {
  if (Platform.OS !== 'web' || (await deviceStorage.get(SHOWN))) return null;
  if (matchMedia('(display-mode: standalone)').matches) return null;
  // Only Safari has this property, which is true on the home screen.
  if ('standalone' in navigator) return navigator.standalone ? null : 'safari';
  return /iPhone|iPad/.test(navigator.userAgent) ? 'safari' : 'other';
}

/**
 * Shows once in each browser. Safari erases a site's session and drafts after seven days without a
 * visit, unless it is installed, and a bottle drifts for longer than that. `children` show in its
 * absence.
 */
export function HomeScreenHint({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const [steps, setSteps] = useState<Steps | null>(null);

  useEffect(() => {
    stepsToShow().then((found) => found && setSteps(found), console.error);
  }, []);
  useEffect(() => {
    if (steps) deviceStorage.set(SHOWN, true).catch(console.error);
  }, [steps]);

  if (!steps) return children;
  return (
    <Card>
      <Text variant="small" bold style={styles.title}>
        {t('homeScreen.title')}
      </Text>
      <Text variant="small" colour="hint">
        {t(`homeScreen.${steps}`)}
      </Text>
      <IconButton
        icon="x"
        label={t('homeScreen.dismiss')}
        colour="hint"
        style={styles.close}
        onPress={() => setSteps(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: SPACE.xl },
  close: { position: 'absolute', top: 0, right: 0 },
});
