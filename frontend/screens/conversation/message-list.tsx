import {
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
import { describeDay } from '../../chat/describe-day';
import { partnerName } from '../../chat/summary';
import { buildTimeline, seqAtRow, type TimelineRow } from '../../chat/timeline';
import { Column } from '../../components/column';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Text } from '../../components/text';
import { messageDiscarded, messageTakenBack } from '../../store/conversation/slice';
import { useAppDispatch, useAppSelector, useServerClock } from '../../store/hooks';
import { SPACE, TOUCH_TARGET } from '../../theme/measures';
import { useTheme } from '../../theme/theme';
import { Bubble } from './bubble';
import { ConversationStart } from './conversation-start';
import { MessageScroller, type Scroller } from './message-scroller';
import { NewMessagesPill } from './new-messages-pill';
import { usePaging } from './use-paging';
import { useReading, type Reader } from './use-reading';

interface MessageListProps extends Reader {
  input: RefObject<TextInput | null>;
}

export function MessageList({ input, ...reader }: MessageListProps): ReactElement {
  const { conversation, thread } = reader;
  const { id } = conversation;
  const { t } = useTranslation(['conversation', 'common']);
  const { colours } = useTheme();
  const dispatch = useAppDispatch();
  const clock = useServerClock();
  const { shown, older } = usePaging(id, thread);
  const outbox = useAppSelector((state) => state.conversation.outbox);
  const rows = useMemo(
    () =>
      buildTimeline(
        shown,
        outbox.filter(({ conversationId }) => conversationId === id),
      ),
    [id, shown, outbox],
  );

  const scroller = useRef<Scroller>(null);
  const [scrolledUp, setScrolledUp] = useState(false);
  const [lowestRow, setLowestRow] = useState(-1);
  useReading(reader, seqAtRow(rows, lowestRow));

  const justWritten = outbox.findLast(({ state }) => state === 'sending')?.clientId;
  useEffect(() => {
    if (justWritten) scroller.current?.scrollToEnd();
  }, [justWritten]);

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
      <Bubble
        mine={row.mine}
        text={row.text}
        at={row.at}
        endsRun={row.endsRun}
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
    <View style={styles.list}>
      <MessageScroller
        ref={scroller}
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
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { marginHorizontal: 'auto', paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  day: { paddingTop: SPACE.s, textTransform: 'uppercase', letterSpacing: 0.5 },
  older: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
