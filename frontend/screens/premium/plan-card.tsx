import { FREE_PLAN, PREMIUM_PLAN, type Plan } from '@bottle/protocol/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { useLargeText } from '../../theme/large-text';
import { CARD_EDGE, SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

const BENEFITS: (keyof Plan)[] = ['bottlesPerMonth', 'pickupsPerDay', 'findsPerDay'];

export function PlanCard(): ReactElement {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View role="list" style={styles.card}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" accessible style={!large && styles.benefit}>
          <Text variant="headline" colour="white" centred={!large} style={styles.figure}>
            {PREMIUM_PLAN[benefit]}
          </Text>
          <View style={!large && styles.words}>
            <Text bold colour="white">
              {t(`benefits.${benefit}`)}
            </Text>
            <Text variant="small" colour="white">
              {t('insteadOf', { free: FREE_PLAN[benefit] })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    ...CARD_EDGE,
    gap: SPACE.m,
    padding: SPACE.l,
    borderColor: colours.black,
    backgroundColor: colours.brand,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  figure: { minWidth: 64 },
  words: { flex: 1 },
}));
