import type { RevealState } from '@bottle/protocol/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useAnnouncement } from '../../components/use-announcement';
import { PINNED_TEXT_SCALE } from '../../theme/large-text';
import { CARD_EDGE, SPACE, TOUCH_TARGET } from '../../theme/measures';
import { themedStyles, useTheme } from '../../theme/theme';

interface RevealButtonProps {
  state: RevealState;
  busy: boolean;
  onPress: () => void;
}

/** `action` says what a press does, where the state's own name doesn't. */
const LOOKS: Record<RevealState, { icon: IconName; action?: 'withdraw' | 'seeCard' }> = {
  none: { icon: 'eye' },
  waiting: { icon: 'clock', action: 'withdraw' },
  asked: { icon: 'eye' },
  revealed: { icon: 'user-check', action: 'seeCard' },
};

export function RevealButton({ state, busy, onPress }: RevealButtonProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { colours } = useTheme();
  const styles = useStyles();
  const { icon, action } = LOOKS[state];
  const asked = state === 'asked';
  const colour = asked ? 'accent' : 'text';
  useAnnouncement(asked ? t('reveal.asked') : null);

  return (
    <View aria-live="polite">
      <Touchable
        aria-busy={busy}
        disabled={busy}
        onPress={onPress}
        style={[styles.pill, asked && styles.asked]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colours.accent} />
        ) : (
          <Icon name={icon} size={18} colour="accent" />
        )}
        <View style={styles.words}>
          <Text
            variant="small"
            bold
            centred
            colour={colour}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          >
            {t(`reveal.${state}`)}
          </Text>
          {action && (
            <Text variant="small" centred colour="accent" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {t(`reveal.${action}`)}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  pill: {
    ...CARD_EDGE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
  },
  asked: { borderColor: colours.accent, backgroundColor: colours.tint },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.m,
  },
}));
