import type { Conversation } from '@bottle/protocol/conversations';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, useWindowDimensions } from 'react-native';
import { Button } from '../../components/button';
import { Column } from '../../components/column';
import { ErrorText } from '../../components/error-text';
import { LinkButton } from '../../components/link-button';
import { Screen } from '../../components/screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import { selectHistory, useHistoryInfiniteQuery } from '../../store/conversation/history';
import { useAppSelector, useConversationOwner } from '../../store/hooks';
import { failureOf } from '../../store/server';
import { HistoryRow, ROW_HEIGHT } from './history-row';
import { HistoryWindows, type OpenWindow } from './history-windows';

const evenRows = (_: unknown, index: number) => ({
  index,
  length: ROW_HEIGHT,
  offset: index * ROW_HEIGHT,
});

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const owner = useConversationOwner();
  const { error, hasNextPage, isFetching, fetchNextPage, refetch } = useHistoryInfiniteQuery();
  const conversations = useAppSelector(selectHistory);
  const failure = isFetching ? null : failureOf(error);
  const [open, setOpen] = useState<OpenWindow | null>(null);
  /** How many rows there were when the end last came into view. */
  const [endReachedAt, setEndReachedAt] = useState<number>();

  // No event tells of a row deleted on another device.
  useFocusEffect(
    useCallback(() => {
      const onceDrawn = setTimeout(refetch, 100);
      return () => clearTimeout(onceDrawn);
    }, [refetch]),
  );

  // On the web a scroll ends in a late event, which reads as the top if a row was opened meanwhile.
  const list = useRef<FlatList<Conversation>>(null);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web')
        list.current?.getScrollableNode().dispatchEvent(new Event('scroll'));
    }, []),
  );

  const wantsMore =
    hasNextPage && endReachedAt === conversations?.length && !isFetching && !failure;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [fetchNextPage, wantsMore]);

  const enter = useCallback(
    (conversationId: string) => {
      // The messages are on their way while the screen is drawn.
      void owner.refresh(conversationId, { checkMessages: true });
      navigation.navigate('Conversation', { conversationId });
    },
    [navigation, owner],
  );
  const renderRow = useCallback(
    ({ item }: { item: Conversation }) => (
      <HistoryRow conversation={item} onEnter={enter} onWindow={setOpen} />
    ),
    [enter],
  );

  return (
    <Screen scrolls={!conversations?.length} header={<TopBar title={t('common:tabs.History')} />}>
      {conversations?.length ? (
        // Not a FlashList, which lays its rows out several times before it shows the first.
        <FlatList
          ref={list}
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          initialNumToRender={Math.ceil(height / ROW_HEIGHT) - 1}
          windowSize={3}
          // Rows out of view come a few at a time, so that a tap never waits for them.
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={200}
          getItemLayout={fontScale <= 1 ? evenRows : undefined}
          onEndReached={() => setEndReachedAt(conversations.length)}
          ListFooterComponent={
            failure && (
              <Column>
                <ErrorText centred error={failure} />
                <LinkButton label={t('common:retry')} onPress={refetch} />
              </Column>
            )
          }
        />
      ) : conversations ? (
        <EmptyState icon="clock" title={t('history.emptyTitle')} message={t('history.empty')}>
          <Button
            label={t('history.toOcean')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Ocean' })}
          />
        </EmptyState>
      ) : failure ? (
        <ErrorState failure={failure} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
      {open && <HistoryWindows {...open} onOpen={setOpen} />}
    </Screen>
  );
}
