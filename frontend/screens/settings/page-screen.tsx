import { ADULT_AGE, REPORT_WINDOW_DAYS, SESSION_IDLE_DAYS } from '@bottle/protocol/limits';
import { MESSAGES_KEPT_DAYS, STANDING_KEPT_DAYS } from '@bottle/protocol/retention';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppSelector } from '../../store/hooks';
import { selectConfig } from '../../store/me';
import { SPACE } from '../../theme/measures';
import { WriteTo } from './write-to';

/** The pages quote the code's own limits, so that they can't drift apart. */
const FIGURES = {
  adultAge: ADULT_AGE,
  reportDays: REPORT_WINDOW_DAYS,
  sessionDays: SESSION_IDLE_DAYS,
  messageDays: MESSAGES_KEPT_DAYS,
  standingDays: STANDING_KEPT_DAYS,
};

export function PageScreen({ navigation, route }: ScreenProps<'Page'>): ReactElement {
  const { t } = useTranslation('pages');
  const { page } = route.params;
  const contactEmail = useAppSelector((state) => selectConfig(state)?.contactEmail);
  const parts: Record<string, { heading: string; body: string }> = t(`${page}.parts`, {
    returnObjects: true,
    ...FIGURES,
  });

  return (
    <Screen header={<TopBar title={t(`${page}.title`)} onBack={navigation.goBack} />}>
      {Object.values(parts).map(({ heading, body }) => (
        <View key={heading} style={styles.part}>
          <Text role="heading" aria-level={2} bold>
            {heading}
          </Text>
          <Text>{body}</Text>
        </View>
      ))}
      <WriteTo address={contactEmail} />
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.xs, paddingBottom: SPACE.s } });
