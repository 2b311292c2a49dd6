import { TRUST } from '@bottle/protocol/limits';
import type { OwnBottle } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { LinkButton } from '../../components/link-button';
import { Paper } from '../../components/paper';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { useLargeText } from '../../theme/large-text';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import { Journey } from './journey';

const FATES = {
  drifting: { icon: 'compass', colour: 'accent' },
  anchored: { icon: 'anchor', colour: 'accent' },
  opened: { icon: 'message-circle', colour: 'success' },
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
  const talking = useAppSelector((state) => Boolean(selectMe(state)?.activeConversationId));
  const large = useLargeText();
  const fate = bottle.anchored ? 'anchored' : bottle.state;
  const adrift = bottle.state === 'drifting';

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
          <Journey bottle={bottle} />
        </View>
      </View>
      {bottle.anchored && (
        <Text variant="small">
          {talking
            ? t('own.anchoredByTalk')
            : t('own.anchoredByTrust', { score: TRUST.hiddenBelow })}
        </Text>
      )}
      <Paper text={bottle.text} />
      {adrift && <LinkButton label={t('own.takeBack')} onPress={onTakeBack} style={styles.link} />}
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
