import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

const DOT = 8;

/** Everything that has happened to a bottle, from its throw to where it is now. */
export function Journey({ bottle }: { bottle: OwnBottle }): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const on = (instant: string) => ({ date: new Date(instant) });

  const steps: string[] = [t('own.thrownOn', on(bottle.createdAt))];
  for (const { openedAt, closedAt, closedForSilence } of bottle.openings) {
    steps.push(t('own.journey.opened', on(openedAt)));
    if (closedAt)
      steps.push(t(`own.journey.${closedForSilence ? 'silence' : 'closed'}`, on(closedAt)));
  }
  if (bottle.state !== 'opened') steps.push(t(`own.journey.${bottle.state}`, on(bottle.expiresAt)));

  return (
    <View role="list" aria-label={t('own.journey.title')}>
      {steps.map((step, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.link, index === 0 && styles.unseen]} />
              <View style={[styles.dot, last && bottle.state === 'drifting' && styles.toCome]} />
              <View style={[styles.link, last && styles.unseen]} />
            </View>
            <Text variant="small" colour="hint" style={styles.words}>
              {step}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  step: { flexDirection: 'row', gap: SPACE.m, paddingLeft: SPACE.xs },
  rail: { alignItems: 'center' },
  link: { flex: 1, width: 2, backgroundColor: colours.accent, opacity: 0.3 },
  unseen: { opacity: 0 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 1.5,
    borderColor: colours.accent,
    backgroundColor: colours.accent,
  },
  toCome: { backgroundColor: colours.card },
  words: { flex: 1, paddingVertical: 3 },
}));
