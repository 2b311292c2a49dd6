import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectWaiting } from '../store/conversation/waiting';
import { useAppSelector } from '../store/hooks';
import { PINNED_TEXT_SCALE } from '../theme/large-text';
import { FORCED_OUTLINE, SPACE, TOUCH_TARGET } from '../theme/measures';
import { themedStyles } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useScreenFocus } from './use-screen-focus';

/** Says what waits in the current conversation, and leads there. Back returns to this screen as it was. */
export function NewsSign(): ReactElement | null {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useScreenFocus();
  const waiting = useAppSelector(selectWaiting);
  if (!focused || !waiting?.name || !(waiting.news || waiting.unread)) return null;

  const { conversationId, name, news, unread } = waiting;
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('Conversation', { conversationId }))}
      style={styles.sign}
    >
      <Icon name="message-circle" size={18} colour="white" />
      <Text
        aria-live="polite"
        variant="small"
        bold
        colour="white"
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        style={styles.words}
      >
        {news
          ? t(`news.${news}`, { name })
          : t('said', { name, text: t('unread', { count: unread }) })}
      </Text>
      <Icon name="chevron-right" size={18} colour="white" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  sign: {
    ...FORCED_OUTLINE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    backgroundColor: colours.brand,
  },
  words: { flexShrink: 1 },
}));
