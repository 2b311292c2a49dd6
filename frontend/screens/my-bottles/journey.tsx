import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import type { ocean } from '../../i18n/en/ocean';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

const DOT = 8;

type Step = Exclude<keyof typeof ocean.own.journey, 'title'>;

/** Oldest first. The 30 days can end in the middle of a conversation, so expiry is placed by its date. */
function stepsOf(bottle: OwnBottle, isOver: boolean): [Step, string][] {
  const { state, spent, expiresAt } = bottle;
  const steps: [Step, string][] = [['thrown', bottle.createdAt]];
  for (const {
    openedAt,
    revealedAt,
    closedAt,
    closedForSilence,
    driftedAgain,
  } of bottle.openings) {
    steps.push(['opened', openedAt]);
    if (revealedAt) steps.push(['revealed', revealedAt]);
    if (closedAt) steps.push([closedForSilence ? 'silence' : 'closed', closedAt]);
    if (closedAt && driftedAgain) steps.push(['again', closedAt]);
  }
  if (state === 'expired' || (state === 'opened' && isOver && !spent)) {
    const later = steps.findIndex(([, at]) => at > expiresAt);
    steps.splice(later < 0 ? steps.length : later, 0, ['expired', expiresAt]);
  } else if (state !== 'opened') steps.push([bottle.removedFor ? 'moderated' : state, expiresAt]);
  return steps;
}

/** Everything that has happened to a bottle, from its throw to where it is now. */
export function Journey({ bottle, isOver }: { bottle: OwnBottle; isOver: boolean }): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const steps = stepsOf(bottle, isOver).map(([step, at]) =>
    t(`own.journey.${step}`, { date: new Date(at) }),
  );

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
