import type { Conversation } from '@bottle/protocol/conversations';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import { partnerName } from '../../chat/summary';
import type { Thread } from '../../chat/thread';
import { buildTimeline, seqAtRow, type TimelineRow } from '../../chat/timeline';
import { Column } from '../../components/column';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { useInView } from '../../sea/use-in-view';
import { useAppSelector, useConversationOwner } from '../../store/hooks';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { Bubble } from './bubble';
import { ConversationStart } from './conversation-start';
import { DayDivider, NewMessagesLine } from './dividers';
import { MessageScroller, type Scroller } from './message-scroller';
import { NewMessagesPill } from './new-messages-pill';
import { usePaging } from './use-paging';
import { useFirstNewSeq, useReading } from './use-reading';

interface MessageListProps {
  conversation: Conversation;
  thread: Thread;
  /** A window lies over the messages. */
  covered: boolean;
  input: RefObject<TextInput | null>;
}

export const MessageList = memo(function MessageList({
  conversation,
  thread,
  covered,
  input,
}: MessageListProps): ReactElement {
  const { id, readSeq } = conversation;
  const isActive = conversation.state === 'active';
  const { t } = useTranslation(['conversation', 'common']);
  const { colours } = useTheme();
  const owner = useConversationOwner();
  const looking = useInView() && !covered;
  const firstNewSeq = useFirstNewSeq(conversation, looking);
  const { shown, older } = usePaging(conversation, thread);
  const outbox = useAppSelector((state) => state.conversation.outbox);
  const rows = useMemo(
    () =>
      buildTimeline(
        shown,
        outbox.filter(({ conversationId }) => conversationId === id),
        firstNewSeq,
      ),
    [firstNewSeq, id, shown, outbox],
  );

  const scroller = useRef<Scroller>(null);
  const [scrolledUp, setScrolledUp] = useState(false);
  const [lowestRow, setLowestRow] = useState(-1);
  useReading(conversation, thread, looking, seqAtRow(rows, lowestRow));
  const firstUnreadRow = rows.findIndex((row) =>
    row.kind === 'new'
      ? firstNewSeq === readSeq + 1
      : row.kind === 'message' && (row.seq ?? 0) > readSeq,
  );

  const justWritten = outbox.findLast(({ state }) => state === 'sending')?.clientId;
  useEffect(() => {
    if (justWritten) scroller.current?.scrollToEnd();
  }, [justWritten]);

  const remove = useCallback((clientId: string) => owner.discard(clientId), [owner]);
  const edit = useCallback(
    (clientId: string, text: string) => {
      owner.takeBack(id, clientId, text);
      input.current?.focus();
    },
    [id, input, owner],
  );

  // A reveal redraws every row, which waits until its card has been looked at.
  const revealed = conversation.reveal === 'revealed' && (thread.cardSeen || !isActive);
  const partner = revealed ? partnerName(conversation) : conversation.alias;

  function renderRow(row: TimelineRow): ReactElement {
    if (row.kind === 'day') return <DayDivider at={row.at} />;
    if (row.kind === 'new') return <NewMessagesLine />;
    const { key: _key, kind: _kind, seq: _seq, ...message } = row;
    return (
      <Bubble
        {...message}
        partner={partner}
        hasLinks={revealed}
        onEdit={isActive ? edit : undefined}
        onRemove={remove}
      />
    );
  }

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
    <View style={styles.list}>
      <MessageScroller
        ref={scroller}
        label={t('messages')}
        rows={rows}
        firstUnreadRow={firstUnreadRow}
        renderRow={renderRow}
        header={
          <Column style={styles.row}>
            {olderPages ?? (
              <ConversationStart conversation={conversation} silent={rows.length === 0} />
            )}
          </Column>
        }
        onNearTop={() => older && !older.busy && !older.failure && older.show()}
        onLowestRow={setLowestRow}
        onScrolledUp={setScrolledUp}
      />
      {scrolledUp && conversation.unread > 0 && (
        <NewMessagesPill
          count={conversation.unread}
          onPress={() => scroller.current?.scrollToEnd()}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { marginHorizontal: 'auto', paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  older: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
