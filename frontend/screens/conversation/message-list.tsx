import type { Conversation, Message } from '@bottle/protocol/conversations';
import {
  memo,
  useCallback,
  useMemo,
  type ComponentProps,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import { describeDay } from '../../chat/describe-day';
import { partnerName } from '../../chat/thread';
import { buildTimeline, type TimelineRow } from '../../chat/timeline';
import { Column } from '../../components/column';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { messageDiscarded, messageTakenBack } from '../../store/conversation';
import { useAppDispatch, useAppSelector, useServerClock } from '../../store/hooks';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { Bubble } from './bubble';
import { ConversationStart } from './conversation-start';
import { MessageScroller } from './message-scroller';
import { usePaging } from './use-paging';

interface MessageListProps {
  conversation: Conversation;
  messages: Message[];
  hasOlder: boolean;
  input: RefObject<TextInput | null>;
}

export function MessageList({
  conversation,
  messages,
  hasOlder,
  input,
}: MessageListProps): ReactElement {
  const { id } = conversation;
  const { t } = useTranslation(['conversation', 'common']);
  const { colours } = useTheme();
  const dispatch = useAppDispatch();
  const clock = useServerClock();
  const { shown, older } = usePaging(id, messages, hasOlder);
  const outbox = useAppSelector((state) => state.conversation.outbox);
  const rows = useMemo(
    () =>
      buildTimeline(
        shown,
        outbox.filter(({ conversationId }) => conversationId === id),
      ),
    [id, shown, outbox],
  );

  const remove = useCallback(
    (clientId: string) => dispatch(messageDiscarded(clientId)),
    [dispatch],
  );
  const edit = useCallback(
    (clientId: string, text: string) => {
      dispatch(messageTakenBack({ conversationId: id, text }));
      remove(clientId);
      input.current?.focus();
    },
    [dispatch, id, input, remove],
  );

  const renderRow = (row: TimelineRow) =>
    row.kind === 'day' ? (
      <Column style={styles.row}>
        <Text variant="caption" bold centred colour="hint" style={styles.day}>
          {describeDay(row.at, clock.now())}
        </Text>
      </Column>
    ) : (
      <BubbleRow
        mine={row.mine}
        text={row.text}
        delivery={row.delivery}
        partner={partnerName(conversation)}
        onEdit={conversation.state === 'active' ? edit : undefined}
        onRemove={remove}
      />
    );

  const olderPages = older && (
    <View style={styles.older}>
      <ErrorText centred error={older.failure} />
      {older.busy ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colours.accent} />
      ) : (
        <LinkButton label={t('older')} onPress={older.show} />
      )}
    </View>
  );

  return (
    <MessageScroller
      label={t('messages')}
      rows={rows}
      renderRow={renderRow}
      header={
        <Column style={styles.row}>
          {olderPages ?? (
            <ConversationStart conversation={conversation} silent={rows.length === 0} />
          )}
        </Column>
      }
      justWritten={outbox.findLast(({ state }) => state === 'sending')?.clientId}
      onNearTop={() => older && !older.busy && !older.failure && older.show()}
    />
  );
}

/** A new message redraws none of the rows above it. */
const BubbleRow = memo(function BubbleRow(props: ComponentProps<typeof Bubble>): ReactElement {
  return (
    <Column style={styles.row}>
      <Bubble {...props} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: 'auto', paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  day: { paddingTop: SPACE.s, textTransform: 'uppercase', letterSpacing: 0.5 },
  older: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
