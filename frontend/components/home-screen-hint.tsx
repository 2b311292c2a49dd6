import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { homeScreenSteps, type HomeScreenSteps } from '../browser/home-screen';
import { deviceStorage } from '../storage/storage';
import { SPACE } from '../theme/measures';
import { Card } from './card';
import { IconButton } from './icon-button';
import { Text } from './text';

const SHOWN = 'homeScreenHintShown';

async function stepsToShow(): Promise<HomeScreenSteps | null> {
  const steps = homeScreenSteps();
  return steps && !(await deviceStorage.get(SHOWN)) ? steps : null;
}

/**
 * Shows once in each browser. Safari erases a site's session and drafts after seven days without a
 * visit, unless it is installed, and a bottle drifts for longer than that. `children` show in its
 * absence.
 */
export function HomeScreenHint({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const [steps, setSteps] = useState<HomeScreenSteps | null>(null);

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
