import type { Conversation } from '@bottle/protocol/conversations';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { describeDay } from '../../chat/describe-day';
import { partnerName } from '../../chat/summary';
import { Column } from '../../components/column';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { MemberImage } from '../../components/member-image';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { BottleArt } from '../../sea/bottle-art';
import { selectConversation } from '../../store/conversation-selectors';
import { useAppSelector, useServerClock } from '../../store/hooks';
import { SPACE } from '../../theme/measures';
import { themedStyles } from '../../theme/theme';
import type { OpenWindow } from './history-windows';

interface HistoryRowProps {
  conversation: Conversation;
  onEnter: (conversationId: string) => void;
  onWindow: (window: OpenWindow) => void;
}

const AVATAR = 56;

export const HistoryRow = memo(function HistoryRow({
  conversation,
  onEnter,
  onWindow,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const clock = useServerClock();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a click on whatever lies under the pointer.
  const swiping = useRef(false);
  const [photoFailed, setPhotoFailed] = useState(false);
  const { id, card, bottleText, messageCount, closedAt, createdAt } = conversation;
  const unread = useAppSelector(
    (state) => conversation.unread && (selectConversation(state, id)?.unread ?? 0),
  );
  const line = photoFailed ? t('card.photoFailed') : bottleText;
  const name = partnerName(conversation);
  const day = describeDay(closedAt ?? createdAt, clock.now());

  return (
    <Column style={styles.column}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableOpen={() => {
          swipeable.current?.close();
          onWindow({ name: 'delete', conversation });
        }}
        // With reduced motion the row is back before that click arrives.
        onSwipeableClose={() => setTimeout(() => (swiping.current = false))}
        renderRightActions={() => (
          <View aria-hidden style={styles.underneath}>
            <Icon name="trash-2" colour="white" />
          </View>
        )}
      >
        <View style={styles.row}>
          <Touchable onPress={() => !swiping.current && onEnter(id)} style={styles.summary}>
            {card ? (
              <MemberImage
                path={card.photoUrl}
                label=""
                onFailedChange={setPhotoFailed}
                style={styles.avatar}
              />
            ) : (
              <View aria-hidden style={[styles.avatar, styles.anonymous]}>
                <BottleArt height={38} />
              </View>
            )}
            <View style={styles.words}>
              <Text bold numberOfLines={1}>
                {name}
              </Text>
              {unread > 0 ? (
                <Text variant="small" bold colour="accent" numberOfLines={1}>
                  {t('unread', { count: unread })}
                </Text>
              ) : (
                line !== '' && (
                  <Text variant="small" colour="hint" numberOfLines={1}>
                    {line}
                  </Text>
                )
              )}
              <Text variant="caption" colour="hint">
                {t('history.details', { day, messages: t('count', { count: messageCount }) })}
              </Text>
            </View>
            {unread > 0 && <View style={styles.dot} />}
          </Touchable>
          <IconButton
            icon="more-vertical"
            colour="hint"
            label={t('history.options', { name })}
            onPress={() => !swiping.current && onWindow({ name: 'menu', conversation })}
          />
        </View>
      </Swipeable>
    </Column>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  column: { paddingHorizontal: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.s,
    backgroundColor: colours.ground,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.l,
    paddingVertical: SPACE.m,
    // The swipeable clips whatever is drawn outside it, a focus ring included.
    outlineOffset: -2,
  },
  avatar: { width: AVATAR, height: AVATAR, borderRadius: AVATAR / 2 },
  anonymous: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.tint },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colours.accent },
  words: { flex: 1 },
  underneath: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.dangerFill,
  },
}));
