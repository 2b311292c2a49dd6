import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { HelpLines } from '../../components/help-lines';
import { Icon } from '../../components/icon';
import { LinkButton } from '../../components/link-button';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { useHasPassed } from '../../components/time-left';
import { useLargeText } from '../../theme/large-text';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { BottleSummary } from './bottle-summary';
import { fateOf } from './fate';
import { Journey } from './journey';
import { Outlook } from './outlook';

const FATES = {
  drifting: { icon: 'compass', colour: 'accent' },
  again: { icon: 'refresh-cw', colour: 'accent' },
  anchored: { icon: 'anchor', colour: 'accent' },
  review: { icon: 'eye', colour: 'accent' },
  moderated: { icon: 'slash', colour: 'danger' },
  talking: { icon: 'message-circle', colour: 'success' },
  opened: { icon: 'check', colour: 'success' },
  expired: { icon: 'sunset', colour: 'hint' },
  removed: { icon: 'corner-up-left', colour: 'hint' },
} as const;

interface BottleCardProps {
  bottle: OwnBottle;
  onTakeBack: () => void;
}

export function BottleCard({ bottle, onTakeBack }: BottleCardProps): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const isOver = useHasPassed(bottle.expiresAt);
  const large = useLargeText();
  const fate = fateOf(bottle);
  const adrift = bottle.state === 'drifting';
  const mayDriftAgain = fate === 'talking' && !bottle.spent && !isOver && !bottle.keptOut;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.fate}>
        {!large && (
          <View style={[styles.badge, adrift && styles.adrift]}>
            <Icon name={FATES[fate].icon} colour={FATES[fate].colour} />
          </View>
        )}
        <View style={styles.words}>
          <Text role="heading" aria-level={2} bold>
            {t(`own.fate.${fate}`)}
          </Text>
          <BottleSummary bottle={bottle} />
        </View>
      </View>
      <Paper text={bottle.text} />
      {bottle.help && <HelpLines />}
      <Journey bottle={bottle} isOver={isOver} />
      <Outlook bottle={bottle} isOver={isOver} />
      {(adrift || mayDriftAgain) && (
        <LinkButton
          label={t(adrift ? 'own.takeBack' : 'own.keepOut.action')}
          onPress={onTakeBack}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: { gap: SPACE.m, paddingVertical: SPACE.l },
  fate: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.field,
  },
  adrift: { backgroundColor: colours.tint },
  words: { flex: 1 },
  link: { marginTop: -SPACE.s, marginBottom: -SPACE.m },
}));
