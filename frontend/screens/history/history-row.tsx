import type { Conversation } from '@bottle/protocol/conversations';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { describeDay } from '../../chat/describe-day';
import { partnerName } from '../../chat/summary';
import { IconButton } from '../../components/icon-button';
import { MemberImage } from '../../components/member-image';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useMinute } from '../../components/use-minute';
import { useLargeText } from '../../theme/large-text';
import { SPACE } from '../../theme/measures';
import { BOTTLE_COLOURS } from '../../theme/sea-colours';
import { themedStyles } from '../../theme/theme';
import type { OpenWindow } from './history-windows';
import { SwipeToDelete } from './swipe-to-delete';

interface HistoryRowProps {
  conversation: Conversation;
  onEnter: (conversationId: string) => void;
  onWindow: (window: OpenWindow) => void;
}

const AVATAR = 56;

/** With text of the usual size. */
export const ROW_HEIGHT = 83;

export const HistoryRow = memo(function HistoryRow({
  conversation,
  onEnter,
  onWindow,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const large = useLargeText();
  const [swiping, setSwiping] = useState(false);
  const [photoFailed, setPhotoFailed] = useState(false);
  const { id, card, bottleText, messageCount, closedAt, createdAt } = conversation;
  const { unread, news } = conversation;
  const unseen = unread > 0 ? t('unread', { count: unread }) : news && t('history.closed');
  const line = photoFailed ? t('card.photoFailed') : bottleText;
  const name = partnerName(conversation);
  const day = describeDay(closedAt ?? createdAt, useMinute());
  const askToDelete = useCallback(
    () => onWindow({ name: 'delete', conversation }),
    [conversation, onWindow],
  );

  return (
    <SwipeToDelete swiping={swiping} onSwiping={setSwiping} onDelete={askToDelete}>
      <Touchable onPress={() => !swiping && onEnter(id)} style={styles.summary}>
        {card ? (
          <MemberImage
            path={card.photoUrl}
            label=""
            onFailedChange={setPhotoFailed}
            style={styles.avatar}
          />
        ) : (
          <View aria-hidden style={[styles.avatar, styles.anonymous]}>
            {SMALL_BOTTLE}
          </View>
        )}
        <View style={styles.words}>
          <Text bold numberOfLines={1}>
            {name}
          </Text>
          {unseen ? (
            <Text variant="small" bold colour="accent" numberOfLines={1}>
              {unseen}
            </Text>
          ) : (
            line !== '' && (
              <Text variant="small" colour="hint" numberOfLines={1}>
                {line}
              </Text>
            )
          )}
          <Text variant="caption" colour="hint" numberOfLines={large ? undefined : 1}>
            {t('history.details', { day, messages: t('count', { count: messageCount }) })}
          </Text>
        </View>
        {Boolean(unseen) && <View style={styles.dot} />}
      </Touchable>
      <IconButton
        icon="more-vertical"
        colour="hint"
        label={t('history.options', { name })}
        onPress={() => !swiping && onWindow({ name: 'menu', conversation })}
      />
    </SwipeToDelete>
  );
});

/** The sea's own bottle has more parts than the rest of the row, and none shows at this size. */
const SMALL_BOTTLE = (
  <Svg width={16} height={38}>
    <Path d="M5.5 1h5v6h-5Z" fill={BOTTLE_COLOURS.cork} />
    <Path
      d="M5 6v5c0 4-4 4-4 10v13a3 3 0 0 0 3 3h8a3 3 0 0 0 3-3V21c0-6-4-6-4-10V6Z"
      fill={BOTTLE_COLOURS.glassShade}
    />
    <Path d="M6.5 19l4 .4-1 14.6-4-.4Z" fill={BOTTLE_COLOURS.paper} />
  </Svg>
);

const useStyles = themedStyles(({ colours }) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: ROW_HEIGHT,
    paddingLeft: SPACE.l,
    paddingVertical: SPACE.m,
    // The row clips whatever is drawn outside it, a focus ring included.
    outlineOffset: -2,
  },
  avatar: { width: AVATAR, height: AVATAR, borderRadius: AVATAR / 2 },
  anonymous: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.tint },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colours.accent },
  words: { flex: 1 },
}));
