import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';

interface NewMessagesPillProps {
  count: number;
  onPress: () => void;
}

/** Floats at the foot of the list, and leads down to what has arrived out of view. */
export function NewMessagesPill({ count, onPress }: NewMessagesPillProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name="arrow-down" size={16} colour="white" />
        <Text variant="small" bold colour="white" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {t('unread', { count })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  target: {
    position: 'absolute',
    bottom: SPACE.xs,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.l,
    paddingVertical: SPACE.s - 2,
    borderRadius: TOUCH_TARGET / 2,
    // Sets it off from the member's own bubbles, which have the same colour.
    borderWidth: 2,
    borderColor: colours.ground,
    backgroundColor: colours.brand,
  },
}));
